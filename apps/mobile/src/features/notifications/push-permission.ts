import { createContext, use, useEffect, useEffectEvent, useState } from 'react';
import { useMachinesQuery } from '../../api/machine-queries';
import type { PermissionStatus } from '../../device/device';
import { useDevice } from '../../device/device-context';

const WAS_REQUESTED_KEY = 'push-permission-requested';

interface PushPermission {
  /** Null until the system has answered. */
  status: PermissionStatus | null;
  requestPermission: () => Promise<void>;
}

export const PushPermissionContext = createContext<PushPermission | null>(null);

export function usePushPermission(): PushPermission {
  const permission = use(PushPermissionContext);
  if (permission === null) throw new Error('usePushPermission was called outside PushProvider');
  return permission;
}

/** Follows changes in the system settings, and prompts once per installation when the user has a machine. */
export function usePushPermissionState(): PushPermission {
  const { push, connectivity, storage } = useDevice();
  const [status, setStatus] = useState<PermissionStatus | null>(null);
  const { data: hasMachine } = useMachinesQuery((machines) => machines.length > 0);

  async function requestPermission(): Promise<void> {
    await storage.setItem(WAS_REQUESTED_KEY, 'true');
    setStatus(await push.requestPermission());
  }

  // After a first refusal Android still reports 'undetermined', so the status alone would prompt again.
  const requestPermissionOnce = useEffectEvent(() => {
    void storage.getItem(WAS_REQUESTED_KEY).then((mark) => (mark === null ? requestPermission() : undefined));
  });

  useEffect(() => {
    const readStatus = (): void => void push.getPermission().then(setStatus);
    readStatus();
    return connectivity.subscribeToForeground(readStatus);
  }, [connectivity, push]);

  useEffect(() => {
    if (hasMachine && status === 'undetermined') requestPermissionOnce();
  }, [hasMachine, status]);

  return { status, requestPermission };
}
