import type { MachineUpdate } from '../../control/control-schemas';
import { advanceMachine } from './advance-machine';
import { processQueuedCommands } from './commands';
import { enforceInterlocks, startCycle } from './cycles';
import { getParameter, type MachineState, type Phase } from './machine-state';
import type { MachineStatus } from './messages';
import { PARAMETER_CODES } from './parameters';
import { STANDARD_PROGRAM_ID } from './programs';
import { resetTemperatures } from './thermal-model';

const COLD_TANK_TEMP_C = 41;
const COLD_BOILER_TEMP_C = 52;

/** Starts the Standard program and runs it through the first third of the phase with `status`. */
function enterPhase(state: MachineState, status: Phase['status'], nowMs: number): void {
  const cycle = startCycle(state, { programId: STANDARD_PROGRAM_ID, loadFillPct: 80, startedAtMs: nowMs });
  let startSec = 0;
  for (const phase of cycle.phases) {
    if (phase.status === status) advanceMachine(state, Math.floor((2 * startSec + phase.endSec) / 3), nowMs);
    startSec = phase.endSec;
  }
}

/** Discards a running cycle without a record. */
function enterStatus(state: MachineState, status: MachineStatus, nowMs: number): void {
  state.cycle = null;
  state.idleSec = status === 'standby' ? getParameter(state, PARAMETER_CODES.standbyDelay).value * 60 : 0;
  state.faults.criticalAlarm = status === 'alarm';
  resetTemperatures(state);
  if (status === 'heating') {
    state.tankTempC = COLD_TANK_TEMP_C;
    state.boilerTempC = COLD_BOILER_TEMP_C;
  }
  if (status === 'washing' || status === 'draining' || status === 'rinsing') enterPhase(state, status, nowMs);
}

export function applyUpdate(state: MachineState, update: MachineUpdate, nowMs: number): void {
  const { faults, status, alarms, parameterValues = {}, ...stateFields } = update;
  for (const [code, value] of Object.entries(parameterValues)) getParameter(state, code).value = value;
  if (status) enterStatus(state, status, nowMs);
  if (alarms) state.injectedAlarms = alarms;
  Object.assign(state, stateFields satisfies Partial<MachineState>);
  Object.assign(state.faults, faults);
  enforceInterlocks(state, nowMs);
  processQueuedCommands(state, nowMs);
}
