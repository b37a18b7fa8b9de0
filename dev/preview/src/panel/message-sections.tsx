import type { ReactElement } from 'react';
import type { RecordedPush } from '../../../control/control-responses';
import type { BrowserPhone } from '../phone/browser-phone';
import { useStore } from '../use-store';
import { useControlQuery } from './control-queries';

const MAX_MESSAGE_COUNT = 5;

export function PushSection({ phone }: { phone: BrowserPhone }): ReactElement {
  const { data: allPushes = [] } = useControlQuery('pushes', (control) => control.listPushes());
  const pushToken = useStore(phone.state, (state) => state.pushToken);
  const pushes = allPushes.filter(({ token }) => token === pushToken).slice(-MAX_MESSAGE_COUNT);

  function tapPush({ data }: RecordedPush): void {
    phone.controls.tapPush(data);
    if (!phone.appProcess.getState().isRunning) phone.launchApp('/');
  }

  return (
    <section>
      <h2>Pushes to this phone</h2>
      {pushes.length === 0 && <p>None yet. Switch on a critical alarm of one of your machines.</p>}
      {pushes.toReversed().map((push) => (
        <button key={push.sentAt + push.title} className="message" onClick={() => tapPush(push)}>
          <strong>{push.title}</strong>
          {push.body}
        </button>
      ))}
    </section>
  );
}

export function EmailSection(): ReactElement {
  const { data: allEmails = [] } = useControlQuery('emails', (control) => control.listEmails());
  const emails = allEmails.slice(-MAX_MESSAGE_COUNT);

  return (
    <section>
      <h2>E-mail</h2>
      {emails.length === 0 && <p>None yet. Invitations and one-time codes appear here.</p>}
      {emails.toReversed().map((email, index) => (
        <details key={email.sentAt + email.to} className="message" open={index === 0}>
          <summary>
            <strong>{email.subject}</strong>
            To {email.to}
          </summary>
          <p>{email.text}</p>
        </details>
      ))}
    </section>
  );
}
