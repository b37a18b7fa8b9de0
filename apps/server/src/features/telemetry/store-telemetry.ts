import { isDeepStrictEqual } from 'node:util';
import { getReportTime } from '@dishwasher/domain/protocol/clock-rules';
import type { TelemetryMessage } from '@dishwasher/domain/protocol/message-schemas';
import { sql } from 'kysely';
import type { Transaction } from '../../database/connection';
import { createTelemetrySignals, emitSignals } from '../../database/signals';
import type { Dependencies } from '../../dependencies';
import { synchronizeAlarms } from '../alarms/synchronize-alarms';
import { getHourStartMs, storeChemicalLevels } from '../machines/chemical-levels';
import { isOwned, lockMachines } from '../machines/machine-access';
import { getReadings, normalizeAlarms } from './telemetry-state';

interface TelemetryReport {
  machineId: string;
  message: TelemetryMessage;
  receivedAt: Date;
}

interface PreviousState {
  machineId: string;
  reportedAtMs: number | null;
  alarms: TelemetryMessage['alarms'];
}

/** Stores a batch with at most one report per machine. */
export async function storeTelemetry(
  transaction: Transaction,
  dependencies: Dependencies<'clock' | 'jobQueue'>,
  reports: TelemetryReport[],
): Promise<void> {
  const machineIds = reports.map(({ machineId }) => machineId);
  const previousStates = await lockStates(transaction, machineIds);

  const stateRows: object[] = [];
  const alarmSnapshots = new Map<string, TelemetryMessage['alarms']>();
  const chemicalLevels = [];
  for (const { machineId, message, receivedAt } of reports) {
    const previousState = previousStates.get(machineId);
    const previousReportMs = previousState?.reportedAtMs ?? 0;
    const reportedAtMs = getReportTime(message.ts, receivedAt.getTime());
    const contact = { machine_id: machineId, last_seen_ms: receivedAt.getTime() };
    if (reportedAtMs < previousReportMs) {
      stateRows.push(contact);
      continue;
    }

    const alarms = normalizeAlarms(message.alarms);
    const readings = getReadings(message, reportedAtMs);
    stateRows.push({ ...contact, reported_ms: reportedAtMs, readings, alarms, totalizer: message.totalizer });
    if (!isDeepStrictEqual(alarms, previousState?.alarms)) alarmSnapshots.set(machineId, alarms);
    const hourMs = getHourStartMs(reportedAtMs);
    if (hourMs > previousReportMs) {
      const { detergentPct, rinseAidPct } = message;
      chemicalLevels.push({ machineId, hour: new Date(hourMs), detergentPct, rinseAidPct });
    }
  }

  await updateStates(transaction, stateRows);
  await storeChemicalLevels(transaction, chemicalLevels);
  await emitSignals(transaction, createTelemetrySignals(machineIds));
  for (const machine of await lockMachines(transaction, [...alarmSnapshots.keys()])) {
    if (isOwned(machine))
      await synchronizeAlarms(transaction, dependencies, machine, alarmSnapshots.get(machine.id) ?? []);
  }
}

async function lockStates(
  transaction: Transaction,
  machineIds: string[],
): Promise<Map<string, PreviousState>> {
  const { rows } = await sql<PreviousState>`
    select machine_id, (extract(epoch from reported_at) * 1000)::bigint as reported_at_ms, alarms
    from machine_states where machine_id = any(${machineIds}) order by machine_id for no key update
  `.execute(transaction);
  return new Map(rows.map((row) => [row.machineId, row]));
}

/** An absent field keeps its stored value. The rows exist; the upsert form guarantees one index lookup each. */
async function updateStates(transaction: Transaction, stateRows: object[]): Promise<void> {
  await sql`
    insert into machine_states as stored (machine_id, last_seen_at, reported_at, readings, alarms, totalizer)
    select machine_id, to_timestamp(last_seen_ms / 1000), to_timestamp(reported_ms / 1000), readings,
      coalesce(alarms, '[]'), totalizer
    from jsonb_to_recordset(${JSON.stringify(stateRows)}) as report (
      machine_id uuid, last_seen_ms numeric, reported_ms numeric, readings jsonb, alarms jsonb, totalizer jsonb
    )
    on conflict (machine_id) do update set
      last_seen_at = greatest(excluded.last_seen_at, stored.last_seen_at),
      reported_at = coalesce(excluded.reported_at, stored.reported_at),
      readings = coalesce(excluded.readings, stored.readings),
      alarms = case when excluded.reported_at is null then stored.alarms else excluded.alarms end,
      totalizer = coalesce(excluded.totalizer, stored.totalizer),
      totalizer_updated_at =
        case when excluded.totalizer is null then stored.totalizer_updated_at else excluded.reported_at end
  `.execute(transaction);
}
