import type { FileStore } from '../../../dev/fake-device/fake-files';

export function createMemoryFileStore(): FileStore {
  const files = new Map<string, ArrayBuffer>();
  return {
    readFile: async (fileName) => files.get(fileName),
    writeFile: async (fileName, content) => void files.set(fileName, content),
    deleteFile: async (fileName) => void files.delete(fileName),
    listFileNames: async () => [...files.keys()],
  };
}
