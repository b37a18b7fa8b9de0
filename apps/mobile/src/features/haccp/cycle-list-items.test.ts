import { buildCycleListItems } from './cycle-list-items';

test('groups cycles by the day at the site, not in UTC', () => {
  const cycles = [
    { id: 'c', startedAt: '2026-07-01T09:00:00+02:00', missingCountBefore: 0 },
    { id: 'b', startedAt: '2026-07-01T00:30:00+02:00', missingCountBefore: 0 },
    { id: 'a', startedAt: '2026-06-30T23:50:00+02:00', missingCountBefore: 0 },
  ];

  const keys = buildCycleListItems(cycles, true).map(({ key }) => key);

  expect(keys).toEqual(['2026-07-01', 'c', 'b', '2026-06-30', 'a']);
});

test('places a gap between the cycles around it', () => {
  const cycles = [
    { id: 'b', startedAt: '2026-07-01T10:00:00+02:00', missingCountBefore: 3 },
    { id: 'a', startedAt: '2026-07-01T09:00:00+02:00', missingCountBefore: 0 },
  ];

  const keys = buildCycleListItems(cycles, true).map(({ key }) => key);

  expect(keys).toEqual(['2026-07-01', 'b', 'gap-b', 'a']);
});
