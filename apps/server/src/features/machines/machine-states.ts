import { getMachineStatus } from '@dishwasher/domain/machines/machine-rules';
import type { MachineState } from '@dishwasher/domain/machines/machine-schemas';
import { type Selectable, sql } from 'kysely';
import type { Database } from '../../database/connection';
import type { MachineStatesTable, Readings } from '../../database/machine-tables';
import type { Dependencies } from '../../dependencies';

const NO_READINGS: Readings = {
  lastKnownStatus: null,
  currentProgramId: null,
  phaseEndsAtMs: null,
  cycleEndsAtMs: null,
  tankTempC: null,
  rinseTempC: null,
  detergentPct: null,
  rinseAidPct: null,
  doorClosed: null,
  remoteStartEnabled: null,
};

export const STATE_COLUMNS = ['lastSeenAt', 'readings', 'alarms'] as const;

function formatTime(timeMs: number | null): string | null {
  return typeof timeMs === 'number' ? new Date(timeMs).toISOString() : null;
}

export function toMachineState(
  row: Pick<Selectable<MachineStatesTable>, (typeof STATE_COLUMNS)[number]>,
  now: Date,
): MachineState {
  const { phaseEndsAtMs, cycleEndsAtMs, ...readings } = row.readings ?? NO_READINGS;
  const state = {
    ...readings,
    phaseEndsAt: formatTime(phaseEndsAtMs),
    cycleEndsAt: formatTime(cycleEndsAtMs),
    lastSeenAt: row.lastSeenAt?.toISOString() ?? null,
    activeAlarms: row.alarms,
  };
  return { ...state, status: getMachineStatus(state, now.getTime()) };
}

export async function getMachineState(
  database: Database,
  machineId: string,
  now: Date,
): Promise<MachineState> {
  const row = await database
    .selectFrom('machineStates')
    .select(STATE_COLUMNS)
    .where('machineId', '=', machineId)
    .executeTakeFirstOrThrow();
  return toMachineState(row, now);
}

export async function listMachineStates(
  { clock, database }: Dependencies<'clock' | 'database'>,
  machineIds: string[],
): Promise<Map<string, MachineState>> {
  const rows = await database
    .selectFrom('machineStates')
    .select(['machineId', ...STATE_COLUMNS])
    .where('machineId', '=', sql<string>`any(${machineIds})`)
    .execute();
  const now = clock.getTime();
  return new Map(rows.map((row) => [row.machineId, toMachineState(row, now)]));
}
