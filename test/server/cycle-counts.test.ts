import { describe, expect, test } from 'vitest';
import { createHaccpContext } from '../support/haccp-context';
import { createPairedMachine, insertCycles } from '../support/machines';
import { buildCycle } from '../support/messages';
import { clock } from '../support/test-server';

describe('gaps', () => {
  const UNCERTAIN_TIME = { startedAt: 5000, endedAt: 6000 };

  test.each([
    ['missing numbers', [[1], [4]], 2],
    ['a counter reset', [[900], [1], [2]], 0],
    ['missing numbers after a reset', [[2], [3], [4], [1], [3]], 1],
    ['a late cycle with an uncertain time', [[10], [12], [13], [11, UNCERTAIN_TIME], [14]], 0],
    [
      'missing numbers between uncertain times',
      [
        [1, UNCERTAIN_TIME],
        [3, UNCERTAIN_TIME],
      ],
      1,
    ],
  ])('%s', async (_name, cycles, missingCount) => {
    const { publishCycles, countCycles } = await createHaccpContext();
    await publishCycles(...cycles);
    expect(await countCycles()).toMatchObject({ cycleCount: cycles.length, missingCount });
  });

  test('a clock that is set back leaves no gap', async () => {
    const { machine, countCycles } = await createHaccpContext();
    clock.advanceSeconds(3600);
    for (const [index, time] of ['10:00', '10:10', '10:20', '10:05', '10:15', '10:25'].entries()) {
      await machine.publish('cycles', buildCycle(index + 1, `2026-06-30T${time}:00Z`));
    }
    expect(await countCycles()).toMatchObject({ cycleCount: 6, missingCount: 0 });
  });

  test('a backfilled cycle closes the gap on a later day', async () => {
    const { machine, countCycles } = await createHaccpContext();
    await machine.publishCycle(1);
    clock.advanceSeconds(86_400);
    await machine.publishCycle(3);
    await machine.publish('cycles', buildCycle(2, '2026-06-30T11:00:00Z'));
    expect((await countCycles()).missingCount).toBe(0);
  });
});

describe('days', () => {
  test('a cycle at 22:30 UTC belongs to the next day in Rome', async () => {
    const { owner, machine, listCycles } = await createHaccpContext();
    clock.setTime('2026-06-30T22:30:00Z');
    await machine.publishCycle(1);
    expect(await listCycles('?from=2026-07-01&to=2026-07-01')).toMatchObject([
      { startedAt: '2026-07-01T00:30:00.000+02:00' },
    ]);
    expect((await owner.get(`${machine.path}/statistics`)).body.dailyCycles.at(-1)).toEqual({
      day: '2026-07-01',
      cycleCount: 1,
    });
  });

  test.each([
    ['Europe/Rome', '2026-10-25', 25],
    ['Europe/Rome', '2027-03-28', 23],
    ['America/Havana', '2026-11-01', 25],
    ['America/Santiago', '2026-09-06', 23],
  ])('in %s, %s has %i hourly cycles', async (timeZone, day, cycleCount) => {
    const { machine, countCycles } = await createHaccpContext({ timeZone });
    const firstTimeMs = Date.parse(day) - 24 * 3_600_000;
    clock.setTime(new Date(firstTimeMs + 72 * 3_600_000).toISOString());
    await insertCycles(
      machine,
      Array.from({ length: 72 }, (_, index) => buildCycle(index, firstTimeMs + index * 3_600_000)),
    );
    clock.setTime('2026-06-30T10:00:00Z');
    expect([
      (await countCycles(`?from=${day}&to=${day}`)).cycleCount,
      (await countCycles()).cycleCount,
    ]).toEqual([cycleCount, 72]);
  });

  test('a new time zone regroups the counts', async () => {
    const { owner, machine, countCycles } = await createHaccpContext();
    await machine.publishCycle(1);
    await owner.patch(machine.path, { timeZone: 'Pacific/Kiritimati' });
    expect((await countCycles('?from=2026-07-01')).cycleCount).toBe(1);
  });

  test.each([
    ['to', '?from=2026-07-02&to=2026-07-01'],
    ['from', '?from=2026-02-30'],
    ['from', '?from=30.06.2026'],
  ])('names %s in the invalid range %s', async (field, query) => {
    const { owner, machine } = await createPairedMachine();
    expect(await owner.get(`${machine.path}/cycles${query}`)).toMatchObject({
      status: 400,
      body: { details: { fields: [{ field }] } },
    });
  });
});
