import { notificationEndpoints } from '@dishwasher/domain/notifications/notification-endpoints';
import { defineRoute, type Route } from '../../http/route';
import { countUnreadNotifications, listNotifications, markNotificationsRead } from './inbox';
import { registerPushToken } from './push';

export const notificationRoutes: Route[] = [
  defineRoute(notificationEndpoints.listNotifications, ({ database }, { user, query }) =>
    listNotifications(database, user.id, query),
  ),
  defineRoute(notificationEndpoints.countUnreadNotifications, async ({ database }, { user }) => ({
    unreadCount: await countUnreadNotifications(database, user.id),
  })),
  defineRoute(notificationEndpoints.markNotificationsRead, (dependencies, { user, body }) =>
    markNotificationsRead(dependencies, user.id, body.notificationIds),
  ),
  defineRoute(notificationEndpoints.registerPushToken, (dependencies, { sessionId, body }) =>
    registerPushToken(dependencies, sessionId, body),
  ),
];
