import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createDatabase, dropDatabase } from '../database/databases';
import { type Backend, startBackend } from './start-backend';

/** Starts a backend on ephemeral loopback ports. `close` also deletes its database and documents. */
export async function startTemporaryBackend(): Promise<Backend> {
  const databaseName = `dishwasher_temporary_${randomBytes(6).toString('hex')}`;
  const databaseUrl = await createDatabase(databaseName);
  const documentsDirectory = await mkdtemp(join(tmpdir(), 'dishwasher-documents-'));

  async function deleteData(): Promise<void> {
    await dropDatabase(databaseName);
    await rm(documentsDirectory, { recursive: true });
  }

  try {
    const backend = await startBackend({
      config: { databaseUrl, documentsDirectory, sessionSecret: randomBytes(32).toString('hex') },
      httpHost: '127.0.0.1',
      ports: { http: 0, mqtt: 0, control: 0 },
    });
    return { ...backend, close: () => backend.close().finally(deleteData) };
  } catch (error) {
    await deleteData();
    throw error;
  }
}
