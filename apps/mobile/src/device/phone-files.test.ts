import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { phoneFiles } from './phone-files';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'temporary-file' }));

function downloadManual(signal = new AbortController().signal) {
  return phoneFiles.downloadFile({
    url: 'https://example.com/manual',
    headers: {},
    fileName: 'manual.pdf',
    signal,
  });
}

function interruptNextDownload() {
  jest.spyOn(File, 'downloadFileAsync').mockImplementationOnce(async (_url, destination) => {
    await (destination as File).write('partial content');
    throw new Error('connection reset');
  });
}

afterEach(async () => {
  jest.restoreAllMocks();
  await phoneFiles.deleteAllFiles();
});

test('lists a downloaded file', async () => {
  await downloadManual();

  expect(await phoneFiles.listFileNames()).toEqual(['manual.pdf']);
});

test('replaces an earlier download of the same name', async () => {
  await downloadManual();

  await downloadManual();

  expect(await phoneFiles.listFileNames()).toEqual(['manual.pdf']);
});

test('leaves no file after an interrupted download', async () => {
  interruptNextDownload();

  await expect(downloadManual()).rejects.toThrow('connection reset');

  expect(await phoneFiles.listFileNames()).toEqual([]);
  expect(Paths.cache.list()).toEqual([]);
});

test('rejects an aborted download', async () => {
  const abortController = new AbortController();
  abortController.abort();

  await expect(downloadManual(abortController.signal)).rejects.toMatchObject({ name: 'AbortError' });
});

test('deletes one file', async () => {
  await downloadManual();

  await phoneFiles.deleteFile('manual.pdf');

  expect(await phoneFiles.listFileNames()).toEqual([]);
});

test('opens a file in the system viewer', async () => {
  await downloadManual();
  jest.spyOn(File.prototype, 'canPreview').mockResolvedValue(true);
  const preview = jest.spyOn(File.prototype, 'preview').mockResolvedValue();

  await phoneFiles.openFile('manual.pdf', 'application/pdf');

  expect(preview).toHaveBeenCalledWith({ mimeType: 'application/pdf' });
});

test('shares a file that no installed app can preview', async () => {
  await downloadManual();
  jest.spyOn(File.prototype, 'canPreview').mockResolvedValue(false);

  await phoneFiles.openFile('manual.pdf', 'application/pdf');

  expect(shareAsync).toHaveBeenCalledWith('file:///mock/document/downloads/manual.pdf', {
    mimeType: 'application/pdf',
  });
});
