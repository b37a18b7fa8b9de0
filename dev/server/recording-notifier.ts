import type { Clock } from '@dishwasher/server/adapters/clock';
import type { Notifier } from '@dishwasher/server/adapters/notifier';
import type { RecordedPush } from '../control/control-responses';

export interface RecordingNotifier extends Notifier {
  pushes: RecordedPush[];
  /** While true, every delivery fails and nothing is recorded. */
  isFailing: boolean;
}

export function createRecordingNotifier(clock: Clock): RecordingNotifier {
  const notifier: RecordingNotifier = {
    pushes: [],
    isFailing: false,
    sendPush({ pushToken, title, body, data }) {
      if (notifier.isFailing) return Promise.reject(new Error('simulated notifier outage'));
      notifier.pushes.push({
        token: pushToken.token,
        title,
        body,
        data,
        sentAt: clock.getTime().toISOString(),
      });
      return Promise.resolve('delivered');
    },
  };
  return notifier;
}
