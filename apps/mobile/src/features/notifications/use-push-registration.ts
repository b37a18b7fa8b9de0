import { notificationEndpoints } from '@dishwasher/domain/notifications/notification-endpoints';
import { useEffect } from 'react';
import { callEndpoint } from '../../api/api-client';
import type { Runtime } from '../../api/runtime';
import { useConnectionStatus, useRuntime } from '../../api/runtime-context';

/** Assigns the phone's token to the session, and again whenever the token or the connection is renewed. */
export function usePushRegistration(isPermitted: boolean): void {
  const runtime = useRuntime();
  const isOnline = useConnectionStatus() === 'online';

  useEffect(() => {
    if (!isPermitted || !isOnline) return;
    const { push, connectivity } = runtime.device;
    const stopFunctions = [
      push.subscribeToTokenChanges(() => void registerToken(runtime)),
      connectivity.subscribeToForeground((isForeground) => {
        if (isForeground) void registerToken(runtime);
      }),
    ];
    void registerToken(runtime);
    return () => stopFunctions.forEach((stop) => stop());
  }, [isOnline, isPermitted, runtime]);
}

async function registerToken(runtime: Runtime): Promise<void> {
  try {
    const body = await runtime.device.push.getToken();
    await callEndpoint(runtime, notificationEndpoints.registerPushToken, { body });
  } catch {
    // The inbox works without a token. The next reconnection or return to the foreground retries.
  }
}
