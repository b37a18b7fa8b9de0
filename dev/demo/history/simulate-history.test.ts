import { expect, test } from 'vitest';
import { historySchema } from '../../control/control-schemas';
import { createMachineState } from '../../simulator/model/machine-state';
import { simulateHistory } from './simulate-history';

const NOW_MS = Date.parse('2026-06-10T12:30:00Z');

function simulateWeek(request = {}, model = 'H-500') {
  const options = historySchema.parse({ dayCount: 7, ...request });
  return simulateHistory(createMachineState('S1', model), { ...options, timeZone: 'UTC', nowMs: NOW_MS });
}

test('no cycle starts before the previous one has ended', () => {
  const { cycles } = simulateWeek();

  const overlaps = cycles.slice(1).filter((cycle, index) => cycle.startedAt < cycles[index].endedAt);

  expect(overlaps).toEqual([]);
});

test('the history ends before the current time', () => {
  const { cycles } = simulateWeek();

  expect(Date.parse(cycles.at(-1).endedAt)).toBeLessThan(NOW_MS);
});

test('endsInPeak gives cycles in the hours before 04:00', () => {
  const options = historySchema.parse({ dayCount: 1, endsInPeak: true });
  const nowMs = Date.parse('2026-06-10T04:00:00Z');

  const { cycles } = simulateHistory(createMachineState('S1', 'H-500'), {
    ...options,
    timeZone: 'UTC',
    nowMs,
  });

  expect(cycles.length).toBeGreaterThan(20);
});

test.each([
  ['H-500', 82],
  ['U-300', 82],
  ['G-200', 63],
])('exactly failureCount cycles of %s miss a threshold', (model, rinseThresholdC) => {
  const { cycles } = simulateWeek({ failureCount: 4 }, model);

  const washCycles = cycles.filter((cycle) => cycle.programId !== 'drain');

  expect(
    washCycles.filter((cycle) => cycle.minWashTempC < 55 || cycle.minRinseTempC < rinseThresholdC),
  ).toHaveLength(4);
});

test('a gap omits 7 cycle numbers', () => {
  const { cycles } = simulateWeek({ hasGap: true });

  expect(cycles.at(-1).cycleNumber - cycles.length).toBe(7);
});

test('an underloaded machine has a mean load fill below 60%', () => {
  const { cycles } = simulateWeek({ isUnderloaded: true });

  const fills = cycles.map((cycle) => cycle.loadFillPct).filter((fill) => fill !== null);

  expect(fills.reduce((sum, fill) => sum + fill) / fills.length).toBeLessThan(60);
});

test('the chemical history ends at the current levels', () => {
  const { chemicalLevels } = simulateWeek();

  expect(chemicalLevels.at(-1)).toMatchObject({ detergentPct: 72, rinseAidPct: 64 });
});

test('returns pastAlarmCount alarms', () => {
  const { alarms } = simulateWeek({ pastAlarmCount: 8 });

  expect(alarms).toHaveLength(8);
});
