import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { type ModelCatalog, modelCatalogSchema } from '@dishwasher/domain/models/model-schemas';
import type { DemoModel } from '../control/control-schemas';

export function readModelCatalog(model: DemoModel): ModelCatalog {
  const path = join(import.meta.dirname, 'models', `${model.toLowerCase()}.json`);
  return modelCatalogSchema.parse(JSON.parse(readFileSync(path, 'utf8')));
}
