import { expect, test } from 'vitest';
import { publishTestDocument } from '../support/documents';
import { createModel, createPairedMachine } from '../support/machines';

async function createDocumentContext() {
  const model = await createModel();
  const { owner, machine } = await createPairedMachine({ model });
  return {
    owner,
    machine,
    model,
    listDocuments: async () => (await owner.get(`${machine.path}/documents`)).body,
  };
}

test('installed 1.9 and published 1.10 is an available update', async () => {
  const { model, listDocuments } = await createDocumentContext();
  for (const version of ['1.10', '1.9']) await publishTestDocument(model, { kind: 'firmware', version });
  expect((await listDocuments()).software).toEqual({
    installedVersion: '1.9',
    latestVersion: '1.10',
    isUpdateAvailable: true,
  });
});

test('a newer manual supersedes the older one', async () => {
  const { model, listDocuments } = await createDocumentContext();
  const id = await publishTestDocument(model, { version: '9' });
  await publishTestDocument(model, { version: '10' });
  expect((await listDocuments()).items).toMatchObject([
    { version: '10', supersededVersions: [{ id, version: '9' }] },
  ]);
});

test('fileUrl serves the file', async () => {
  const { owner, model, listDocuments } = await createDocumentContext();
  await publishTestDocument(model);
  const response = await owner.get((await listDocuments()).items[0].fileUrl);
  expect(response).toMatchObject({
    body: '%PDF-1.7 test',
    headers: { 'content-type': 'application/pdf', 'content-length': '13' },
  });
});

test('another model’s document is not served', async () => {
  const { owner, machine } = await createDocumentContext();
  const documentId = await publishTestDocument(await createModel());
  expect((await owner.get(`${machine.path}/documents/${documentId}/file`)).status).toBe(404);
});

test.each([
  [{ content: 'plain text' }, 'is not a PDF'],
  [{ version: 'latest' }, 'version latest is not numeric'],
])('publishing refuses %j', async (overrides, message) => {
  await expect(publishTestDocument('H-500', overrides)).rejects.toThrow(message);
});
