import { type CycleStart, startCycle } from './cycles';
import type { MachineState } from './machine-state';
import { getStartInterlock } from './machine-status';

export function startAtPanel(state: MachineState, start: CycleStart): void {
  const interlock = getStartInterlock(state);
  if (interlock) throw new Error(`machine ${state.serial} cannot start ${start.programId}: ${interlock}`);
  startCycle(state, start);
}
