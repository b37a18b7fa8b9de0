import { once } from 'node:events';
import { createServer } from 'node:net';
import { connectAsync } from 'mqtt';
import { Agent, fetch } from 'undici';
import { expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import { runAdminWith } from '../../../test/support/admin-cli';
import { listenOnLoopback } from '../../../test/support/loopback-server';
import { createCertificate } from '../../../test/support/pem-credentials';
import { runServerToExit, startServerProcess } from '../../../test/support/server-process';
import { writeTemporaryFile } from '../../../test/support/temporary-files';

const certificate = await createCertificate();
const dispatcher = new Agent({ connect: { ca: certificate.cert } });
const REGISTRATION = {
  name: 'Head Chef',
  email: 'anna@example.com',
  password: 'correct-horse',
  role: 'manager',
  company: 'Trattoria',
};

function startTlsServer() {
  return startServerProcess({
    TLS_CERT_FILE: writeTemporaryFile('cert.pem', certificate.cert),
    TLS_KEY_FILE: writeTemporaryFile('key.pem', certificate.key),
  });
}

async function postJson(url: string, body: object, token = '') {
  const headers = { 'content-type': 'application/json', authorization: `Bearer ${token}` };
  const response = await fetch(url, { method: 'POST', headers, body: JSON.stringify(body), dispatcher });
  return (await response.json()) as { token: string };
}

test('carries telemetry from MQTTS to WSS for a machine paired over HTTPS', async () => {
  const { httpPort, mqttPort, environment } = await startTlsServer();
  const provisioning = ['provision-machine', '--serial', 'S1', '--model', 'H-500', '--json'];
  const { pairingCode, machineSecret } = JSON.parse((await runAdminWith(environment, provisioning)).stdout);
  const { token } = await postJson(`https://127.0.0.1:${httpPort}/auth/register`, REGISTRATION);
  await postJson(`https://127.0.0.1:${httpPort}/pair`, { serial: 'S1', code: pairingCode }, token);
  const phone = new WebSocket(`wss://127.0.0.1:${httpPort}/events`, { ca: certificate.cert });
  onTestFinished(() => phone.terminate());
  const events: { type: string; state?: { status: string } }[] = [];
  phone.on('message', (message) => events.push(JSON.parse(String(message))));
  await once(phone, 'open');
  phone.send(JSON.stringify({ token }));
  await once(phone, 'message');
  const credentials = { clientId: 'S1', username: 'S1', password: machineSecret };
  const machine = await connectAsync(`mqtts://127.0.0.1:${mqttPort}`, {
    ...credentials,
    ca: certificate.cert,
  });
  onTestFinished(() => machine.endAsync(true));

  const readings = { tankTempC: 60, rinseTempC: 85, detergentPct: 80, rinseAidPct: 80 };
  const telemetry = { serial: 'S1', ts: Date.now(), status: 'heating', ...readings, alarms: [] };
  await machine.publishAsync('machines/S1/telemetry', JSON.stringify(telemetry), { qos: 1 });

  await expect.poll(() => events.find(({ type }) => type === 'telemetry')?.state?.status).toBe('heating');
});

test('exits with code 0 on SIGTERM', async () => {
  const { stop } = await startServerProcess();

  expect((await stop()).exitCode).toBe(0);
});

test('logs no password, token or connection string', async () => {
  const { httpPort, environment, stop } = await startServerProcess({ LOG_LEVEL: 'trace' });
  const { token } = await postJson(`http://127.0.0.1:${httpPort}/auth/register`, REGISTRATION);
  await postJson(`http://127.0.0.1:${httpPort}/pair`, { serial: 'S1', code: 'AAAA-BBBB-CCCC' }, token);

  const { stdout } = await stop();

  const secrets = [
    REGISTRATION.password,
    token,
    'BBBB',
    environment.DATABASE_URL,
    environment.SESSION_SECRET,
  ];
  expect(stdout).toContain('"url":"/pair"');
  expect(secrets.filter((secret) => stdout.includes(secret))).toEqual([]);
});

test('exits with one message for an invalid setting', async () => {
  expect(await runServerToExit({ SESSION_SECRET: 'short' })).toMatchObject({
    exitCode: 1,
    stderr:
      'error: invalid settings in the environment or .env: SESSION_SECRET must have at least 32 characters',
  });
});

test('exits with the address but not the password of an unreachable PostgreSQL', async () => {
  const port = await listenOnLoopback(createServer((socket) => socket.resume().end()));

  expect(
    await runServerToExit({ DATABASE_URL: `postgres://user:s3cret@127.0.0.1:${port}/name` }),
  ).toMatchObject({
    exitCode: 1,
    stderr:
      `error: cannot connect to PostgreSQL at 127.0.0.1:${port}/name (Connection terminated unexpectedly); ` +
      'start it or correct DATABASE_URL',
  });
});

test.each(['HTTP_PORT', 'MQTT_PORT'])('exits with one message if %s is in use', async (name) => {
  const port = await listenOnLoopback(createServer());

  expect(await runServerToExit({ [name]: String(port) })).toMatchObject({
    exitCode: 1,
    stderr:
      `error: listen EADDRINUSE: address already in use 127.0.0.1:${port}; ` +
      'check HTTP_HOST, HTTP_PORT, MQTT_HOST and MQTT_PORT',
  });
});
