import { randomUUID } from 'node:crypto';
import { connectDatabase } from '@dishwasher/server/database/connection';
import { migrateDatabase } from '@dishwasher/server/database/migrate';
import { openJobQueue } from '@dishwasher/server/jobs/job-queue';
import { pino } from 'pino';
import { createDatabase, dropDatabase } from '../../dev/database/databases';

/** Migrates one template database, which each test file clones. */
export async function setup(project) {
  const templateName = `dishwasher_template_${randomUUID().slice(0, 8)}`;
  const databaseUrl = await createDatabase(templateName);
  const database = connectDatabase(databaseUrl, console.error);
  await migrateDatabase(database);
  await database.destroy();
  const jobQueue = await openJobQueue(databaseUrl, pino({ level: 'error' }));
  await jobQueue.close();

  project.provide('templateName', templateName);
  return () => dropDatabase(templateName);
}
