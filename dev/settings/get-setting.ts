import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseEnv } from 'node:util';

export const REPOSITORY_DIRECTORY = join(import.meta.dirname, '..', '..');

const DEFAULTS_FILE = join(import.meta.dirname, 'defaults.env');

function readEnvFile(path: string): NodeJS.Dict<string> {
  return existsSync(path) ? parseEnv(readFileSync(path, 'utf8')) : {};
}

/** Returns the first non-empty value from the environment, `.env` and `defaults.env`. */
export function getSetting(name: string): string {
  const sources = [process.env, readEnvFile(join(REPOSITORY_DIRECTORY, '.env')), readEnvFile(DEFAULTS_FILE)];
  const value = sources.map((source) => source[name]).find(Boolean);
  if (value === undefined) throw new Error(`setting ${name} has no value in ${DEFAULTS_FILE}`);
  return value;
}
