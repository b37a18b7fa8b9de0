import type { CycleOverrides } from '../../control/control-schemas';
import { stepMachine } from './advance-machine';
import { endCycle, startCycle } from './cycles';
import type { MachineState } from './machine-state';
import type { CycleMessage, TemperatureSample } from './messages';
import { STANDARD_PROGRAM_ID } from './programs';
import { roundTo } from './round-to';
import { resetTemperatures } from './thermal-model';

const DEFAULT_LOAD_FILL_PCT = 80;

function getShiftK(simulatedC: number | null, overrideC: number | null | undefined): number {
  return simulatedC === null || typeof overrideC !== 'number' ? 0 : overrideC - simulatedC;
}

/** Shifts each curve so that it agrees with its overridden minimum. */
function shiftSamples(record: CycleMessage, overrides: CycleOverrides): TemperatureSample[] {
  const washShiftK = getShiftK(record.minWashTempC, overrides.minWashTempC);
  const rinseShiftK = getShiftK(record.minRinseTempC, overrides.minRinseTempC);
  return record.tempSamples.map(({ t, wash, rinse }) => ({
    t,
    wash: roundTo(wash + washShiftK, 2),
    rinse: roundTo(rinse + rinseShiftK, 2),
  }));
}

/**
 * Runs a whole cycle at once on a copy of `state` and returns its record.
 * The copy shares `state.totalizer`, so the cycle is counted and nothing else changes.
 */
export function simulateCycle(state: MachineState, overrides: CycleOverrides, nowMs: number): CycleMessage {
  const {
    programId = STANDARD_PROGRAM_ID,
    startedAt,
    aborted,
    missingCycleCount = 0,
    ...readings
  } = overrides;
  const copy: MachineState = { ...state, cycle: null, idleSec: 0 };
  copy.totalizer.totalCycles += missingCycleCount;
  resetTemperatures(copy);
  const cycle = startCycle(copy, {
    programId,
    loadFillPct: readings.loadFillPct ?? DEFAULT_LOAD_FILL_PCT,
    startedAtMs: startedAt === undefined ? nowMs : Date.parse(startedAt),
  });
  const endSec = aborted ? cycle.program.durationSec / 3 : cycle.program.durationSec;
  while (cycle.elapsedSec < endSec) stepMachine(copy);
  const record = endCycle(copy, cycle, Infinity);
  return { ...record, ...readings, tempSamples: shiftSamples(record, overrides) };
}
