import type { CycleCounts, DayRange } from '@dishwasher/domain/haccp/cycle-schemas';
import type { MaintenanceLog } from '@dishwasher/domain/maintenance/maintenance-schemas';
import { getSiteDay } from '@dishwasher/domain/time/days';
import type { Dependencies } from '../../../../dependencies';
import { formatSiteTime, getDayAtSite } from '../../../../time/site-time';
import { countCycles, listCycleDays } from '../../cycle-queries';
import type { ExportRequest } from '../export-request';
import {
  type AppliedThresholds,
  type CycleDay,
  summarizeUncertainCycles,
  listAppliedThresholds,
  listMaintenanceLogsInRange,
  listThresholdChangesInRange,
  type ThresholdChangeRow,
  type UncertainCycles,
} from './report-queries';

/** Everything but the failed cycles and the gaps, which can be many and are read by pages. */
export interface Report extends ExportRequest {
  range: Required<DayRange>;
  /** A site time. */
  createdAt: string;
  authorName: string;
  company: string;
  modelName: string | null;
  counts: CycleCounts;
  days: CycleDay[];
  appliedThresholds: AppliedThresholds[];
  thresholdChanges: ThresholdChangeRow[];
  maintenanceLogs: MaintenanceLog[];
  uncertainCycles: UncertainCycles | undefined;
}

/** An open start becomes the first day with a record, and the period ends today at the latest. */
function getPeriod({ from, to }: DayRange, recordDays: string[], today: string): Required<DayRange> {
  const sortedDays = [...recordDays, today].sort();
  const [firstDay = today] = sortedDays;
  const lastDay = sortedDays.at(-1) ?? today;
  const periodEnd = to !== undefined && to < lastDay ? to : lastDay;
  if (from === undefined) return { from: firstDay < periodEnd ? firstDay : periodEnd, to: periodEnd };
  return { from, to: from > periodEnd ? (to ?? from) : periodEnd };
}

export async function loadReport(
  { clock, database }: Dependencies<'clock' | 'database'>,
  request: ExportRequest,
  authorName: string,
): Promise<Report> {
  const { machine } = request;
  const createdAt = formatSiteTime(clock.getTime(), machine.timeZone);
  const { company, modelName } = await database
    .selectFrom('users')
    .leftJoin('models', (join) => join.on('models.model', '=', machine.model))
    .select(['company', 'models.name as modelName'])
    .where('users.id', '=', machine.ownerId)
    .executeTakeFirstOrThrow();
  const days = await listCycleDays(database, machine.id, request.range);
  const maintenanceLogs = await listMaintenanceLogsInRange(database, request);
  const recordDays = [
    getDayAtSite(machine.pairedAt, machine.timeZone),
    ...days.map(({ day }) => day),
    ...maintenanceLogs.map(({ doneOn }) => doneOn),
  ];
  const periodRequest = { ...request, range: getPeriod(request.range, recordDays, getSiteDay(createdAt)) };

  return {
    ...periodRequest,
    createdAt,
    authorName,
    company,
    modelName,
    counts: await countCycles(database, machine.id, periodRequest.range),
    days,
    maintenanceLogs,
    appliedThresholds: await listAppliedThresholds(database, periodRequest),
    thresholdChanges: await listThresholdChangesInRange(database, periodRequest),
    uncertainCycles: await summarizeUncertainCycles(database, periodRequest),
  };
}
