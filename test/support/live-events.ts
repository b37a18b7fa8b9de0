import { once } from 'node:events';
import { expect, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { ports } from './test-server';

/** Opens the WebSocket and waits until it is ready or closed. */
export async function openEvents(token: string) {
  const socket = new WebSocket(`ws://127.0.0.1:${ports.httpPort}/events`);
  onTestFinished(() => socket.terminate());
  const events = [];
  socket.on('message', (message) => events.push(JSON.parse(message.toString())));
  const closeCode = once(socket, 'close').then(([code]) => code);
  await once(socket, 'open');
  socket.send(JSON.stringify({ token }));
  await Promise.race([once(socket, 'message'), closeCode]);

  return {
    events,
    closeCode,
    waitForEvent: (expectedEvent) =>
      expect.poll(() => events).toContainEqual(expect.objectContaining(expectedEvent)),
    /** Resolves after every event that the server has sent so far has arrived. */
    async flushEvents() {
      socket.ping();
      await Promise.race([once(socket, 'pong'), closeCode]);
    },
  };
}
