import { accountEndpoints } from '@dishwasher/domain/accounts/account-endpoints';
import type { Session, User } from '@dishwasher/domain/accounts/account-schemas';
import { deleteCache, restoreCache } from './cache-persistence';
import { sendHttpRequest } from './http-request';
import { cancelPushUnregistration, schedulePushUnregistration } from './push-unregistration';
import { getToken, type Runtime } from './runtime';
import { deleteSession, loadSession, saveSession } from './session-storage';

/** Reads only the phone's storage, so a start with a cache waits for no request. */
export async function restoreSession({ device, queryClient, session }: Runtime): Promise<void> {
  const storedSession = await loadSession(device).catch(() => null);
  if (storedSession === null) return session.setState({ status: 'signedOut', wasEndedByServer: false });
  await restoreCache({ device, queryClient, userId: storedSession.user.id });
  session.setState({ status: 'signedIn', ...storedSession });
}

export async function beginSession({ device, session }: Runtime, newSession: Session): Promise<void> {
  // A sign-out that the system interrupted, or a restored backup, leaves the data of the previous account.
  await Promise.all([deleteCache(device.storage), device.files.deleteAllFiles()]);
  await Promise.all([saveSession(device, newSession), cancelPushUnregistration(device)]);
  session.setState({ status: 'signedIn', ...newSession });
}

export async function updateSessionUser({ device, session }: Runtime, user: User): Promise<void> {
  const state = session.getState();
  if (state.status !== 'signedIn' || state.user.id !== user.id) return;
  if (JSON.stringify(state.user) === JSON.stringify(user)) return;
  session.setState({ ...state, user });
  await saveSession(device, { token: state.token, user });
}

/** Deletes everything of the account from the phone. It sends no request. */
export async function endSession(runtime: Runtime, { wasEndedByServer = false } = {}): Promise<void> {
  const { device, queryClient, session, telemetryByMachineId } = runtime;
  if (session.getState().status !== 'signedIn') return;
  session.setState({ status: 'signedOut', wasEndedByServer });
  queryClient.clear();
  telemetryByMachineId.setState({});
  await Promise.all([
    deleteSession(device),
    deleteCache(device.storage),
    device.files.deleteAllFiles(),
    schedulePushUnregistration(device),
  ]);
}

/** Works offline too: the server's session then lapses unused, since its token is deleted. */
export async function signOut(runtime: Runtime): Promise<void> {
  const target = { apiUrl: runtime.device.apiUrl, token: getToken(runtime) };
  await Promise.allSettled([endSession(runtime), sendHttpRequest(target, accountEndpoints.signOut, {})]);
}
