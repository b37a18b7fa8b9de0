import { act, configure, render, screen, waitFor } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { Linking, Platform, View } from 'react-native';
import { App } from '../../../apps/mobile/src/application';
import '../../../apps/mobile/src/device/message-event-polyfill';
import { createFakePhone, type FakePhone } from '../../../dev/fake-device/fake-phone';
import type { PhoneControls } from '../../../dev/fake-device/phone-controls';
import { INITIAL_PHONE_ACTIVITY, type PhoneState } from '../../../dev/fake-device/phone-state';
import type { Account } from '../../fixtures/fixtures';
import { createSignedInState } from '../../fixtures/signed-in-state';
import { backend } from './backend';
import { createMemoryFileStore } from './memory-file-store';
import { nodeTransport } from './node-transport';

configure({ asyncUtilTimeout: 15_000 });

beforeEach(() => {
  // Responses and live events arrive at any time, so React must not expect act() around every update.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

interface RenderOptions {
  /** Starts the app signed in. */
  account?: Account;
  path?: string;
  /** Configures the phone before the app starts. */
  preparePhone?: (phone: PhoneControls) => void;
}

export async function renderApp({ account, path, preparePhone }: RenderOptions = {}) {
  const signedInState = account === undefined ? {} : await createSignedInState(account);
  const fakePhone = createFakePhone({
    apiUrl: backend.addresses.apiUrl,
    initialState: { platform: Platform.OS as PhoneState['platform'], ...signedInState },
    transport: nodeTransport,
    fileStore: createMemoryFileStore(),
    CameraImage: () => <View />,
  });
  const phone = fakePhone.controls;
  Object.assign(globalThis, fakePhone.transport);
  preparePhone?.(phone);
  await launchApp(fakePhone, path);

  return {
    phone,
    quitApp: () => quitApp(phone),
    launchApp: (launchPath?: string) => launchApp(fakePhone, launchPath),
    /** Discards the app's memory and keeps its storage, files and the phone's settings. */
    async restartApp(launchPath?: string) {
      await quitApp(phone);
      await launchApp(fakePhone, launchPath);
    },
    /** Waits for the scanner to be on screen. */
    scanCode: (text: string) => waitFor(() => phone.scanCode(text)),
    /** Waits for a system dialog, presses its button `label`, and returns the dialog's texts. */
    async answerDialog(label: string) {
      await waitFor(() => expect(phone.getActivity().confirmation).not.toBeNull());
      const { confirmation } = phone.getActivity();
      await act(async () => phone.pressDialogButton(label));
      return confirmation!;
    },
  };
}

async function quitApp(phone: PhoneControls) {
  await phone.suspendApp();
  await screen.unmount();
}

async function launchApp({ device, controls, activity }: FakePhone, path = '/') {
  const url = `dishwasher-remote://${path}`;
  jest.mocked(getLinkingURL).mockReturnValue(url);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);

  controls.setForeground(true);
  activity.setState(INITIAL_PHONE_ACTIVITY);
  await render(<App device={device} />);
  await waitFor(() => expect(activity.getState().isSplashScreenVisible).toBe(false));
}
