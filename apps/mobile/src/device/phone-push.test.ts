import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createPhonePush } from './phone-push';

jest.mock('expo-notifications', () => ({
  PermissionStatus: { GRANTED: 'granted' },
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  addPushTokenListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const notifications = jest.mocked(Notifications);

function createResponse(identifier: string, data: unknown) {
  return {
    notification: { request: { identifier, content: { data } } },
  } as Notifications.NotificationResponse;
}

function createPermission(status: string, canAskAgain: boolean) {
  return { status, canAskAgain } as Notifications.NotificationPermissionsStatus;
}

afterEach(() => jest.resetAllMocks());

test.each([
  ['granted', true, 'granted'],
  ['undetermined', true, 'undetermined'],
  ['denied', true, 'undetermined'],
  ['denied', false, 'denied'],
])('maps status %s with canAskAgain %s to %s', async (status, canAskAgain, expectedStatus) => {
  notifications.getPermissionsAsync.mockResolvedValue(createPermission(status, canAskAgain));

  expect(await createPhonePush().getPermission()).toBe(expectedStatus);
});

test('reports a refused prompt as denied even if the system would prompt again', async () => {
  notifications.requestPermissionsAsync.mockResolvedValue(createPermission('denied', true));

  expect(await createPhonePush().requestPermission()).toBe('denied');
});

test('returns the device token with its platform', async () => {
  notifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'token-1' });

  expect(await createPhonePush().getToken()).toEqual({ platform: Platform.OS, token: 'token-1' });
});

test('creates the default channel on Android only', async () => {
  notifications.requestPermissionsAsync.mockResolvedValue(createPermission('granted', true));

  await createPhonePush().requestPermission();

  const channelIds = notifications.setNotificationChannelAsync.mock.calls.map(([channelId]) => channelId);
  expect(channelIds).toEqual(Platform.select({ android: ['default'], ios: [] }));
});

test('ignores a repeated event for an unchanged token', () => {
  const tokens: string[] = [];
  createPhonePush().subscribeToTokenChanges(({ token }) => tokens.push(token));
  const [emitToken] = notifications.addPushTokenListener.mock.calls[0]!;

  for (const data of ['token-1', 'token-1', 'token-2']) emitToken({ type: 'ios', data });

  expect(tokens).toEqual(['token-1', 'token-2']);
});

test('delivers the launching tap once when it also arrives as an event', () => {
  const response = createResponse('notification-1', { machineId: 'machine-1' });
  notifications.getLastNotificationResponse.mockReturnValue(response);
  const listener = jest.fn();
  createPhonePush().subscribeToTaps(listener);
  const [emitResponse] = notifications.addNotificationResponseReceivedListener.mock.calls[0]!;

  emitResponse(response);

  expect(listener.mock.calls).toEqual([[{ machineId: 'machine-1' }]]);
});

test('clears a delivered tap, so that the next subscriber does not receive it', () => {
  notifications.getLastNotificationResponse.mockReturnValue(createResponse('notification-1', {}));

  createPhonePush().subscribeToTaps(jest.fn());

  expect(notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test('removes the delivered notifications even if unregistering fails', async () => {
  notifications.unregisterForNotificationsAsync.mockRejectedValue(new Error('network is unavailable'));

  await expect(createPhonePush().unregister()).rejects.toThrow('network is unavailable');

  expect(notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});
