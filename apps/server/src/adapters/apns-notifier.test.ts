import { createSecureServer, type IncomingHttpHeaders } from 'node:http2';
import { json } from 'node:stream/consumers';
import { jwtVerify } from 'jose';
import { expect, test } from 'vitest';
import { listenOnLoopback } from '../../../../test/support/loopback-server';
import { createCertificate, createSigningKeys } from '../../../../test/support/pem-credentials';
import { buildPushMessage } from '../../../../test/support/push-message';
import { createRecordingLogger } from '../../../../test/support/recording-logger';
import { createApnsNotifier } from './apns-notifier';

const MESSAGE = buildPushMessage('ios');
const certificate = await createCertificate();
const { publicKey, privateKeyPem } = createSigningKeys('ec');
const clock = { getTime: () => new Date('2026-07-01T00:00:00Z') };

/** With a null `response`, the server never answers. */
async function startApnsServer(response: { status: number; reason?: string } | null, timeoutMs?: number) {
  const requests: { headers: IncomingHttpHeaders; payload: unknown }[] = [];
  const server = createSecureServer(certificate, async (request, reply) => {
    requests.push({ headers: request.headers, payload: await json(request) });
    if (response === null) return;
    reply.writeHead(response.status).end(response.reason ? JSON.stringify({ reason: response.reason }) : '');
  });
  const port = await listenOnLoopback(server);
  const { logger, entries } = createRecordingLogger();
  const notifier = createApnsNotifier(
    {
      signingKey: privateKeyPem,
      keyId: 'KEY1234567',
      teamId: 'TEAM123456',
      bundleId: 'com.example.app',
      environment: 'production',
    },
    { clock, logger },
    { origin: `https://127.0.0.1:${port}`, ca: certificate.cert, timeoutMs },
  );
  return { notifier, requests, entries };
}

test('posts an alert to the device path', async () => {
  const { notifier, requests } = await startApnsServer({ status: 200 });

  expect(await notifier.sendPush(MESSAGE)).toBe('delivered');

  expect(requests[0]?.headers).toMatchObject({
    ':method': 'POST',
    ':path': '/3/device/device-token-1',
    'apns-topic': 'com.example.app',
    'apns-push-type': 'alert',
    'apns-collapse-id': 'notification-1',
    'apns-expiration': String(Date.parse('2026-07-02T00:00:00Z') / 1000),
  });
});

test('puts the custom data under the key that expo-notifications reads', async () => {
  const { notifier, requests } = await startApnsServer({ status: 200 });

  await notifier.sendPush(MESSAGE);

  expect(requests[0]?.payload).toEqual({
    aps: { alert: { title: 'Hood "1"', body: 'Boiler is not heating' }, sound: 'default' },
    body: MESSAGE.data,
  });
});

test('authenticates with a provider token signed by the key', async () => {
  const { notifier, requests } = await startApnsServer({ status: 200 });

  await notifier.sendPush(MESSAGE);

  const token = String(requests[0]?.headers.authorization).replace('bearer ', '');
  expect(await jwtVerify(token, publicKey)).toMatchObject({
    protectedHeader: { alg: 'ES256', kid: 'KEY1234567' },
    payload: { iss: 'TEAM123456' },
  });
});

test.each(['Unregistered', 'ExpiredToken'])('reports the token as unregistered on 410 %s', async (reason) => {
  const { notifier } = await startApnsServer({ status: 410, reason });

  expect(await notifier.sendPush(MESSAGE)).toBe('unregistered');
});

test.each([
  { status: 429, reason: 'TooManyRequests' },
  { status: 500, reason: 'InternalServerError' },
  { status: 503, reason: 'ServiceUnavailable' },
  { status: 403, reason: 'ExpiredProviderToken' },
])('rejects for a retry on $status $reason', async (response) => {
  const { notifier } = await startApnsServer(response);

  await expect(notifier.sendPush(MESSAGE)).rejects.toThrow(response.reason);
});

test.each([
  { status: 400, reason: 'BadDeviceToken' },
  { status: 400, reason: 'DeviceTokenNotForTopic' },
  { status: 403, reason: 'InvalidProviderToken' },
])('logs $status $reason and requests no retry', async (response) => {
  const { notifier, entries } = await startApnsServer(response);

  expect(await notifier.sendPush(MESSAGE)).toBe('refused');

  expect(entries).toMatchObject([{ statusCode: response.status, reason: response.reason }]);
});

test('rejects when the server does not answer', async () => {
  const { notifier } = await startApnsServer(null, 500);

  await expect(notifier.sendPush(MESSAGE)).rejects.toThrow(/timeout/i);
});
