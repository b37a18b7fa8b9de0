import type { LiveEvent } from '@dishwasher/domain/events/event-schemas';
import type { WebSocket } from '@fastify/websocket';

const MAX_BUFFERED_BYTES = 1024 * 1024;

/** After this close code the phone reconnects and refetches. */
export const TRY_AGAIN_CLOSE_CODE = 1013;

/** An authenticated WebSocket. */
export class PhoneConnection {
  private isAwaitingPong = false;

  constructor(
    readonly socket: WebSocket,
    readonly sessionId: string,
    readonly userId: string,
  ) {
    socket.on('pong', () => {
      this.isAwaitingPong = false;
    });
    socket.on('ping', (payload) => {
      if (this.isStalled()) socket.terminate();
      else socket.pong(payload);
    });
  }

  /** Terminates a phone that has stopped reading. */
  sendEvent(event: LiveEvent): void {
    if (this.isStalled()) this.socket.terminate();
    else this.socket.send(JSON.stringify(event));
  }

  /** The ping lets the server detect a dead connection, and the event lets the app, which cannot see pings. */
  sendHeartbeat(now: Date): void {
    if (this.isAwaitingPong) return this.socket.terminate();
    this.isAwaitingPong = true;
    this.socket.ping();
    this.sendEvent({ type: 'heartbeat', serverTime: now.toISOString() });
  }

  private isStalled(): boolean {
    return this.socket.bufferedAmount > MAX_BUFFERED_BYTES;
  }
}
