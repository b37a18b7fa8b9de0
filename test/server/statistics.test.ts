import { expect, test } from 'vitest';
import { createPairedMachine, insertCycles } from '../support/machines';
import { buildCycle } from '../support/messages';
import { clock } from '../support/test-server';

const TOTALIZER = {
  totalCycles: 1000,
  cyclesByProgram: { standard: 1000 },
  waterL: 2500,
  energyKWh: 300,
  hoursOn: 90,
};

function buildCycles(cycleCount, firstStart, overrides) {
  return Array.from({ length: cycleCount }, (_, index) =>
    buildCycle(index, Date.parse(firstStart) + index * 60_000, overrides),
  );
}

async function getStatistics({ cycles = [], totalizers = [], days = 7 }) {
  const { owner, machine } = await createPairedMachine();
  clock.setTime('2026-07-20T10:00:00Z');
  await insertCycles(machine, cycles);
  for (const totalizer of totalizers) await machine.publishTelemetry({ totalizer });
  return (await owner.get(`${machine.path}/statistics?days=${days}`)).body;
}

test('has no averages without cycles', async () => {
  expect(await getStatistics({})).toMatchObject({
    cycleCount: 0,
    averageLoadPct: null,
    waterPerCycleL: null,
    loadHint: null,
    totalizer: null,
  });
});

test.each([7, 30, 90])('has one entry for each of %i days', async (days) => {
  expect((await getStatistics({ days })).dailyCycles).toHaveLength(days);
});

test('refuses another period', async () => {
  expect((await getStatistics({ days: 8 })).details.fields).toMatchObject([{ field: 'days' }]);
});

test('counts cycles per program', async () => {
  const cycles = [
    ...buildCycles(2, '2026-07-19T08:00Z', {}),
    ...buildCycles(1, '2026-07-20T08:00Z', { programId: 'drain' }),
  ];
  expect((await getStatistics({ cycles })).programCycles).toEqual([
    { programName: 'Standard', cycleCount: 2 },
    { programName: 'Drain', cycleCount: 1 },
  ]);
});

test('the average load ignores unknown fills', async () => {
  const cycles = [
    ...buildCycles(1, '2026-07-19T08:00Z', { loadFillPct: 70 }),
    ...buildCycles(1, '2026-07-20T08:00Z', { loadFillPct: null }),
  ];
  expect((await getStatistics({ cycles })).averageLoadPct).toBe(70);
});

test('the load hint gives the savings and the lightest hours at the site', async () => {
  const consumption = { waterL: 3, energyKWh: 0.5 };
  const cycles = [
    ...buildCycles(20, '2026-07-19T13:00Z', { ...consumption, loadFillPct: 20 }),
    ...buildCycles(20, '2026-07-19T18:00Z', { ...consumption, loadFillPct: 60 }),
  ];
  expect((await getStatistics({ cycles })).loadHint).toEqual({
    averageLoadPct: 40,
    targetLoadPct: 80,
    savings: { cycleCount: 20, waterL: 60, energyKWh: 10 },
    lightestHours: { fromHour: 15, toHour: 17 },
  });
});

test('the load hint uses 7 days in any period', async () => {
  const cycles = [
    ...buildCycles(30, '2026-07-13T08:00Z', { loadFillPct: 10 }),
    ...buildCycles(1, '2026-07-14T08:00Z', { loadFillPct: 90 }),
  ];
  expect((await getStatistics({ cycles, days: 30 })).loadHint).toBeNull();
});

test('a message without a totalizer keeps the stored one', async () => {
  expect((await getStatistics({ totalizers: [TOTALIZER, undefined] })).totalizer).toMatchObject(TOTALIZER);
});

test('a counter reset gives no negative consumption', async () => {
  const statistics = await getStatistics({
    totalizers: [TOTALIZER, { ...TOTALIZER, totalCycles: 2, waterL: 5, energyKWh: 1 }],
  });
  expect(statistics).toMatchObject({ waterPerCycleL: 2.5, energyPerCycleKWh: 0.5 });
});
