import type { Notification } from '@dishwasher/domain/notifications/notification-schemas';
import { buildInboxItems } from './inbox-items';

function createNotification(id: string, localTime: string) {
  return { id, createdAt: new Date(localTime).toISOString() } as Notification;
}

test('groups notifications by the day on the phone', () => {
  const items = buildInboxItems([
    createNotification('N3', '2026-07-01T12:00'),
    createNotification('N2', '2026-07-01T00:10'),
    createNotification('N1', '2026-06-30T23:50'),
  ]);

  expect(items).toMatchObject([
    { day: '2026-07-01' },
    { key: 'N3', isFirst: true, isLast: false },
    { key: 'N2', isFirst: false, isLast: true },
    { day: '2026-06-30' },
    { key: 'N1', isFirst: true, isLast: true },
  ]);
});
