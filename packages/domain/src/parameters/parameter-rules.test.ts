import { expect, test } from 'vitest';
import { getHaccpLimit, isValueInRange } from './parameter-rules';

const TANK = { code: 'P01', unit: '°C', min: 50, max: 70, haccpPhase: 'wash' };
const RINSE = { code: 'P02', unit: '°C', haccpPhase: 'rinse' };
const UNDECLARED = { code: 'P03', unit: '°C' };
const GLASS_THRESHOLDS = { minWashTempC: 55, minRinseTempC: 63 };

test.each([
  [49.9, false],
  [50, true],
  [70, true],
  [70.1, false],
])('%d is in [50, 70]: %s', (value, expected) => {
  expect(isValueInRange(TANK, value)).toBe(expected);
});

test('a rinse setting has the limit 82 under a lower threshold', () => {
  expect(getHaccpLimit(RINSE, [RINSE], GLASS_THRESHOLDS)).toBe(82);
});

test('a rinse setting follows a threshold above 82', () => {
  expect(getHaccpLimit(RINSE, [RINSE], { minWashTempC: 55, minRinseTempC: 85 })).toBe(85);
});

test('a wash setting follows the wash threshold', () => {
  expect(getHaccpLimit(TANK, [TANK], GLASS_THRESHOLDS)).toBe(55);
});

test('without any declared phase, every temperature is a rinse setting', () => {
  expect(getHaccpLimit(UNDECLARED, [UNDECLARED], GLASS_THRESHOLDS)).toBe(82);
});

test('beside a declared phase, an undeclared temperature has no limit', () => {
  expect(getHaccpLimit(UNDECLARED, [RINSE, UNDECLARED], GLASS_THRESHOLDS)).toBeNull();
});
