import type { Unsubscribe } from '../device/device';
import { startCachePersistence } from './cache-persistence';
import { openLiveConnection } from './live-connection';
import { startMidnightRefresh } from './midnight-refresh';
import { runPendingPushUnregistration } from './push-unregistration';
import type { Runtime } from './runtime';
import { restoreSession } from './session';
import { createStore, runWhile } from './store';

const SERVER_RETRY_INTERVAL_MS = 5000;

/** Restores the session, and runs each background service while its conditions hold. */
export function startRuntime(runtime: Runtime): Unsubscribe {
  const { device, queryClient, session, connection } = runtime;
  const isForeground = createStore(true);

  function getSession(): { token: string; userId: string } | null {
    const state = session.getState();
    return state.status === 'signedIn' ? { token: state.token, userId: state.user.id } : null;
  }

  function getLiveToken(): string | null {
    const canConnect = isForeground.getState() && connection.getState() !== 'phoneOffline';
    return canConnect ? (getSession()?.token ?? null) : null;
  }

  function handleNetworkChange(isOnline: boolean): void {
    if (!isOnline) return connection.setState('phoneOffline');
    void runPendingPushUnregistration(device);
    if (connection.getState() !== 'phoneOffline') return;
    connection.setState('online');
    void queryClient.invalidateQueries();
  }

  function startServerRetries(): Unsubscribe {
    const refetchQueries = (): void => void queryClient.invalidateQueries({}, { cancelRefetch: false });
    const timer = setInterval(refetchQueries, SERVER_RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }

  const stopFunctions = [
    device.connectivity.subscribeToNetwork(handleNetworkChange),
    device.connectivity.subscribeToForeground(isForeground.setState),
    runWhile(
      [session],
      () => getSession()?.userId ?? null,
      (userId) => startCachePersistence({ device, queryClient, userId }),
    ),
    runWhile([session, connection, isForeground], getLiveToken, (token) =>
      openLiveConnection(runtime, token),
    ),
    runWhile([session, connection, isForeground], getLiveToken, () => startMidnightRefresh(runtime)),
    runWhile(
      [session, connection, isForeground],
      () => (connection.getState() === 'serverUnreachable' ? getLiveToken() : null),
      startServerRetries,
    ),
  ];
  void restoreSession(runtime);
  return () => stopFunctions.forEach((stop) => stop());
}
