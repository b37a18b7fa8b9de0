import { publishDocument } from '@dishwasher/server/features/documents/publish-document';
import { writeTemporaryFile } from './temporary-files';
import { server } from './test-server';

/** Returns the document's id. */
export function publishTestDocument(model: string, { content = '%PDF-1.7 test', ...overrides } = {}) {
  const filePath = writeTemporaryFile('document.pdf', content);
  return publishDocument(server.dependencies, {
    model,
    title: 'Operating manual',
    kind: 'manual',
    version: '1',
    filePath,
    ...overrides,
  });
}
