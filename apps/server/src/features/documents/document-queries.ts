import { open } from 'node:fs/promises';
import type { Document, DocumentList } from '@dishwasher/domain/documents/document-schemas';
import { isUpdateAvailable, sortByVersionDescending } from '@dishwasher/domain/documents/version-rules';
import { ApplicationError } from '@dishwasher/domain/errors/application-error';
import type { Database } from '../../database/connection';
import { createSinglePage } from '../../database/pagination';
import type { Dependencies } from '../../dependencies';
import type { FileResponse } from '../../http/route';
import type { OwnedMachine } from '../machines/machine-access';
import { getDocumentPath } from './document-files';

/** Lists every firmware note, and the highest version of each manual and parameter list. */
export async function listDocuments(database: Database, machine: OwnedMachine): Promise<DocumentList> {
  const rows = await database
    .selectFrom('documents')
    .selectAll()
    .where('model', '=', machine.model)
    .execute();
  const documents: Document[] = [];
  for (const row of sortByVersionDescending(rows)) {
    const newerDocument = documents.find(
      ({ kind, title }) => kind !== 'firmware' && kind === row.kind && title === row.title,
    );
    if (newerDocument === undefined) {
      const fileUrl = `/machines/${machine.id}/documents/${row.id}/file`;
      documents.push({ ...row, fileUrl, publishedAt: row.publishedAt.toISOString(), supersededVersions: [] });
    } else {
      newerDocument.supersededVersions.push({ id: row.id, version: row.version });
    }
  }

  const firmwareNotes = documents.filter(({ kind }) => kind === 'firmware');
  const otherDocuments = documents
    .filter(({ kind }) => kind !== 'firmware')
    .sort((first, second) => first.title.localeCompare(second.title, 'en'));
  const installedVersion = machine.firmwareVersion;
  const latestVersion = firmwareNotes[0]?.version ?? null;
  return {
    ...createSinglePage([...otherDocuments, ...firmwareNotes]),
    software: {
      installedVersion,
      latestVersion,
      isUpdateAvailable: isUpdateAvailable(installedVersion, latestVersion),
    },
  };
}

export async function openDocument(
  { config, database }: Dependencies<'config' | 'database'>,
  machine: OwnedMachine,
  documentId: string,
): Promise<FileResponse> {
  const document = await database
    .selectFrom('documents')
    .selectAll()
    .where('id', '=', documentId)
    .where('model', '=', machine.model)
    .executeTakeFirst();
  if (document === undefined)
    throw new ApplicationError('notFound', `model ${machine.model} has no documentId ${documentId}`);
  const file = await open(getDocumentPath(config.documentsDirectory, document.id));
  return {
    fileName: `${document.title} ${document.version}.pdf`,
    sizeBytes: document.sizeBytes,
    stream: file.createReadStream(),
  };
}
