import { getLoadHint, type HourlyLoad, LOAD_HINT_DAYS } from '@dishwasher/domain/statistics/load-rules';
import type {
  Statistics,
  StatisticsPeriod,
  Totalizer,
} from '@dishwasher/domain/statistics/statistics-schemas';
import { addDays, getWallClock, listDays } from '@dishwasher/domain/time/days';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import type { CycleDaysTable } from '../../database/record-tables';
import type { Dependencies } from '../../dependencies';
import { formatSiteTime, getDayAtSite, getDayStart } from '../../time/site-time';
import { listCycleDays } from '../haccp/cycle-queries';
import { selectCyclesInRange } from '../haccp/select-cycles';
import type { OwnedMachine } from '../machines/machine-access';

type SumColumn =
  'cycleCount' | 'loadCount' | 'loadSumPct' | 'waterCount' | 'waterSumL' | 'energyCount' | 'energySumKwh';

function sumColumn(cycleDays: CycleDaysTable[], column: SumColumn): number {
  return cycleDays.reduce((sum, cycleDay) => sum + cycleDay[column], 0);
}

function getAverage(total: number | null | undefined, count: number | null | undefined): number | null {
  return typeof total === 'number' && count ? total / count : null;
}

/** Uses the lifetime averages if the cycles report no consumption. No totalizer difference is taken, so a reset is harmless. */
function getConsumption(
  cycleDays: CycleDaysTable[],
  totalizer: Totalizer | null,
): Pick<Statistics, 'waterPerCycleL' | 'energyPerCycleKWh'> {
  return {
    waterPerCycleL:
      getAverage(sumColumn(cycleDays, 'waterSumL'), sumColumn(cycleDays, 'waterCount')) ??
      getAverage(totalizer?.waterL, totalizer?.totalCycles),
    energyPerCycleKWh:
      getAverage(sumColumn(cycleDays, 'energySumKwh'), sumColumn(cycleDays, 'energyCount')) ??
      getAverage(totalizer?.energyKWh, totalizer?.totalCycles),
  };
}

function countProgramCycles(cycleDays: CycleDaysTable[]): Statistics['programCycles'] {
  const counts = new Map<string, number>();
  for (const [programName, cycleCount] of cycleDays.flatMap(({ programCounts }) =>
    Object.entries(programCounts),
  )) {
    counts.set(programName, (counts.get(programName) ?? 0) + cycleCount);
  }
  return [...counts]
    .map(([programName, cycleCount]) => ({ programName, cycleCount }))
    .sort((first, second) => second.cycleCount - first.cycleCount);
}

async function findTotalizer(database: Database, { id, timeZone }: OwnedMachine): Promise<Totalizer | null> {
  const { totalizer, totalizerUpdatedAt } = await database
    .selectFrom('machineStates')
    .select(['totalizer', 'totalizerUpdatedAt'])
    .where('machineId', '=', id)
    .executeTakeFirstOrThrow();
  return (
    totalizer &&
    totalizerUpdatedAt && { ...totalizer, updatedAt: formatSiteTime(totalizerUpdatedAt, timeZone) }
  );
}

async function listHourlyLoads(
  database: Database,
  machine: OwnedMachine,
  from: string,
  to: string,
): Promise<HourlyLoad[]> {
  const firstDayStart = getDayStart(from, machine.timeZone);
  const rows = await selectCyclesInRange(database, machine, { from, to })
    .select(({ fn }) => [
      sql<Date>`date_bin('1 hour', started_at, ${firstDayStart})`.as('hourStart'),
      fn.count<number>('loadFillPct').as('cycleCount'),
      fn.sum<number>('loadFillPct').as('loadSumPct'),
    ])

    .where('loadFillPct', 'is not', null)
    .groupBy('hourStart')
    .execute();
  return rows.map(({ hourStart, ...load }) => ({
    ...load,
    hour: getWallClock(formatSiteTime(hourStart, machine.timeZone)).hour(),
  }));
}

export async function getStatistics(
  { clock, database }: Dependencies<'clock' | 'database'>,
  machine: OwnedMachine,
  days: StatisticsPeriod,
): Promise<Statistics> {
  const today = getDayAtSite(clock.getTime(), machine.timeZone);
  const firstDay = addDays(today, 1 - days);
  const firstHintDay = addDays(today, 1 - LOAD_HINT_DAYS);
  const [cycleDays, totalizer, hourlyLoads] = await Promise.all([
    listCycleDays(database, machine.id, { from: firstDay, to: today }),
    findTotalizer(database, machine),
    listHourlyLoads(database, machine, firstHintDay, today),
  ]);

  const cycleCounts = new Map(cycleDays.map(({ day, cycleCount }) => [day, cycleCount]));
  const hintDays = cycleDays.filter(({ day }) => day >= firstHintDay);
  return {
    days,
    cycleCount: sumColumn(cycleDays, 'cycleCount'),
    dailyCycles: listDays(firstDay, today).map((day) => ({ day, cycleCount: cycleCounts.get(day) ?? 0 })),
    programCycles: countProgramCycles(cycleDays),
    averageLoadPct: getAverage(sumColumn(cycleDays, 'loadSumPct'), sumColumn(cycleDays, 'loadCount')),
    ...getConsumption(cycleDays, totalizer),
    loadHint: getLoadHint(hourlyLoads, getConsumption(hintDays, totalizer)),
    totalizer,
  };
}
