import { Writable } from 'node:stream';
import { runCli } from '@dishwasher/server/admin/run-cli';
import { connectDatabase } from '@dishwasher/server/database/connection';
import { onTestFinished } from 'vitest';
import { createTemporaryDirectory } from './temporary-files';
import { createTestDatabase } from './test-database';

function createRecordingStream() {
  const chunks: Buffer[] = [];
  const stream = new Writable({
    write(chunk, _encoding, callback) {
      chunks.push(chunk);
      callback();
    },
  });
  return { stream, getText: () => Buffer.concat(chunks).toString() };
}

/** Runs the operator's CLI in this process. */
export async function runAdminWith(environment: NodeJS.ProcessEnv, args: string[], stdoutStream?: Writable) {
  const stdout = createRecordingStream();
  const stderr = createRecordingStream();
  const exitCode = await runCli(args, {
    environment,
    stdout: stdoutStream ?? stdout.stream,
    stderr: stderr.stream,
  });
  return { exitCode, stdout: stdout.getText(), stderr: stderr.getText() };
}

/** The CLI with a database of its own, in which the model H-500 exists. */
export async function createAdminContext() {
  const databaseUrl = await createTestDatabase();
  const directory = createTemporaryDirectory();
  const database = connectDatabase(databaseUrl, () => undefined);
  onTestFinished(() => database.destroy());
  await database
    .insertInto('models')
    .values({ model: 'H-500', name: 'Hood', kind: 'hood', alarmTexts: '[]' })
    .execute();
  const environment = { DATABASE_URL: databaseUrl, DOCUMENTS_DIRECTORY: directory };
  const runAdmin = (args: string[], stdout?: Writable) => runAdminWith(environment, args, stdout);
  return { database, directory, runAdmin };
}
