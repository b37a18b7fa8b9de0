import type { MachineResource, UserResource } from '@dishwasher/domain/events/event-schemas';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from './connection';

export const SIGNAL_CHANNEL = 'signals';

// A NOTIFY payload holds under 8,000 bytes, and a quoted id takes 40 with its separator.
const MAX_IDS_PER_SIGNAL = 190;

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

/** Returns a query that emits `telemetry` signals for the `machine_id` column of `relation`. */
export function selectTelemetrySignals(relation: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`
    select pg_notify(${SIGNAL_CHANNEL}, json_build_object('type', 'telemetry', 'machineIds', json_agg(machine_id))::text)
    from (select machine_id, row_number() over () / ${MAX_IDS_PER_SIGNAL} as signal_index from ${relation}) as numbered
    group by signal_index
  `;
}
