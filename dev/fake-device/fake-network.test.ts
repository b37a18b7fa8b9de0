import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { WebSocket, WebSocketServer } from 'ws';
import { createFakeTransport, type Transport } from './fake-network';
import { INITIAL_PHONE_ACTIVITY, INITIAL_PHONE_STATE, type PhoneState } from './phone-state';
import { createStore } from './store';

async function createTestContext(initialState: Partial<PhoneState>) {
  const receivedPaths: unknown[] = [];
  const server = createServer((request, response) => {
    receivedPaths.push(request.url);
    response.end();
  });
  new WebSocketServer({ server });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());

  const apiUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const state = createStore({ ...INITIAL_PHONE_STATE, ...initialState });
  const transport = createFakeTransport({
    apiUrl,
    transport: { fetch, WebSocket } as unknown as Transport,
    state,
    activity: createStore(INITIAL_PHONE_ACTIVITY),
  });
  return { apiUrl, state, transport, receivedPaths };
}

test('sends no request in airplane mode', async () => {
  const { apiUrl, transport, receivedPaths } = await createTestContext({ networkMode: 'airplane' });

  await expect(transport.fetch(`${apiUrl}/machines`)).rejects.toThrow('Network request failed');

  expect(receivedPaths).toEqual([]);
});

test('closes an open WebSocket when airplane mode starts', async () => {
  const { apiUrl, state, transport } = await createTestContext({});
  const socket = new transport.WebSocket(apiUrl) as unknown as WebSocket;
  await once(socket, 'open');

  state.setState({ networkMode: 'airplane' });

  await once(socket, 'close');
  expect(socket.readyState).toBe(WebSocket.CLOSED);
});

test('opens no WebSocket in airplane mode', async () => {
  const { apiUrl, transport } = await createTestContext({ networkMode: 'airplane' });

  const socket = new transport.WebSocket(apiUrl) as unknown as WebSocket;

  await expect(once(socket, 'open')).rejects.toThrow('closed before the connection was established');
});

test('sends a held request after later ones, once it is released', async () => {
  const { apiUrl, state, transport, receivedPaths } = await createTestContext({
    requestRules: [{ pattern: '^GET /held', action: 'hold' }],
  });
  const heldResponse = transport.fetch(`${apiUrl}/held`);
  await transport.fetch(`${apiUrl}/other`);

  state.setState({ requestRules: [] });

  await heldResponse;
  expect(receivedPaths).toEqual(['/other', '/held']);
});

test('drops a response after the server has received the request', async () => {
  const { apiUrl, transport, receivedPaths } = await createTestContext({
    requestRules: [{ pattern: '^POST /commands', action: 'dropResponse' }],
  });

  await expect(transport.fetch(`${apiUrl}/commands`, { method: 'POST' })).rejects.toThrow(
    'Network request failed',
  );

  expect(receivedPaths).toEqual(['/commands']);
});
