import { once } from 'node:events';
import { rotateMachineSecret } from '@dishwasher/server/features/provisioning/rotate-credentials';
import { describe, expect, test } from 'vitest';
import { openEvents } from '../support/live-events';
import { connectMachine, createPairedMachine, provisionMachine } from '../support/machines';
import { buildTelemetry, CONFIGURATION, CRITICAL_ALARM } from '../support/messages';
import { clock, queryRows, server } from '../support/test-server';

async function getMachineAfter(publishMessages) {
  const { owner, machine } = await createPairedMachine();
  await publishMessages(machine);
  return (await owner.get(machine.path)).body;
}

describe('machine state', () => {
  test('a message with the eight required fields reaches the phone', async () => {
    const { owner, machine } = await createPairedMachine();
    const { waitForEvent } = await openEvents(owner.token);
    await machine.publishTelemetry({ status: 'heating' });
    await waitForEvent({
      type: 'telemetry',
      machineId: machine.id,
      state: expect.objectContaining({ status: 'heating' }),
    });
  });

  test('a sensor sentinel becomes null', async () => {
    const body = await getMachineAfter((machine) => machine.publishTelemetry({ rinseTempC: -327.68 }));
    expect(body).toMatchObject({ rinseTempC: null, tankTempC: 60 });
  });

  test('idle clears the program and the time left', async () => {
    const program = { programId: 'standard', cycleEndsAt: '2026-06-30T10:01:30Z' };
    const body = await getMachineAfter(async (machine) => {
      await machine.publishTelemetry({ status: 'washing', ...program });
      await machine.publishTelemetry({ status: 'idle', ...program });
    });
    expect(body).toMatchObject({ status: 'idle', currentProgramId: null, cycleEndsAt: null });
  });

  test('an older message updates only lastSeenAt', async () => {
    const body = await getMachineAfter(async (machine) => {
      clock.advanceSeconds(10);
      await machine.publishTelemetry({ status: 'washing', alarms: [CRITICAL_ALARM] });
      clock.advanceSeconds(1);
      await machine.publishTelemetry({ status: 'idle', ts: '2026-06-30T10:00:05Z' });
    });
    expect(body).toMatchObject({
      status: 'washing',
      activeAlarms: [CRITICAL_ALARM],
      lastSeenAt: '2026-06-30T10:00:11.000Z',
    });
  });

  test.each([0, Date.parse('2030-01-01')])('the end time shifts with a wrong clock at %i', async (ts) => {
    const body = await getMachineAfter((machine) =>
      machine.publishTelemetry({ status: 'washing', ts, cycleEndsAt: ts + 90_000 }),
    );
    expect(body.cycleEndsAt).toBe('2026-06-30T10:01:30.000Z');
  });

  test('an unknown status still raises its alarm', async () => {
    const { owner, machine } = await createPairedMachine();
    await machine.publishTelemetry({ status: 'descaling', alarms: [CRITICAL_ALARM] });
    expect((await owner.get(`${machine.path}/alarms`)).body.items).toMatchObject([CRITICAL_ALARM]);
  });

  test('sentinels in the optional fields still raise the alarm', async () => {
    const { owner, machine } = await createPairedMachine();
    await machine.publishTelemetry({
      alarms: [CRITICAL_ALARM],
      programId: '',
      cycleEndsAt: -1,
      totalizer: { totalCycles: -1, cyclesByProgram: { standard: -1 } },
    });
    expect((await owner.get(`${machine.path}/alarms`)).body.items).toMatchObject([CRITICAL_ALARM]);
  });

  test.each([
    [300, 'idle'],
    [301, 'offline'],
  ])('after %i seconds of silence the status is %s', async (seconds, status) => {
    const body = await getMachineAfter(() => clock.advanceSeconds(seconds));
    expect(body).toMatchObject({ status, lastKnownStatus: 'idle', tankTempC: 60 });
  });

  test('estimates the days of detergent left', async () => {
    const body = await getMachineAfter(async (machine) => {
      for (const detergentPct of [65, 60, 55, 50]) {
        clock.advanceSeconds(86_400);
        await machine.publishTelemetry({ detergentPct });
      }
    });
    expect(body).toMatchObject({ detergentDaysLeft: 10, rinseAidDaysLeft: null });
  });

  test('a new configuration replaces the programs', async () => {
    const body = await getMachineAfter((machine) =>
      machine.publish('configuration', { ...CONFIGURATION, programs: [] }),
    );
    expect(body.programs).toEqual([]);
  });
});

