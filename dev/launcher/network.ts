import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { getSetting } from '../settings/get-setting';
import { SetupError } from '../settings/setup-error';

/** Returns the port in setting `settingName`, after checking that it can be bound on loopback. */
export async function getAvailablePort(settingName: string): Promise<number> {
  const setting = getSetting(settingName);
  const port = Number(setting);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new SetupError(`${settingName} must be a port from 1 to 65535, not "${setting}".`);
  }
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening').catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(
      `Cannot listen on port ${port} (${error.code}). ` +
        `Stop the program that uses it, or set ${settingName} in the environment or in .env.`,
    );
  });
  await once(server.close(), 'close');
  return port;
}

export function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  const lanAddress = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!lanAddress) throw new SetupError('--lan needs a network interface with an IPv4 address. Found none.');
  return lanAddress.address;
}
