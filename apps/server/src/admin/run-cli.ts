import { Command, CommanderError } from 'commander';
import { getErrorMessage } from '../settings/operator-error';
import { type CliContext, printLine } from './cli-context';
import { addImportModelCommand } from './commands/import-model-command';
import { addListRejectedMessagesCommand } from './commands/list-rejected-messages-command';
import { addPrintLabelsCommand } from './commands/print-labels-command';
import { addProvisionCommands } from './commands/provision-commands';
import { addPublishDocumentCommand } from './commands/publish-document-command';
import { addRotateCommands } from './commands/rotate-commands';

function buildProgram(context: CliContext): Command {
  const program = new Command('npm run -s admin --')
    .description('Manage machines, models and documents in the database at DATABASE_URL.')
    .exitOverride()
    .configureOutput({
      writeOut: (text) => context.stdout.write(text),
      writeErr: (text) => context.stderr.write(text),
    });
  addProvisionCommands(program, context);
  addPrintLabelsCommand(program, context);
  addRotateCommands(program, context);
  addImportModelCommand(program, context);
  addPublishDocumentCommand(program, context);
  addListRejectedMessagesCommand(program, context);
  return program;
}

/** Returns the exit code. */
export async function runCli(args: string[], context: CliContext): Promise<number> {
  try {
    await buildProgram(context).parseAsync(args, { from: 'user' });
    return 0;
  } catch (error) {
    // Commander has printed its own message.
    if (error instanceof CommanderError) return error.exitCode;
    await printLine(context.stderr, `error: ${getErrorMessage(error)}`);
    return 1;
  }
}
