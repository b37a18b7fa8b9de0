import type { Machine } from '@dishwasher/domain/machines/machine-schemas';

// The name of a file identifies what grants access to it: a machine for an export, a model for a document.

const EXPORT_PREFIX = 'HACCP';

export type FileOwner = Pick<Machine, 'serial' | 'model'>;

function sanitizeIdentifier(identifier: string): string {
  return identifier.replace(/[^A-Za-z0-9-]/g, '-');
}

/** Returns `HACCP_S1_2027-01-05_2027-01-11.csv`, or `HACCP_S1.csv` without `days`. */
export function formatExportFileName(serial: string, days: string[], extension: string): string {
  return `${[EXPORT_PREFIX, sanitizeIdentifier(serial), ...days].join('_')}.${extension}`;
}

/** Returns `H-500_Operating-manual.pdf`. */
export function formatDocumentFileName(model: string, words: string[]): string {
  return `${sanitizeIdentifier(model)}_${words.join('-')}.pdf`;
}

export function isExportFileName(fileName: string): boolean {
  return fileName.startsWith(`${EXPORT_PREFIX}_`);
}

export function isFileOfMachine(fileName: string, { serial, model }: FileOwner): boolean {
  const [firstPart, secondPart] = fileName.split(/[_.]/);
  return isExportFileName(fileName)
    ? secondPart === sanitizeIdentifier(serial)
    : firstPart === sanitizeIdentifier(model);
}
