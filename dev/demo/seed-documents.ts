import { existsSync } from 'node:fs';
import { getDocumentPath } from '@dishwasher/server/features/documents/document-files';
import { DEMO_MODELS, type DocumentRequest } from '../control/control-schemas';
import type { BackendContext } from '../server/backend-context';
import { INSTALLED_FIRMWARE_VERSION } from '../simulator/model/machine-state';
import { publishDemoDocument } from './publish-demo-document';

const DEMO_DOCUMENTS: DocumentRequest[] = [
  ...DEMO_MODELS.flatMap((model): DocumentRequest[] => [
    { model, kind: 'manual', version: '1.2' },
    { model, kind: 'parameterList', version: '2.4' },
    { model, kind: 'firmware', version: INSTALLED_FIRMWARE_VERSION },
  ]),
  { model: 'H-500', kind: 'firmware', version: '2.5.0' },
];

/** Publishes the demo documents, unless the demo models have documents and each one's file exists. */
export async function seedDocuments(context: BackendContext): Promise<void> {
  const { config, database } = context;
  const documents = await database
    .selectFrom('documents')
    .select('id')
    .where('model', 'in', DEMO_MODELS)
    .execute();
  const hasAllFiles = documents.every(({ id }) => existsSync(getDocumentPath(config.documentsDirectory, id)));
  if (documents.length > 0 && hasAllFiles) return;

  await database.deleteFrom('documents').where('model', 'in', DEMO_MODELS).execute();
  for (const document of DEMO_DOCUMENTS) await publishDemoDocument(context, document);
}
