import { normalizePairingCode } from '@dishwasher/domain/pairing/pairing-schemas';
import type { Command } from 'commander';
import type { Database } from '../../database/connection';
import { isSecretValid } from '../../features/provisioning/machine-secrets';
import { type CliContext, runWithDatabase } from '../cli-context';
import { createLabelFiles, type Label } from '../label-sheets';
import { findMachines } from '../machine-queries';
import { assertNoRowErrors, type RowError, SERIAL_COLUMN } from '../machine-rows';
import { type CsvColumn, type CsvRow, readCsvRows } from '../read-csv-rows';
import { writeSecretOutput } from '../secret-output';

const PAIRING_CODE_COLUMN: CsvColumn = { name: 'pairingCode', headerPattern: /^pairingcode$/ };

/** Checks each code against its stored hash, so that no label is printed with a rotated or mistyped code. */
async function parseLabels(database: Database, rows: CsvRow[]): Promise<Label[]> {
  const entries = rows.map(({ rowNumber, values: [serial = '', pairingCode = ''] }) => ({
    rowNumber,
    serial: serial.toUpperCase(),
    pairingCode,
  }));
  const machines = await findMachines(
    database,
    entries.map(({ serial }) => serial),
  );
  const machinesBySerial = new Map(machines.map((machine) => [machine.serial, machine]));
  const labels: Label[] = [];
  const errors: RowError[] = [];
  for (const { rowNumber, serial, pairingCode } of entries) {
    const machine = machinesBySerial.get(serial);
    if (machine === undefined)
      errors.push({ rowNumber, message: `serial ${JSON.stringify(serial)} is not provisioned` });
    else if (!isSecretValid(normalizePairingCode(pairingCode), machine.pairingCodeHash))
      errors.push({ rowNumber, message: `pairingCode is not the current code of serial ${serial}` });
    else labels.push({ serial, model: machine.model, pairingCode });
  }
  assertNoRowErrors(errors);
  return labels;
}

export function addPrintLabelsCommand(program: Command, context: CliContext): void {
  program
    .command('print-labels')
    .description('write QR labels as a PDF, 14 per A4 sheet')
    .argument('<file>', 'CSV file with the columns serial and pairingCode, as provision-machines writes it')
    .requiredOption('--output <file>', 'new PDF file')
    .action(async (filePath: string, { output }: { output: string }) => {
      const rows = await readCsvRows(filePath, [SERIAL_COLUMN, PAIRING_CODE_COLUMN]);
      const labels = await runWithDatabase(context, (database) => parseLabels(database, rows));
      await writeSecretOutput(context, {
        files: await createLabelFiles(output, labels),
        text: `Labels written to ${output}: ${labels.length}.`,
      });
    });
}
