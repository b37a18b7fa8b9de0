import type { Files } from '../../apps/mobile/src/device/device';
import type { PhoneActivity, PhoneState } from './phone-state';
import type { Store } from './store';

export interface FileStore {
  readFile: (fileName: string) => Promise<ArrayBuffer | undefined>;
  writeFile: (fileName: string, content: ArrayBuffer) => Promise<void>;
  deleteFile: (fileName: string) => Promise<void>;
  listFileNames: () => Promise<string[]>;
}

interface FilesDependencies {
  fileStore: FileStore;
  fetch: typeof fetch;
  state: Store<PhoneState>;
  activity: Store<PhoneActivity>;
}

export async function readExistingFile(fileStore: FileStore, fileName: string): Promise<ArrayBuffer> {
  const content = await fileStore.readFile(fileName);
  if (content === undefined) throw new Error(`file ${fileName} does not exist`);
  return content;
}

export function createFakeFiles({ fileStore, fetch, state, activity }: FilesDependencies): Files {
  return {
    async downloadFile({ url, headers, fileName, signal, onProgress }) {
      const response = await fetch(url, { headers, signal });
      if (!response.ok) throw new Error(`download of ${url} failed with status ${response.status}`);
      const content = await response.arrayBuffer();

      onProgress?.(Math.floor(content.byteLength / 2));
      await state.waitUntil(
        (phone) => phone.downloadMode !== 'stalled' || phone.networkMode !== 'online',
        signal,
      );
      const { downloadMode, networkMode } = state.getState();
      if (downloadMode === 'failing' || networkMode !== 'online') {
        throw new Error(`download of ${url} was interrupted`);
      }

      onProgress?.(content.byteLength);
      await fileStore.writeFile(fileName, content);
    },
    async openFile(fileName) {
      await readExistingFile(fileStore, fileName);
      activity.setState({ openedFileNames: [...activity.getState().openedFileNames, fileName] });
    },
    async shareFile(fileName) {
      await readExistingFile(fileStore, fileName);
      activity.setState({ sharedFileNames: [...activity.getState().sharedFileNames, fileName] });
    },
    listFileNames: fileStore.listFileNames,
    deleteFile: fileStore.deleteFile,
    async deleteAllFiles() {
      await Promise.all((await fileStore.listFileNames()).map(fileStore.deleteFile));
    },
  };
}
