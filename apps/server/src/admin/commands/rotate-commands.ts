import type { Command } from 'commander';
import { rotateMachineSecret, rotatePairingCode } from '../../features/provisioning/rotate-credentials';
import type { CliContext } from '../cli-context';
import { formatFields } from '../format-fields';
import { createLabelFiles } from '../label-sheets';
import { getMachine } from '../machine-queries';
import { createJsonOption, createLabelsOption, createSerialOption } from '../options';
import { issueSecrets } from '../secret-output';

interface RotationOptions {
  serial: string;
  labels?: string;
  json?: boolean;
}

export function addRotateCommands(program: Command, context: CliContext): void {
  program
    .command('rotate-pairing-code')
    .description('replace a pairing code and print the new one, once; the owner keeps the machine')
    .addOption(createSerialOption().makeOptionMandatory())
    .addOption(createLabelsOption())
    .addOption(createJsonOption())
    .action(({ serial, labels, json }: RotationOptions) =>
      issueSecrets(context, async (transaction) => {
        const { model } = await getMachine(transaction, serial);
        const pairingCode = await rotatePairingCode(transaction, serial);
        return {
          files: await createLabelFiles(labels, [{ serial, model, pairingCode }]),
          text: formatFields({ serial, pairingCode }, json),
        };
      }),
    );

  program
    .command('rotate-machine-secret')
    .description('replace a machine secret and print the new one, once')
    .addOption(createSerialOption().makeOptionMandatory())
    .addOption(createJsonOption())
    .action(({ serial, json }: RotationOptions) =>
      issueSecrets(context, async (transaction) => {
        const machineSecret = await rotateMachineSecret(transaction, serial);
        return { text: formatFields({ serial, machineSecret }, json) };
      }),
    );
}
