import { Migrator } from 'kysely/migration';
import type { Database } from './connection';
import { accountsMigration } from './migrations/001-accounts';
import { machinesMigration } from './migrations/002-machines';
import { recordsMigration } from './migrations/003-records';
import { notificationsMigration } from './migrations/004-notifications';

const MIGRATIONS = {
  '001-accounts': accountsMigration,
  '002-machines': machinesMigration,
  '003-records': recordsMigration,
  '004-notifications': notificationsMigration,
};

/** The migrator holds an advisory lock, so instances can start together. */
export async function migrateDatabase(database: Database): Promise<void> {
  const migrator = new Migrator({
    db: database.withoutPlugins(),
    provider: { getMigrations: () => Promise.resolve(MIGRATIONS) },
  });
  const { error } = await migrator.migrateToLatest();
  if (error !== undefined) throw new Error('database migration failed', { cause: error });
}
