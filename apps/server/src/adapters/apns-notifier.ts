import { ApnsClient, ApnsError, Errors, Host, Notification } from 'apns2';
import type { Logger } from 'pino';
import { Pool } from 'undici';
import type { Clock } from './clock';
import type { Notifier, PushMessage } from './notifier';
import { isRetryableStatus, PUSH_TIMEOUT_MS, PUSH_TTL_SEC } from './push-delivery';

export interface ApnsSettings {
  /** The PEM contents of the .p8 file. */
  signingKey: string;
  keyId: string;
  teamId: string;
  bundleId: string;
  environment: 'production' | 'development';
}

interface ApnsConnection {
  origin?: string;
  timeoutMs?: number;
  /** Replaces the system's trusted certificate authorities. */
  ca?: string;
}

const UNREGISTERED_STATUS = 410;

// apns2 sends a new provider token after the first, and undici opens a new connection after the second.
const RETRYABLE_REASONS: string[] = [Errors.expiredProviderToken, Errors.idleTimeout];

/** apns2 12 ignores its `requestTimeout` option, so this class replaces its connection pool. */
class TimeoutApnsClient extends ApnsClient {
  override readonly client: Pool;

  constructor(
    { signingKey, keyId, teamId, bundleId, environment }: ApnsSettings,
    { origin = `https://${Host[environment]}`, timeoutMs = PUSH_TIMEOUT_MS, ca }: ApnsConnection,
  ) {
    super({ signingKey, keyId, team: teamId, defaultTopic: bundleId });
    this.client = new Pool(origin, {
      allowH2: true,
      connect: { ca, timeout: timeoutMs },
      headersTimeout: timeoutMs,
      bodyTimeout: timeoutMs,
    });
  }
}

function createApnsNotification({ pushToken, title, body, data }: PushMessage, now: Date): Notification {
  return new Notification(pushToken.token, {
    alert: { title, body },
    sound: 'default',
    // A retry after a lost response replaces the first copy.
    collapseId: data.notificationId,
    expiration: new Date(now.getTime() + PUSH_TTL_SEC * 1000),
    // expo-notifications reads the custom data from the top-level key `body`.
    data: { body: data },
  });
}

export function createApnsNotifier(
  settings: ApnsSettings,
  { clock, logger }: { clock: Clock; logger: Logger },
  connection: ApnsConnection = {},
): Notifier {
  const client = new TimeoutApnsClient(settings, connection);

  return {
    async sendPush(message) {
      try {
        await client.send(createApnsNotification(message, clock.getTime()));
        return 'delivered';
      } catch (error) {
        if (!(error instanceof ApnsError)) throw error;
        const { statusCode, reason } = error;
        if (isRetryableStatus(statusCode) || RETRYABLE_REASONS.includes(reason)) throw error;
        if (statusCode === UNREGISTERED_STATUS) return 'unregistered';
        // This includes BadDeviceToken, which a wrong APNS_ENVIRONMENT causes for every valid token.
        logger.error({ statusCode, reason }, 'APNs refused a push permanently; check the APNS_* settings');
        return 'refused';
      }
    },
  };
}
