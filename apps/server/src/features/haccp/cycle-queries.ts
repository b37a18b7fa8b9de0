import type { Page, PageQuery } from '@dishwasher/domain/api/pagination';
import { ApplicationError } from '@dishwasher/domain/errors/application-error';
import {
  type CorrectiveAction,
  type Cycle,
  type CycleCounts,
  cycleCountsSchema,
  type CycleDetail,
  type CycleResult,
  type DayRange,
} from '@dishwasher/domain/haccp/cycle-schemas';
import { type Selectable, type SelectQueryBuilder, sql } from 'kysely';
import type { Database } from '../../database/connection';
import { fetchPage, mapPage } from '../../database/pagination';
import type { CycleDaysTable } from '../../database/record-tables';
import type { Tables } from '../../database/tables';
import { formatSiteTime } from '../../time/site-time';
import { selectUserName } from '../accounts/user-names';
import type { OwnedMachine } from '../machines/machine-access';
import type { CycleRow } from './cycle-rows';
import { selectCycles, selectCyclesInRange } from './select-cycles';

/** Returns the corrective actions of `rows` by cycle id, oldest first. */
async function loadCorrectiveActions(
  database: Database,
  rows: CycleRow[],
  timeZone: string,
): Promise<Map<string, CorrectiveAction[]>> {
  const actionsByCycleId = new Map(
    rows.filter(({ result }) => result === 'fail').map(({ id }): [string, CorrectiveAction[]] => [id, []]),
  );
  if (actionsByCycleId.size === 0) return actionsByCycleId;
  const actions = await database
    .selectFrom('correctiveActions')
    .select([
      'id',
      'cycleId',
      'action',
      'note',
      'createdAt',
      selectUserName('correctiveActions.authorId').as('authorName'),
    ])
    .where('cycleId', 'in', [...actionsByCycleId.keys()])
    .orderBy('sequence')
    .execute();
  for (const { cycleId, createdAt, ...action } of actions) {
    actionsByCycleId.get(cycleId)?.push({ ...action, createdAt: formatSiteTime(createdAt, timeZone) });
  }
  return actionsByCycleId;
}

function toCycle(row: CycleRow, timeZone: string, actionsByCycleId: Map<string, CorrectiveAction[]>): Cycle {
  return {
    ...row,
    startedAt: formatSiteTime(row.startedAt, timeZone),
    endedAt: formatSiteTime(row.endedAt, timeZone),
    thresholds: { minWashTempC: row.washThresholdC, minRinseTempC: row.rinseThresholdC },
    haccpPass: row.result === 'exempt' ? null : row.result === 'pass',
    correctiveActions: actionsByCycleId.get(row.id) ?? [],
  };
}

export async function listCycles(
  database: Database,
  machine: OwnedMachine,
  query: DayRange & PageQuery & { result?: CycleResult },
  direction: 'asc' | 'desc' = 'desc',
): Promise<Page<Cycle>> {
  let cycles = selectCyclesInRange(database, machine, query).selectAll();
  if (query.result !== undefined) cycles = cycles.where('result', '=', query.result);
  const page = await fetchPage(
    cycles,
    { timeColumn: 'startedAt', sequenceColumn: 'cycleNumber', direction },
    query,
  );
  const actionsByCycleId = await loadCorrectiveActions(database, page.items, machine.timeZone);
  return mapPage(page, (row) => toCycle(row, machine.timeZone, actionsByCycleId));
}

export async function getCycle(
  database: Database,
  machine: OwnedMachine,
  cycleId: string,
): Promise<CycleDetail> {
  const row = await selectCycles(database, machine)
    .innerJoin('cycleSamples', 'cycleSamples.cycleId', 'cycles.id')
    .selectAll('cycles')
    .select('samples')
    .where('id', '=', cycleId)
    .executeTakeFirst();
  if (row === undefined)
    throw new ApplicationError('notFound', `machine ${machine.id} has no cycleId ${cycleId}`);
  const cycle = toCycle(
    row,
    machine.timeZone,
    await loadCorrectiveActions(database, [row], machine.timeZone),
  );
  return {
    ...cycle,
    tempSamples: row.samples,
    rinseStartSec: row.rinseStartSec,
    waterL: row.waterL,
    energyKWh: row.energyKwh,
  };
}

export async function findLastCycleResult(
  database: Database,
  machine: OwnedMachine,
): Promise<CycleResult | null> {
  const row = await selectCycles(database, machine)
    .select('result')
    .orderBy('startedAt', 'desc')
    .orderBy('cycleNumber', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row?.result ?? null;
}

function selectCycleDays(
  database: Database,
  machineId: string,
  { from, to }: DayRange,
): SelectQueryBuilder<Tables, 'cycleDays', object> {
  let query = database.selectFrom('cycleDays').where('machineId', '=', machineId);
  if (from !== undefined) query = query.where('day', '>=', from);
  if (to !== undefined) query = query.where('day', '<=', to);
  return query;
}

/** Returns the days of `range` that have cycles, oldest first. */
export async function listCycleDays(
  database: Database,
  machineId: string,
  range: DayRange,
): Promise<Selectable<CycleDaysTable>[]> {
  return selectCycleDays(database, machineId, range).selectAll().orderBy('day').execute();
}

export async function countCycles(
  database: Database,
  machineId: string,
  range: DayRange,
): Promise<CycleCounts> {
  const columns = cycleCountsSchema.keyof().options;
  return selectCycleDays(database, machineId, range)
    .select(columns.map((column) => sql<number>`coalesce(sum(${sql.ref(column)}), 0)`.as(column)))
    .executeTakeFirstOrThrow();
}
