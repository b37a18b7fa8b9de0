import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

export function createTemporaryDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'dishwasher-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  return directory;
}

/** Returns the path of the new file. */
export function writeTemporaryFile(fileName: string, content: string | Buffer) {
  const filePath = join(createTemporaryDirectory(), fileName);
  writeFileSync(filePath, content);
  return filePath;
}
