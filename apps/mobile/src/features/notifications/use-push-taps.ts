import { pushDataSchema } from '@dishwasher/domain/notifications/notification-schemas';
import { useEffect, useEffectEvent } from 'react';
import { useUser } from '../../api/user-context';
import { useDevice } from '../../device/device-context';
import { useOpenNotification } from './use-open-notification';

/** The system keeps the last tap until a listener takes it, so a tap without a session opens after sign-in. */
export function usePushTaps(): void {
  const { push } = useDevice();
  const user = useUser();
  const openNotification = useOpenNotification();

  const handleTap = useEffectEvent((rawData: unknown) => {
    const { data } = pushDataSchema.safeParse(rawData);
    if (data?.userId === user.id) openNotification(data.notificationId, data);
  });

  useEffect(() => push.subscribeToTaps((rawData) => handleTap(rawData)), [push]);
}
