import type { Files } from '../../../../apps/mobile/src/device/device';
import { readExistingFile } from '../../../fake-device/fake-files';
import { createFakePhone, type FakePhone } from '../../../fake-device/fake-phone';
import type { PhoneState } from '../../../fake-device/phone-state';
import { createStore, type Store } from '../../../fake-device/store';
import { getAddresses } from '../addresses';
import { cacheFileStore } from './cache-file-store';
import { CameraImage } from './camera-image';

const STATE_KEY = 'phoneState';
const APP_STOPPED_KEY = 'isAppStopped';

export interface BrowserPhone extends FakePhone {
  appProcess: Store<{ isRunning: boolean }>;
  launchApp: (path: string) => void;
  /** Reloads the page, which discards the app's memory, and shows the home screen. */
  quitApp: () => void;
}

declare global {
  interface Window {
    browserPhone?: BrowserPhone;
  }
}

export function createBrowserPhone(): BrowserPhone {
  const savedState = JSON.parse(localStorage.getItem(STATE_KEY) ?? '{}') as Partial<PhoneState>;
  const phone = createFakePhone({
    apiUrl: getAddresses().apiUrl,
    initialState: {
      ...savedState,
      isForeground: true,
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    transport: { fetch: window.fetch.bind(window), WebSocket: window.WebSocket },
    fileStore: cacheFileStore,
    CameraImage,
  });
  phone.state.subscribe((state) => localStorage.setItem(STATE_KEY, JSON.stringify(state)));
  const appProcess = createStore({ isRunning: sessionStorage.getItem(APP_STOPPED_KEY) === null });

  return {
    ...phone,
    device: { ...phone.device, files: createBrowserFiles(phone.device.files) },
    appProcess,
    launchApp(path) {
      sessionStorage.removeItem(APP_STOPPED_KEY);
      history.replaceState(null, '', path);
      appProcess.setState({ isRunning: true });
    },
    quitApp() {
      sessionStorage.setItem(APP_STOPPED_KEY, 'true');
      void phone.controls.suspendApp().then(() => location.reload());
    },
  };
}

/** Opens a file in a new tab, and shares one as a browser download. */
function createBrowserFiles(files: Files): Files {
  return {
    ...files,
    async openFile(fileName, mimeType) {
      await files.openFile(fileName, mimeType);
      window.open(await createFileUrl(fileName, mimeType));
    },
    async shareFile(fileName, mimeType) {
      await files.shareFile(fileName, mimeType);
      const link = document.createElement('a');
      link.href = await createFileUrl(fileName, mimeType);
      link.download = fileName;
      link.click();
    },
  };
}

async function createFileUrl(fileName: string, mimeType: string): Promise<string> {
  const content = await readExistingFile(cacheFileStore, fileName);
  return URL.createObjectURL(new Blob([content], { type: mimeType }));
}
