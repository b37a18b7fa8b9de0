import { notificationEndpoints } from '@dishwasher/domain/notifications/notification-endpoints';
import { useRouter } from 'expo-router';
import { useApiMutation } from '../../api/use-api-mutation';
import { getNotificationTarget, MACHINE_LIST_PATH, type NotificationSubject } from './notification-target';

/** Opens a notification's screen above the current one. Offline it opens too, and stays unread. */
export function useOpenNotification(): (notificationId: string, subject: NotificationSubject) => void {
  const router = useRouter();
  const { mutate: markRead } = useApiMutation(notificationEndpoints.markNotificationsRead, {
    invalidates: ['notifications'],
    isSilent: true,
  });
  return (notificationId, subject) => {
    markRead({ body: { notificationIds: [notificationId] } });
    const target = getNotificationTarget(subject);
    if (target === MACHINE_LIST_PATH && router.canDismiss()) router.dismissTo(target);
    else router.navigate(target);
  };
}
