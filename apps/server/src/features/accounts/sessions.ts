import { type Role, type Session, type User, userSchema } from '@dishwasher/domain/accounts/account-schemas';
import { ApplicationError } from '@dishwasher/domain/errors/application-error';
import { jwtVerify, SignJWT } from 'jose';
import { type Selectable, sql } from 'kysely';
import type { Transaction } from '../../database/connection';
import { emitSignals } from '../../database/signals';
import type { Tables } from '../../database/tables';
import type { Dependencies } from '../../dependencies';

const SESSION_TIMEOUT_MS = 90 * 86_400_000;
/** `lastUsedAt` is rewritten at most this often, so that most requests cause no write. */
const EXTENSION_INTERVAL_MS = 3_600_000;

export interface Caller {
  sessionId: string;
  user: User;
}

/** The schema drops the columns that are not part of a User, such as the password hash. */
export function toUser(row: Selectable<Tables['activeUsers']>): User {
  return userSchema.parse({ ...row, createdAt: row.createdAt.toISOString() });
}

/** Sessions last used at or before the returned time have ended. */
export function getSessionCutoff(now: Date): Date {
  return new Date(now.getTime() - SESSION_TIMEOUT_MS);
}

export async function createSession(
  transaction: Transaction,
  { clock, config }: Dependencies<'clock' | 'config'>,
  user: User,
): Promise<Session> {
  const { id } = await transaction
    .insertInto('sessions')
    .values({ userId: user.id, lastUsedAt: clock.getTime() })
    .returning('id')
    .executeTakeFirstOrThrow();
  const token = await new SignJWT({ sid: id })
    .setProtectedHeader({ alg: 'HS256' })
    .sign(Buffer.from(config.sessionSecret));
  return { token, user };
}

export async function authenticateToken(
  { clock, config, database }: Dependencies<'clock' | 'config' | 'database'>,
  token: string,
): Promise<Caller> {
  const { payload } = await jwtVerify<{ sid: string }>(token, Buffer.from(config.sessionSecret), {
    algorithms: ['HS256'],
  }).catch(() => {
    throw new ApplicationError('sessionInvalid', 'the bearer token is missing or invalid');
  });
  const now = clock.getTime();
  const row = await database
    .selectFrom('sessions')
    .innerJoin('activeUsers', 'activeUsers.id', 'sessions.userId')
    .selectAll('activeUsers')
    .select('sessions.lastUsedAt')
    .where('sessions.id', '=', payload.sid)
    .where('sessions.lastUsedAt', '>', getSessionCutoff(now))
    .executeTakeFirst();
  if (row === undefined) throw new ApplicationError('sessionInvalid', `session ${payload.sid} has ended`);

  if (now.getTime() - row.lastUsedAt.getTime() >= EXTENSION_INTERVAL_MS) {
    await database.updateTable('sessions').set({ lastUsedAt: now }).where('id', '=', payload.sid).execute();
  }
  return { sessionId: payload.sid, user: toUser(row) };
}

/** Returns those of `sessionIds` that have not ended. */
export async function listActiveSessionIds(
  { clock, database }: Dependencies<'clock' | 'database'>,
  sessionIds: string[],
): Promise<Set<string>> {
  const rows = await database
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', sql<string>`any(${sessionIds})`)
    .where('lastUsedAt', '>', getSessionCutoff(clock.getTime()))
    .execute();
  return new Set(rows.map(({ id }) => id));
}

export function assertRole(user: User, role: Role): void {
  if (user.role !== role)
    throw new ApplicationError('roleNotAllowed', `role ${user.role} is not allowed; expected ${role}`);
}

export async function endSession(transaction: Transaction, { sessionId, user }: Caller): Promise<void> {
  await transaction.deleteFrom('sessions').where('id', '=', sessionId).execute();
  await emitSignals(transaction, [{ type: 'sessionsEnded', userId: user.id }]);
}

export async function endUserSessions(
  transaction: Transaction,
  userId: string,
  retainedSessionId?: string,
): Promise<void> {
  await transaction
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('id', 'is distinct from', retainedSessionId ?? null)
    .execute();
  await emitSignals(transaction, [{ type: 'sessionsEnded', userId }]);
}
