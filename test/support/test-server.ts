import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildServer } from '@dishwasher/server/build-server';
import { sql } from 'kysely';
import { pino } from 'pino';
import { afterAll, beforeAll, beforeEach, expect } from 'vitest';
import { createRecordingMailer } from '../../dev/server/recording-mailer';
import { createRecordingNotifier } from '../../dev/server/recording-notifier';
import { cloneTemplateDatabase } from './test-database';

const START_TIME = '2026-06-30T10:00:00.000Z';

function createTestClock() {
  let timeMs = Date.parse(START_TIME);
  return {
    getTime: () => new Date(timeMs),
    setTime: (time: string) => void (timeMs = Date.parse(time)),
    advanceSeconds: (seconds: number) => void (timeMs += seconds * 1000),
  };
}

// Importing this module gives the test file its own database and listening server.
// The clock stands still, and each test starts at START_TIME.
export const clock = createTestClock();
export const mailer = createRecordingMailer(clock);
export const notifier = createRecordingNotifier(clock);
export let server;
export let ports;

let database;
let config;

async function startServer() {
  server = await buildServer({ config, clock, mailer, notifier, logger: pino({ level: 'error' }) });
  ports = await server.listen({ httpHost: '127.0.0.1', httpPort: 0, mqttHost: '127.0.0.1', mqttPort: 0 });
}

export async function restartServer() {
  await server.close();
  await startServer();
}

export async function queryRows(statement: string) {
  const { rows } = await sql.raw(statement).execute(server.dependencies.database);
  return rows;
}

export async function waitForJobs() {
  await expect.poll(() => queryRows(`select name from pgboss.job where state < 'completed'`)).toEqual([]);
}

beforeAll(async () => {
  database = await cloneTemplateDatabase();
  config = {
    databaseUrl: database.databaseUrl,
    sessionSecret: 'a session secret of at least 32 characters',
    documentsDirectory: await mkdtemp(join(tmpdir(), 'dishwasher-documents-')),
  };
  await startServer();
});

beforeEach(() => {
  clock.setTime(START_TIME);
  mailer.isFailing = false;
  notifier.isFailing = false;
});

afterAll(async () => {
  await server.close();
  await database.dropClone();
  await rm(config.documentsDirectory, { recursive: true });
});
