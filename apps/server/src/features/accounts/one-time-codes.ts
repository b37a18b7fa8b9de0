import { createHmac, randomInt } from 'node:crypto';
import { ApplicationError } from '@dishwasher/domain/errors/application-error';
import type { CodePurpose } from '../../database/account-tables';
import type { Dependencies } from '../../dependencies';
import type { JobPayloads } from '../../jobs/job-queue';
import { countAttempt, limitFailures } from '../rate-limits/rate-limits';

const CODE_LIFETIME_MINUTES = 15;
const MAX_ATTEMPTS = 5;

const EMAIL_TEXTS: Record<CodePurpose, { subject: string; instruction: string }> = {
  passwordReset: { subject: 'Your password reset code', instruction: 'choose a new password' },
  emailVerification: { subject: 'Confirm your e-mail address', instruction: 'confirm your e-mail address' },
};

interface CodeRequest {
  email: string;
  purpose: CodePurpose;
  ipAddress: string;
}

/** The hash is keyed, because a plain hash of 6 digits can be reversed by trying them all. */
function hashCode(secret: string, code: string): string {
  return createHmac('sha256', secret).update(`one-time-code:${code}`).digest('hex');
}

/** Resolves in the same way for an unknown address. */
export async function requestOneTimeCode(
  dependencies: Dependencies<'clock' | 'config' | 'database' | 'jobQueue'>,
  { email, purpose, ipAddress }: CodeRequest,
): Promise<void> {
  await countAttempt(dependencies, { action: 'codeRequest', account: `${purpose}:${email}`, ipAddress });
  await dependencies.database.transaction().execute(async (transaction) => {
    const users = await transaction
      .selectFrom('activeUsers')
      .select('id')
      .where('email', '=', email)
      .execute();
    await dependencies.jobQueue.enqueueJobs(
      transaction,
      'sendOneTimeCode',
      users.map(({ id }) => ({ userId: id, purpose })),
    );
  });
}

/** The job generates the code, so it is never stored in plain text and its lifetime starts at delivery. */
export async function sendOneTimeCode(
  { clock, config, database, mailer }: Dependencies<'clock' | 'config' | 'database' | 'mailer'>,
  { userId, purpose }: JobPayloads['sendOneTimeCode'],
): Promise<void> {
  const user = await database
    .selectFrom('activeUsers')
    .select('email')
    .where('id', '=', userId)
    .executeTakeFirst();
  if (user === undefined) return;

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const expiresAt = new Date(clock.getTime().getTime() + CODE_LIFETIME_MINUTES * 60_000);
  const row = { userId, purpose, codeHash: hashCode(config.sessionSecret, code), attemptCount: 0, expiresAt };
  await database
    .insertInto('oneTimeCodes')
    .values(row)
    .onConflict((conflict) => conflict.columns(['userId', 'purpose']).doUpdateSet(row))
    .execute();

  const { subject, instruction } = EMAIL_TEXTS[purpose];
  const paragraphs = [
    `Enter this code in Dishwasher Remote to ${instruction}:`,
    code,
    `It works once, for ${CODE_LIFETIME_MINUTES} minutes. If you didn’t ask for it, you can ignore this e-mail.`,
  ];
  await mailer.sendEmail({ to: user.email, subject, text: paragraphs.join('\n\n') });
}

/** Returns the id of the code's user. It runs outside a transaction, so that a failed attempt stays counted. */
export async function consumeOneTimeCode(
  dependencies: Dependencies<'clock' | 'config' | 'database'>,
  { email, purpose, ipAddress }: CodeRequest,
  code: string,
): Promise<string> {
  const { clock, config, database } = dependencies;
  const codeHash = hashCode(config.sessionSecret, code);
  const invalidCodeError = new ApplicationError('invalidCode', 'code is wrong, expired or already used');

  return limitFailures(dependencies, { action: 'codeEntry', account: email, ipAddress }, async () => {
    const attempt = await database
      .updateTable('oneTimeCodes')
      .set((row) => ({ attemptCount: row('attemptCount', '+', 1) }))
      .where('userId', '=', database.selectFrom('activeUsers').select('id').where('email', '=', email))
      .where('purpose', '=', purpose)
      .where('attemptCount', '<', MAX_ATTEMPTS)
      .where('expiresAt', '>', clock.getTime())
      .returning('userId')
      .executeTakeFirst();
    if (attempt === undefined) throw invalidCodeError;

    const { numDeletedRows } = await database
      .deleteFrom('oneTimeCodes')
      .where((row) => row.and({ userId: attempt.userId, purpose, codeHash }))
      .executeTakeFirst();
    if (numDeletedRows === 0n) throw invalidCodeError;
    return attempt.userId;
  });
}
