import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Files } from './device';

function getDirectory(): Directory {
  const directory = new Directory(Paths.document, 'downloads');
  directory.create({ idempotent: true });
  return directory;
}

function getFile(fileName: string): File {
  return new File(getDirectory(), fileName);
}

function deleteIfExists(file: File): void {
  if (file.exists) file.delete();
}

function shareFile(fileName: string, mimeType: string): Promise<void> {
  return shareAsync(getFile(fileName).uri, { mimeType });
}

/** expo-file-system's synchronous calls throw, while `Files` reports errors by rejection. */
function runAsync<Result>(operation: () => Result): Promise<Result> {
  return Promise.resolve().then(operation);
}

export const phoneFiles: Files = {
  async downloadFile({ url, headers, fileName, signal, onProgress }) {
    // Android streams into the destination and leaves a partial file behind after a failure.
    const temporaryFile = new File(Paths.cache, randomUUID());
    try {
      await File.downloadFileAsync(url, temporaryFile, {
        headers,
        signal,
        onProgress: ({ bytesWritten }) => onProgress?.(bytesWritten),
      });
      await temporaryFile.move(getFile(fileName), { overwrite: true });
    } catch (error) {
      deleteIfExists(temporaryFile);
      throw error;
    }
  },

  async openFile(fileName, mimeType) {
    const file = getFile(fileName);
    // An Android phone may have no viewer installed for mimeType.
    if (await file.canPreview({ mimeType })) await file.preview({ mimeType });
    else await shareFile(fileName, mimeType);
  },

  shareFile,
  listFileNames: () =>
    runAsync(() =>
      getDirectory()
        .list()
        .map(({ name }) => name),
    ),
  deleteFile: (fileName) => runAsync(() => deleteIfExists(getFile(fileName))),
  deleteAllFiles: () => runAsync(() => getDirectory().delete()),
};
