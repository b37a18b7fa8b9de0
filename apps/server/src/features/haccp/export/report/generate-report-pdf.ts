import { createPdfDocument } from '../../../../adapters/pdf-document';
import type { Database } from '../../../../database/connection';
import { createDailyTable } from './daily-table';
import { drawSummary } from './draw-summary';
import { drawTable } from './draw-table';
import { drawTitle } from './draw-title';
import { drawVerification } from './draw-verification';
import { createFailureTable } from './failure-table';
import { createGapTable } from './gap-table';
import type { Report } from './load-report';
import { createMaintenanceTable } from './maintenance-table';
import { drawFooter, PAGE_MARGIN } from './page-layout';
import { formatDayRange } from './report-formats';
import { createAppliedThresholdTable, createThresholdChangeTable } from './threshold-tables';

/** Yields each page when it is finished. Drawing pauses while the consumer does not read. */
export async function* generateReportPdf(database: Database, report: Report): AsyncGenerator<Buffer> {
  const { machine, range } = report;
  const title = `HACCP report · ${machine.serial} · ${formatDayRange(range.from, range.to)}`;
  const document = createPdfDocument({
    margin: PAGE_MARGIN,
    displayTitle: true,
    info: { Title: title, CreationDate: new Date(report.createdAt) },
  });
  let pageCount = 0;
  document.on('pageAdded', () => {
    pageCount += 1;
    drawFooter(document, [title, machine.nickname, machine.siteName].filter(Boolean).join(' · '), pageCount);
  });

  document.addPage();
  drawTitle(document, report);
  drawSummary(document, report);
  const tables = [
    createAppliedThresholdTable(report),
    createThresholdChangeTable(report),
    createDailyTable(report),
    createFailureTable(database, report),
    createGapTable(database, report),
    createMaintenanceTable(report),
  ];
  for (const table of tables) yield* drawTable(document, table);
  drawVerification(document, () => pageCount);
  document.end();
  yield* document as AsyncIterable<Buffer>;
}
