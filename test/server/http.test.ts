import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { anonymousClient, createManager } from '../support/accounts';
import { ports, restartServer, server } from '../support/test-server';

const JSON_HEADER = { 'content-type': 'application/json' };

test('an unknown route answers 404 with a code', async () => {
  expect(await anonymousClient.get('/unknown')).toMatchObject({ status: 404, body: { code: 'notFound' } });
});

test('malformed JSON answers 400', async () => {
  expect(await anonymousClient.post('/auth/sign-in', '{', JSON_HEADER)).toMatchObject({
    status: 400,
    body: { code: 'invalidRequest' },
  });
});

test('a route without a body accepts a JSON content type with no content', async () => {
  const manager = await createManager();
  expect((await manager.post('/auth/sign-out', undefined, JSON_HEADER)).status).toBe(204);
});

test('a body over 64 KiB answers 413', async () => {
  const response = await anonymousClient.post('/auth/sign-in', { email: 'x'.repeat(65_536) });
  expect(response).toMatchObject({ status: 413, body: { code: 'requestTooLarge' } });
});

test('responses have security headers and are not cached', async () => {
  const { headers } = await anonymousClient.get('/health');
  expect(headers).toMatchObject({
    'x-content-type-options': 'nosniff',
    'cache-control': 'no-store',
    'strict-transport-security': expect.any(String),
  });
});

test('OpenAPI describes a request body from its schema', async () => {
  const { body } = await anonymousClient.get('/openapi.json');
  expect(body.paths['/pair'].post.requestBody.content['application/json'].schema.required).toEqual([
    'serial',
    'code',
  ]);
});

test('a shutdown answers the request in progress and then closes its keep-alive connection', async () => {
  const socket = connect(ports.httpPort, '127.0.0.1');
  socket.write(
    'POST /auth/sign-in HTTP/1.1\r\nHost: test\r\nContent-Type: application/json\r\nContent-Length: 2\r\n\r\n{',
  );
  await once(server.http.server, 'request');

  const restart = restartServer();
  await expect.poll(() => server.http.server.listening).toBe(false);
  socket.write('}');

  expect(await text(socket)).toContain('HTTP/1.1 400');
  await restart;
});
