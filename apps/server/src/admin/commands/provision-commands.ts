import type { Command } from 'commander';
import { stringify } from 'csv-stringify/sync';
import type { Transaction } from '../../database/connection';
import { type ProvisionedMachine, provisionMachines } from '../../features/provisioning/provision-machines';
import { OperatorError } from '../../settings/operator-error';
import type { CliContext } from '../cli-context';
import { formatFields } from '../format-fields';
import { createLabelFiles } from '../label-sheets';
import { findMachines } from '../machine-queries';
import { MODEL_COLUMN, type NewMachine, parseNewMachines, SERIAL_COLUMN } from '../machine-rows';
import { createJsonOption, createLabelsOption, createModelOption, createSerialOption } from '../options';
import { readCsvRows } from '../read-csv-rows';
import { issueSecrets } from '../secret-output';
import { warnAboutUnknownModels } from '../warn-about-models';

type OutputRow = NewMachine & ProvisionedMachine;

const OUTPUT_COLUMNS: (keyof OutputRow)[] = ['serial', 'model', 'pairingCode', 'machineSecret'];

async function addMachines(
  context: CliContext,
  transaction: Transaction,
  machines: NewMachine[],
): Promise<OutputRow[]> {
  const models = new Map(machines.map(({ serial, model }) => [serial, model]));
  await warnAboutUnknownModels(context, transaction, [...models.values()]);
  const credentials = await provisionMachines(transaction, machines);
  return credentials.map((entry) => ({ ...entry, model: String(models.get(entry.serial)) }));
}

function provisionFromOptions(
  context: CliContext,
  { serial, model, labels, json }: NewMachine & { labels?: string; json?: boolean },
): Promise<void> {
  return issueSecrets(context, async (transaction) => {
    const [existingMachine] = await findMachines(transaction, [serial]);
    if (existingMachine !== undefined) throw new OperatorError(`serial ${serial} is already provisioned`);
    const machines = await addMachines(context, transaction, [{ serial, model }]);
    const [{ pairingCode, machineSecret }] = machines as [OutputRow];
    return {
      files: await createLabelFiles(labels, machines),
      text: formatFields({ serial, pairingCode, machineSecret }, json),
    };
  });
}

async function provisionFromFile(
  context: CliContext,
  filePath: string,
  { output, labels }: { output: string; labels?: string },
): Promise<void> {
  const rows = await readCsvRows(filePath, [SERIAL_COLUMN, MODEL_COLUMN]);
  await issueSecrets(context, async (transaction) => {
    const machines = await addMachines(context, transaction, await parseNewMachines(transaction, rows));
    const content = stringify(machines, { header: true, columns: OUTPUT_COLUMNS });
    return {
      files: [{ path: output, content }, ...(await createLabelFiles(labels, machines))],
      text: `Machines provisioned: ${machines.length}. The only copy of their secrets is in ${output}.`,
    };
  });
}

export function addProvisionCommands(program: Command, context: CliContext): void {
  program
    .command('provision-machine')
    .description('add a machine and print its pairing code and machine secret, once')
    .addOption(createSerialOption().makeOptionMandatory())
    .addOption(createModelOption())
    .addOption(createLabelsOption())
    .addOption(createJsonOption())
    .action((options: NewMachine) => provisionFromOptions(context, options));

  program
    .command('provision-machines')
    .description('add every machine of a CSV file, or none if a row is invalid')
    .argument('<file>', 'CSV file with the columns serial and model')
    .requiredOption('--output <file>', 'new CSV file for the pairing codes and machine secrets')
    .addOption(createLabelsOption())
    .action((filePath: string, options: { output: string }) => provisionFromFile(context, filePath, options));
}
