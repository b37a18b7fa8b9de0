import type { Database } from '../database/connection';
import { type CliContext, printLine } from './cli-context';

/** A model without a catalog entry works, but it is often a typing error. */
export async function warnAboutUnknownModels(
  { stderr }: CliContext,
  database: Database,
  models: string[],
): Promise<void> {
  const catalog = await database.selectFrom('models').select('model').execute();
  const unknownModels = new Set(models);
  for (const { model } of catalog) unknownModels.delete(model);
  for (const model of unknownModels)
    await printLine(stderr, `warning: model ${model} has no catalog entry; add one with import-model`);
}
