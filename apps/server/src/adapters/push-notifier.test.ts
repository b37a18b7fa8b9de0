import { expect, test } from 'vitest';
import { buildPushMessage } from '../../../../test/support/push-message';
import { createRecordingLogger } from '../../../../test/support/recording-logger';
import { systemClock } from './clock';
import { createPushNotifier } from './push-notifier';

test.each(['ios', 'android'] as const)(
  'reports %s as not configured without credentials',
  async (platform) => {
    const notifier = createPushNotifier({}, systemClock, createRecordingLogger().logger);

    expect(await notifier.sendPush(buildPushMessage(platform))).toBe('notConfigured');
  },
);

test('logs each platform without credentials once', async () => {
  const { logger, entries } = createRecordingLogger();

  await createPushNotifier({}, systemClock, logger).sendPush(buildPushMessage('ios'));

  expect(entries.map(({ msg }) => msg)).toEqual([
    'APNS_* settings are not set; iOS users get the inbox only',
    'FCM_SERVICE_ACCOUNT_FILE is not set; Android users get the inbox only',
  ]);
});
