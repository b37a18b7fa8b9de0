import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { REPOSITORY_DIRECTORY } from '../settings/get-setting';

const DATA_DIRECTORY = join(REPOSITORY_DIRECTORY, '.data');
const SESSION_SECRET_FILE = join(DATA_DIRECTORY, 'session-secret');

export const DOCUMENTS_DIRECTORY = join(DATA_DIRECTORY, 'documents');
export const FLEET_FILE = join(DATA_DIRECTORY, 'machines.json');

export async function createDataDirectory(): Promise<void> {
  await mkdir(DOCUMENTS_DIRECTORY, { recursive: true });
}

/** The secret is generated once, so that sessions survive a restart. */
export async function loadSessionSecret(): Promise<string> {
  if (!existsSync(SESSION_SECRET_FILE)) {
    await writeFile(SESSION_SECRET_FILE, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return readFile(SESSION_SECRET_FILE, 'utf8');
}
