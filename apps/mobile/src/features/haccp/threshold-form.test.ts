import { createThresholdFormSchema } from './threshold-form';

const THRESHOLDS = { minWashTempC: 55, minRinseTempC: 82 };
const VALUES = { minWashTempC: '55', minRinseTempC: '82', reason: 'Local rule' };

test('accepts a decimal comma', () => {
  const edit = createThresholdFormSchema(THRESHOLDS, 'celsius').parse({ ...VALUES, minRinseTempC: ' 82,5 ' });

  expect(edit.minRinseTempC).toBe(82.5);
});

test('converts Fahrenheit to Celsius', () => {
  const schema = createThresholdFormSchema(THRESHOLDS, 'fahrenheit');

  const edit = schema.parse({ ...VALUES, minWashTempC: '150.8', minRinseTempC: '180' });

  expect(edit).toMatchObject({ minWashTempC: 66, minRinseTempC: 82.22 });
});

test('keeps the exact value of an unedited limit', () => {
  const schema = createThresholdFormSchema({ ...THRESHOLDS, minRinseTempC: 82.22 }, 'celsius');

  const edit = schema.parse({ ...VALUES, minWashTempC: '60', minRinseTempC: '82.2' });

  expect(edit.minRinseTempC).toBe(82.22);
});

test.each([
  ['', 'Enter a value between 40 and 95\u00a0°C.'],
  ['8,2,5', 'Enter a value between 40 and 95\u00a0°C.'],
  ['95.1', 'Enter a value between 40 and 95\u00a0°C.'],
  ['82.55', 'Use at most one decimal.'],
  ['82', 'These limits already apply. Change at least one.'],
])('refuses the rinse limit "%s"', (text, expectedMessage) => {
  const result = createThresholdFormSchema(THRESHOLDS, 'celsius').safeParse({
    ...VALUES,
    minRinseTempC: text,
  });

  expect(result.error?.issues).toMatchObject([{ path: ['minRinseTempC'], message: expectedMessage }]);
});
