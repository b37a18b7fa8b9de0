import type { Database } from '../../../../database/connection';
import { formatSiteTime } from '../../../../time/site-time';
import type { Row, Table } from './draw-table';
import type { Report } from './load-report';
import { formatCycleCount, formatDayAndTime } from './report-formats';
import { iterateGapPages } from './report-queries';

async function* generateRows(database: Database, report: Report): AsyncGenerator<Row> {
  for await (const gaps of iterateGapPages(database, report)) {
    for (const { cycleNumber, startedAt, missingCountBefore } of gaps) {
      yield [
        { text: formatDayAndTime(formatSiteTime(startedAt, report.machine.timeZone)) },
        { text: String(cycleNumber) },
        { text: formatCycleCount(missingCountBefore), color: 'warning', isBold: true },
      ];
    }
  }
}

export function createGapTable(database: Database, report: Report): Table {
  return {
    title: 'Gaps in the log',
    description:
      'The machine counted these cycles, but their records never arrived. Their results are unknown.',
    emptyText: 'No cycle number is missing between the records of this period.',
    columns: [
      { header: 'Next recorded cycle', width: 136 },
      { header: 'Cycle number', width: 88 },
      { header: 'Missing before it', width: 287 },
    ],
    rows: generateRows(database, report),
  };
}
