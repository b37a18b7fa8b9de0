import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { render } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import * as Haptics from 'expo-haptics';
import * as SecureStore from 'expo-secure-store';
import { Alert, AppState, type AppStateStatus, Linking, Platform } from 'react-native';
import { phoneConnectivity } from './phone-connectivity';
import { phoneHaptics } from './phone-haptics';
import { phoneScanner } from './phone-scanner';
import { phoneSecureStorage } from './phone-secure-storage';
import { phoneSystem } from './phone-system';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-camera', () => ({
  CameraView: jest.fn(() => null),
  Camera: { requestCameraPermissionsAsync: async () => ({ granted: false, canAskAgain: true }) },
}));
jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), notificationAsync: jest.fn() }));
jest.mock('expo-secure-store', () => ({ AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1, setItemAsync: jest.fn() }));

afterEach(() => jest.clearAllMocks());

describe('connectivity', () => {
  test.each([
    [true, true],
    [null, true],
    [false, false],
  ])('maps isConnected %s to isOnline %s', (isConnected, isOnline) => {
    const listener = jest.fn();
    phoneConnectivity.subscribeToNetwork(listener);
    const [emitState] = jest.mocked(NetInfo.addEventListener).mock.calls[0]!;

    emitState({ isConnected } as NetInfoState);

    expect(listener).toHaveBeenCalledWith(isOnline);
  });

  test('rereads the network state on return to the foreground', () => {
    phoneConnectivity.subscribeToNetwork(jest.fn());
    const [, emitAppState] = jest.mocked(AppState.addEventListener).mock.calls[0]!;
    emitAppState('background');

    emitAppState('active');

    expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
  });

  test('ignores the inactive state under a system dialog', () => {
    const listener = jest.fn();
    phoneConnectivity.subscribeToForeground(listener);
    const [, emitAppState] = jest.mocked(AppState.addEventListener).mock.calls[0]!;
    const appStates: AppStateStatus[] = ['inactive', 'active', 'inactive', 'background', 'active'];

    for (const appState of appStates) emitAppState(appState);

    expect(listener.mock.calls).toEqual([[false], [true]]);
  });
});

describe('confirmation', () => {
  function openDialog() {
    const alert = jest.spyOn(Alert, 'alert');
    const answer = phoneSystem.requestConfirmation({
      title: 'Stop the program?',
      message: 'The rack will not be clean.',
      confirmLabel: 'Stop',
      cancelLabel: 'Cancel',
      isDestructive: true,
    });
    const [, , buttons, options] = alert.mock.calls[0]!;
    return { answer, buttons, options };
  }

  test.each([
    ['destructive', true],
    ['cancel', false],
  ])('resolves the %s button as %s', async (style, isConfirmed) => {
    const { answer, buttons } = openDialog();

    buttons?.find((button) => button.style === style)?.onPress?.();

    expect(await answer).toBe(isConfirmed);
  });

  test('resolves a dismissal as false', async () => {
    const { answer, options } = openDialog();

    options?.onDismiss?.();

    expect(await answer).toBe(false);
  });
});

describe('directions', () => {
  const urlPrefix = Platform.select({
    ios: 'https://maps.apple.com/?daddr=',
    android: 'https://www.google.com/maps/dir/?api=1&destination=',
  });

  test('prefers coordinates, also on the prime meridian', async () => {
    await phoneSystem.openDirections({ latitude: 51.5, longitude: 0, address: 'Greenwich' });

    expect(Linking.openURL).toHaveBeenCalledWith(`${urlPrefix}51.5%2C0`);
  });

  test('encodes an address', async () => {
    await phoneSystem.openDirections({ latitude: null, longitude: null, address: 'Fish & Chips #2' });

    expect(Linking.openURL).toHaveBeenCalledWith(`${urlPrefix}Fish%20%26%20Chips%20%232`);
  });
});

describe('scanner', () => {
  test('passes on the text of a QR code', async () => {
    const onScan = jest.fn();
    await render(<phoneScanner.ScannerView isTorchOn={false} onScan={onScan} />);
    const [cameraProps] = (CameraView as unknown as jest.Mock).mock.calls[0];

    cameraProps.onBarcodeScanned({ type: 'qr', data: 'label text' });

    expect(onScan).toHaveBeenCalledWith('label text');
  });

  test('reports a refused camera permission', async () => {
    expect(await phoneScanner.requestPermission()).toBe('denied');
  });
});

test('stores secrets for this device only', async () => {
  await phoneSecureStorage.setItem('session', 'token');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'token', { keychainAccessible: 1 });
});

test('plays the notification haptic of a result', () => {
  phoneHaptics.playFeedback('error');

  expect(Haptics.notificationAsync).toHaveBeenCalledWith('error');
});
