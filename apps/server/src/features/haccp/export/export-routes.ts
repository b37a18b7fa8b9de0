import { Readable } from 'node:stream';
import { haccpEndpoints } from '@dishwasher/domain/haccp/haccp-endpoints';
import { defineRoute, type FileResponse, type Route } from '../../../http/route';
import { generateCyclesCsv } from './cycles-csv';
import type { ExportRequest } from './export-request';
import { generateReportPdf } from './report/generate-report-pdf';
import { loadReport } from './report/load-report';

function createFileResponse(
  { machine, range }: ExportRequest,
  extension: string,
  chunks: AsyncIterable<string | Buffer>,
): FileResponse {
  const nameParts = [
    'HACCP',
    machine.serial,
    range.from && `from-${range.from}`,
    range.to && `to-${range.to}`,
  ];
  return {
    fileName: `${nameParts.filter(Boolean).join('-')}.${extension}`,
    // In byte mode the stream buffers by size, so a slow client pauses the generator.
    stream: Readable.from(chunks, { objectMode: false }),
  };
}

export const haccpExportRoutes: Route[] = [
  defineRoute(haccpEndpoints.exportCyclesCsv, ({ database }, { machine, query, user }) => {
    const request = { machine, range: query, unit: user.temperatureUnit };
    return createFileResponse(request, 'csv', generateCyclesCsv(database, request));
  }),

  defineRoute(haccpEndpoints.exportCyclesPdf, async ({ clock, database }, { machine, query, user }) => {
    const request = { machine, range: query, unit: user.temperatureUnit };
    const report = await loadReport({ clock, database }, request, user.name);
    return createFileResponse(request, 'pdf', generateReportPdf(database, report));
  }),
];
