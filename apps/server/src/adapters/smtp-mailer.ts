import { createTransport } from 'nodemailer';
import type { Logger } from 'pino';
import { z } from 'zod';
import type { Mailer } from './mailer';

export interface SmtpSettings {
  url: string;
  from: string;
}

const DEFAULT_TIMEOUT_MS = 20_000;

// A 5xx reply to any other command points at this server's settings, which the operator can correct.
const recipientRefusalSchema = z.object({ command: z.literal('RCPT TO'), responseCode: z.int().min(500) });

export function createSmtpMailer(
  { url, from }: SmtpSettings,
  logger: Logger,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Mailer {
  const transport = createTransport({
    url,
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });

  return {
    async sendEmail({ to, subject, text }) {
      try {
        // A string would be parsed as an address list.
        await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
      } catch (error) {
        if (!recipientRefusalSchema.safeParse(error).success) throw error;
        logger.warn({ err: error }, 'SMTP server refused the recipient permanently');
      }
    },
  };
}
