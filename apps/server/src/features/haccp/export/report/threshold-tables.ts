import { formatSiteTime } from '../../../../time/site-time';
import { formatAuthorName } from '../export-formats';
import type { Cell, Table } from './draw-table';
import type { Report } from './load-report';
import { formatDayAndTime, formatLimit } from './report-formats';

export function createAppliedThresholdTable({ appliedThresholds, machine, unit }: Report): Table {
  return {
    title: 'Temperature limits',
    description:
      'A cycle passes if its lowest wash and rinse temperatures both reach the limits in force at its start.',
    emptyText: 'No cycle was recorded in this period, so no limits were applied.',
    columns: [
      { header: 'Applied from the cycle of', width: 136 },
      { header: 'Wash', width: 88 },
      { header: 'Rinse', width: 287 },
    ],
    rows: appliedThresholds.map(({ startedAt, minWashTempC, minRinseTempC }) => [
      { text: formatDayAndTime(formatSiteTime(startedAt, machine.timeZone)) },
      { text: `at least ${formatLimit(minWashTempC, unit)}`, isBold: true },
      { text: `at least ${formatLimit(minRinseTempC, unit)}`, isBold: true },
    ]),
  };
}

export function createThresholdChangeTable({ thresholdChanges, machine, unit }: Report): Table {
  function createChangeCell(previousLimitC: number, limitC: number): Cell {
    const detail = previousLimitC === limitC ? 'unchanged' : `was ${formatLimit(previousLimitC, unit)}`;
    return { text: formatLimit(limitC, unit), detail };
  }

  return {
    title: 'Changes to the limits',
    description: 'A change never alters the result of an earlier cycle.',
    columns: [
      { header: 'Changed', width: 136 },
      { header: 'Wash', width: 88 },
      { header: 'Rinse', width: 88 },
      { header: 'Reason', width: 199 },
    ],
    rows: thresholdChanges.map(({ createdAt, authorName, previousThresholds, thresholds, reason }) => [
      {
        text: formatDayAndTime(formatSiteTime(createdAt, machine.timeZone)),
        detail: formatAuthorName(authorName),
      },
      createChangeCell(previousThresholds.minWashTempC, thresholds.minWashTempC),
      createChangeCell(previousThresholds.minRinseTempC, thresholds.minRinseTempC),
      { text: reason },
    ]),
  };
}
