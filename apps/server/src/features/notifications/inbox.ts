import type { Page, PageQuery } from '@dishwasher/domain/api/pagination';
import type { Notification } from '@dishwasher/domain/notifications/notification-schemas';
import type { Database } from '../../database/connection';
import { fetchPage, mapPage } from '../../database/pagination';
import { emitUserChange } from '../../database/signals';
import type { Dependencies } from '../../dependencies';

const MAX_UNREAD_COUNT = 100;

export async function listNotifications(
  database: Database,
  userId: string,
  pageQuery: PageQuery,
): Promise<Page<Notification>> {
  const query = database
    .selectFrom('notifications')
    .leftJoin('machines', 'machines.id', 'notifications.machineId')
    .selectAll('notifications')
    .select('machines.nickname as machineNickname')
    .where('userId', '=', userId);
  const page = await fetchPage(query, { timeColumn: 'createdAt', sequenceColumn: 'sequence' }, pageQuery);
  return mapPage(page, (row) => ({
    ...row,
    createdAt: row.createdAt.toISOString(),
    readAt: row.readAt?.toISOString() ?? null,
  }));
}

export async function countUnreadNotifications(database: Database, userId: string): Promise<number> {
  const rows = await database
    .selectFrom('notifications')
    .select('sequence')
    .where('userId', '=', userId)
    .where('readAt', 'is', null)
    .limit(MAX_UNREAD_COUNT)
    .execute();
  return rows.length;
}

/** Without `notificationIds`, marks all of the user's notifications. */
export async function markNotificationsRead(
  { clock, database }: Dependencies<'clock' | 'database'>,
  userId: string,
  notificationIds?: string[],
): Promise<void> {
  let update = database
    .updateTable('notifications')
    .set({ readAt: clock.getTime() })
    .where('userId', '=', userId)
    .where('readAt', 'is', null);
  if (notificationIds !== undefined) update = update.where('id', 'in', notificationIds);
  await update.execute();
  await emitUserChange(database, userId, ['notifications']);
}
