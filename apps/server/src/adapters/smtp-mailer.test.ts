import { createServer } from 'node:net';
import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { expect, test } from 'vitest';
import { listenOnLoopback } from '../../../../test/support/loopback-server';
import { createRecordingLogger } from '../../../../test/support/recording-logger';
import { createSmtpMailer } from './smtp-mailer';

const FROM = 'Dishwasher Remote <service@example.com>';
const EMAIL = { to: 'anna@example.com', subject: 'Your code', text: 'Enter 123456.' };

async function startSmtpServer(options: SMTPServerOptions = {}, { password = 'p%40ss', query = '' } = {}) {
  const deliveries: { recipients: string[]; mail: ParsedMail }[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: (auth, _session, callback) =>
      auth.password === 'p@ss' ? callback(null, { user: auth.username }) : callback(new Error('Denied')),
    onData: async (stream, { envelope }, callback) => {
      const mail = await simpleParser(stream);
      deliveries.push({ recipients: envelope.rcptTo.map(({ address }) => address), mail });
      callback();
    },
    ...options,
  });
  const port = await listenOnLoopback(smtpServer.server);
  const { logger, entries } = createRecordingLogger();
  const mailer = createSmtpMailer(
    { url: `smtp://user:${password}@127.0.0.1:${port}${query}`, from: FROM },
    logger,
  );
  return { mailer, deliveries, entries };
}

function refuseRecipients(responseCode: number): SMTPServerOptions {
  return {
    onRcptTo: ({ address }, _session, callback) =>
      callback(Object.assign(new Error(`<${address}> is unavailable`), { responseCode })),
  };
}

test('delivers an e-mail with the credentials in the URL', async () => {
  const { mailer, deliveries } = await startSmtpServer();

  await mailer.sendEmail(EMAIL);

  expect(deliveries).toMatchObject([
    {
      recipients: ['anna@example.com'],
      mail: {
        from: { value: [{ name: 'Dishwasher Remote', address: 'service@example.com' }] },
        subject: 'Your code',
        text: 'Enter 123456.\n',
      },
    },
  ]);
});

test('keeps a line break in the subject from starting a header', async () => {
  const { mailer, deliveries } = await startSmtpServer();

  await mailer.sendEmail({ ...EMAIL, subject: 'Caffè Ωμέγα\r\nBcc: other@example.com' });

  expect(deliveries).toMatchObject([
    { recipients: ['anna@example.com'], mail: { subject: 'Caffè Ωμέγα Bcc: other@example.com' } },
  ]);
});

test('resolves after a permanent recipient refusal', async () => {
  const { mailer } = await startSmtpServer(refuseRecipients(550));

  await expect(mailer.sendEmail(EMAIL)).resolves.toBeUndefined();
});

test('logs a permanent recipient refusal without the address', async () => {
  const { mailer, entries } = await startSmtpServer(refuseRecipients(550));

  await mailer.sendEmail(EMAIL);

  expect(entries).toMatchObject([{ msg: 'SMTP server refused the recipient permanently' }]);
  expect(JSON.stringify(entries)).not.toContain('anna');
});

test('rejects after a temporary recipient refusal', async () => {
  const { mailer } = await startSmtpServer(refuseRecipients(451));

  await expect(mailer.sendEmail(EMAIL)).rejects.toMatchObject({ responseCode: 451 });
});

test('rejects after a failed authentication', async () => {
  const { mailer } = await startSmtpServer({}, { password: 'wrong' });

  await expect(mailer.sendEmail(EMAIL)).rejects.toMatchObject({ responseCode: 535 });
});

test('rejects if the URL requires TLS and the server offers none', async () => {
  const { mailer } = await startSmtpServer({}, { query: '?requireTLS=true' });

  await expect(mailer.sendEmail(EMAIL)).rejects.toMatchObject({ code: 'ETLS' });
});

test('rejects when the server sends no greeting', async () => {
  const port = await listenOnLoopback(createServer());
  const { logger } = createRecordingLogger();
  const mailer = createSmtpMailer({ url: `smtp://127.0.0.1:${port}`, from: FROM }, logger, 100);

  await expect(mailer.sendEmail(EMAIL)).rejects.toMatchObject({ code: 'ETIMEDOUT' });
});
