import { accountEndpoints } from '@dishwasher/domain/accounts/account-endpoints';
import { generate } from 'mqtt-packet';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { createTelemetry } from '../../../bench/data/messages';
import { seedOwnedMachines, seedUser } from '../../../bench/data/seed-fleet';
import { createDeployment } from '../../../bench/harness/deployment';
import { sendRequest } from '../../../bench/harness/send-request';
import { addIdleMachine, connectMachine, connectPhone } from './support/clients';

const KIB = 1024;
const MIB = 1024 * KIB;

let deployment;
let server;

beforeAll(async () => {
  deployment = await createDeployment();
  server = await deployment.startServer();
});
afterEach(() => expect(server.errorLines).toEqual([]));
afterAll(() => deployment.close());

async function getHeapBytes() {
  return (await server.getUsage(true)).heapBytes;
}

function createNestedJson(depth: number) {
  return `${'['.repeat(depth)}${']'.repeat(depth)}`;
}

function createPaddedTelemetry(serial: string, sizeBytes: number) {
  return Buffer.from(JSON.stringify(createTelemetry(serial)).padEnd(sizeBytes));
}

describe('a machine that floods', () => {
  /** Writes `messageCount` messages without waiting for a PUBACK. */
  async function startFlood(messageCount: number, sizeBytes: number) {
    const { machine, client } = await addIdleMachine(deployment, server);
    const payload = createPaddedTelemetry(machine.serial, sizeBytes);
    const flood = { client, acknowledgedCount: 0 };
    for (let index = 0; index < messageCount; index += 1) {
      client.publish('telemetry', payload).then(
        () => (flood.acknowledgedCount += 1),
        () => undefined,
      );
    }
    return flood;
  }

  test('does not hold up another machine', async () => {
    const { machine, client } = await addIdleMachine(deployment, server);
    const flood = await startFlood(1900, KIB);
    await expect.poll(() => flood.acknowledgedCount).toBeGreaterThan(0);

    await client.publish('telemetry', createTelemetry(machine.serial));

    expect(flood.acknowledgedCount).toBeLessThan(1900);
  });

  test('gets under 20 MiB of its 100 MiB into the server’s memory', async () => {
    const heapBytesBefore = await getHeapBytes();

    const flood = await startFlood(10_000, 10 * KIB);

    await expect.poll(() => flood.acknowledgedCount > 50 || flood.client.socket.destroyed).toBe(true);
    expect((await getHeapBytes()) - heapBytesBefore).toBeLessThan(20 * MIB);
  });

  test('is disconnected at over 2,000 unacknowledged messages', async () => {
    const { machine, client } = await addIdleMachine(deployment, server);
    const packet = generate({ cmd: 'publish', topic: `machines/${machine.serial}/x`, payload: '', qos: 0 });

    client.socket.write(Buffer.concat(Array(100_000).fill(packet)));

    await expect.poll(() => client.socket.destroyed).toBe(true);
  });
});

describe('a phone that stops reading', () => {
  test('is disconnected, while the owner’s other phone gets every event', async () => {
    const machines = await seedOwnedMachines(deployment, 20);
    const stalledPhone = await connectPhone(server, machines[0].owner.token);
    const healthyPhone = await connectPhone(server, machines[0].owner.token);
    // Each event takes 8 KB, so 1,600 of them exceed the kernel's socket buffers and the 1 MiB limit.
    const alarms = Array.from({ length: 50 }, (_, index) => ({
      code: String(index).padEnd(40, '警'),
      severity: 'info',
    }));
    stalledPhone.socket.pause();

    await Promise.all(
      machines.map(async (machine) => {
        const client = await connectMachine(server, machine);
        for (let index = 0; index < 80; index += 1)
          await client.publish('telemetry', { ...createTelemetry(machine.serial), alarms });
      }),
    );

    await expect.poll(() => healthyPhone.listStatuses().length).toBe(1600);
    stalledPhone.socket.resume();
    expect(await stalledPhone.closeCode).toBe(1006);
    expect(stalledPhone.listStatuses().length).toBeLessThan(1600);
  });

  test('is disconnected when the answers to its pings pile up', async () => {
    const phone = await connectPhone(server, (await seedUser(deployment, 'manager')).token);
    const payload = Buffer.alloc(125);
    phone.socket.pause();

    for (let index = 0; index < 100_000; index += 1) phone.socket.ping(payload);

    await expect
      .poll(() => (phone.socket.ping(), phone.socket.readyState), { timeout: 15_000 })
      .toBe(phone.socket.CLOSED);
  });
});

describe('an oversized message', () => {
  test('is accepted from a machine at exactly 256 KiB', async () => {
    const { machine, client } = await addIdleMachine(deployment, server);
    const phone = await connectPhone(server, machine.owner.token);

    await client.publish('telemetry', createPaddedTelemetry(machine.serial, 256 * KIB));

    await expect.poll(phone.listStatuses).toContain('washing');
  });

  test('is answered on `errors` above 256 KiB', async () => {
    const { machine, client } = await addIdleMachine(deployment, server);

    await client.publish('telemetry', createPaddedTelemetry(machine.serial, 256 * KIB + 1));

    await expect.poll(() => client.errors).toMatchObject([{ code: 'messageTooLarge' }]);
  });

  test('closes the machine’s connection above 512 KiB, before the payload has arrived', async () => {
    const { machine, client } = await addIdleMachine(deployment, server);
    const packet = generate({
      cmd: 'publish',
      topic: `machines/${machine.serial}/cycles`,
      payload: Buffer.alloc(512 * KIB),
      qos: 0,
    });

    client.socket.write(packet.subarray(0, KIB));

    await expect.poll(() => client.socket.destroyed).toBe(true);
  });

  test('gets status 413 as a request body above 64 KiB', async () => {
    const body = Buffer.from('{}'.padEnd(64 * KIB + 1));

    const { status } = await sendRequest(server.apiUrl, accountEndpoints.signIn, { token: null, body });

    expect(status).toBe(413);
  });

  test('closes the phone’s connection above 4 KiB', async () => {
    const phone = await connectPhone(server, (await seedUser(deployment, 'manager')).token);

    phone.socket.send(Buffer.alloc(4 * KIB + 1));

    expect(await phone.closeCode).toBe(1009);
  });
});

describe('a deeply nested message', () => {
  test.each(['telemetry', 'configuration', 'cycles', 'command-results'])(
    'is answered on `errors` for %s',
    async (topicName) => {
      const { client } = await addIdleMachine(deployment, server);
      const nestedJson = createNestedJson(30_000);

      await client.publish(
        topicName,
        Buffer.from(
          `{"alarms":${nestedJson},"programs":${nestedJson},"tempSamples":${nestedJson},"state":${nestedJson}}`,
        ),
      );

      await expect.poll(() => client.errors).toMatchObject([{ code: 'invalidMessage' }]);
    },
  );

  test('gets status 400 as a request body', async () => {
    const body = Buffer.from(`{"email":${createNestedJson(30_000)}}`);

    const { status } = await sendRequest(server.apiUrl, accountEndpoints.signIn, { token: null, body });

    expect(status).toBe(400);
  });
});
