import { modelCodeSchema } from '@dishwasher/domain/models/model-schemas';
import { serialSchema } from '@dishwasher/domain/pairing/pairing-schemas';
import type { Database } from '../database/connection';
import { OperatorError } from '../settings/operator-error';
import { findMachines } from './machine-queries';
import type { CsvColumn, CsvRow } from './read-csv-rows';

export interface NewMachine {
  serial: string;
  model: string;
}

export interface RowError {
  rowNumber: number;
  message: string;
}

export const SERIAL_COLUMN: CsvColumn = { name: 'serial', headerPattern: /^(serial(number|no|nr)?|sn)$/ };
export const MODEL_COLUMN: CsvColumn = { name: 'model', headerPattern: /^model(code|number|no|nr)?$/ };

const MAX_LISTED_ERROR_COUNT = 50;
const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?E\+\d+$/i;
const CELL_ERROR_PATTERN = /^#[A-Z/0]+[!?]?$/i;

function getSerialError(serial: string): string | undefined {
  if (serial === '') return 'serial is empty';
  if (SCIENTIFIC_NOTATION_PATTERN.test(serial))
    return `serial ${serial} was rounded by the spreadsheet; format the column as text and enter it again`;
  const issue = serialSchema.safeParse(serial).error?.issues[0];
  return issue && `serial ${JSON.stringify(serial)} is invalid. ${issue.message}`;
}

function getModelError(model: string): string | undefined {
  if (model === '') return 'model is empty';
  if (model.includes('\uFFFD'))
    return `model ${JSON.stringify(model)} is not UTF-8; save the file as CSV UTF-8`;
  if (CELL_ERROR_PATTERN.test(model)) return `model ${model} is an error value of the spreadsheet`;
  if (/\p{C}/u.test(model))
    return `model ${JSON.stringify(model)} has a line break or an invisible character`;
  const issue = modelCodeSchema.safeParse(model).error?.issues[0];
  return issue && `model ${JSON.stringify(model)} is invalid. ${issue.message}`;
}

export function assertNoRowErrors(errors: RowError[]): void {
  if (errors.length === 0) return;
  const lines = errors
    .toSorted((first, second) => first.rowNumber - second.rowNumber)
    .slice(0, MAX_LISTED_ERROR_COUNT)
    .map(({ rowNumber, message }) => `row ${rowNumber}: ${message}`);
  if (errors.length > lines.length) lines.push(`and ${errors.length - lines.length} more`);
  throw new OperatorError(['the file has invalid rows, so nothing was changed', ...lines].join('\n'));
}

/** `rows` hold a serial and a model. Throws an OperatorError that lists every invalid row. */
export async function parseNewMachines(database: Database, rows: CsvRow[]): Promise<NewMachine[]> {
  const errors: RowError[] = [];
  const machines = new Map<string, NewMachine & { rowNumber: number }>();
  for (const { rowNumber, values } of rows) {
    const [serialText = '', modelText = ''] = values;
    const messages = [getSerialError(serialText), getModelError(modelText)].filter(
      (text) => text !== undefined,
    );
    errors.push(...messages.map((message) => ({ rowNumber, message })));
    if (messages.length > 0) continue;

    const serial = serialSchema.parse(serialText);
    const duplicate = machines.get(serial);
    if (duplicate === undefined)
      machines.set(serial, { serial, model: modelCodeSchema.parse(modelText), rowNumber });
    else errors.push({ rowNumber, message: `serial ${serial} is also in row ${duplicate.rowNumber}` });
  }

  const existingMachines = await findMachines(database, [...machines.keys()]);
  const existingSerials = new Set(existingMachines.map(({ serial }) => serial));
  for (const { serial, rowNumber } of machines.values()) {
    if (existingSerials.has(serial))
      errors.push({ rowNumber, message: `serial ${serial} is already provisioned` });
  }
  assertNoRowErrors(errors);
  return [...machines.values()].map(({ serial, model }) => ({ serial, model }));
}
