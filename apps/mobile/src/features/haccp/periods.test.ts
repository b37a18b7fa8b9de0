import { formatDayRange, getPeriodRange } from './periods';

test.each([
  ['today', { from: '2027-01-11', to: '2027-01-11' }],
  ['last7Days', { from: '2027-01-05', to: '2027-01-11' }],
  ['last30Days', { from: '2026-12-13', to: '2027-01-11' }],
  ['lastMonth', { from: '2026-12-01', to: '2026-12-31' }],
  ['all', {}],
] as const)('resolves the preset %s to its days', (preset, expectedRange) => {
  expect(getPeriodRange(preset, '2027-01-11')).toEqual(expectedRange);
});

test.each([
  ['2027-01-11', '2027-01-11', '11 Jan'],
  ['2027-01-05', '2027-01-11', '5 – 11 Jan'],
  ['2026-12-13', '2027-01-11', '13 Dec – 11 Jan'],
  ['2026-12-01', '2026-12-31', '1 – 31 Dec 2026'],
  ['2026-01-05', '2027-01-11', '5 Jan 2026 – 11 Jan'],
])('formats the range from %s to %s as "%s"', (from, to, expectedText) => {
  expect(formatDayRange({ from, to }, '2027-01-11')).toBe(expectedText);
});
