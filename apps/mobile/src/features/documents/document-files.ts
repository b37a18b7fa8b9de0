import type { Document } from '@dishwasher/domain/documents/document-schemas';
import { formatDocumentFileName } from '../../shared/file-names';

const MAX_TITLE_LENGTH = 80;
const ID_PREFIX_LENGTH = 8;

export interface DownloadedVersion {
  fileName: string;
  version: string;
}

/** The viewer shows this name. It is ASCII, because a file system may list other letters in another form. */
export function getFileName({
  id,
  model,
  title,
  version,
}: Pick<Document, 'id' | 'model' | 'title' | 'version'>): string {
  const words = `${title.slice(0, MAX_TITLE_LENGTH)} ${version}`.match(/\w[\w.]*/g) ?? [];
  return formatDocumentFileName(model, [...words, id.slice(0, ID_PREFIX_LENGTH)]);
}

/** Returns the versions of `document` that are among `fileNames`, newest first. */
export function listDownloadedVersions(document: Document, fileNames: string[]): DownloadedVersion[] {
  return [document, ...document.supersededVersions]
    .map(({ id, version }) => ({ version, fileName: getFileName({ ...document, id, version }) }))
    .filter(({ fileName }) => fileNames.includes(fileName));
}
