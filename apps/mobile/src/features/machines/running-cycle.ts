import { isCycleRunning } from '@dishwasher/domain/machines/machine-rules';
import type { Machine, Program } from '@dishwasher/domain/machines/machine-schemas';
import type { DisplayedStatus } from './status-appearance';

export interface TimeSpan {
  startMs: number;
  endMs: number;
}

export function getCurrentProgram({ programs, currentProgramId }: Machine): Program | undefined {
  return programs.find(({ id }) => id === currentProgramId);
}

/** Returns null unless a cycle is running, the data is current, and the machine reports its timing. */
export function getCycleSpan(machine: Machine, { status, isStale }: DisplayedStatus): TimeSpan | null {
  const program = getCurrentProgram(machine);
  if (isStale || !isCycleRunning(status) || machine.cycleEndsAt === null || program === undefined)
    return null;
  const endMs = Date.parse(machine.cycleEndsAt);
  return { startMs: endMs - program.durationSec * 1000, endMs };
}
