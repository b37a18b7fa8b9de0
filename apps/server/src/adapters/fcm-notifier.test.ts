import { createServer } from 'node:http';
import { json, text } from 'node:stream/consumers';
import { jwtVerify } from 'jose';
import { expect, test } from 'vitest';
import { listenOnLoopback } from '../../../../test/support/loopback-server';
import { createSigningKeys } from '../../../../test/support/pem-credentials';
import { buildPushMessage } from '../../../../test/support/push-message';
import { createRecordingLogger } from '../../../../test/support/recording-logger';
import { createFcmNotifier } from './fcm-notifier';

const MESSAGE = buildPushMessage('android');
const SUCCESS = { status: 200, body: { name: 'projects/project-1/messages/1' } };
const { publicKey, privateKeyPem } = createSigningKeys('rsa');

function createErrorResponse(code: number, status: string, errorCode?: string) {
  const details = errorCode && [
    { '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode },
  ];
  return { status: code, body: { error: { code, message: 'Request failed.', status, details } } };
}

/** Serves the OAuth token endpoint and FCM. With a null `response`, FCM never answers. */
async function startGoogleServer(response: { status: number; body: unknown } | null, timeout = 10_000) {
  const assertions: string[] = [];
  const requests: { path?: string; authorization?: string; body: unknown }[] = [];
  const server = createServer(async (request, reply) => {
    reply.setHeader('content-type', 'application/json');
    if (request.url === '/oauth2.googleapis.com/token') {
      assertions.push(String(new URLSearchParams(await text(request)).get('assertion')));
      reply.end(JSON.stringify({ access_token: 'access-token-1', expires_in: 3599, token_type: 'Bearer' }));
      return;
    }
    const { url: path, headers } = request;
    requests.push({ path, authorization: headers.authorization, body: await json(request) });
    if (response !== null) reply.writeHead(response.status).end(JSON.stringify(response.body));
  });
  const port = await listenOnLoopback(server);
  const fetchFromLoopback: typeof fetch = (url, options) =>
    fetch(String(url).replace('https://', `http://127.0.0.1:${port}/`), options);
  const { logger, entries } = createRecordingLogger();
  const notifier = createFcmNotifier(
    { projectId: 'project-1', clientEmail: 'push@example.com', privateKey: privateKeyPem },
    logger,
    { timeout, fetchImplementation: fetchFromLoopback },
  );
  return { notifier, assertions, requests, entries };
}

test('posts a data message with the keys that expo-notifications reads', async () => {
  const { notifier, requests } = await startGoogleServer(SUCCESS);

  expect(await notifier.sendPush(MESSAGE)).toBe('delivered');

  expect(requests).toEqual([
    {
      path: '/fcm.googleapis.com/v1/projects/project-1/messages:send',
      authorization: 'Bearer access-token-1',
      body: {
        message: {
          token: 'device-token-1',
          android: { priority: 'HIGH', ttl: '86400s' },
          data: {
            title: 'Hood "1"',
            message: 'Boiler is not heating',
            body: JSON.stringify(MESSAGE.data),
            channelId: 'default',
            tag: 'notification-1',
          },
        },
      },
    },
  ]);
});

test('requests the access token with an assertion signed by the service account', async () => {
  const { notifier, assertions } = await startGoogleServer(SUCCESS);

  await notifier.sendPush(MESSAGE);

  expect((await jwtVerify(assertions[0]!, publicKey)).payload).toMatchObject({
    iss: 'push@example.com',
    scope: 'https://www.googleapis.com/auth/firebase.messaging',
  });
});

test('reuses the access token', async () => {
  const { notifier, assertions } = await startGoogleServer(SUCCESS);

  await notifier.sendPush(MESSAGE);
  await notifier.sendPush(MESSAGE);

  expect(assertions).toHaveLength(1);
});

test('reports an unregistered token', async () => {
  const { notifier } = await startGoogleServer(createErrorResponse(404, 'NOT_FOUND', 'UNREGISTERED'));

  expect(await notifier.sendPush(MESSAGE)).toBe('unregistered');
});

test.each([
  createErrorResponse(429, 'RESOURCE_EXHAUSTED', 'QUOTA_EXCEEDED'),
  createErrorResponse(500, 'INTERNAL', 'INTERNAL'),
  createErrorResponse(503, 'UNAVAILABLE', 'UNAVAILABLE'),
  { status: 502, body: '<html>Bad gateway</html>' },
])('rejects for a retry on $status', async (response) => {
  const { notifier } = await startGoogleServer(response);

  await expect(notifier.sendPush(MESSAGE)).rejects.toThrow(`FCM answered ${response.status}`);
});

test.each([
  ['INVALID_ARGUMENT', createErrorResponse(400, 'INVALID_ARGUMENT', 'INVALID_ARGUMENT')],
  ['SENDER_ID_MISMATCH', createErrorResponse(403, 'PERMISSION_DENIED', 'SENDER_ID_MISMATCH')],
  ['NOT_FOUND', createErrorResponse(404, 'NOT_FOUND')],
])('logs %s and requests no retry', async (reason, response) => {
  const { notifier, entries } = await startGoogleServer(response);

  expect(await notifier.sendPush(MESSAGE)).toBe('refused');

  expect(entries).toMatchObject([{ statusCode: response.status, reason }]);
});

test('rejects when FCM does not answer', async () => {
  const { notifier } = await startGoogleServer(null, 500);

  await expect(notifier.sendPush(MESSAGE)).rejects.toThrow(/timeout/i);
});
