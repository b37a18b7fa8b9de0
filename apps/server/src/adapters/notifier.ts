import type { PushData, PushToken } from '@dishwasher/domain/notifications/notification-schemas';

export interface PushMessage {
  pushToken: PushToken;
  title: string;
  body: string;
  data: PushData;
}

/**
 * `unregistered`: the token is no longer valid. `refused`: the service rejected the message permanently.
 * `notConfigured`: the token's platform has no credentials.
 */
type PushOutcome = 'delivered' | 'unregistered' | 'refused' | 'notConfigured';

export interface Notifier {
  /** Rejects if the delivery should be retried. */
  sendPush: (message: PushMessage) => Promise<PushOutcome>;
}
