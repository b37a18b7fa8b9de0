import { expect, test } from 'vitest';
import { applyUpdate } from './apply-update';
import { receiveCommand } from './commands';
import { createMachineState, getParameter } from './machine-state';
import { getStatus } from './machine-status';

const NOW_MS = Date.parse('2026-06-01T10:00:00Z');
const START_STANDARD = {
  commandId: 'c1',
  type: 'startProgram',
  payload: { programId: 'standard' },
  expiresAt: '2026-06-01T10:01:00Z',
  expiresInSec: 60,
};
const VALID_CHANGE = { code: 'P01', value: 62, expectedValue: 60 };

function createMachine(update = {}) {
  const state = createMachineState('S1', 'H-500');
  applyUpdate(state, update, NOW_MS);
  return state;
}

function createParameterCommand(changes) {
  return { ...START_STANDARD, type: 'setParameters', payload: { changes } };
}

test('starts the requested program', () => {
  const state = createMachine();

  receiveCommand(state, START_STANDARD, NOW_MS);

  expect(getStatus(state)).toBe('washing');
});

test.each([
  ['criticalAlarm', { faults: { criticalAlarm: true } }],
  ['machineBusy', { status: 'washing' }],
  ['doorOpen', { faults: { doorOpen: true } }],
  ['remoteStartDisabled', { remoteStartEnabled: false }],
  ['Lid sensor fault.', { faults: { rejectCommands: true }, rejectReason: 'Lid sensor fault.' }],
])('rejects a start with reason %s', (reason, update) => {
  const state = createMachine(update);

  receiveCommand(state, START_STANDARD, NOW_MS);

  expect(state.unacknowledgedResults).toEqual([{ commandId: 'c1', state: 'rejected', reason }]);
});

test('answers a repeated commandId with its stored result', () => {
  const state = createMachine();
  receiveCommand(state, START_STANDARD, NOW_MS);

  receiveCommand(state, START_STANDARD, NOW_MS);

  expect(state.unacknowledgedResults.map((result) => result.state)).toEqual(['accepted', 'accepted']);
});

test('rejects a command that arrives after expiresAt', () => {
  const state = createMachine();

  receiveCommand(state, START_STANDARD, NOW_MS + 60_000);

  expect(state.unacknowledgedResults).toMatchObject([{ state: 'rejected', reason: 'commandExpired' }]);
});

test('sends no result while it ignores commands', () => {
  const state = createMachine({ faults: { ignoreCommands: true } });

  receiveCommand(state, START_STANDARD, NOW_MS);

  expect(state.unacknowledgedResults).toEqual([]);
});

test('executes a held command at the time of its release', () => {
  const state = createMachine({ holdCommands: true });
  receiveCommand(state, START_STANDARD, NOW_MS);

  applyUpdate(state, { holdCommands: false }, NOW_MS + 5_000);

  expect(state.cycle.startedAtMs).toBe(NOW_MS + 5_000);
});

test('a stop records the running cycle as aborted', () => {
  const state = createMachine({ status: 'washing' });

  receiveCommand(state, { ...START_STANDARD, type: 'stopProgram', payload: {} }, NOW_MS);

  expect(state.unacknowledgedCycles).toMatchObject([{ aborted: true }]);
});

test('applies a valid parameter change', () => {
  const state = createMachine();

  receiveCommand(state, createParameterCommand([VALID_CHANGE]), NOW_MS);

  expect(getParameter(state, 'P01').value).toBe(62);
});

test.each([
  ['out of range', { code: 'P02', value: 95, expectedValue: 85 }],
  ['based on a stale value', { code: 'P02', value: 86, expectedValue: 84 }],
  ['for a read-only parameter', { code: 'P04', value: 105, expectedValue: 105 }],
  ['for an unknown parameter', { code: 'P99', value: 1, expectedValue: 0 }],
])('applies nothing of a batch with one change that is %s', (_, invalidChange) => {
  const state = createMachine();

  receiveCommand(state, createParameterCommand([VALID_CHANGE, invalidChange]), NOW_MS);

  expect(getParameter(state, 'P01').value).toBe(60);
});
