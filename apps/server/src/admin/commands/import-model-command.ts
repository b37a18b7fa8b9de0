import { formatIssues } from '@dishwasher/domain/errors/format-issues';
import { type ModelCatalog, modelCatalogSchema } from '@dishwasher/domain/models/model-schemas';
import type { Command } from 'commander';
import { importModel } from '../../features/models/import-model';
import { getErrorMessage, OperatorError } from '../../settings/operator-error';
import { type CliContext, printLine, runWithDatabase } from '../cli-context';
import { readTextFile } from '../read-input-file';

function parseJson(filePath: string, text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new OperatorError(`${filePath} is not valid JSON (${getErrorMessage(error).replace(/\s+/g, ' ')})`);
  }
}

async function readModelCatalog(filePath: string): Promise<ModelCatalog> {
  const result = modelCatalogSchema.safeParse(parseJson(filePath, await readTextFile(filePath)));
  if (result.success) return result.data;
  throw new OperatorError(`${filePath} is not a valid model catalog: ${formatIssues(result.error)}`);
}

export function addImportModelCommand(program: Command, context: CliContext): void {
  program
    .command('import-model')
    .description(
      'add or replace a model’s name, kind, alarm texts, maintenance interval and default thresholds',
    )
    .argument('<file>', 'JSON file with one model')
    .action(async (filePath: string) => {
      const catalog = await readModelCatalog(filePath);
      await runWithDatabase(context, (database) => importModel(database, catalog));
      await printLine(
        context.stdout,
        `Imported model ${catalog.model}. Alarm texts: ${catalog.alarms.length}.`,
      );
    });
}
