import { expect, test } from 'vitest';
import { estimateDaysLeft } from './chemical-rules';

test.each([
  ['steady use', [80, 70, 60, 50], 5],
  ['a refill', [30, 10, 100, 80, 60], 4],
  ['sensor noise', [52, 48, 51, 46, 49, 42], 21],
  ['under three days', [80, 70, 60], null],
  ['no use', [80, 80, 80, 80], null],
])('with %s, the daily levels %j give %s days', (_name, levels, expectedDays) => {
  const samples = levels.map((levelPct, index) => ({ timeMs: index * 86_400_000, levelPct }));
  expect(estimateDaysLeft(samples, levels.at(-1))).toBe(expectedDays);
});
