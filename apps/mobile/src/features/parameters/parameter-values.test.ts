import { addStep, formatRange, formatValue, parseInput } from './parameter-values';

const RINSE_TEMPERATURE = {
  code: 'P02',
  label: 'Rinse temperature',
  group: 'Temperatures',
  value: 85,
  unit: '°C',
  min: 65,
  max: 90,
  step: 0.5,
  editableBy: 'service',
} as const;

const DETERGENT = { ...RINSE_TEMPERATURE, code: 'P21', unit: 'ml/L', value: 2.5, min: 0, max: 6, step: 0.1 };

describe('parseInput', () => {
  test.each(['82,5', '82.5', ' 82,5 '])('parses "%s" as 82.5', (text) => {
    expect(parseInput(RINSE_TEMPERATURE, text, 'celsius')).toEqual({ value: 82.5 });
  });

  test.each(['', '8,2,5', 'hot'])('rejects "%s" as not a number', (text) => {
    expect(parseInput(RINSE_TEMPERATURE, text, 'celsius')).toEqual({
      error: 'Enter a number between 65 and 90\u00a0°C.',
    });
  });

  test('states the range in Fahrenheit for a value just above the maximum', () => {
    expect(parseInput(RINSE_TEMPERATURE, '194.1', 'fahrenheit')).toEqual({
      error: 'Enter a value between 149 and 194\u00a0°F.',
    });
  });

  test.each([
    ['149', 65],
    ['180', 82],
    ['194', 90],
  ])('converts %s °F to the nearest step, %s °C', (text, expectedValue) => {
    expect(parseInput(RINSE_TEMPERATURE, text, 'fahrenheit')).toEqual({ value: expectedValue });
  });

  test('keeps a current value between two steps when its Fahrenheit text is unchanged', () => {
    expect(parseInput({ ...RINSE_TEMPERATURE, value: 82.2 }, '180', 'fahrenheit')).toEqual({ value: 82.2 });
  });

  test('does not convert a parameter that is not a temperature', () => {
    expect(parseInput(DETERGENT, '3', 'fahrenheit')).toEqual({ value: 3 });
  });
});

describe('addStep', () => {
  test('leaves no binary rounding error', () => {
    expect(addStep(DETERGENT, 0.2, 1)).toBe(0.3);
  });

  test('stops at the maximum', () => {
    expect(addStep(RINSE_TEMPERATURE, 89.8, 1)).toBe(90);
  });
});

test('formatValue adds no space to a value without a unit', () => {
  expect(formatValue({ unit: '' }, 1200, 'celsius')).toBe('1200');
});

test('formatRange separates a negative minimum with a word', () => {
  expect(formatRange({ ...DETERGENT, unit: 'K', min: -5, max: 5 }, 'celsius')).toBe('-5 to 5\u00a0K');
});
