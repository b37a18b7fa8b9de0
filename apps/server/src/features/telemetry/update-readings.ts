import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { selectTelemetrySignals } from '../../database/signals';
import type { TelemetryReport } from './telemetry-state';

/**
 * Stores the routine reports and signals them, in one statement that needs no transaction. A report is routine
 * if it has the stored alarms, and follows the stored report within the same hour. Returns the machine ids of
 * the other reports, which it leaves unstored.
 */
export async function updateReadings(database: Database, reports: TelemetryReport[]): Promise<Set<string>> {
  const { rows } = await sql<{ skippedIds: string[] }>`
    with report as (
      select *, to_timestamp("reportedAtMs" / 1000) as reported_at
      from jsonb_to_recordset(${JSON.stringify(reports)}) as report (
        "machineId" uuid, "receivedAtMs" float8, "reportedAtMs" float8, readings jsonb, alarms jsonb, totalizer jsonb
      )
    ), updated as (
      update machine_states as stored set
        last_seen_at = greatest(to_timestamp(report."receivedAtMs" / 1000), stored.last_seen_at),
        reported_at = report.reported_at,
        readings = report.readings,
        totalizer = coalesce(report.totalizer, stored.totalizer),
        totalizer_updated_at =
          case when report.totalizer is null then stored.totalizer_updated_at else report.reported_at end
      from report
      -- The redundant condition on an array makes the planner use the primary key.
      where stored.machine_id = report."machineId" and stored.machine_id = any(array(select "machineId" from report))
        and stored.alarms = report.alarms
        and stored.reported_at between date_trunc('hour', report.reported_at, 'UTC') and report.reported_at
      returning stored.machine_id
    )
    select array(select "machineId" from report except select machine_id from updated) as skipped_ids,
      (select count(*) from (${selectTelemetrySignals(sql`updated`)}) as signals) as signal_count
  `.execute(database);
  return new Set(rows[0]?.skippedIds);
}
