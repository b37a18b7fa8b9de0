import type { Notification } from '@dishwasher/domain/notifications/notification-schemas';
import dayjs from 'dayjs';

export type InboxItem =
  | { type: 'day'; key: string; day: string }
  | { type: 'notification'; key: string; notification: Notification; isFirst: boolean; isLast: boolean };

/** The inbox spans sites, so its days are those of the phone's time zone. */
export function getPhoneDay(time: string | number): string {
  return dayjs(time).format('YYYY-MM-DD');
}

/** Inserts a header before each day. `notifications` must be sorted by time. */
export function buildInboxItems(notifications: Notification[]): InboxItem[] {
  const days = notifications.map(({ createdAt }) => getPhoneDay(createdAt));
  return notifications.flatMap((notification, index): InboxItem[] => {
    const day = getPhoneDay(notification.createdAt);
    const isFirst = day !== days[index - 1];
    const isLast = day !== days[index + 1];
    const item: InboxItem = { type: 'notification', key: notification.id, notification, isFirst, isLast };
    return isFirst ? [{ type: 'day', key: day, day }, item] : [item];
  });
}
