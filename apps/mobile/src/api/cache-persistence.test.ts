import { QueryClient } from '@tanstack/react-query';
import { restoreCache, startCachePersistence } from './cache-persistence';

function createQueryClient() {
  return new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
}

function startPersistence() {
  const items = new Map();
  const storage = {
    getItem: async (key) => items.get(key) ?? null,
    setItem: jest.fn(async (key, value) => void items.set(key, value)),
    removeItem: async (key) => void items.delete(key),
  };
  const device = { storage, connectivity: { subscribeToForeground: () => () => undefined } };
  const queryClient = createQueryClient();
  const stopPersistence = startCachePersistence({ device, queryClient, userId: 'user-1' });

  async function fetchValue(name, value) {
    await queryClient.fetchQuery({ queryKey: [name], queryFn: () => value });
    await jest.advanceTimersByTimeAsync(1000);
  }

  async function restoreValue(name, userId = 'user-1') {
    const restoredClient = createQueryClient();
    await restoreCache({ device, queryClient: restoredClient, userId });
    return restoredClient.getQueryData([name]);
  }

  return { storage, queryClient, stopPersistence, fetchValue, restoreValue };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('does not write during 40 seconds of live updates', async () => {
  const { storage, queryClient, fetchValue } = startPersistence();
  await fetchValue('machines', 0);
  storage.setItem.mockClear();

  for (let index = 1; index <= 20; index += 1) {
    queryClient.setQueryData(['machines'], index);
    await jest.advanceTimersByTimeAsync(2000);
  }

  expect(storage.setItem).not.toHaveBeenCalled();
});

test('does not restore the cache of another account', async () => {
  const { fetchValue, restoreValue } = startPersistence();

  await fetchValue('machines', 'Main kitchen');

  expect(await restoreValue('machines', 'user-2')).toBeUndefined();
});

test('drops the oldest query when the cache exceeds its size limit', async () => {
  const { fetchValue, restoreValue } = startPersistence();
  await fetchValue('older', 'a'.repeat(600_000));

  await fetchValue('newer', 'b'.repeat(600_000));

  expect(await restoreValue('older')).toBeUndefined();
  expect(await restoreValue('newer')).toHaveLength(600_000);
});

test('keeps the first four pages of a list', async () => {
  const { fetchValue, restoreValue } = startPersistence();

  await fetchValue('cycles', { pages: [1, 2, 3, 4, 5], pageParams: [null, 'a', 'b', 'c', 'd'] });

  expect(await restoreValue('cycles')).toEqual({ pages: [1, 2, 3, 4], pageParams: [null, 'a', 'b', 'c'] });
});

test('discards a throttled write after it is stopped', async () => {
  const { storage, queryClient, stopPersistence } = startPersistence();
  await queryClient.fetchQuery({ queryKey: ['first'], queryFn: () => 1 });
  await queryClient.fetchQuery({ queryKey: ['second'], queryFn: () => 2 });

  stopPersistence();
  storage.setItem.mockClear();
  await jest.advanceTimersByTimeAsync(1000);

  expect(storage.setItem).not.toHaveBeenCalled();
});
