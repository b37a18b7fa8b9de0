import type { FileStore } from '../../../fake-device/fake-files';

const CACHE_NAME = 'phone-files';

function getCacheKey(fileName: string): string {
  return `/${encodeURIComponent(fileName)}`;
}

/** Keeps downloads in the browser's Cache Storage, where they survive a reload. */
export const cacheFileStore: FileStore = {
  async readFile(fileName) {
    const response = await caches.match(getCacheKey(fileName), { cacheName: CACHE_NAME });
    return response?.arrayBuffer();
  },
  async writeFile(fileName, content) {
    const cache = await caches.open(CACHE_NAME);
    await cache.put(getCacheKey(fileName), new Response(content));
  },
  async deleteFile(fileName) {
    const cache = await caches.open(CACHE_NAME);
    await cache.delete(getCacheKey(fileName));
  },
  async listFileNames() {
    const cache = await caches.open(CACHE_NAME);
    const requests = await cache.keys();
    return requests.map(({ url }) => decodeURIComponent(new URL(url).pathname.slice(1)));
  },
};
