import type { PushData, PushToken } from '@dishwasher/domain/notifications/notification-schemas';

export interface PushMessage {
  pushToken: PushToken;
  title: string;
  body: string;
  data: PushData;
}

/** `unregistered`: the token is no longer valid. `notConfigured`: its platform has no credentials. */
export type PushOutcome = 'delivered' | 'unregistered' | 'notConfigured';

export interface Notifier {
  /** Rejects if the delivery should be retried. */
  sendPush: (message: PushMessage) => Promise<PushOutcome>;
}
