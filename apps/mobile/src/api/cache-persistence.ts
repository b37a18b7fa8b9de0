import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { QueryClient } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/react-query-persist-client';
import type { Device, KeyValueStorage, Unsubscribe } from '../device/device';
import { serializeCache } from './cache-serialization';

const CACHE_KEY = 'query-cache';

/** Increment when a response changes shape, to discard the caches of earlier app versions. */
const CACHE_VERSION = 1;

const MAX_CACHE_AGE_MS = 90 * 24 * 60 * 60 * 1000;

const LIVE_UPDATE_SAVE_INTERVAL_MS = 60_000;

interface CacheOwner {
  device: Device;
  queryClient: QueryClient;
  userId: string;
}

function getBuster(userId: string): string {
  return `${CACHE_VERSION}:${userId}`;
}

export async function restoreCache({ device, queryClient, userId }: CacheOwner): Promise<void> {
  const persister = createAsyncStoragePersister({ storage: device.storage, key: CACHE_KEY });
  try {
    await persistQueryClientRestore({
      queryClient,
      persister,
      buster: getBuster(userId),
      maxAge: MAX_CACHE_AGE_MS,
    });
  } catch {
    // The library has deleted the unreadable cache, and the app starts without one.
  }
}

export function deleteCache(storage: KeyValueStorage): Promise<void> {
  return storage.removeItem(CACHE_KEY);
}

/**
 * Saves after each fetch or eviction and on leaving the foreground. Live updates, which arrive every two
 * seconds during a cycle, cause at most one save per `LIVE_UPDATE_SAVE_INTERVAL_MS`.
 */
export function startCachePersistence({ device, queryClient, userId }: CacheOwner): Unsubscribe {
  let isStopped = false;
  let savedAt = 0;
  const persister = createAsyncStoragePersister({
    key: CACHE_KEY,
    serialize: serializeCache,
    throttleTime: 250,
    storage: {
      ...device.storage,
      // A throttled write must not recreate the cache after sign-out.
      setItem: (key, value) => (isStopped ? undefined : device.storage.setItem(key, value)),
    },
  });

  function saveCache(): void {
    savedAt = Date.now();
    void persistQueryClientSave({
      queryClient,
      persister,
      buster: getBuster(userId),
      dehydrateOptions: { shouldDehydrateQuery: (query) => query.state.data !== undefined },
    });
  }

  const unsubscribeFromCache = queryClient.getQueryCache().subscribe((event) => {
    if (event.type === 'removed') saveCache();
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    if (!event.action.manual || Date.now() - savedAt >= LIVE_UPDATE_SAVE_INTERVAL_MS) saveCache();
  });
  const unsubscribeFromForeground = device.connectivity.subscribeToForeground((isForeground) => {
    if (!isForeground) saveCache();
  });

  return () => {
    isStopped = true;
    unsubscribeFromCache();
    unsubscribeFromForeground();
  };
}
