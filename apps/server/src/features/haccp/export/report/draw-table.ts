import { setImmediate } from 'node:timers/promises';
import { PDF_COLORS, type PdfDocument, type TextStyle } from '../../../../adapters/pdf-document';
import {
  CONTENT_WIDTH,
  drawHeading,
  drawParagraphs,
  drawRule,
  drawText,
  hasSpace,
  measureText,
  PAGE_MARGIN,
  type TextBlock,
} from './page-layout';

interface Column {
  header: string;
  /** The widths of a table add up to `CONTENT_WIDTH`. */
  width: number;
  align?: 'right';
}

export interface Cell extends Omit<TextStyle, 'size'> {
  text: string;
  /** A second line, small and muted. */
  detail?: string;
}

/** If there are fewer cells than columns, the last cell spans the remaining columns. */
export type Row = Cell[];

export interface Table {
  title: string;
  description: string;
  columns: Column[];
  rows: Iterable<Row> | AsyncIterable<Row>;
  /** Shown if there is no row. Without it, an empty table is omitted. */
  emptyText?: string;
}

interface CellLayout {
  blocks: TextBlock[];
  x: number;
  width: number;
  align?: 'right';
}

interface RowLayout {
  cells: CellLayout[];
  height: number;
}

const PADDING_X = 5;
const PADDING_Y = 3.5;

function layOutRow(document: PdfDocument, columns: Column[], row: Row, size = 8): RowLayout {
  const cells = row.map(({ detail, ...content }, index): CellLayout => {
    const offset = columns.slice(0, index).reduce((sum, { width }) => sum + width, 0);
    const isSpanning = index === row.length - 1 && row.length < columns.length;
    const column = isSpanning ? undefined : columns[index];
    const blocks: TextBlock[] = [{ ...content, size }];
    if (detail !== undefined) blocks.push({ text: detail, size: 7, color: 'muted' });
    const width = (column?.width ?? CONTENT_WIDTH - offset) - 2 * PADDING_X;
    return { blocks, x: PAGE_MARGIN + offset + PADDING_X, width, align: column?.align };
  });
  const textHeight = Math.max(...cells.map(({ blocks, width }) => measureText(document, blocks, width)));
  return { cells, height: textHeight + 2 * PADDING_Y };
}

function drawRow(document: PdfDocument, { cells, height }: RowLayout): void {
  const top = document.y;
  for (const { blocks, ...box } of cells) drawText(document, blocks, { ...box, y: top + PADDING_Y });
  drawRule(document, top + height - 0.5);
  document.y = top + height;
}

function drawHeaderRow(document: PdfDocument, header: RowLayout): void {
  document.rect(PAGE_MARGIN, document.y, CONTENT_WIDTH, header.height).fill(PDF_COLORS.surface);
  drawRow(document, header);
}

/** Yields the bytes of each finished page, and returns to the event loop after each row. */
export async function* drawTable(document: PdfDocument, table: Table): AsyncGenerator<Buffer> {
  const { title, columns, rows, emptyText } = table;
  const headerCells = columns.map(({ header }): Cell => ({ text: header, color: 'muted', isBold: true }));
  const header = layOutRow(document, columns, headerCells, 7);
  let isEmpty = true;

  for await (const row of rows) {
    const layout = layOutRow(document, columns, row);
    if (isEmpty) {
      drawHeading(document, table, header.height + layout.height);
      drawHeaderRow(document, header);
    } else if (!hasSpace(document, layout.height)) {
      document.addPage();
      drawParagraphs(document, [{ text: `${title}, continued`, size: 9, isBold: true }]);
      document.y += 6;
      drawHeaderRow(document, header);
    }
    drawRow(document, layout);
    isEmpty = false;
    if (document.readableLength > 0) yield document.read(document.readableLength) as Buffer;
    await setImmediate();
  }
  if (isEmpty && emptyText !== undefined) drawHeading(document, { title, description: emptyText }, 0);
}
