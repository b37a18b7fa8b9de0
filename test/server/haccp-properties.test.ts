import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createManager } from '../support/accounts';
import { createPairedMachine, insertCycles } from '../support/machines';
import { buildCycle } from '../support/messages';
import { clock } from '../support/test-server';

const PARAMETERS = { seed: 20_260_630, numRuns: 20 };
const PAIRING_TIME = '2026-09-01T00:00:00Z';
const QUERY_TIME = '2026-11-10T12:00:00Z';
const QUARTER_HOUR_MS = 900_000;
const DAY_MS = 86_400_000;

// The 20 days from here include the autumn clock changes of Europe and America.
const FIRST_CYCLE_MS = Date.parse('2026-10-18T00:00:00Z');

const timeZones = fc.constantFrom(
  'America/Havana',
  'Europe/Rome',
  'Asia/Kathmandu',
  'Atlantic/Azores',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'America/St_Johns',
);
const days = fc
  .integer({ min: -2, max: 22 })
  .map((dayIndex) => new Date(FIRST_CYCLE_MS + dayIndex * DAY_MS).toISOString().slice(0, 10));
const cycleHistories = fc
  .uniqueArray(
    fc.record({
      slotIndex: fc.integer({ min: 0, max: 20 * 96 }),
      numberStep: fc.constantFrom(1, 1, 1, 3),
      overrides: fc.constantFrom({}, { minRinseTempC: 80 }, { aborted: true }, { programId: 'drain' }),
    }),
    { selector: ({ slotIndex }) => slotIndex, minLength: 2, maxLength: 60, size: 'max' },
  )
  .map((cycles) => {
    let cycleNumber = 0;
    return cycles
      .toSorted((first, second) => first.slotIndex - second.slotIndex)
      .map(({ slotIndex, numberStep, overrides }) =>
        buildCycle((cycleNumber += numberStep), FIRST_CYCLE_MS + slotIndex * QUARTER_HOUR_MS, overrides),
      );
  });

async function createMachine(owner, timeZone = 'Europe/Rome') {
  clock.setTime(PAIRING_TIME);
  const { machine } = await createPairedMachine({ owner, timeZone });
  clock.setTime(QUERY_TIME);
  return machine;
}

async function listAllCycles(owner, machine, query = '') {
  const cycles = [];
  let cursor = '';
  while (cursor !== null) {
    const { body } = await owner.get(
      `${machine.path}/cycles?limit=7&${query}${cursor && `&cursor=${cursor}`}`,
    );
    cycles.push(...body.items);
    cursor = body.nextCursor;
  }
  return cycles;
}

test('list, counts, statistics and CSV agree for any range and time zone', async () => {
  const owner = await createManager();
  const property = fc.asyncProperty(
    cycleHistories,
    timeZones,
    days,
    days,
    async (cycles, timeZone, ...bounds) => {
      const [from, to] = bounds.sort();
      const range = `from=${from}&to=${to}`;
      const machine = await createMachine(owner, timeZone);
      await insertCycles(machine, cycles);
      const isInRange = (day) => day >= from && day <= to;
      const expectedCount = cycles.filter(({ startedAt }) =>
        isInRange(new Date(startedAt).toLocaleDateString('sv', { timeZone })),
      ).length;

      const { dailyCycles } = (await owner.get(`${machine.path}/statistics?days=30`)).body;
      expect({
        list: (await listAllCycles(owner, machine, range)).length,
        counts: (await owner.get(`${machine.path}/cycle-counts?${range}`)).body.cycleCount,
        statistics: dailyCycles
          .filter(({ day }) => isInRange(day))
          .reduce((sum, { cycleCount }) => sum + cycleCount, 0),
        csv: parse((await owner.get(`${machine.path}/cycles.csv?${range}`)).body, {
          bom: true,
          columns: true,
        }).length,
      }).toEqual({
        list: expectedCount,
        counts: expectedCount,
        statistics: expectedCount,
        csv: expectedCount,
      });
    },
  );
  await fc.assert(property, PARAMETERS);
});

test('duplicated or reordered delivery gives the same records', async () => {
  const owner = await createManager();
  const deliveries = cycleHistories.chain((history) => {
    const cycles = history.slice(0, 12);
    const duplicatedCycles = [...cycles, ...cycles.slice(0, 4)];
    return fc.tuple(
      fc.constant(cycles),
      fc.shuffledSubarray(duplicatedCycles, { minLength: duplicatedCycles.length }),
    );
  });
  async function readRecords(machine) {
    const cycles = await listAllCycles(owner, machine);
    const { body: counts } = await owner.get(`${machine.path}/cycle-counts`);
    return { counts, cycles: cycles.map(({ id, machineId, ...cycle }) => cycle) };
  }

  const property = fc.asyncProperty(deliveries, async ([cycles, shuffledCycles]) => {
    const [orderedMachine, shuffledMachine] = [await createMachine(owner), await createMachine(owner)];
    await insertCycles(orderedMachine, cycles);
    for (const cycle of shuffledCycles) await shuffledMachine.publish('cycles', cycle);
    expect(await readRecords(shuffledMachine)).toEqual(await readRecords(orderedMachine));
  });
  await fc.assert(property, PARAMETERS);
});
