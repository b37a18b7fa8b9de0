import { readFile } from 'node:fs/promises';
import { getErrorMessage, OperatorError } from '../settings/operator-error';

/** Decodes UTF-8 and drops a byte order mark. */
export async function readTextFile(filePath: string): Promise<string> {
  const content = await readInputFile(filePath);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(content);
  } catch {
    throw new OperatorError(`${filePath} is not UTF-8 text; save it with the encoding UTF-8`);
  }
}

export async function readInputFile(filePath: string): Promise<Buffer> {
  try {
    return await readFile(filePath);
  } catch (error) {
    throw new OperatorError(`cannot read ${filePath} (${getErrorMessage(error)})`);
  }
}
