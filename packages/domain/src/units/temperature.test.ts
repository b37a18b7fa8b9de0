import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getDisplayMinimum, getDisplayTemperature } from './temperature';

test.each([
  [81.96, 'celsius', 81.9],
  [81.99, 'fahrenheit', 179.5],
  [82, 'fahrenheit', 179.6],
  [82.1, 'celsius', 82.1],
])('shows a minimum of %d in %s as %d', (minimumC, unit, expected) => {
  expect(getDisplayMinimum(minimumC, 82, unit)).toBe(expected);
});

test('a displayed minimum is below the displayed limit exactly when the cycle fails', () => {
  const limits = fc.integer({ min: 4000, max: 9500 });
  const property = fc.property(
    limits,
    fc.integer({ min: -20, max: 20 }),
    fc.constantFrom('celsius', 'fahrenheit'),
    (limitHundredths, offsetHundredths, unit) => {
      const [limitC, minimumC] = [limitHundredths / 100, (limitHundredths + offsetHundredths) / 100];
      expect(getDisplayMinimum(minimumC, limitC, unit) < getDisplayTemperature(limitC, unit)).toBe(
        offsetHundredths < 0,
      );
    },
  );
  fc.assert(property, { seed: 1, numRuns: 2000 });
});
