import { ApplicationError } from '@dishwasher/domain/errors/application-error';
import {
  EVENTS_PATH,
  eventsAuthenticationSchema,
  HEARTBEAT_INTERVAL_MS,
  SESSION_INVALID_CLOSE_CODE,
} from '@dishwasher/domain/events/event-schemas';
import websocket, { type WebSocket } from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';
import type { SignalListener } from '../database/signal-listener';
import type { Dependencies } from '../dependencies';
import { authenticateToken } from '../features/accounts/sessions';
import { EventHub } from './event-hub';
import { PhoneConnection, TRY_AGAIN_CLOSE_CODE } from './phone-connection';

const MAX_MESSAGE_BYTES = 4096;
const AUTHENTICATION_TIMEOUT_MS = 10_000;

type EventDependencies = Dependencies<'clock' | 'config' | 'database' | 'logger'>;

function parseToken(message: Buffer): string {
  try {
    return eventsAuthenticationSchema.parse(JSON.parse(message.toString())).token;
  } catch {
    throw new ApplicationError('sessionInvalid', 'the first message must be {"token": "…"}');
  }
}

async function authenticateSocket(
  dependencies: EventDependencies,
  hub: EventHub,
  socket: WebSocket,
  message: Buffer,
): Promise<void> {
  try {
    const { sessionId, user } = await authenticateToken(dependencies, parseToken(message));
    if (socket.readyState === socket.OPEN) hub.addConnection(new PhoneConnection(socket, sessionId, user.id));
  } catch (error) {
    // Any other failure must not sign the user out.
    if (error instanceof ApplicationError) socket.close(SESSION_INVALID_CLOSE_CODE, error.message);
    else socket.close(TRY_AGAIN_CLOSE_CODE);
  }
}

export async function registerEventsRoute(
  app: FastifyInstance,
  dependencies: EventDependencies,
  signalListener: SignalListener,
): Promise<void> {
  const hub = new EventHub(dependencies);
  signalListener.on('signal', (signal) => hub.handleSignal(signal));
  signalListener.on('reconnect', () => hub.closeAllConnections());

  const heartbeatTimer = setInterval(() => {
    hub
      .sendHeartbeats()
      .catch((error: unknown) => dependencies.logger.warn({ err: error }, 'session check failed'));
  }, HEARTBEAT_INTERVAL_MS);
  app.addHook('preClose', (done) => {
    clearInterval(heartbeatTimer);
    // A closing handshake with a phone that has stopped reading would delay the shutdown by 30 seconds.
    for (const socket of app.websocketServer.clients) socket.terminate();
    done();
  });

  await app.register(websocket, {
    // ws would answer pings without a limit on its send buffer, so PhoneConnection answers them.
    options: { maxPayload: MAX_MESSAGE_BYTES, autoPong: false },
    // ws closes the socket itself after a protocol error, which is the client's fault.
    errorHandler: (error, _socket, request) =>
      request.log.info({ reason: error.message }, 'WebSocket closed'),
  });
  app.get(EVENTS_PATH, { websocket: true }, (socket) => {
    const timer = setTimeout(() => socket.terminate(), AUTHENTICATION_TIMEOUT_MS);
    socket.once('close', () => clearTimeout(timer));
    socket.once('message', (message: Buffer) => {
      clearTimeout(timer);
      void authenticateSocket(dependencies, hub, socket, message);
    });
  });
}
