import { describeSchedule } from './maintenance-appearance';

test.each([
  ['upcoming', 24, 9000, 'Next due in 24 days'],
  ['upcoming', 24, 120, 'Next due in 120 cycles'],
  ['upcoming', null, 9000, 'Next due in 9,000 cycles'],
  ['due', 0, 9000, 'Due now'],
  ['overdue', -1, 9000, 'Overdue by 1 day'],
  ['overdue', 24, -30, 'Overdue by 30 cycles'],
  ['unscheduled', null, null, 'No schedule set'],
] as const)(
  'describes status %s with %s days and %s cycles remaining as "%s"',
  (status, remainingDays, remainingCycles, expectedText) => {
    const schedule = { status, remainingDays, remainingCycles, lastDoneOn: null, dueOn: null };

    expect(describeSchedule(schedule)).toBe(expectedText);
  },
);
