import type { Document } from '@dishwasher/domain/documents/document-schemas';

/** Software notes are listed once per version, so their version tells them apart. */
export function getDocumentTitle({ kind, title, version }: Document): string {
  return kind === 'firmware' ? `What’s new in ${version}` : title;
}
