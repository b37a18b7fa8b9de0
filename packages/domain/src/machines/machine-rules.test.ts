import { expect, test } from 'vitest';
import { getAttentionReasons } from './machine-rules';

const MACHINE = {
  status: 'offline',
  activeAlarms: [],
  today: { uncorrectedCount: 0 },
  maintenance: { status: 'due' },
};

test.each([
  [{}, []],
  [{ activeAlarms: [{ code: 'I02', severity: 'info' }] }, []],
  [{ activeAlarms: [{ code: 'W05', severity: 'warning' }] }, ['alarm']],
  [{ today: { uncorrectedCount: 1 } }, ['failedCycle']],
  [{ maintenance: { status: 'overdue' } }, ['maintenanceOverdue']],
])('an offline machine with %j needs attention for %j', (overrides, expectedReasons) => {
  expect(getAttentionReasons({ ...MACHINE, ...overrides })).toEqual(expectedReasons);
});
