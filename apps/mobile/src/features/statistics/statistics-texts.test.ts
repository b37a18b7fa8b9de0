import { describeLoadHint, formatLoad, listProgramTotals } from './statistics-texts';

const HINT = { averageLoadPct: 52.4, targetLoadPct: 80, savings: null, lightestHours: null };

test('shows a load of 59.6% as below the limit of 60%', () => {
  expect(formatLoad(59.6)).toBe('59%');
});

test('states the savings and the lightest hours', () => {
  const savings = { cycleCount: 304, waterL: 730, energyKWh: 91 };

  expect(describeLoadHint({ ...HINT, savings, lightestHours: { fromHour: 9, toHour: 11 } })).toBe(
    'They were 52% full in the last 7 days. Filling them to 80% would save about 304 cycles, 730\u00a0L and ' +
      '91\u00a0kWh a week. Lightest loads: 09:00–11:00.',
  );
});

test('omits the consumption that the machine does not report', () => {
  const savings = { cycleCount: 12, waterL: null, energyKWh: null };

  expect(describeLoadHint({ ...HINT, savings })).toContain('save about 12 cycles a week.');
});

test('gives no estimate with too little data', () => {
  expect(describeLoadHint(HINT)).toBe(
    'They were 52% full in the last 7 days. Fill them to 80% to save water and energy.',
  );
});

test('sums the programs that the machine no longer lists', () => {
  const totals = listProgramTotals({ quick: 5, eco: 4, glass: 3 }, [{ id: 'quick', name: 'Quick' }]);

  expect(totals).toEqual([
    { programName: 'Other programs', cycleCount: 7 },
    { programName: 'Quick', cycleCount: 5 },
  ]);
});
