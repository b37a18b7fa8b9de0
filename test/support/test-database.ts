import { randomUUID } from 'node:crypto';
import { inject, onTestFinished } from 'vitest';
import { createDatabase, dropDatabase } from '../../dev/database/databases';

/** Clones the migrated template of global-setup.ts. The caller drops the clone. */
export async function cloneTemplateDatabase() {
  const databaseName = `dishwasher_test_${randomUUID().slice(0, 8)}`;
  const databaseUrl = await createDatabase(databaseName, inject('templateName'));
  return { databaseUrl, dropClone: () => dropDatabase(databaseName) };
}

/** Returns the URL of a migrated database that is dropped when the test ends. */
export async function createTestDatabase() {
  const { databaseUrl, dropClone } = await cloneTemplateDatabase();
  onTestFinished(dropClone);
  return databaseUrl;
}
