import { expect, test } from 'vitest';
import { advanceMachine } from './advance-machine';
import { applyUpdate } from './apply-update';
import { createMachineState } from './machine-state';
import { getActiveAlarms, getStatus } from './machine-status';
import { startAtPanel } from './start-at-panel';

const START_MS = Date.parse('2026-06-01T10:00:00Z');

function createRunningMachine({ model = 'H-500', programId = 'standard', update = {} } = {}) {
  const state = createMachineState('S1', model);
  applyUpdate(state, update, START_MS);
  startAtPanel(state, { programId, loadFillPct: 100, startedAtMs: START_MS });
  return state;
}

function advanceSeconds(state, seconds) {
  advanceMachine(state, seconds, START_MS + seconds * 1000);
}

test.each([
  [101, 'washing'],
  [102, 'draining'],
  [108, 'rinsing'],
  [120, 'idle'],
])('%i seconds into Standard the status is %s', (seconds, expectedStatus) => {
  const state = createRunningMachine();

  advanceSeconds(state, seconds);

  expect(getStatus(state)).toBe(expectedStatus);
});

test('buffers one record for a completed cycle', () => {
  const state = createRunningMachine();

  advanceSeconds(state, 600);

  expect(state.unacknowledgedCycles).toMatchObject([
    { cycleNumber: 1, endedAt: '2026-06-01T10:02:00.000Z', rinseStartSec: 108, aborted: false },
  ]);
});

test('adds a completed cycle to the totalizer', () => {
  const state = createRunningMachine();

  advanceSeconds(state, 120);

  expect(state.totalizer).toMatchObject({
    totalCycles: 1,
    cyclesByProgram: { standard: 1 },
    waterL: 2.8,
    energyKWh: 0.3,
  });
});

test.each([
  ['H-500', 82],
  ['U-300', 82],
  ['G-200', 63],
])('%s washes a full rack at 55 °C or more and rinses it at %i °C or more', (model, rinseThresholdC) => {
  const state = createRunningMachine({ model, programId: 'quick' });

  advanceSeconds(state, 120);

  expect(state.unacknowledgedCycles[0].minWashTempC).toBeGreaterThanOrEqual(55);
  expect(state.unacknowledgedCycles[0].minRinseTempC).toBeGreaterThanOrEqual(rinseThresholdC);
});

test.each([
  ['the cold rinse fault', { faults: { coldRinse: true } }],
  ['a rinse set point of 78 °C', { parameterValues: { P02: 78 } }],
])('%s keeps the rinse below 82 °C', (_, update) => {
  const state = createRunningMachine({ programId: 'intensive', update });

  advanceSeconds(state, 240);

  expect(state.unacknowledgedCycles[0].minRinseTempC).toBeLessThan(82);
});

test.each(['doorOpen', 'criticalAlarm'])('the %s fault aborts a running cycle', (fault) => {
  const state = createRunningMachine();
  advanceSeconds(state, 30);

  applyUpdate(state, { faults: { [fault]: true } }, START_MS + 30_000);

  expect(state.unacknowledgedCycles).toMatchObject([{ aborted: true, minRinseTempC: null }]);
});

test('the drain program reports no temperatures and no load', () => {
  const state = createRunningMachine({ programId: 'drain' });

  advanceSeconds(state, 90);

  expect(state.unacknowledgedCycles).toMatchObject([
    { aborted: false, minWashTempC: null, minRinseTempC: null, loadFillPct: null },
  ]);
});

test('raises a warning when a cycle uses the last detergent', () => {
  const state = createRunningMachine({ update: { detergentPct: 0.01 } });

  advanceSeconds(state, 120);

  expect(getActiveAlarms(state)).toEqual([{ code: 'W31', severity: 'warning' }]);
});

test('enters standby after 30 idle minutes', () => {
  const state = createMachineState('S1', 'H-500');

  advanceSeconds(state, 1800);

  expect(getStatus(state)).toBe('standby');
});

test('a cold machine heats up and becomes idle', () => {
  const state = createMachineState('S1', 'G-200');
  applyUpdate(state, { status: 'heating' }, START_MS);

  advanceSeconds(state, 600);

  expect(getStatus(state)).toBe('idle');
});

test.each(['idle', 'standby', 'heating', 'washing', 'draining', 'rinsing', 'alarm'])(
  'an update puts a running machine into status %s',
  (status) => {
    const state = createRunningMachine();

    applyUpdate(state, { status }, START_MS);

    expect(getStatus(state)).toBe(status);
  },
);
