import { sendMaintenanceReminders } from '@dishwasher/server/features/maintenance/maintenance-reminders';
import { describe, expect, test } from 'vitest';
import { listInboxTitles } from '../support/accounts';
import { createMachineWithTechnician, createModel, createPairedMachine } from '../support/machines';
import { CRITICAL_ALARM } from '../support/messages';
import { clock, server } from '../support/test-server';

async function createMaintenanceContext() {
  const model = await createModel({ maintenanceInterval: { days: 30, cycles: 2 } });
  const context = await createMachineWithTechnician({ model });
  const { owner, machine, technician } = context;
  return {
    ...context,
    logMaintenance: (entry = {}) =>
      technician.post(`${machine.path}/maintenance`, {
        kind: 'ordinary',
        notes: 'Descaled',
        doneOn: '2026-06-30',
        ...entry,
      }),
    getSchedule: async () => (await owner.get(machine.path)).body.maintenance,
  };
}

async function raiseAlarm({ owner, machine }) {
  await machine.publishTelemetry({ alarms: [CRITICAL_ALARM] });
  return (await owner.get(`${machine.path}/alarms`)).body.items[0].id;
}

describe('log', () => {
  test('the owner reads a record with its author and alarm', async () => {
    const context = await createMaintenanceContext();
    await context.logMaintenance({ alarmIds: [await raiseAlarm(context)] });
    const { body } = await context.owner.get(`${context.machine.path}/maintenance`);
    expect(body.items).toMatchObject([
      { technicianName: 'Service Technician', alarmCodes: ['E21'], doneOn: '2026-06-30' },
    ]);
  });

  test('pages the history by date', async () => {
    const { owner, machine, logMaintenance } = await createMaintenanceContext();
    for (const doneOn of ['2026-06-02', '2026-06-01', '2026-06-02']) await logMaintenance({ doneOn });
    const { body: firstPage } = await owner.get(`${machine.path}/maintenance?limit=1`);
    const { body } = await owner.get(`${machine.path}/maintenance?cursor=${firstPage.nextCursor}`);
    expect(body.items.map(({ doneOn }) => doneOn)).toEqual(['2026-06-02', '2026-06-01']);
  });

  test('refuses a future date', async () => {
    const { logMaintenance } = await createMaintenanceContext();
    expect((await logMaintenance({ doneOn: '2026-07-01' })).body.code).toBe('futureDate');
  });

  test('accepts the site’s current day before it begins in UTC', async () => {
    const { logMaintenance } = await createMaintenanceContext();
    clock.setTime('2026-06-30T22:30:00Z');
    expect((await logMaintenance({ doneOn: '2026-07-01' })).status).toBe(200);
  });

  test('refuses another machine’s alarm', async () => {
    const { owner, logMaintenance } = await createMaintenanceContext();
    const alarmId = await raiseAlarm(await createPairedMachine({ owner }));
    expect((await logMaintenance({ alarmIds: [alarmId] })).body.code).toBe('unknownAlarm');
  });
});

describe('schedule', () => {
  test('counts from pairing', async () => {
    const { machine, getSchedule } = await createMaintenanceContext();
    await machine.publishCycle(1);
    expect(await getSchedule()).toEqual({
      status: 'upcoming',
      lastDoneOn: null,
      dueOn: '2026-07-30',
      remainingDays: 30,
      remainingCycles: 1,
    });
  });

  test.each([
    ['ordinary', { dueOn: '2026-08-09', remainingCycles: 2 }],
    ['extraordinary', { dueOn: '2026-07-30', remainingCycles: 1 }],
  ])('after %s maintenance is %j', async (kind, expectedSchedule) => {
    const { machine, logMaintenance, getSchedule } = await createMaintenanceContext();
    await machine.publishCycle(1);
    clock.setTime('2026-07-10T10:00:00Z');
    await logMaintenance({ kind, doneOn: '2026-07-10' });
    expect(await getSchedule()).toMatchObject(expectedSchedule);
  });
});

describe('reminder', () => {
  async function countReminders(account) {
    await Promise.all([
      sendMaintenanceReminders(server.dependencies),
      sendMaintenanceReminders(server.dependencies),
    ]);
    return (await listInboxTitles(account)).filter((title) => title === 'Maintenance is due').length;
  }

  test.each([
    ['2026-07-29T21:59:00Z', 0],
    ['2026-07-29T22:00:00Z', 1],
  ])('at %s the owner has %i', async (time, expectedCount) => {
    const { owner } = await createMaintenanceContext();
    clock.setTime(time);
    expect(await countReminders(owner)).toBe(expectedCount);
  });

  test('is sent when the cycle interval comes first', async () => {
    const { machine, technician } = await createMaintenanceContext();
    await machine.publishCycle(1);
    await machine.publishCycle(2);
    expect(await countReminders(technician)).toBe(1);
  });

  test('is sent again for the next interval', async () => {
    const { owner, logMaintenance } = await createMaintenanceContext();
    clock.setTime('2026-07-30T10:00:00Z');
    await countReminders(owner);
    await logMaintenance({ doneOn: '2026-07-30' });
    clock.setTime('2026-08-29T10:00:00Z');
    expect(await countReminders(owner)).toBe(2);
  });
});
