import { expect, test } from 'vitest';
import { telemetryMessageSchema } from './message-schemas';

const TELEMETRY = { serial: 'S1', ts: 0, status: 'idle', alarms: [] };

test('an empty programId means no program', () => {
  expect(telemetryMessageSchema.parse({ ...TELEMETRY, programId: '' }).programId).toBeNull();
});

test.each([
  [{ standard: 7, quick: -1, eco: null }, { standard: 7 }],
  [null, {}],
])('the program counts %j keep only their known readings', (cyclesByProgram, expectedCounts) => {
  const { totalizer } = telemetryMessageSchema.parse({ ...TELEMETRY, totalizer: { cyclesByProgram } });
  expect(totalizer.cyclesByProgram).toEqual(expectedCounts);
});
