import { randomUUID } from 'node:crypto';
import { inject, onTestFinished } from 'vitest';
import { createDatabase, dropDatabase } from '../../dev/database/databases';

/** Returns the URL of a migrated database that is dropped when the test ends. */
export async function createTestDatabase() {
  const name = `dishwasher_test_${randomUUID().slice(0, 8)}`;
  const databaseUrl = await createDatabase(name, inject('templateName'));
  onTestFinished(() => dropDatabase(name));
  return databaseUrl;
}
