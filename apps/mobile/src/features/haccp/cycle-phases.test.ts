import { getPhaseReading, type JudgedCycle } from './cycle-phases';

function createCycle(overrides: Partial<JudgedCycle>): JudgedCycle {
  const thresholds = { minWashTempC: 55, minRinseTempC: 82 };
  return { minWashTempC: 58, minRinseTempC: 84, thresholds, failureReasons: [], ...overrides };
}

test('keeps a minimum just below the limit visibly below it', () => {
  const cycle = createCycle({ minRinseTempC: 81.96, failureReasons: ['rinseTooCold'] });

  expect(getPhaseReading(cycle, 'rinse', 'celsius')).toMatchObject({
    minimumText: '81.9',
    failureText: 'Rinse was 0.1\u00a0°C too cold',
  });
});

test('states the deficit as a temperature difference in Fahrenheit', () => {
  const cycle = createCycle({ minRinseTempC: 80, failureReasons: ['rinseTooCold'] });

  expect(getPhaseReading(cycle, 'rinse', 'fahrenheit').failureText).toBe('Rinse was 3.6\u00a0°F too cold');
});

test('shows a dash and the reason for an implausible minimum', () => {
  const cycle = createCycle({ minWashTempC: -327.68, failureReasons: ['washImplausible'] });

  expect(getPhaseReading(cycle, 'wash', 'celsius')).toMatchObject({
    minimumText: '–',
    failureText: 'The wash sensor gave an impossible reading',
  });
});

test('does not mark the wash when only the rinse failed', () => {
  const cycle = createCycle({ minRinseTempC: 80, failureReasons: ['rinseTooCold'] });

  expect(getPhaseReading(cycle, 'wash', 'celsius').failureText).toBeNull();
});
