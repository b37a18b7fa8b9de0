import { createHmac } from 'node:crypto';
import { ApplicationError } from '@dishwasher/domain/errors/application-error';
import { sql } from 'kysely';
import type { Dependencies } from '../../dependencies';

const WINDOW_MS = 15 * 60_000;

// Attempts per window. The IP limits exceed the account limits of 20 users who share one address.
const RATE_LIMITS = {
  password: { account: 10, ipAddress: 250 },
  codeRequest: { account: 3, ipAddress: 100 },
  codeEntry: { account: 10, ipAddress: 250 },
  pairing: { account: 10, ipAddress: 250 },
  registration: { account: 10, ipAddress: 250 },
  invitation: { account: 30, ipAddress: 600 },
};

type RateLimitDependencies = Dependencies<'clock' | 'config' | 'database'>;

interface Attempt {
  action: keyof typeof RATE_LIMITS;
  /** An e-mail address, whether or not it is registered. */
  account: string;
  ipAddress: string;
}

/** Keys are keyed hashes, so the table holds no address. */
function getCounterKey(secret: string, attempt: Attempt, scope: 'account' | 'ipAddress'): string {
  return createHmac('sha256', secret)
    .update(`${attempt.action}:${scope}:${attempt[scope]}`)
    .digest('base64url');
}

async function incrementCounter(
  { clock, database }: RateLimitDependencies,
  key: string,
  limit: number,
): Promise<void> {
  const now = clock.getTime();
  const hasExpired = sql`rate_limits.expires_at <= ${now}`;
  const { attemptCount, expiresAt } = await database
    .insertInto('rateLimits')
    .values({ key, attemptCount: 1, expiresAt: new Date(now.getTime() + WINDOW_MS) })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        attemptCount: sql`case when ${hasExpired} then 1 else rate_limits.attempt_count + 1 end`,
        expiresAt: sql`case when ${hasExpired} then excluded.expires_at else rate_limits.expires_at end`,
      }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  if (attemptCount <= limit) return;
  const retryAfterSec = Math.ceil((expiresAt.getTime() - now.getTime()) / 1000);
  throw new ApplicationError('rateLimited', `more than ${limit} attempts; retry in ${retryAfterSec} s`, {
    retryAfterSec,
  });
}

/** Throws `rateLimited` past a limit. The account comes first, so one locked account cannot use up its IP's limit. */
export async function countAttempt(dependencies: RateLimitDependencies, attempt: Attempt): Promise<void> {
  for (const scope of ['account', 'ipAddress'] as const) {
    const key = getCounterKey(dependencies.config.sessionSecret, attempt, scope);
    await incrementCounter(dependencies, key, RATE_LIMITS[attempt.action][scope]);
  }
}

/**
 * Runs `verify`, and counts the attempt only if it throws. The attempt is counted first and refunded
 * afterwards, so that parallel attempts cannot pass the limit.
 */
export async function limitFailures<Result>(
  dependencies: RateLimitDependencies,
  attempt: Attempt,
  verify: () => Promise<Result>,
): Promise<Result> {
  await countAttempt(dependencies, attempt);
  const result = await verify();
  for (const scope of ['account', 'ipAddress'] as const) {
    await dependencies.database
      .updateTable('rateLimits')
      .set({ attemptCount: sql`greatest(attempt_count - 1, 0)` })
      .where('key', '=', getCounterKey(dependencies.config.sessionSecret, attempt, scope))
      .execute();
  }
  return result;
}

export async function clearAccountAttempts(
  { config, database }: RateLimitDependencies,
  attempt: Attempt,
): Promise<void> {
  await database
    .deleteFrom('rateLimits')
    .where('key', '=', getCounterKey(config.sessionSecret, attempt, 'account'))
    .execute();
}
