import { PDF_COLORS, type PdfDocument } from '../../../../adapters/pdf-document';
import { drawHeading, drawParagraphs, drawText, PAGE_MARGIN } from './page-layout';

const FIELDS = [
  { label: 'Verified by (name)', offset: 0, width: 180 },
  { label: 'Signature', offset: 196, width: 199 },
  { label: 'Date', offset: 411, width: 100 },
];

const HANDWRITING_HEIGHT = 34;
const CONTENT_HEIGHT = 76;

/** Pages are sent before their total is known, so the last page states it. */
export function drawVerification(document: PdfDocument, getPageCount: () => number): void {
  const description = 'I have reviewed this log, its failed cycles and their corrective actions.';
  drawHeading(document, { title: 'Verification', description }, CONTENT_HEIGHT);
  const lineY = document.y + HANDWRITING_HEIGHT;
  for (const { label, offset, width } of FIELDS) {
    const x = PAGE_MARGIN + offset;
    document.rect(x, lineY, width, 0.6).fill(PDF_COLORS.muted);
    drawText(document, [{ text: label, size: 7.5, color: 'muted' }], { x, y: lineY + 4, width });
  }
  document.y += 16;
  const pageCount = getPageCount();
  const text = `End of the report, ${pageCount} ${pageCount === 1 ? 'page' : 'pages'}. The CSV export lists every single cycle.`;
  drawParagraphs(document, [{ text, size: 7.5, color: 'muted' }]);
}
