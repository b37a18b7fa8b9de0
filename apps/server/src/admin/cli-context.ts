import type { Writable } from 'node:stream';
import { promisify } from 'node:util';
import { z } from 'zod';
import { connectDatabase, type Database } from '../database/connection';
import { migrateDatabase } from '../database/migrate';
import { assertDatabaseReachable } from '../settings/check-database';
import { databaseUrlSchema, parseEnvironment } from '../settings/parse-environment';

export interface CliContext {
  environment: NodeJS.ProcessEnv;
  stdout: Writable;
  stderr: Writable;
}

/** Rejects if the write fails, as on a full disk or a closed pipe. */
export function printLine(stream: Writable, text: string): Promise<void> {
  return promisify<string, void>(stream.write.bind(stream))(`${text}\n`);
}

/** Connects to DATABASE_URL, applies the migrations, runs `operation` and disconnects. */
export async function runWithDatabase<Result>(
  { environment }: CliContext,
  operation: (database: Database) => Promise<Result>,
): Promise<Result> {
  const { DATABASE_URL } = parseEnvironment(z.object({ DATABASE_URL: databaseUrlSchema }), environment);
  await assertDatabaseReachable(DATABASE_URL);
  // A lost connection also fails the next query, which reports it.
  const database = connectDatabase(DATABASE_URL, () => undefined);
  try {
    await migrateDatabase(database);
    return await operation(database);
  } finally {
    await database.destroy();
  }
}
