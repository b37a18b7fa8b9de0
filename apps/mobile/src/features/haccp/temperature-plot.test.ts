import type { TemperatureSample } from '@dishwasher/domain/haccp/cycle-schemas';
import { buildTemperaturePlot } from './temperature-plot';

const SAMPLES = [
  { t: 0, wash: 60, rinse: 70 },
  { t: 45, wash: null, rinse: 85 },
  { t: 60, wash: 59, rinse: 80.4 },
];

function buildPlot(tempSamples: TemperatureSample[]) {
  const thresholds = { minWashTempC: 55, minRinseTempC: 82 };
  const minimums = { minWashTempC: 59, minRinseTempC: 80 };
  return buildTemperaturePlot(
    { ...minimums, thresholds, failureReasons: ['rinseTooCold'], rinseStartSec: 45, tempSamples },
    'celsius',
  );
}

test.each([
  ['no sample', []],
  ['one sample', [{ t: 5, wash: 60, rinse: 84 }]],
  ['only null readings', SAMPLES.map(({ t }) => ({ t, wash: null, rinse: null }))],
])('has no plot for %s', (_description, samples) => {
  expect(buildPlot(samples)).toBeNull();
});

test('omits a null reading from its curve', () => {
  expect(buildPlot(SAMPLES)?.curves[0]?.points).toEqual([
    { timestamp: 0, value: 60 },
    { timestamp: 60, value: 59 },
  ]);
});

test('marks the failing point within the rinse phase, although the boiler was colder before it', () => {
  expect(buildPlot(SAMPLES)?.curves[1]?.failingPoint).toEqual({ timestamp: 60, value: 80 });
});
