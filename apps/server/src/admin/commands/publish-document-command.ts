import { createTextSchema } from '@dishwasher/domain/api/field-schemas';
import { type DocumentKind, documentKindSchema } from '@dishwasher/domain/documents/document-schemas';
import { isValidVersion } from '@dishwasher/domain/documents/version-rules';
import { type Command, Option } from 'commander';
import { z } from 'zod';
import { systemClock } from '../../adapters/clock';
import { publishDocument } from '../../features/documents/publish-document';
import { directorySchema, parseEnvironment } from '../../settings/parse-environment';
import { type CliContext, printLine, runWithDatabase } from '../cli-context';
import { createModelOption, createOption } from '../options';
import { warnAboutUnknownModels } from '../warn-about-models';

interface DocumentOptions {
  model: string;
  title: string;
  kind: DocumentKind;
  version: string;
}

const environmentSchema = z.object({ DOCUMENTS_DIRECTORY: directorySchema });
const titleSchema = createTextSchema(200).min(1, 'Enter a title.');
const versionSchema = z.string().trim().refine(isValidVersion, 'Use numbers and dots, such as 2.10.');

export function addPublishDocumentCommand(program: Command, context: CliContext): void {
  program
    .command('publish-document')
    .description('copy a PDF into DOCUMENTS_DIRECTORY and list it for a model')
    .argument('<file>', 'PDF file')
    .addOption(createModelOption())
    .addOption(createOption('--title <title>', 'title that users see', titleSchema).makeOptionMandatory())
    .addOption(
      new Option('--kind <kind>', 'document kind').choices(documentKindSchema.options).makeOptionMandatory(),
    )
    .addOption(
      createOption('--version <version>', 'version, such as 2.10', versionSchema).makeOptionMandatory(),
    )
    .action(async (filePath: string, document: DocumentOptions) => {
      const { DOCUMENTS_DIRECTORY } = parseEnvironment(environmentSchema, context.environment);
      const config = { documentsDirectory: DOCUMENTS_DIRECTORY };
      await runWithDatabase(context, async (database) => {
        await publishDocument({ clock: systemClock, config, database }, { ...document, filePath });
        await warnAboutUnknownModels(context, database, [document.model]);
      });
      const { title, version, model } = document;
      await printLine(context.stdout, `Published "${title}" ${version} for model ${model}.`);
    });
}
