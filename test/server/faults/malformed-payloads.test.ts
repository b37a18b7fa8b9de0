import { once } from 'node:events';
import { connect } from 'node:net';
import { EVENTS_PATH } from '@dishwasher/domain/events/event-schemas';
import { haccpEndpoints } from '@dishwasher/domain/haccp/haccp-endpoints';
import { machineEndpoints } from '@dishwasher/domain/machines/machine-endpoints';
import { MACHINE_TOPICS } from '@dishwasher/domain/protocol/topics';
import { statisticsEndpoints } from '@dishwasher/domain/statistics/statistics-endpoints';
import { ROUTES } from '@dishwasher/server/http/routes';
import fc from 'fast-check';
import { generate } from 'mqtt-packet';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { CONFIGURATION, createCycle, createTelemetry } from '../../../bench/data/messages';
import { seedCustomer } from '../../../bench/data/seed-customer';
import { createDeployment } from '../../../bench/harness/deployment';
import { sendRequest, sendValidRequest } from '../../../bench/harness/send-request';
import { prepareRequest } from '../../../bench/requests/prepare-request';
import { addIdleMachine } from './support/clients';
import { applyMutation, garbageArbitrary, mutationArbitrary } from './support/mutations';

const SEED = 20_260_601;

const ENDPOINTS = ROUTES.map(({ endpoint }) => endpoint);
const MACHINE_READ_ENDPOINTS = [
  machineEndpoints.getMachine,
  haccpEndpoints.listCycles,
  haccpEndpoints.exportCyclesCsv,
  statisticsEndpoints.getStatistics,
];

let server;
let context;

beforeAll(async () => {
  const deployment = await createDeployment();
  server = await deployment.startServer();
  const customer = await seedCustomer(deployment, { machineCount: 1, dayCount: 1, recordCount: 3 });
  context = { ...customer, apiUrl: server.apiUrl };
});
afterEach(() => {
  expect(server.errorLines.splice(0)).toEqual([]);
  expect(server.isRunning()).toBe(true);
});
afterAll(() => context.deployment.close());

/** A URL or a header can carry only text, and no unpaired surrogate. */
function toTextValues(values, encodeText = (text: string) => text) {
  const entries = Object.entries(values ?? {}).map(([name, value]) => {
    const text = typeof value === 'string' ? value : JSON.stringify(value);
    return [name, encodeText(Buffer.from(text).toString())];
  });
  return Object.fromEntries(entries);
}

function mutateRequest({ token, ...parts }, mutation) {
  const { params, query, headers, body } = applyMutation(parts, mutation);
  const idempotencyKey = toTextValues(headers, encodeURIComponent)['idempotency-key'];
  return {
    token,
    body,
    params: toTextValues(params),
    query: toTextValues(query),
    headers: idempotencyKey === undefined ? {} : { 'idempotency-key': idempotencyKey },
  };
}

async function createValidMessage(topicName: string, machine, cycleNumber: number) {
  if (topicName === 'configuration') return CONFIGURATION;
  if (topicName === 'cycles') return createCycle(cycleNumber);
  if (topicName === 'telemetry')
    return { ...createTelemetry(machine.serial), alarms: [{ code: 'E12', severity: 'critical' }] };
  const command = await context.deployment.database
    .insertInto('commands')
    .values({
      machineId: machine.id,
      ownerId: machine.owner.id,
      userId: machine.owner.id,
      action: '{"type":"stopProgram","payload":{}}',
      state: 'expired',
      createdAt: new Date(),
      updatedAt: new Date(),
    })
    .returning('id')
    .executeTakeFirst();
  return { commandId: command.id, state: 'rejected', reason: 'doorOpen' };
}

test.each(MACHINE_TOPICS)(
  'acknowledges mutated messages on %s, and the machine stays readable',
  async (topicName) => {
    const { machine, client } = await addIdleMachine(context.deployment, server);
    let cycleNumber = 0;

    await fc.assert(
      fc.asyncProperty(mutationArbitrary, async (mutation) => {
        await client.publish(
          topicName,
          applyMutation(await createValidMessage(topicName, machine, cycleNumber++), mutation),
        );
      }),
      { seed: SEED, numRuns: 150, endOnFailure: true },
    );

    const request = { token: machine.owner.token, params: { machineId: machine.id } };
    for (const endpoint of MACHINE_READ_ENDPOINTS) await sendValidRequest(server.apiUrl, endpoint, request);
  },
);

