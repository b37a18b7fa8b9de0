import { once } from 'node:events';
import net, { type AddressInfo, type Socket } from 'node:net';
import tls from 'node:tls';
import { MAX_MESSAGE_BYTES } from '@dishwasher/domain/protocol/topics';
import { Aedes } from 'aedes';
import type { SignalListener } from '../database/signal-listener';
import type { Dependencies } from '../dependencies';
import { addConnectionHooks } from './connection-hooks';
import { ConnectionRegistry } from './connection-registry';
import { discardingEmitter } from './discarding-emitter';
import { addPublishHook } from './publish-hook';

// A payload above MAX_MESSAGE_BYTES is answered on `errors`. A packet above this size closes the connection unread.
const MAX_PACKET_BYTES = 2 * MAX_MESSAGE_BYTES;
// The kernel caps the backlog at net.core.somaxconn.
const LISTEN_BACKLOG = 16_384;
const TLS_HANDSHAKE_TIMEOUT_MS = 30_000;

interface MqttGateway {
  /** Returns the bound port. */
  listen: (host: string, port: number) => Promise<number>;
  close: () => Promise<void>;
}

export async function buildMqttGateway(
  dependencies: Dependencies<'clock' | 'config' | 'database' | 'jobQueue' | 'logger'>,
  signalListener: SignalListener,
): Promise<MqttGateway> {
  const { config, logger } = dependencies;
  const broker = await Aedes.createBroker({ maximumPacketSize: MAX_PACKET_BYTES, mq: discardingEmitter });
  const registry = new ConnectionRegistry(dependencies);
  addConnectionHooks(broker, registry);
  const waitForMessages = addPublishHook(broker, registry, dependencies);
  broker.on('clientError', (client, error) =>
    logger.info({ serial: client.id, reason: error.message }, 'MQTT client closed'),
  );

  signalListener.on('signal', (signal) => {
    if (signal.type === 'commandCreated') registry.deliverOpenCommand(signal.machineId);
    if (signal.type === 'machineSecretRotated') registry.closeConnection(signal.machineId);
  });
  signalListener.on('reconnect', () => {
    registry
      .resynchronize()
      .catch((error: unknown) => logger.error({ err: error }, 'resynchronization failed'));
  });

  const sockets = new Set<Socket>();
  const handleSocket = (socket: Socket): void => void broker.handle(socket);
  const server =
    config.tls === undefined
      ? net.createServer({ noDelay: true }, handleSocket)
      : tls.createServer(
          { ...config.tls, noDelay: true, handshakeTimeout: TLS_HANDSHAKE_TIMEOUT_MS },
          handleSocket,
        );
  server.on('connection', (socket: Socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });

  return {
    async listen(host, port) {
      server.listen({ host, port, backlog: LISTEN_BACKLOG });
      await once(server, 'listening');
      return (server.address() as AddressInfo).port;
    },
    async close() {
      server.close();
      await new Promise<void>((resolve) => broker.close(resolve));
      // The broker closes only the clients that have completed CONNECT.
      for (const socket of sockets) socket.destroy();
      await waitForMessages();
    },
  };
}
