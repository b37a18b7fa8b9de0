import type { CorrectiveAction, Cycle } from '@dishwasher/domain/haccp/cycle-schemas';
import type { TemperatureUnit } from '@dishwasher/domain/units/temperature';
import type { Database } from '../../../../database/connection';
import { formatAuthorName, formatCorrectiveAction, formatFailureReasons } from '../export-formats';
import { iterateCyclePages } from '../export-request';
import type { Cell, Row, Table } from './draw-table';
import type { Report } from './load-report';
import { formatClockTime, formatDay, formatDayAndTime, formatLimit, formatMinimum } from './report-formats';

const EMPTY_CELL: Cell = { text: '' };

function createStartCell({ startedAt, isTimeUncertain }: Cycle): Cell {
  const clockTime = formatClockTime(startedAt);
  return { text: formatDay(startedAt), detail: isTimeUncertain ? `${clockTime}, time uncertain` : clockTime };
}

function createTemperatureCell(cycle: Cycle, phase: 'wash' | 'rinse', unit: TemperatureUnit): Cell {
  const key = phase === 'wash' ? 'minWashTempC' : 'minRinseTempC';
  const hasFailed = cycle.failureReasons.some((reason) => reason.startsWith(phase));
  return {
    text: formatMinimum(cycle[key], cycle.thresholds[key], unit),
    detail: `limit ${formatLimit(cycle.thresholds[key], unit)}`,
    color: hasFailed ? 'critical' : 'text',
    isBold: hasFailed,
  };
}

function createActionCell(entry: CorrectiveAction | undefined): Cell {
  if (entry === undefined) return { text: 'None recorded', color: 'critical', isBold: true };
  return {
    text: formatCorrectiveAction(entry),
    detail: `${formatAuthorName(entry.authorName)}, ${formatDayAndTime(entry.createdAt)}`,
  };
}

/** Each further action has a row of its own, so that no row is higher than a page. */
function createCycleRows(cycle: Cycle, unit: TemperatureUnit): Row[] {
  const [firstAction, ...furtherActions] = cycle.correctiveActions;
  const cycleName = `Cycle ${cycle.cycleNumber}`;
  return [
    [
      createStartCell(cycle),
      { text: cycle.programName, detail: cycleName },
      createTemperatureCell(cycle, 'wash', unit),
      createTemperatureCell(cycle, 'rinse', unit),
      { text: formatFailureReasons(cycle.failureReasons) },
      createActionCell(firstAction),
    ],
    ...furtherActions.map((entry): Row => [
      EMPTY_CELL,
      { text: '', detail: cycleName },
      EMPTY_CELL,
      EMPTY_CELL,
      { text: 'Further action', color: 'muted' },
      createActionCell(entry),
    ]),
  ];
}

async function* generateRows(database: Database, report: Report): AsyncGenerator<Row> {
  for await (const cycles of iterateCyclePages(database, report, 'fail')) {
    for (const cycle of cycles) yield* createCycleRows(cycle, report.unit);
  }
}

export function createFailureTable(database: Database, report: Report): Table {
  return {
    title: 'Failed cycles',
    description: 'Every failed cycle of the period, with its lowest temperatures and what was done about it.',
    emptyText: 'No cycle failed in this period.',
    columns: [
      { header: 'Start', width: 64 },
      { header: 'Program', width: 72 },
      { header: 'Wash', width: 56 },
      { header: 'Rinse', width: 56 },
      { header: 'Reason', width: 90 },
      { header: 'Corrective action', width: 173 },
    ],
    rows: generateRows(database, report),
  };
}
