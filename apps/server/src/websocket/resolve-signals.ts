import type { LiveEvent } from '@dishwasher/domain/events/event-schemas';
import { sql } from 'kysely';
import type { Signal } from '../database/signals';
import type { Dependencies } from '../dependencies';
import { listCommands } from '../features/commands/command-queries';
import { listMachineStates } from '../features/machines/machine-states';
import type { ConnectionIndex } from './connection-index';

type ResolveDependencies = Dependencies<'clock' | 'database'>;

export interface Delivery {
  event: LiveEvent;
  sessionIds: string[];
}

function getMachineIds(signal: Signal): string[] {
  if (signal.type === 'telemetry') return signal.machineIds;
  return 'machineId' in signal ? [signal.machineId] : [];
}

/**
 * The access check of live events. Returns, by machine id, the connected sessions that may read it now.
 * They are filtered here, so that the query does not grow with the number of connected phones.
 */
async function getAuthorizedSessions(
  { database }: ResolveDependencies,
  machineIds: string[],
  connectedSessions: ConnectionIndex,
): Promise<Map<string, string[]>> {
  const rows = await database
    .selectFrom('machineAccess')
    .innerJoin('sessions', 'sessions.userId', 'machineAccess.userId')
    .select(['machineAccess.machineId', 'sessions.id'])
    .where('machineAccess.machineId', '=', sql<string>`any(${machineIds})`)
    .execute();
  const sessionIdsByMachineId = new Map<string, string[]>();
  for (const { machineId, id } of rows.filter(({ id }) => connectedSessions.hasKey(id))) {
    sessionIdsByMachineId.set(machineId, [...(sessionIdsByMachineId.get(machineId) ?? []), id]);
  }
  return sessionIdsByMachineId;
}

/** Turns machine signals into events with current data, in order, for the connected sessions that have access. */
export async function resolveMachineSignals(
  dependencies: ResolveDependencies,
  signals: Signal[],
  connectedSessions: ConnectionIndex,
): Promise<Delivery[]> {
  const machineIds = signals.flatMap(getMachineIds);
  if (machineIds.length === 0) return [];
  const sessionIdsByMachineId = await getAuthorizedSessions(dependencies, machineIds, connectedSessions);
  if (sessionIdsByMachineId.size === 0) return [];

  const commandIds = signals.flatMap((signal) => ('commandId' in signal ? [signal.commandId] : []));
  const [states, commands] = await Promise.all([
    listMachineStates(dependencies, [...sessionIdsByMachineId.keys()]),
    listCommands(dependencies.database, commandIds),
  ]);

  function createEvent(signal: Signal, machineId: string): LiveEvent | undefined {
    if (signal.type === 'machineChanged') return signal;
    if (signal.type === 'telemetry') {
      const state = states.get(machineId);
      return state && { type: 'telemetry', machineId, state };
    }
    const command = commands.find(({ id }) => 'commandId' in signal && id === signal.commandId);
    return command && { type: 'command', machineId, command };
  }

  return signals.flatMap((signal) =>
    getMachineIds(signal).flatMap((machineId) => {
      const authorizedSessionIds = sessionIdsByMachineId.get(machineId);
      if (authorizedSessionIds === undefined) return [];
      const event = createEvent(signal, machineId);
      return event === undefined ? [] : [{ event, sessionIds: authorizedSessionIds }];
    }),
  );
}
