import { expect, test } from 'vitest';
import { machineTimeSchema } from './reading-schemas';

test.each([
  '2026-06-30T22:30:00.000Z',
  '2026-06-30T22:30Z',
  '2026-07-01T00:30+02:00',
  '2026-07-01T00:30:00+0200',
  '2026-06-30T17:30:00-05',
  1_782_858_600_000,
])('parses the time %s', (time) => {
  expect(machineTimeSchema.parse(time)).toBe(1_782_858_600_000);
});

test('parses epoch milliseconds before 1970, which an unset clock east of UTC reports', () => {
  expect(machineTimeSchema.parse(-3_600_000)).toBe(-3_600_000);
});

test.each(['2026-06-30T22:30:00', '2026-06-30T22:30', '2026-06-30', '2026-02-30T22:30Z'])(
  'refuses the time %s',
  (time) => {
    expect(machineTimeSchema.safeParse(time).success).toBe(false);
  },
);
