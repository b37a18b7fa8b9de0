import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { publishDocument } from '@dishwasher/server/features/documents/publish-document';
import { type DocumentRequest, documentSchema } from '../control/control-schemas';
import type { BackendContext } from '../server/backend-context';
import { createDemoDocument } from './documents/create-demo-document';

/** Generates the PDF and publishes it as the operator would. */
export async function publishDemoDocument(context: BackendContext, request: DocumentRequest): Promise<void> {
  const document = documentSchema.parse(request);
  const { title, pdf } = await createDemoDocument(document);
  const inputDirectory = await mkdtemp(join(tmpdir(), 'dishwasher-document-'));
  try {
    const filePath = join(inputDirectory, 'document.pdf');
    await writeFile(filePath, pdf);
    await publishDocument(context, { ...document, title: document.title ?? title, filePath });
  } finally {
    await rm(inputDirectory, { recursive: true });
  }
}
