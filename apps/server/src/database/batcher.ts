interface Entry<Item, Result> {
  item: Item;
  resolve: (result: Result) => void;
  reject: (error: unknown) => void;
}

/**
 * Group commit without a timer: items that arrive while a batch runs form the next batch. Each item's
 * promise resolves with its batch's result. The items of a failed batch are retried separately, so that
 * one item cannot fail another.
 */
export function createBatcher<Item, Result>(
  maxBatchSize: number,
  processBatch: (items: Item[]) => Promise<Result>,
): (item: Item) => Promise<Result> {
  const queue: Entry<Item, Result>[] = [];
  let isDraining = false;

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
    isDraining = false;
  }

  return (item) =>
    new Promise((resolve, reject) => {
      queue.push({ item, resolve, reject });
      if (isDraining) return;
      isDraining = true;
      setImmediate(() => void drainQueue());
    });
}
