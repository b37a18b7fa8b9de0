import { expect, test } from 'vitest';
import { getMaintenanceSchedule } from './maintenance-rules';

const INPUT = {
  intervalDays: 30,
  intervalCycles: 100,
  lastDoneOn: null,
  pairedOn: '2026-06-01',
  cycleCount: 0,
  today: '2026-06-30',
};

test.each([
  [{}, 'upcoming'],
  [{ today: '2026-07-01' }, 'due'],
  [{ today: '2026-07-02' }, 'overdue'],
  [{ cycleCount: 101 }, 'overdue'],
  [{ today: '2026-07-02', lastDoneOn: '2026-06-15' }, 'upcoming'],
  [{ intervalDays: null, intervalCycles: null }, 'unscheduled'],
])('with %j maintenance is %s', (overrides, expectedStatus) => {
  expect(getMaintenanceSchedule({ ...INPUT, ...overrides }).status).toBe(expectedStatus);
});
