import { z } from 'zod';
import { OperatorError } from './operator-error';

const listenErrorSchema = z.object({ syscall: z.enum(['listen', 'getaddrinfo']), message: z.string() });

/** Node's message names the cause and the address, as in `listen EADDRINUSE: address already in use …`. */
export function throwListenError(error: unknown): never {
  const listenError = listenErrorSchema.safeParse(error).data;
  if (listenError === undefined) throw error;
  throw new OperatorError(`${listenError.message}; check HTTP_HOST, HTTP_PORT, MQTT_HOST and MQTT_PORT`);
}