describe('invalid messages', () => {
  test.each([
    ['telemetry', '{', 'invalidJson', 'JSON'],
    ['cycles', { cycleNumber: 'one' }, 'invalidMessage', 'cycleNumber'],
    ['configuration', { ...CONFIGURATION, programs: [{ id: 'a' }] }, 'invalidMessage', 'programs[0].name'],
    ['telemetry', buildTelemetry('ANOTHER', new Date()), 'invalidMessage', 'serial'],
    ['status', {}, 'unknownTopic', 'topic'],
  ])('an invalid message on %s is acknowledged and answered (%#)', async (topic, message, code, field) => {
    const machine = await connectMachine(await provisionMachine());
    await machine.publish(topic, message);
    await expect
      .poll(() => machine.receivedErrors)
      .toEqual([
        { topic: `machines/${machine.serial}/${topic}`, code, message: expect.stringContaining(field) },
      ]);
  });

  test('an invalid message changes nothing', async () => {
    const body = await getMachineAfter((machine) =>
      machine.publishTelemetry({ status: 'washing', tankTempC: 'hot' }),
    );
    expect(body.status).toBe('idle');
  });

  test('only the newest 20 of a machine are kept', async () => {
    const { machine } = await createPairedMachine();
    for (let index = 0; index < 25; index += 1) await machine.publish('telemetry', `{${index}`);
    const rows = await queryRows(
      `select encode(payload_excerpt, 'escape') as excerpt from rejected_messages where machine_id = '${machine.id}' order by sequence`,
    );
    expect([rows.length, rows[0].excerpt]).toEqual([20, '{5']);
  });
});

describe('machine access', () => {
  test('refuses a wrong secret', async () => {
    const credentials = await provisionMachine();
    await expect(connectMachine({ ...credentials, machineSecret: 'wrong' })).rejects.toMatchObject({
      code: 4,
    });
  });

  test('refuses another machine’s client id', async () => {
    const [first, second] = [await provisionMachine(), await provisionMachine()];
    await expect(connectMachine(first, { clientId: second.serial })).rejects.toMatchObject({ code: 4 });
  });

  test.each([(serial) => `machines/${serial}/commands`, () => 'machines/+/commands', () => '#'])(
    'refuses a subscription beyond the machine’s own topics (%#)',
    async (getTopic) => {
      const { client } = await connectMachine(await provisionMachine());
      await expect(client.subscribeAsync(getTopic((await provisionMachine()).serial))).rejects.toThrow(
        'Subscribe error',
      );
    },
  );

  test('closes a machine that publishes as another', async () => {
    const { owner, machine } = await createPairedMachine();
    const { client } = await connectMachine(await provisionMachine());
    const message = buildTelemetry(machine.serial, clock.getTime(), { status: 'washing' });
    client.publish(`machines/${machine.serial}/telemetry`, JSON.stringify(message), { qos: 1 });
    await once(client, 'close');
    expect((await owner.get(machine.path)).body.status).toBe('idle');
  });

  test('a rotated secret closes the connection and stops working', async () => {
    const machine = await connectMachine(await provisionMachine());
    await Promise.all([
      once(machine.client, 'close'),
      rotateMachineSecret(server.dependencies.database, machine.serial),
    ]);
    await expect(connectMachine(machine)).rejects.toMatchObject({ code: 4 });
  });
});
