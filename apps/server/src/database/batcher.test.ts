import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { createBatcher } from './batcher';

test('groups waiting items into batches of at most maxBatchSize', async () => {
  const addItem = createBatcher(2, async (items: number[]) => items.join('+'));

  expect(await Promise.all([1, 2, 3].map(addItem))).toEqual(['1+2', '1+2', '3']);
});

test('rejects only the item that fails its batch', async () => {
  const addItem = createBatcher(10, async (items: number[]) => {
    if (items.includes(2)) throw new Error('item 2 is invalid');
  });

  const results = await Promise.allSettled([1, 2, 3].map(addItem));

  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
});

test('runs at most maxConcurrency batches at a time', async () => {
  const startedBatches = [];
  const addItem = createBatcher(1, (items: number[]) => new Promise(() => startedBatches.push(items)), 2);

  [1, 2, 3].forEach(addItem);

  await yieldToEventLoop();
  expect(startedBatches).toEqual([[1], [2]]);
});
