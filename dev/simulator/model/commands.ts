import { startCycle, stopCycle } from './cycles';
import { getParameter, type MachineState, type ReceivedCommand } from './machine-state';
import { getStartInterlock } from './machine-status';
import type { CommandMessage, CommandResultMessage, ParameterChange } from './messages';
import { findProgram } from './programs';

const STORED_RESULT_COUNT = 20;
const REMOTE_START_LOAD_FILL_PCT = 80;

/** Null means that the command was carried out. */
type RejectReason = string | null;

function startProgram(state: MachineState, programId: string, nowMs: number): RejectReason {
  if (!findProgram(state, programId)) return 'unknownProgram';
  const interlock = getStartInterlock(state);
  if (interlock) return interlock;
  if (!state.remoteStartEnabled) return 'remoteStartDisabled';
  startCycle(state, { programId, loadFillPct: REMOTE_START_LOAD_FILL_PCT, startedAtMs: nowMs });
  return null;
}

function stopProgram(state: MachineState, nowMs: number): RejectReason {
  if (!state.cycle) return 'notRunning';
  stopCycle(state, nowMs);
  return null;
}

function checkChange(state: MachineState, change: ParameterChange): RejectReason {
  const parameter = state.parameters.find(({ code }) => code === change.code);
  if (!parameter) return 'unknownParameter';
  if (parameter.editableBy !== 'service') return 'parameterReadOnly';
  if (change.value < parameter.min || change.value > parameter.max) return 'parameterOutOfRange';
  if (change.expectedValue !== parameter.value) return 'parameterConflict';
  return null;
}

function setParameters(state: MachineState, changes: ParameterChange[]): RejectReason {
  const reason = changes.map((change) => checkChange(state, change)).find(Boolean);
  if (reason) return reason;
  for (const change of changes) getParameter(state, change.code).value = change.value;
  return null;
}

function isExpired({ message, receivedAtMs }: ReceivedCommand, nowMs: number): boolean {
  return nowMs >= Math.min(Date.parse(message.expiresAt), receivedAtMs + message.expiresInSec * 1000);
}

function executeCommand(state: MachineState, command: ReceivedCommand, nowMs: number): RejectReason {
  if (isExpired(command, nowMs)) return 'commandExpired';
  if (state.faults.rejectCommands) return state.rejectReason;
  const { message } = command;
  switch (message.type) {
    case 'startProgram':
      return startProgram(state, message.payload.programId, nowMs);
    case 'stopProgram':
      return stopProgram(state, nowMs);
    case 'setParameters':
      return setParameters(state, message.payload.changes);
  }
}

function answerCommand(state: MachineState, command: ReceivedCommand, nowMs: number): CommandResultMessage {
  const { commandId } = command.message;
  const storedResult = state.storedResults.find((result) => result.commandId === commandId);
  if (storedResult) return storedResult;

  const reason = executeCommand(state, command, nowMs);
  const result: CommandResultMessage =
    reason === null ? { commandId, state: 'accepted' } : { commandId, state: 'rejected', reason };
  state.storedResults = [...state.storedResults, result].slice(-STORED_RESULT_COUNT);
  return result;
}

/** Executes the queued commands and buffers their results, unless `holdCommands` is set. */
export function processQueuedCommands(state: MachineState, nowMs: number): void {
  if (state.holdCommands) return;
  for (const command of state.queuedCommands.splice(0)) {
    state.unacknowledgedResults.push(answerCommand(state, command, nowMs));
  }
}

export function receiveCommand(state: MachineState, message: CommandMessage, nowMs: number): void {
  if (state.faults.ignoreCommands) return;
  state.queuedCommands.push({ message, receivedAtMs: nowMs });
  processQueuedCommands(state, nowMs);
}
