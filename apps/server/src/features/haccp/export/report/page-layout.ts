import {
  PDF_COLORS,
  type PdfDocument,
  setTextStyle,
  type TextStyle,
} from '../../../../adapters/pdf-document';
import { formatSingleLine } from '../export-formats';

// Lengths are in points. The content also fits the printable area of US Letter.
export const PAGE_MARGIN = 42;
export const CONTENT_WIDTH = 511;
const CONTENT_BOTTOM = 762;
const FOOTER_TOP = 776;
const PAGE_NUMBER_WIDTH = 60;

export interface TextBlock extends TextStyle {
  text: string;
}

interface TextBox {
  x: number;
  y: number;
  width: number;
  align?: 'left' | 'right';
}

export function measureText(document: PdfDocument, blocks: TextBlock[], width: number): number {
  const heights = blocks.map(({ text, size, isBold }) =>
    document.font(isBold ? 'bold' : 'regular', size).heightOfString(formatSingleLine(text), { width }),
  );
  return heights.reduce((sum, height) => sum + height, 0);
}

/** Draws `blocks` one below the other, and returns the y coordinate below the last. */
export function drawText(
  document: PdfDocument,
  blocks: TextBlock[],
  { x, y, width, align }: TextBox,
): number {
  document.y = y;
  for (const { text, ...style } of blocks)
    setTextStyle(document, style).text(formatSingleLine(text), x, document.y, { width, align });
  return document.y;
}

export function drawParagraphs(document: PdfDocument, blocks: TextBlock[]): void {
  drawText(document, blocks, { x: PAGE_MARGIN, y: document.y, width: CONTENT_WIDTH });
}

export function drawRule(document: PdfDocument, y: number): void {
  document.rect(PAGE_MARGIN, y, CONTENT_WIDTH, 0.5).fill(PDF_COLORS.border);
}

export function hasSpace(document: PdfDocument, height: number): boolean {
  return document.y + height <= CONTENT_BOTTOM;
}

/** Draws a section's heading, on a new page unless `contentHeight` fits below it. */
export function drawHeading(
  document: PdfDocument,
  { title, description }: { title: string; description: string },
  contentHeight: number,
): void {
  const blocks: TextBlock[] = [
    { text: title, size: 12.5, isBold: true },
    { text: description, size: 8, color: 'muted' },
  ];
  document.y += 20;
  if (!hasSpace(document, measureText(document, blocks, CONTENT_WIDTH) + 7 + contentHeight))
    document.addPage();
  drawParagraphs(document, blocks);
  document.y += 7;
}

export function drawFooter(document: PdfDocument, text: string, pageNumber: number): void {
  const width = CONTENT_WIDTH - PAGE_NUMBER_WIDTH;
  drawRule(document, FOOTER_TOP - 6);
  setTextStyle(document, { size: 7.5, color: 'muted' })
    .text(formatSingleLine(text), PAGE_MARGIN, FOOTER_TOP, { width, height: 10, ellipsis: true })
    .text(`Page ${pageNumber}`, PAGE_MARGIN + width, FOOTER_TOP, {
      width: PAGE_NUMBER_WIDTH,
      align: 'right',
    });
  document.y = PAGE_MARGIN;
}
