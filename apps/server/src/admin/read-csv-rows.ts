import { parse } from 'csv-parse/sync';
import { OperatorError } from '../settings/operator-error';
import { readInputFile } from './read-input-file';

export interface CsvColumn {
  name: string;
  /** Tested against the header in lower case, without anything but letters and digits. */
  headerPattern: RegExp;
}

export interface CsvRow {
  /** As a spreadsheet shows it: the first row of the file is 1. */
  rowNumber: number;
  /** In the order of the requested columns. */
  values: string[];
}

const DELIMITERS = [',', ';', '\t', '|'];

function matchesHeader(cell: string, { headerPattern }: CsvColumn): boolean {
  return headerPattern.test(cell.toLowerCase().replace(/[^a-z0-9]/g, ''));
}

function isHeaderRow(cells: string[], columns: CsvColumn[]): boolean {
  return columns.every((column) => cells.some((cell) => matchesHeader(cell, column)));
}

/** Excel's "Unicode Text" is UTF-16. Text pasted from a web page has no-break spaces. */
function decodeContent(content: Buffer): string {
  const isUtf16 = content[0] === 0xff && content[1] === 0xfe;
  return new TextDecoder(isUtf16 ? 'utf-16le' : 'utf-8').decode(content).replaceAll('\u00A0', ' ');
}

function parseRecords(content: string, delimiter: string, shouldSkipErrors: boolean): string[][] {
  return parse(content, {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    trim: true,
    relax_column_count: true,
    relax_quotes: true,
    skip_records_with_error: shouldSkipErrors,
  });
}

function findColumnIndex(headerCells: string[], column: CsvColumn): number {
  const headers = headerCells.filter((cell) => matchesHeader(cell, column));
  if (headers.length > 1)
    throw new OperatorError(`the columns "${headers.join('" and "')}" both mean ${column.name}; rename one`);
  return headerCells.findIndex((cell) => matchesHeader(cell, column));
}

/** Reads `columns` from a spreadsheet's export. Ignores title rows, empty rows and other columns. */
export async function readCsvRows(filePath: string, columns: CsvColumn[]): Promise<CsvRow[]> {
  const content = decodeContent(await readInputFile(filePath));
  const delimiter = DELIMITERS.find((candidate) =>
    parseRecords(content, candidate, true).some((cells) => isHeaderRow(cells, columns)),
  );
  if (delimiter === undefined) {
    const names = columns.map(({ name }) => name).join(', ');
    throw new OperatorError(`${filePath} is not a CSV file with a header row that has the columns ${names}`);
  }

  const records = parseRecords(content, delimiter, false);
  const rows: CsvRow[] = [];
  let columnIndexes: number[] = [];
  for (const [index, cells] of records.entries()) {
    // Concatenated exports repeat the header, possibly in another order.
    if (isHeaderRow(cells, columns)) {
      columnIndexes = columns.map((column) => findColumnIndex(cells, column));
      continue;
    }
    const values = columnIndexes.map((columnIndex) => cells[columnIndex]?.trim() ?? '');
    const isDataRow = columnIndexes.length > 0 && cells.some((cell) => cell.trim() !== '');
    if (isDataRow) rows.push({ rowNumber: index + 1, values });
  }
  if (rows.length === 0) throw new OperatorError(`${filePath} has no rows below its header`);
  return rows;
}
