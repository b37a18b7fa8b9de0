interface Entry<Item, Result> {
  item: Item;
  resolve: (result: Result) => void;
  reject: (error: unknown) => void;
}

/**
 * Group commit without a timer: items that arrive while `maxConcurrency` batches run form the next batch. Each item's
 * promise resolves with its batch's result. The items of a failed batch are retried separately, so that
 * one item cannot fail another.
 */
export function createBatcher<Item, Result>(
  maxBatchSize: number,
  processBatch: (items: Item[]) => Promise<Result>,
  maxConcurrency = 1,
): (item: Item) => Promise<Result> {
  const queue: Entry<Item, Result>[] = [];
  let workerCount = 0;

  async function settleEntries(entries: Entry<Item, Result>[]): Promise<void> {
    try {
      const result = await processBatch(entries.map(({ item }) => item));
      for (const entry of entries) entry.resolve(result);
    } catch (error) {
      if (entries.length === 1) entries[0]?.reject(error);
      else await Promise.all(entries.map((entry) => settleEntries([entry])));
    }
  }

  async function drainQueue(): Promise<void> {
    while (queue.length > 0) await settleEntries(queue.splice(0, maxBatchSize));
    workerCount -= 1;
  }

  return (item) =>
    new Promise((resolve, reject) => {
      queue.push({ item, resolve, reject });
      if (workerCount === maxConcurrency) return;
      workerCount += 1;
      setImmediate(() => void drainQueue());
    });
}
