import type { Insertable } from 'kysely';
import type { NotificationsTable } from '../../database/account-tables';
import type { Transaction } from '../../database/connection';
import { emitSignals } from '../../database/signals';
import type { Dependencies } from '../../dependencies';

/** `title` and `body` hold no person's name and no temperature: the first can be deleted, the second has a unit setting. */
export type NotificationContent = Omit<
  Insertable<NotificationsTable>,
  'id' | 'sequence' | 'userId' | 'createdAt' | 'readAt'
>;

interface NotificationOptions {
  shouldPush?: boolean;
  /** A recipient who already knows of the event. That user's record is stored as read. */
  readByUserId?: string | null;
}

/** Writes the inbox records, and one push job per phone of each recipient who has the template enabled. */
export async function createNotification(
  transaction: Transaction,
  { clock, jobQueue }: Dependencies<'clock' | 'jobQueue'>,
  userIds: string[],
  content: NotificationContent,
  { shouldPush = true, readByUserId }: NotificationOptions = {},
): Promise<void> {
  if (userIds.length === 0) return;
  const createdAt = clock.getTime();
  const notifications = await transaction
    .insertInto('notifications')
    .values(
      userIds.map((userId) => ({
        ...content,
        userId,
        createdAt,
        readAt: userId === readByUserId ? createdAt : null,
      })),
    )
    .returning('id')
    .execute();
  await emitSignals(
    transaction,
    userIds.map((userId) => ({ type: 'userChanged', userId, resources: ['notifications'] })),
  );
  if (!shouldPush) return;

  const pushes = await transaction
    .selectFrom('notifications')
    .innerJoin('users', 'users.id', 'notifications.userId')
    .innerJoin('sessions', 'sessions.userId', 'users.id')
    .select(['notifications.id as notificationId', 'sessions.id as sessionId'])
    .where(
      'notifications.id',
      'in',
      notifications.map(({ id }) => id),
    )
    .where('sessions.pushToken', 'is not', null)
    .where((where) =>
      where.not(where('notifications.template', '=', where.fn.any('users.disabledPushTemplates'))),
    )
    .execute();
  await jobQueue.enqueueJobs(transaction, 'sendPush', pushes);
}
