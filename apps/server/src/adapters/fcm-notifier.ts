import { type gaxios, JWT } from 'google-auth-library';
import type { Logger } from 'pino';
import { z } from 'zod';
import type { Notifier, PushMessage } from './notifier';
import { isRetryableStatus, PUSH_TIMEOUT_MS, PUSH_TTL_SEC } from './push-delivery';

export interface FcmSettings {
  projectId: string;
  clientEmail: string;
  privateKey: string;
}

const MESSAGING_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';

/** The app creates this channel. */
const ANDROID_CHANNEL_ID = 'default';

const errorBodySchema = z.object({
  error: z.object({
    status: z.string(),
    details: z.array(z.object({ errorCode: z.string().optional() })).default([]),
  }),
});

/** expo-notifications presents a data message itself, from these keys, also when the app is terminated. */
function createFcmMessage({ pushToken, title, body, data }: PushMessage): object {
  return {
    token: pushToken.token,
    android: { priority: 'HIGH', ttl: `${PUSH_TTL_SEC}s` },
    data: {
      title,
      message: body,
      body: JSON.stringify(data),
      channelId: ANDROID_CHANNEL_ID,
      // A retry after a lost response replaces the first copy.
      tag: data.notificationId,
    },
  };
}

function getErrorReason(responseBody: unknown): string | undefined {
  const error = errorBodySchema.safeParse(responseBody).data?.error;
  return error?.details.find(({ errorCode }) => errorCode !== undefined)?.errorCode ?? error?.status;
}

export function createFcmNotifier(
  { projectId, clientEmail, privateKey }: FcmSettings,
  logger: Logger,
  transporterOptions: gaxios.GaxiosOptions = { timeout: PUSH_TIMEOUT_MS },
): Notifier {
  // Unlike GoogleAuth, JWT uses only the key that it is given: no default credentials, no metadata server.
  const client = new JWT({
    email: clientEmail,
    key: privateKey,
    scopes: MESSAGING_SCOPE,
    transporterOptions,
  });
  const url = `https://fcm.googleapis.com/v1/projects/${projectId}/messages:send`;

  return {
    async sendPush(message) {
      const { status: statusCode, data: responseBody } = await client.request<unknown>({
        url,
        method: 'POST',
        data: { message: createFcmMessage(message) },
        validateStatus: () => true,
      });
      if (statusCode === 200) return 'delivered';
      const reason = getErrorReason(responseBody);
      if (isRetryableStatus(statusCode)) throw new Error(`FCM answered ${statusCode} (${reason})`);
      // The status 404 alone can also mean that projectId does not exist.
      if (reason === 'UNREGISTERED') return 'unregistered';
      logger.error({ statusCode, reason }, 'FCM refused a push permanently; check FCM_SERVICE_ACCOUNT_FILE');
      return 'refused';
    },
  };
}
