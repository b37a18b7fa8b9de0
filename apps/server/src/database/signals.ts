import type { MachineResource, UserResource } from '@dishwasher/domain/events/event-schemas';
import { sql } from 'kysely';
import type { Database } from './connection';

export const SIGNAL_CHANNEL = 'signals';

// A NOTIFY payload holds under 8,000 bytes, and a quoted id takes 39.
const MAX_IDS_PER_SIGNAL = 200;

/** A message to every server instance, delivered when its transaction commits. It carries ids only. */
export type Signal =
  | { type: 'telemetry'; machineIds: string[] }
  | { type: 'commandCreated'; machineId: string; commandId: string }
  | { type: 'commandChanged'; machineId: string; commandId: string }
  | { type: 'machineChanged'; machineId: string; resources: MachineResource[] }
  | { type: 'userChanged'; userId: string; resources: UserResource[] }
  | { type: 'accessRevoked'; machineId: string; userId: string }
  | { type: 'sessionsEnded'; userId: string }
  | { type: 'machineSecretRotated'; machineId: string };

export async function emitSignals(database: Database, signals: Signal[]): Promise<void> {
  if (signals.length === 0) return;
  const payloads = signals.map((signal) => JSON.stringify(signal));
  await sql`select pg_notify(${SIGNAL_CHANNEL}, payload) from unnest(${payloads}::text[]) as payload`.execute(
    database,
  );
}

export async function emitMachineChange(
  database: Database,
  machineId: string,
  resources: MachineResource[],
): Promise<void> {
  await emitSignals(database, [{ type: 'machineChanged', machineId, resources }]);
}

export async function emitUserChange(
  database: Database,
  userId: string,
  resources: UserResource[],
): Promise<void> {
  await emitSignals(database, [{ type: 'userChanged', userId, resources }]);
}

export function createTelemetrySignals(machineIds: string[]): Signal[] {
  const signals: Signal[] = [];
  for (let index = 0; index < machineIds.length; index += MAX_IDS_PER_SIGNAL) {
    signals.push({ type: 'telemetry', machineIds: machineIds.slice(index, index + MAX_IDS_PER_SIGNAL) });
  }
  return signals;
}