test.each([...MACHINE_TOPICS, 'unknown'])(
  'answers each arbitrary payload on %s with an error',
  async (topicName) => {
    const { client } = await addIdleMachine(context.deployment, server);

    await fc.assert(
      fc.asyncProperty(garbageArbitrary, (payload) => client.publish(topicName, payload)),
      { seed: SEED, numRuns: 30, endOnFailure: true },
    );

    await expect.poll(() => client.errors.length).toBe(30);
  },
);

test.each([4, 5])(
  'keeps serving after corrupted packets of MQTT protocol version %i',
  async (protocolVersion) => {
    const { machine } = await addIdleMachine(context.deployment, server);
    const { serial, machineSecret } = machine;
    const packets = [
      { cmd: 'connect', protocolVersion, clientId: serial, username: serial, password: machineSecret },
      { cmd: 'subscribe', messageId: 1, subscriptions: [{ topic: `machines/${serial}/errors`, qos: 1 }] },
      { cmd: 'publish', messageId: 2, qos: 2, topic: `machines/${serial}/cycles`, payload: '{}' },
      { cmd: 'pubrel', messageId: 2 },
      { cmd: 'unsubscribe', messageId: 3, unsubscriptions: [`machines/${serial}/errors`] },
    ];
    const validBytes = Buffer.concat(packets.map((packet) => generate(packet, { protocolVersion })));

    await fc.assert(
      fc.asyncProperty(fc.noBias(fc.nat(validBytes.length - 1)), fc.nat(255), async (index, byte) => {
        const socket = connect(server.mqttPort, '127.0.0.1').on('error', () => undefined);
        // A corrupted length can leave the server waiting for more input, with no answer.
        socket.once('data', () => socket.destroy()).setTimeout(100, () => socket.destroy());
        socket.write(Buffer.from(validBytes).fill(byte, index, index + 1));
        await new Promise((resolve) => socket.once('close', resolve));
      }),
      { seed: SEED, numRuns: 100, endOnFailure: true },
    );

    await addIdleMachine(context.deployment, server);
  },
);

test.each(ENDPOINTS.filter(({ params, query, body }) => params ?? query ?? body))(
  'answers mutated requests to $method $path without a server error',
  async (endpoint) => {
    await fc.assert(
      fc.asyncProperty(mutationArbitrary, async (mutation) => {
        const request = mutateRequest(await prepareRequest(context, endpoint), mutation);
        const { status } = await sendRequest(server.apiUrl, endpoint, request);
        expect(status, JSON.stringify(request)).toBeLessThan(500);
      }),
      {
        seed: SEED + ENDPOINTS.indexOf(endpoint),
        numRuns: (endpoint.query ?? endpoint.body) ? 30 : 8,
        endOnFailure: true,
      },
    );
  },
);

test.each(ENDPOINTS.filter(({ method }) => method !== 'GET'))(
  'answers arbitrary bodies for $method $path without a server error',
  async (endpoint) => {
    const request = await prepareRequest(context, endpoint);

    await fc.assert(
      fc.asyncProperty(
        garbageArbitrary,
        fc.constantFrom('application/json', 'text/plain', 'x'),
        async (body, contentType) => {
          const headers = { 'content-type': contentType };
          const { status } = await sendRequest(server.apiUrl, endpoint, { ...request, headers, body });
          expect(status).toBeLessThan(500);
        },
      ),
      { seed: SEED, numRuns: 10, endOnFailure: true },
    );
  },
);

test.each(ENDPOINTS.filter(({ access }) => access !== 'public'))(
  'refuses arbitrary tokens for $method $path',
  async (endpoint) => {
    await fc.assert(
      fc.asyncProperty(fc.string(), async (token) => {
        expect((await sendRequest(server.apiUrl, endpoint, { token })).status).toBe(401);
      }),
      { seed: SEED, numRuns: 3 },
    );
  },
);

test('closes the live connection after an arbitrary first message', async () => {
  await fc.assert(
    fc.asyncProperty(garbageArbitrary, async (message) => {
      const socket = new WebSocket(`${server.apiUrl}${EVENTS_PATH}`);
      await once(socket, 'open');
      socket.send(message);
      expect((await once(socket, 'close'))[0]).toBe(4401);
    }),
    { seed: SEED, numRuns: 30 },
  );
});
