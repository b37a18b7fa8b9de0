import { deleteExpiredRows } from '@dishwasher/server/jobs/delete-expired-rows';
import { expect, test } from 'vitest';
import { createManager } from '../support/accounts';
import { createPairedMachine } from '../support/machines';
import { clock, queryRows, server } from '../support/test-server';

const DAY_SECONDS = 86_400;

test.each([
  [30, 1],
  [31, 0],
])('after %i days, the count of chemical levels is %i', async (dayCount, expectedCount) => {
  const { machine } = await createPairedMachine();
  clock.advanceSeconds(dayCount * DAY_SECONDS);
  await deleteExpiredRows(server.dependencies);
  const rows = await queryRows(`select hour from chemical_levels where machine_id = '${machine.id}'`);
  expect(rows).toHaveLength(expectedCount);
});

test.each([
  [89, 1],
  [90, 0],
])('after %i unused days, the count of sessions is %i', async (dayCount, expectedCount) => {
  const manager = await createManager();
  clock.advanceSeconds(dayCount * DAY_SECONDS);
  await deleteExpiredRows(server.dependencies);
  const rows = await queryRows(`select id from sessions where user_id = '${manager.id}'`);
  expect(rows).toHaveLength(expectedCount);
});
