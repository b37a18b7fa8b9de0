import type { Document } from '@dishwasher/domain/documents/document-schemas';
import type { Files } from '../../device/device';
import { createDownloadManager } from './download-manager';

const REQUEST = { url: 'https://api.example.com/file', headers: {} };
const DOCUMENT = {
  id: 'new',
  model: 'H-500',
  title: 'Manual',
  version: '2',
  supersededVersions: [{ id: 'old', version: '1' }],
} as Document;

/** A download stays in progress until the test completes, fails or aborts it. */
function createContext(initialFileNames: string[] = []) {
  const fileNames = new Set(initialFileNames);
  const downloads: { complete: () => void; fail: () => void; onProgress?: (byteCount: number) => void }[] =
    [];
  const files: Partial<Files> = {
    listFileNames: async () => [...fileNames],
    deleteFile: async (fileName) => void fileNames.delete(fileName),
    downloadFile: ({ fileName, signal, onProgress }) =>
      new Promise((resolve, reject) => {
        const fail = () => reject(new Error(`download of ${fileName} was interrupted`));
        signal.addEventListener('abort', fail);
        downloads.push({ complete: () => resolve(void fileNames.add(fileName)), fail, onProgress });
      }),
  };
  const manager = createDownloadManager(files as Files);
  return { manager, downloads, fileNames, getTransfer: () => manager.transfersByDocumentId.getState().new };
}

test('reports the received bytes', () => {
  const { manager, downloads, getTransfer } = createContext();
  void manager.downloadDocument(DOCUMENT, REQUEST);

  downloads[0]?.onProgress?.(1400);

  expect(getTransfer()).toEqual({ status: 'downloading', receivedByteCount: 1400 });
});

test('replaces the older version after a complete download', async () => {
  const { manager, downloads } = createContext(['H-500_Manual-1-old.pdf']);
  const outcome = manager.downloadDocument(DOCUMENT, REQUEST);

  downloads[0]?.complete();

  expect(await outcome).toBe('completed');
  expect(manager.fileNames.getState()).toEqual(['H-500_Manual-2-new.pdf']);
});

test('keeps the older version after a failed download', async () => {
  const { manager, downloads, fileNames } = createContext(['H-500_Manual-1-old.pdf']);
  const outcome = manager.downloadDocument(DOCUMENT, REQUEST);

  downloads[0]?.fail();

  expect(await outcome).toBe('failed');
  expect([...fileNames]).toEqual(['H-500_Manual-1-old.pdf']);
});

test('does not report a cancellation as a failure', async () => {
  const { manager, getTransfer } = createContext();
  const outcome = manager.downloadDocument(DOCUMENT, REQUEST);

  manager.cancelDownload('new');

  expect(await outcome).toBe('canceled');
  expect(getTransfer()).toBeUndefined();
});

test('keeps the progress of a retry when the canceled attempt ends', async () => {
  const { manager, getTransfer } = createContext();
  const firstOutcome = manager.downloadDocument(DOCUMENT, REQUEST);
  manager.cancelDownload('new');
  void manager.downloadDocument(DOCUMENT, REQUEST);

  await firstOutcome;

  expect(getTransfer()).toEqual({ status: 'downloading', receivedByteCount: 0 });
});

test('cancels every running download', async () => {
  const { manager } = createContext();
  const outcomes = ['first', 'second'].map((id) => manager.downloadDocument({ ...DOCUMENT, id }, REQUEST));

  manager.cancelAllDownloads();

  expect(await Promise.all(outcomes)).toEqual(['canceled', 'canceled']);
});

test('removes every version of a document and no other file', async () => {
  const { manager } = createContext([
    'H-500_Manual-1-old.pdf',
    'H-500_Manual-2-new.pdf',
    'Guide-1-other.pdf',
  ]);

  await manager.removeDocument(DOCUMENT);

  expect(manager.fileNames.getState()).toEqual(['Guide-1-other.pdf']);
});
