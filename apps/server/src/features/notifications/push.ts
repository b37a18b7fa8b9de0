import type { PushToken } from '@dishwasher/domain/notifications/notification-schemas';
import { sql } from 'kysely';
import type { Dependencies } from '../../dependencies';
import type { JobPayloads } from '../../jobs/job-queue';

/** A token belongs to one session, so registering it takes it from any other. */
export async function registerPushToken(
  { database }: Dependencies<'database'>,
  sessionId: string,
  { platform, token }: PushToken,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    // A new token has no row to lock, and two registrations of it would violate the unique index.
    await sql`select pg_advisory_xact_lock(hashtext(${token}))`.execute(transaction);
    await transaction
      .updateTable('sessions')
      .set({ pushPlatform: null, pushToken: null })
      .where('pushToken', '=', token)
      .execute();
    await transaction
      .updateTable('sessions')
      .set({ pushPlatform: platform, pushToken: token })
      .where('id', '=', sessionId)
      .execute();
  });
}

/** Sign-out deletes the session and revocation deletes the notification, which cancels a waiting push. */
export async function sendPush(
  { database, notifier }: Dependencies<'database' | 'notifier'>,
  { notificationId, sessionId }: JobPayloads['sendPush'],
): Promise<void> {
  const row = await database
    .selectFrom('notifications')
    .innerJoin('sessions', 'sessions.userId', 'notifications.userId')
    .leftJoin('machines', 'machines.id', 'notifications.machineId')
    .select(['notifications.userId', 'template', 'kind', 'machineId', 'alarmId', 'cycleId', 'title', 'body'])
    .select(['pushPlatform', 'pushToken', 'nickname', 'siteName'])
    .where('notifications.id', '=', notificationId)
    .where('sessions.id', '=', sessionId)
    .executeTakeFirst();
  if (row === undefined) return;
  const { pushPlatform, pushToken, title, body, nickname, siteName, ...data } = row;
  if (pushPlatform === null || pushToken === null) return;

  const machineLabel = [nickname, siteName].filter(Boolean).join(' · ');
  const outcome = await notifier.sendPush({
    pushToken: { platform: pushPlatform, token: pushToken },
    title,
    body: [machineLabel, body].filter(Boolean).join('\n'),
    data: { ...data, notificationId },
  });
  if (outcome === 'unregistered') {
    await database
      .updateTable('sessions')
      .set({ pushPlatform: null, pushToken: null })
      .where('pushToken', '=', pushToken)
      .execute();
  }
}
