import type { CorrectiveAction, Cycle } from '@dishwasher/domain/haccp/cycle-schemas';
import { CYCLE_RESULT_LABELS } from '@dishwasher/domain/haccp/haccp-labels';
import { getSiteDay } from '@dishwasher/domain/time/days';
import {
  getDisplayMinimum,
  getDisplayTemperature,
  TEMPERATURE_SYMBOLS,
} from '@dishwasher/domain/units/temperature';
import { type Options, stringify } from 'csv-stringify/sync';
import type { Database } from '../../../database/connection';
import {
  formatAuthorName,
  formatCorrectiveAction,
  formatFailureReasons,
  formatSingleLine,
  getUtcOffset,
} from './export-formats';
import { type ExportRequest, iterateCyclePages } from './export-request';

type CsvValue = string | number | boolean | null;

interface CsvColumn {
  header: string;
  getValue: (cycle: Cycle) => CsvValue;
}

const CSV_OPTIONS: Options = {
  record_delimiter: 'windows',
  escape_formulas: true,
  quoted_match: /;/,
  cast: {
    boolean: String,
    // Where Excel splits at semicolons, the space keeps the text after one from starting a formula.
    string: (text) => formatSingleLine(text).replace(/;(?! )/g, '; '),
  },
};

/** Returns `YYYY-MM-DD HH:mm:ss +HH:mm`. */
function formatTime(siteTime: string): string {
  const clockTime = siteTime.slice('YYYY-MM-DDT'.length, 'YYYY-MM-DDTHH:mm:ss'.length);
  return `${getSiteDay(siteTime)} ${clockTime} ${getUtcOffset(siteTime)}`;
}

function formatActionEntry(entry: CorrectiveAction): string {
  const author = formatAuthorName(entry.authorName);
  return `${formatCorrectiveAction(entry)} (${author}, ${formatTime(entry.createdAt)})`;
}

function createColumns({ machine, unit }: ExportRequest): CsvColumn[] {
  function createTemperatureColumns(phase: string, key: 'minWashTempC' | 'minRinseTempC'): CsvColumn[] {
    return [
      {
        header: `${phase} minimum (${TEMPERATURE_SYMBOLS[unit]})`,
        getValue: ({ [key]: minimumC, thresholds }) =>
          minimumC === null ? null : getDisplayMinimum(minimumC, thresholds[key], unit),
      },
      {
        header: `${phase} limit (${TEMPERATURE_SYMBOLS[unit]})`,
        getValue: ({ thresholds }) => getDisplayTemperature(thresholds[key], unit),
      },
    ];
  }

  return [
    { header: 'Serial', getValue: () => machine.serial },
    { header: 'Machine', getValue: () => machine.nickname },
    { header: 'Site', getValue: () => machine.siteName },
    { header: 'Cycle number', getValue: (cycle) => cycle.cycleNumber },
    { header: 'Start', getValue: (cycle) => formatTime(cycle.startedAt) },
    { header: 'Program', getValue: (cycle) => cycle.programName },
    ...createTemperatureColumns('Wash', 'minWashTempC'),
    ...createTemperatureColumns('Rinse', 'minRinseTempC'),
    { header: 'Result', getValue: (cycle) => CYCLE_RESULT_LABELS[cycle.result] },
    { header: 'HACCP pass', getValue: (cycle) => cycle.haccpPass },
    { header: 'Reason', getValue: (cycle) => formatFailureReasons(cycle.failureReasons) },
    {
      header: 'Corrective action',
      getValue: (cycle) => cycle.correctiveActions.map(formatActionEntry).join(' | '),
    },
    { header: 'Cycles missing before', getValue: (cycle) => cycle.missingCountBefore },
    { header: 'Time uncertain', getValue: (cycle) => cycle.isTimeUncertain },
  ];
}

/** Yields the header, then one chunk per page. A page is queried only when the consumer asks for it. */
export async function* generateCyclesCsv(database: Database, request: ExportRequest): AsyncGenerator<string> {
  const columns = createColumns(request);
  // Without the byte order mark, Excel decodes the file with the system's legacy code page.
  yield stringify([columns.map(({ header }) => header)], { ...CSV_OPTIONS, bom: true });
  for await (const cycles of iterateCyclePages(database, request)) {
    const rows = cycles.map((cycle) => columns.map(({ getValue }) => getValue(cycle)));
    yield stringify(rows, CSV_OPTIONS);
  }
}
