import { open, rm } from 'node:fs/promises';
import type { Transaction } from '../database/connection';
import { getErrorMessage, OperatorError } from '../settings/operator-error';
import { type CliContext, printLine, runWithDatabase } from './cli-context';

export interface SecretFile {
  path: string;
  content: string | Buffer;
}

interface SecretOutput {
  files?: SecretFile[];
  text: string;
}

/** Creates the files for their owner only, replaces no existing file, and leaves none behind on a failure. */
export async function writeSecretOutput(
  { stdout }: CliContext,
  { files = [], text }: SecretOutput,
): Promise<void> {
  const createdPaths: string[] = [];
  try {
    for (const { path, content } of files) {
      const file = await open(path, 'wx', 0o600);
      createdPaths.push(path);
      await file
        .writeFile(content)
        .then(() => file.sync())
        .finally(() => file.close());
    }
    await printLine(stdout, text);
  } catch (error) {
    await Promise.all(createdPaths.map((path) => rm(path)));
    throw new OperatorError(`cannot write the output, so nothing was changed (${getErrorMessage(error)})`);
  }
}

/** The database keeps only hashes, so the transaction commits after the secrets are written. */
export function issueSecrets(
  context: CliContext,
  createSecrets: (transaction: Transaction) => Promise<SecretOutput>,
): Promise<void> {
  return runWithDatabase(context, (database) =>
    database.transaction().execute(async (transaction) => {
      await writeSecretOutput(context, await createSecrets(transaction));
    }),
  );
}
