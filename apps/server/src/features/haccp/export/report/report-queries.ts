import type { Thresholds } from '@dishwasher/domain/haccp/threshold-schemas';
import type { MaintenanceLog } from '@dishwasher/domain/maintenance/maintenance-schemas';
import { type Selectable, sql } from 'kysely';
import type { Database } from '../../../../database/connection';
import { fetchPage } from '../../../../database/pagination';
import type { CycleDaysTable } from '../../../../database/record-tables';
import { getTimeRange } from '../../../../time/site-time';
import { selectUserName } from '../../../accounts/user-names';
import { selectMaintenanceLogs } from '../../../maintenance/maintenance-logs';
import { selectCyclesInRange } from '../../select-cycles';
import { type ExportRequest, iteratePages } from '../export-request';

export type CycleDay = Selectable<CycleDaysTable>;

/** The thresholds of consecutive cycles. `startedAt` is the start of the first one. */
export type AppliedThresholds = Thresholds & { startedAt: Date };

export interface ThresholdChangeRow {
  createdAt: Date;
  previousThresholds: Thresholds;
  thresholds: Thresholds;
  reason: string;
  authorName: string | null;
}

export interface UncertainCycles {
  cycleCount: number;
  firstStartedAt: Date;
  lastStartedAt: Date;
}

interface Gap {
  cycleNumber: number;
  startedAt: Date;
  missingCountBefore: number;
}

/** Reads the thresholds from the cycles, because a new model default leaves no threshold change. */
export function listAppliedThresholds(
  database: Database,
  { machine, range }: ExportRequest,
): Promise<AppliedThresholds[]> {
  const thresholds = sql`array[wash_threshold_c, rinse_threshold_c]`;
  const previousThresholds = sql`lag(${thresholds}) over (order by started_at, cycle_number)`;
  const cycles = selectCyclesInRange(database, machine, range).select([
    'startedAt',
    'washThresholdC',
    'rinseThresholdC',
    sql<boolean>`${thresholds} is distinct from ${previousThresholds}`.as('isChange'),
  ]);
  return database
    .selectFrom(cycles.as('markedCycles'))
    .select(['startedAt', 'washThresholdC as minWashTempC', 'rinseThresholdC as minRinseTempC'])
    .where('isChange', '=', true)
    .orderBy('startedAt')
    .execute();
}

export function listThresholdChangesInRange(
  database: Database,
  { machine, range }: ExportRequest,
): Promise<ThresholdChangeRow[]> {
  const { start, end } = getTimeRange(range, machine.timeZone);
  return database
    .selectFrom('thresholdChanges as changes')
    .select([
      'changes.createdAt',
      'previousThresholds',
      'thresholds',
      'reason',
      selectUserName('changes.authorId').as('authorName'),
    ])
    .where('ownerId', '=', machine.ownerId)
    .where('model', '=', machine.model)
    .where('changes.createdAt', '>=', start)
    .where('changes.createdAt', '<', end)
    .orderBy('changes.createdAt')
    .orderBy('changes.sequence')
    .execute();
}

export function listMaintenanceLogsInRange(
  database: Database,
  { machine, range }: ExportRequest,
): Promise<MaintenanceLog[]> {
  return selectMaintenanceLogs(database, machine)
    .where('doneOn', '>=', range.from ?? '-infinity')
    .where('doneOn', '<=', range.to ?? 'infinity')
    .orderBy('doneOn')
    .orderBy('sequence')
    .execute();
}

export function summarizeUncertainCycles(
  database: Database,
  { machine, range }: ExportRequest,
): Promise<UncertainCycles | undefined> {
  return selectCyclesInRange(database, machine, range)
    .where('isTimeUncertain', '=', true)
    .groupBy('machineId')
    .select(({ fn }) => [
      fn.countAll<number>().as('cycleCount'),
      fn.min('startedAt').as('firstStartedAt'),
      fn.max('startedAt').as('lastStartedAt'),
    ])
    .executeTakeFirst();
}

export function iterateGapPages(
  database: Database,
  { machine, range }: ExportRequest,
): AsyncGenerator<Gap[]> {
  const gaps = selectCyclesInRange(database, machine, range)
    .select(['cycleNumber', 'startedAt', 'missingCountBefore'])
    .where('missingCountBefore', '>', sql.lit(0));
  const order = { timeColumn: 'startedAt', sequenceColumn: 'cycleNumber', direction: 'asc' } as const;
  return iteratePages((pageQuery) => fetchPage(gaps, order, pageQuery));
}
