import { TEMPERATURE_SYMBOLS } from '@dishwasher/domain/units/temperature';
import { PDF_COLORS, type PdfDocument } from '../../../../adapters/pdf-document';
import type { Report } from './load-report';
import { CONTENT_WIDTH, drawParagraphs, drawRule, drawText, PAGE_MARGIN } from './page-layout';
import { formatDayAndTime, formatDayRange, NO_VALUE } from './report-formats';

interface Fact {
  label: string;
  value: string;
  detail: string;
}

const COLUMN_GAP = 14;
const COLUMN_WIDTH = (CONTENT_WIDTH - 2 * COLUMN_GAP) / 3;

function drawFacts(document: PdfDocument, facts: Fact[]): void {
  const y = document.y + 11;
  const bottoms = facts.map(({ label, value, detail }, index) =>
    drawText(
      document,
      [
        { text: label, size: 7.5, color: 'muted' },
        { text: value || NO_VALUE, size: 10, isBold: true },
        { text: detail, size: 8, color: 'muted' },
      ],
      { x: PAGE_MARGIN + index * (COLUMN_WIDTH + COLUMN_GAP), y, width: COLUMN_WIDTH },
    ),
  );
  document.y = Math.max(...bottoms);
}

export function drawTitle(document: PdfDocument, report: Report): void {
  const { machine, range, unit, company, modelName, authorName, createdAt } = report;
  document.rect(PAGE_MARGIN, document.y, 36, 4).fill(PDF_COLORS.accent);
  document.y += 14;
  drawParagraphs(document, [
    { text: 'HACCP dishwashing report', size: 24, isBold: true },
    { text: formatDayRange(range.from, range.to), size: 13, color: 'accent', isBold: true },
  ]);
  document.y += 12;
  drawRule(document, document.y);

  drawFacts(document, [
    { label: 'Business', value: company, detail: '' },
    { label: 'Site', value: machine.siteName, detail: machine.siteAddress ?? '' },
    { label: 'Created', value: formatDayAndTime(createdAt), detail: `by ${authorName}` },
  ]);
  drawFacts(document, [
    { label: 'Machine', value: machine.nickname, detail: `Serial number ${machine.serial}` },
    { label: 'Model', value: machine.model, detail: modelName ?? '' },
    {
      label: 'Time zone',
      value: machine.timeZone.replaceAll('_', ' '),
      detail: `Local times, temperatures in ${TEMPERATURE_SYMBOLS[unit]}`,
    },
  ]);
}
