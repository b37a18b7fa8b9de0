import path from 'node:path';

/** The file name is the document's id, so no operator's or user's text becomes a path. */
export function getDocumentPath(documentsDirectory: string, documentId: string): string {
  return path.join(documentsDirectory, `${documentId}.pdf`);
}
