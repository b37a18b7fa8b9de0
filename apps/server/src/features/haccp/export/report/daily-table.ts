import { DEFAULT_THRESHOLDS, type Thresholds } from '@dishwasher/domain/haccp/threshold-schemas';
import { addDays, getWallClock } from '@dishwasher/domain/time/days';
import { getDayStart } from '../../../../time/site-time';
import type { Cell, Row, Table } from './draw-table';
import type { Report } from './load-report';
import { formatCount, formatDayRange, formatMinimum, NO_VALUE } from './report-formats';
import type { CycleDay } from './report-queries';

function createDayCell(day: string): Cell {
  return { text: getWallClock(day).format('ddd D MMM YYYY') };
}

function createCountCell(count: number, color?: Cell['color']): Cell {
  if (count === 0) return { text: NO_VALUE, color: 'muted' };
  return { text: formatCount(count), color, isBold: color !== undefined };
}

function createResultCell({ passedCount, failedCount, uncorrectedCount, missingCount }: CycleDay): Cell {
  if (uncorrectedCount > 0) return { text: 'Fail, no action', color: 'critical', isBold: true };
  if (failedCount > 0) return { text: 'Fail, action taken', color: 'accent', isBold: true };
  if (missingCount > 0) return { text: 'Records missing', color: 'warning', isBold: true };
  return passedCount > 0 ? { text: 'Pass', color: 'success' } : { text: 'Not judged', color: 'muted' };
}

/** Returns the thresholds of the day's last cycle. */
function getDayThresholds({ appliedThresholds, machine }: Report, day: string): Thresholds {
  const dayEnd = getDayStart(addDays(day, 1), machine.timeZone);
  return appliedThresholds.findLast(({ startedAt }) => startedAt < dayEnd) ?? DEFAULT_THRESHOLDS;
}

function createDayRow(report: Report, cycleDay: CycleDay): Row {
  const thresholds = getDayThresholds(report, cycleDay.day);
  return [
    createDayCell(cycleDay.day),
    createCountCell(cycleDay.cycleCount),
    createCountCell(cycleDay.passedCount),
    createCountCell(cycleDay.failedCount, 'critical'),
    createCountCell(cycleDay.incompleteCount),
    createCountCell(cycleDay.exemptCount),
    createCountCell(cycleDay.missingCount, 'warning'),
    { text: formatMinimum(cycleDay.minWashTempC, thresholds.minWashTempC, report.unit) },
    { text: formatMinimum(cycleDay.minRinseTempC, thresholds.minRinseTempC, report.unit) },
    createResultCell(cycleDay),
  ];
}

function createEmptyDaysRow(fromDay: string, toDay: string): Row {
  return [{ text: `${formatDayRange(fromDay, toDay)}: no cycles recorded`, color: 'muted' }];
}

/** Consecutive days without cycles share one row, so the row count does not depend on the range. */
function* generateRows(report: Report): Generator<Row> {
  let nextDay = report.range.from;
  for (const cycleDay of report.days) {
    if (nextDay < cycleDay.day) yield createEmptyDaysRow(nextDay, addDays(cycleDay.day, -1));
    yield createDayRow(report, cycleDay);
    nextDay = addDays(cycleDay.day, 1);
  }
  if (nextDay <= report.range.to) yield createEmptyDaysRow(nextDay, report.range.to);
}

export function createDailyTable(report: Report): Table {
  return {
    title: 'Daily log',
    description:
      'An incomplete cycle was stopped before its end. Programs such as draining are not judged. ' +
      'Neither counts toward the pass rate or the lowest temperatures.',
    columns: [
      { header: 'Day', width: 84 },
      { header: 'Cycles', width: 38, align: 'right' },
      { header: 'Passed', width: 40, align: 'right' },
      { header: 'Failed', width: 36, align: 'right' },
      { header: 'Incomplete', width: 52, align: 'right' },
      { header: 'Not judged', width: 40, align: 'right' },
      { header: 'Missing', width: 43, align: 'right' },
      { header: 'Lowest wash', width: 49, align: 'right' },
      { header: 'Lowest rinse', width: 49, align: 'right' },
      { header: 'Result', width: 80, align: 'right' },
    ],
    rows: generateRows(report),
  };
}
