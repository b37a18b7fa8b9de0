import { isDeepStrictEqual } from 'node:util';
import { sql } from 'kysely';
import type { Transaction } from '../../database/connection';
import { selectTelemetrySignals } from '../../database/signals';
import type { Dependencies } from '../../dependencies';
import { synchronizeAlarms } from '../alarms/synchronize-alarms';
import { getHourStartMs, storeChemicalLevels } from '../machines/chemical-levels';
import { isOwned, lockMachines } from '../machines/machine-access';
import type { TelemetryReport } from './telemetry-state';
import { updateReadings } from './update-readings';

type TelemetryDependencies = Dependencies<'clock' | 'jobQueue'>;

interface LockedReport {
  report: TelemetryReport;
  previousReportMs: number;
  previousAlarms: TelemetryReport['alarms'];
}

/** Stores any reports, at most one per machine. For routine ones, `updateReadings` alone has the same effect. */
export async function storeTelemetry(
  transaction: Transaction,
  dependencies: TelemetryDependencies,
  reports: TelemetryReport[],
): Promise<void> {
  const lockedReports = await lockStates(transaction, reports);
  const isOutdated = ({ report, previousReportMs }: LockedReport): boolean =>
    report.reportedAtMs < previousReportMs;
  const currentReports = lockedReports.filter((lockedReport) => !isOutdated(lockedReport));

  for (const { report } of lockedReports.filter(isOutdated)) await updateLastSeen(transaction, report);
  await replaceStates(
    transaction,
    currentReports.map(({ report }) => report),
  );
  await storeFirstLevelsOfHour(transaction, currentReports);
  await storeChangedAlarms(transaction, dependencies, currentReports);
}

async function lockStates(transaction: Transaction, reports: TelemetryReport[]): Promise<LockedReport[]> {
  const states = await transaction
    .selectFrom('machineStates')
    .select(['machineId', 'reportedAt', 'alarms'])
    .where('machineId', '=', sql<string>`any(${reports.map(({ machineId }) => machineId)})`)
    .orderBy('machineId')
    .forNoKeyUpdate()
    .execute();
  const statesByMachineId = new Map(states.map((state) => [state.machineId, state]));
  return reports.map((report) => {
    const state = statesByMachineId.get(report.machineId);
    return {
      report,
      previousReportMs: state?.reportedAt?.getTime() ?? 0,
      previousAlarms: state?.alarms ?? [],
    };
  });
}

async function updateLastSeen(
  transaction: Transaction,
  { machineId, receivedAtMs }: TelemetryReport,
): Promise<void> {
  await sql`
    with updated as (
      update machine_states set last_seen_at = greatest(${new Date(receivedAtMs)}, last_seen_at)
      where machine_id = ${machineId} returning machine_id
    )
    ${selectTelemetrySignals(sql`updated`)}
  `.execute(transaction);
}

/** With their alarms and times stored, the reports are routine for `updateReadings`. */
async function replaceStates(transaction: Transaction, reports: TelemetryReport[]): Promise<void> {
  const rows = reports.map(({ machineId, reportedAtMs, alarms }) => ({ machineId, reportedAtMs, alarms }));
  await sql`
    update machine_states set reported_at = to_timestamp(report."reportedAtMs" / 1000), alarms = report.alarms
    from jsonb_to_recordset(${JSON.stringify(rows)}) as report ("machineId" uuid, "reportedAtMs" float8, alarms jsonb)
    where machine_id = report."machineId" and machine_id = any(${rows.map(({ machineId }) => machineId)})
  `.execute(transaction);
  await updateReadings(transaction, reports);
}

async function storeFirstLevelsOfHour(transaction: Transaction, reports: LockedReport[]): Promise<void> {
  const levels = reports.flatMap(({ report: { machineId, reportedAtMs, readings }, previousReportMs }) => {
    const hourMs = getHourStartMs(reportedAtMs);
    const { detergentPct, rinseAidPct } = readings;
    return hourMs > previousReportMs
      ? [{ machineId, hour: new Date(hourMs), detergentPct, rinseAidPct }]
      : [];
  });
  await storeChemicalLevels(transaction, levels);
}

async function storeChangedAlarms(
  transaction: Transaction,
  dependencies: TelemetryDependencies,
  reports: LockedReport[],
): Promise<void> {
  const alarmsByMachineId = new Map(
    reports
      .filter(({ report, previousAlarms }) => !isDeepStrictEqual(report.alarms, previousAlarms))
      .map(({ report }) => [report.machineId, report.alarms]),
  );
  for (const machine of await lockMachines(transaction, [...alarmsByMachineId.keys()])) {
    if (isOwned(machine))
      await synchronizeAlarms(transaction, dependencies, machine, alarmsByMachineId.get(machine.id) ?? []);
  }
}
