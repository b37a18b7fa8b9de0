import type { Device } from '../../apps/mobile/src/device/device';
import { createFakeConnectivity } from './fake-connectivity';
import { createFakeFiles, type FileStore, readExistingFile } from './fake-files';
import { createFakeLocation } from './fake-location';
import { createFakeTransport, type Transport } from './fake-network';
import { setPermission } from './fake-permissions';
import { createFakePush, createPushToken } from './fake-push';
import { type CameraImageComponent, createFakeScanner } from './fake-scanner';
import { createFakeStorage } from './fake-storage';
import { createFakeSystem } from './fake-system';
import type { PhoneControls } from './phone-controls';
import {
  INITIAL_PHONE_ACTIVITY,
  INITIAL_PHONE_STATE,
  type PhoneActivity,
  type PhoneState,
  type RequestRule,
} from './phone-state';
import { createStore, type Store } from './store';

const BACKGROUND_SAVE_TIMEOUT_MS = 1000;

interface FakePhoneOptions {
  apiUrl: string;
  initialState: Partial<PhoneState>;
  transport: Transport;
  fileStore: FileStore;
  CameraImage: CameraImageComponent;
}

export interface FakePhone {
  device: Device;
  controls: PhoneControls;
  /** The app uses the global `fetch` and `WebSocket`, so the entry point assigns these to `globalThis`. */
  transport: Transport;
  state: Store<PhoneState>;
  activity: Store<PhoneActivity>;
}

export function createFakePhone(options: FakePhoneOptions): FakePhone {
  const { apiUrl, fileStore } = options;
  const state = createStore({ ...INITIAL_PHONE_STATE, ...options.initialState });
  const activity = createStore(INITIAL_PHONE_ACTIVITY);
  const transport = createFakeTransport({ apiUrl, transport: options.transport, state, activity });
  const { scanCode, ...scanner } = createFakeScanner(state, options.CameraImage);
  const { pressDialogButton, pressBackButton, ...system } = createFakeSystem(activity);

  const device: Device = {
    apiUrl,
    secureStorage: createFakeStorage(state, 'secureStorage'),
    storage: createFakeStorage(state, 'storage'),
    scanner,
    location: createFakeLocation(state),
    files: createFakeFiles({ fileStore, fetch: transport.fetch, state, activity }),
    push: createFakePush(state),
    connectivity: createFakeConnectivity(state),
    haptics: {
      playFeedback: (kind) => activity.setState({ hapticKinds: [...activity.getState().hapticKinds, kind] }),
    },
    system,
  };

  function addRequestRule(rule: RequestRule): void {
    state.setState({ requestRules: [rule, ...state.getState().requestRules] });
  }

  const controls: PhoneControls = {
    getState: state.getState,
    getActivity: activity.getState,
    setNetworkMode: (networkMode) => state.setState({ networkMode }),
    holdRequests: (pattern) => addRequestRule({ pattern, action: 'hold' }),
    dropRequests: (pattern) => addRequestRule({ pattern, action: 'dropRequest' }),
    dropResponses: (pattern) => addRequestRule({ pattern, action: 'dropResponse' }),
    stubResponses: (pattern, status, body) => addRequestRule({ pattern, action: 'respond', status, body }),
    resetRequests: () => state.setState({ requestRules: [] }),
    setForeground: (isForeground) => state.setState({ isForeground }),
    suspendApp: () => suspendApp(state),
    setPermission: (name, status) => setPermission(state, name, status),
    setPromptAnswer: (name, answer) =>
      state.setState({ promptAnswers: { ...state.getState().promptAnswers, [name]: answer } }),
    setLocationMode: (locationMode) => state.setState({ locationMode }),
    setDownloadMode: (downloadMode) => state.setState({ downloadMode }),
    setTimeZone: (timeZone) => state.setState({ timeZone }),
    scanCode,
    tapPush: (data) => state.setState({ isForeground: true, pendingTaps: [data] }),
    rotatePushToken: () => state.setState({ pushToken: createPushToken() }),
    pressDialogButton,
    pressBackButton,
    listFileNames: fileStore.listFileNames,
    readFileText: async (fileName) => new Response(await readExistingFile(fileStore, fileName)).text(),
    async uninstallApp() {
      state.setState({ storage: {}, pushToken: null, permissions: INITIAL_PHONE_STATE.permissions });
      await device.files.deleteAllFiles();
    },
  };

  return { device, controls, transport, state, activity };
}

function suspendApp(state: Store<PhoneState>): Promise<void> {
  const { storage: previousStorage } = state.getState();
  state.setState({ isForeground: false });
  return Promise.race([
    state.waitUntil(({ storage }) => storage !== previousStorage),
    new Promise<void>((resolve) => setTimeout(resolve, BACKGROUND_SAVE_TIMEOUT_MS)),
  ]);
}
