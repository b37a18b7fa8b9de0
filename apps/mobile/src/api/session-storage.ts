import { userSchema, type Session } from '@dishwasher/domain/accounts/account-schemas';
import type { Device } from '../device/device';

const TOKEN_KEY = 'session-token';
const USER_KEY = 'session-user';

type SessionStorages = Pick<Device, 'storage' | 'secureStorage'>;

export async function saveSession(device: SessionStorages, { token, user }: Session): Promise<void> {
  await device.secureStorage.setItem(TOKEN_KEY, token);
  await device.storage.setItem(USER_KEY, JSON.stringify(user));
}

export async function deleteSession(device: SessionStorages): Promise<void> {
  await Promise.all([device.storage.removeItem(USER_KEY), device.secureStorage.removeItem(TOKEN_KEY)]);
}

/** The iOS keychain survives a reinstallation and the stored user does not, so a session needs both. */
export async function loadSession(device: SessionStorages): Promise<Session | null> {
  const [token, userJson] = await Promise.all([
    device.secureStorage.getItem(TOKEN_KEY),
    device.storage.getItem(USER_KEY),
  ]);
  if (token !== null && userJson !== null) return { token, user: userSchema.parse(JSON.parse(userJson)) };
  await deleteSession(device);
  return null;
}
