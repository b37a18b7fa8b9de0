import { expect, test } from 'vitest';
import { getLoadHint } from './load-rules';

const CONSUMPTION = { waterPerCycleL: 2, energyPerCycleKWh: null };

test('gives no hint at exactly 60%', () => {
  expect(getLoadHint([{ hour: 9, cycleCount: 100, loadSumPct: 6000 }], CONSUMPTION)).toBeNull();
});

test('gives a hint just below 60%', () => {
  expect(getLoadHint([{ hour: 9, cycleCount: 100, loadSumPct: 5999 }], CONSUMPTION).savings).toEqual({
    cycleCount: 25,
    waterL: 50,
    energyKWh: null,
  });
});

test('hides the estimates under 20 cycles', () => {
  expect(getLoadHint([{ hour: 9, cycleCount: 19, loadSumPct: 190 }], CONSUMPTION)).toMatchObject({
    savings: null,
    lightestHours: null,
  });
});
