import { notificationEndpoints } from '@dishwasher/domain/notifications/notification-endpoints';
import type { Notification } from '@dishwasher/domain/notifications/notification-schemas';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useApiListQuery, useApiQuery } from '../../api/use-api-query';

export function useNotificationsQuery(): UseInfiniteQueryResult<Notification[]> {
  return useApiListQuery('notifications', notificationEndpoints.listNotifications, { query: {} });
}

export function useUnreadCount(): number {
  const { data } = useApiQuery('notifications', notificationEndpoints.countUnreadNotifications, {});
  return data?.unreadCount ?? 0;
}
