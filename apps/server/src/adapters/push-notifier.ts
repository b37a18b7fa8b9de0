import type { Logger } from 'pino';
import { type ApnsSettings, createApnsNotifier } from './apns-notifier';
import type { Clock } from './clock';
import { createFcmNotifier, type FcmSettings } from './fcm-notifier';
import type { Notifier } from './notifier';

export interface PushSettings {
  apns?: ApnsSettings;
  fcm?: FcmSettings;
}

export function createPushNotifier({ apns, fcm }: PushSettings, clock: Clock, logger: Logger): Notifier {
  if (apns === undefined) logger.warn('APNS_* settings are not set; iOS users get the inbox only');
  if (fcm === undefined) logger.warn('FCM_SERVICE_ACCOUNT_FILE is not set; Android users get the inbox only');
  const notifiers = {
    ios: apns && createApnsNotifier(apns, { clock, logger }),
    android: fcm && createFcmNotifier(fcm, logger),
  };

  return {
    async sendPush(message) {
      return (await notifiers[message.pushToken.platform]?.sendPush(message)) ?? 'notConfigured';
    },
  };
}
