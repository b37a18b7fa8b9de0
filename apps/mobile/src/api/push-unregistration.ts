import type { Device } from '../device/device';

const PENDING_KEY = 'push-unregistration-pending';

/** The mark survives a restart, because unregistering needs the network and sign-out does not. */
export async function schedulePushUnregistration(device: Device): Promise<void> {
  await device.storage.setItem(PENDING_KEY, 'true');
  void runPendingPushUnregistration(device);
}

/** A new session registers the token again, which moves it away from the earlier account. */
export function cancelPushUnregistration(device: Device): Promise<void> {
  return device.storage.removeItem(PENDING_KEY);
}

export async function runPendingPushUnregistration(device: Device): Promise<void> {
  try {
    if ((await device.storage.getItem(PENDING_KEY)) === null) return;
    await device.push.unregister();
    await cancelPushUnregistration(device);
  } catch {
    // The mark remains, so the next network connection tries again.
  }
}
