import type { Clock } from '@dishwasher/server/adapters/clock';
import type { Mailer } from '@dishwasher/server/adapters/mailer';
import type { RecordedEmail } from '../control/control-responses';

export interface RecordingMailer extends Mailer {
  emails: RecordedEmail[];
  /** While true, every delivery fails and nothing is recorded. */
  isFailing: boolean;
}

export function createRecordingMailer(clock: Clock): RecordingMailer {
  const mailer: RecordingMailer = {
    emails: [],
    isFailing: false,
    sendEmail(email) {
      if (mailer.isFailing) return Promise.reject(new Error('simulated mailer outage'));
      mailer.emails.push({ ...email, sentAt: clock.getTime().toISOString() });
      return Promise.resolve();
    },
  };
  return mailer;
}
