import { z } from 'zod';
import type { Endpoint } from '../api/endpoint';
import { idSchema } from '../api/field-schemas';
import { createPageSchema, pageQuerySchema } from '../api/pagination';
import { notificationSchema, pushTokenSchema } from './notification-schemas';

export const notificationEndpoints = {
  listNotifications: {
    method: 'GET',
    path: '/notifications',
    summary: 'List the inbox, newest first',
    access: 'user',
    query: pageQuerySchema,
    response: createPageSchema(notificationSchema),
  },
  countUnreadNotifications: {
    method: 'GET',
    path: '/notifications/unread-count',
    summary: 'Count unread notifications, up to 100',
    access: 'user',
    response: z.object({ unreadCount: z.number() }),
  },
  markNotificationsRead: {
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark the given notifications as read, or all without notificationIds',
    access: 'user',
    body: z.object({ notificationIds: z.array(idSchema).min(1).max(200).optional() }),
  },
  registerPushToken: {
    method: 'PUT',
    path: '/me/push-token',
    summary: 'Assign a device token to this session',
    access: 'user',
    body: pushTokenSchema,
  },
} as const satisfies Record<string, Endpoint>;
