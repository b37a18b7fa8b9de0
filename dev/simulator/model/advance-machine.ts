import { recordCycleSecond, stopCycle } from './cycles';
import type { MachineState } from './machine-state';
import { stepTemperatures } from './thermal-model';

/** Every cycle has ended and every temperature has settled by then, so later seconds are only counted. */
const MAX_STEP_COUNT = 6 * 3600;

/** Advances the physical state by one second, and leaves a completed cycle for the caller to end. */
export function stepMachine(state: MachineState): void {
  state.totalizer.hoursOn += 1 / 3600;
  stepTemperatures(state);
  if (state.cycle) recordCycleSecond(state, state.cycle);
  else state.idleSec += 1;
}

/** Simulates the `seconds` that end at `nowMs`. */
export function advanceMachine(state: MachineState, seconds: number, nowMs: number): void {
  const stepCount = Math.min(seconds, MAX_STEP_COUNT);
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
    stepMachine(state);
    if (state.cycle && state.cycle.elapsedSec === state.cycle.program.durationSec) stopCycle(state, nowMs);
  }
  state.totalizer.hoursOn += (seconds - stepCount) / 3600;
}
