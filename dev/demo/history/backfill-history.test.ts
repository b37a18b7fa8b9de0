import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTemporaryBackend } from '../../server/start-temporary-backend';
import { seedDemo } from '../seed-demo';
import { backfillHistory } from './backfill-history';

let backend;

beforeAll(async () => {
  backend = await startTemporaryBackend();
  await seedDemo(backend);
});

afterAll(() => backend.close());

test('every demo machine gets cycles for a downtime of 2 days', async () => {
  const { clock, database } = backend.context;
  const stoppedAt = clock.getTime();
  clock.advanceSeconds(2 * 86_400);

  await backfillHistory(backend.context);

  const machines = await database
    .selectFrom('cycles')
    .select('machineId')
    .distinct()
    .where('startedAt', '>', stoppedAt)
    .execute();
  expect(machines).toHaveLength(3);
});
