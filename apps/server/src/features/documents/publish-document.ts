import { randomUUID } from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import type { DocumentKind } from '@dishwasher/domain/documents/document-schemas';
import { isValidVersion } from '@dishwasher/domain/documents/version-rules';
import { ApplicationError } from '@dishwasher/domain/errors/application-error';
import { emitSignals } from '../../database/signals';
import type { Dependencies, ServerConfig } from '../../dependencies';
import { getDocumentPath } from './document-files';

interface Publication {
  model: string;
  /** A manual or parameter list supersedes lower versions with the same model, kind and title. */
  title: string;
  kind: DocumentKind;
  version: string;
  filePath: string;
}

/** Copies the PDF into the documents directory and returns the document's id. */
export async function publishDocument(
  {
    clock,
    config,
    database,
  }: Dependencies<'clock' | 'database'> & { config: Pick<ServerConfig, 'documentsDirectory'> },
  { filePath, ...document }: Publication,
): Promise<string> {
  const { model, title, version } = document;
  if (!isValidVersion(version))
    throw new ApplicationError('invalidRequest', `version ${version} is not numeric, such as 4 or 2.10.0`);
  const content = await readFile(filePath);
  if (content.toString('latin1', 0, 5) !== '%PDF-')
    throw new ApplicationError('invalidRequest', `file ${filePath} is not a PDF`);

  return database.transaction().execute(async (transaction) => {
    const row = await transaction
      .insertInto('documents')
      .values({ ...document, id: randomUUID(), sizeBytes: content.length, publishedAt: clock.getTime() })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (row === undefined)
      throw new ApplicationError(
        'invalidRequest',
        `version ${version} of "${title}" is already published for ${model}`,
      );

    // The row commits after the file is complete, so a listed document can always be downloaded.
    await mkdir(config.documentsDirectory, { recursive: true });
    await writeFile(getDocumentPath(config.documentsDirectory, row.id), content, { flush: true });
    const machines = await transaction
      .selectFrom('machines')
      .select('id')
      .where('model', '=', model)
      .where('ownerId', 'is not', null)
      .execute();
    await emitSignals(
      transaction,
      machines.map(({ id }) => ({ type: 'machineChanged', machineId: id, resources: ['documents'] })),
    );
    return row.id;
  });
}
