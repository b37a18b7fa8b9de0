import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { PermissionStatus, Push, PushToken, Unsubscribe } from './device';

/** Equal to `defaultChannel` in app.config.ts and to the channel that the server sends to. */
const ANDROID_CHANNEL_ID = 'default';

export function createPhonePush(): Push {
  // Without a handler, a push that arrives in the foreground is discarded.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    getPermission,
    requestPermission,
    getToken,
    subscribeToTokenChanges,
    unregister,
    subscribeToTaps,
  };
}

async function getPermission(): Promise<PermissionStatus> {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
  // Android 13 reports 'denied' before the first request, so only canAskAgain identifies a refusal.
  return canAskAgain ? 'undetermined' : 'denied';
}

async function requestPermission(): Promise<PermissionStatus> {
  await createAndroidChannel();
  const { status } = await Notifications.requestPermissionsAsync();
  return status === Notifications.PermissionStatus.GRANTED ? 'granted' : 'denied';
}

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Machine notifications',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function createPushToken({ data }: Notifications.DevicePushToken): PushToken {
  return { platform: Platform.OS === 'ios' ? 'ios' : 'android', token: String(data) };
}

async function getToken(): Promise<PushToken> {
  await createAndroidChannel();
  return createPushToken(await Notifications.getDevicePushTokenAsync());
}

function subscribeToTokenChanges(listener: (token: PushToken) => void): Unsubscribe {
  let lastToken: string | null = null;
  // Both platforms also emit this event after every getDevicePushTokenAsync call.
  const subscription = Notifications.addPushTokenListener((devicePushToken) => {
    const pushToken = createPushToken(devicePushToken);
    if (pushToken.token === lastToken) return;
    lastToken = pushToken.token;
    listener(pushToken);
  });
  return () => subscription.remove();
}

async function unregister(): Promise<void> {
  // This needs no network, so it comes first. The next user of the phone must not read the notifications.
  await Notifications.dismissAllNotificationsAsync();
  await Notifications.unregisterForNotificationsAsync();
}

function subscribeToTaps(listener: (data: unknown) => void): Unsubscribe {
  let lastIdentifier: string | null = null;

  function handleResponse({ notification: { request } }: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    // The tap that launched the app can arrive both as the last response and as an event.
    if (request.identifier === lastIdentifier) return;
    lastIdentifier = request.identifier;
    listener(request.content.data);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}
