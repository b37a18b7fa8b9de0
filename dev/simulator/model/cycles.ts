import { getParameter, type MachineState, type RunningCycle } from './machine-state';
import { getCurrentPhase, hasCriticalAlarm } from './machine-status';
import type { CycleMessage } from './messages';
import { PARAMETER_CODES } from './parameters';
import { PROFILES } from './profiles';
import { findProgram, getPhases } from './programs';
import { roundTo } from './round-to';

const SAMPLE_INTERVAL_SEC = 6;

export interface CycleStart {
  programId: string;
  loadFillPct: number;
  startedAtMs: number;
}

function addSample(state: MachineState, cycle: RunningCycle): void {
  const [wash, rinse] = [roundTo(state.tankTempC, 1), roundTo(state.boilerTempC, 1)];
  cycle.tempSamples.push({ t: cycle.elapsedSec, wash, rinse });
}

/** Starts a cycle unconditionally. The caller checks the interlocks. */
export function startCycle(state: MachineState, start: CycleStart): RunningCycle {
  const program = findProgram(state, start.programId);
  if (!program) throw new Error(`model ${state.model} has no program with id ${start.programId}`);
  state.idleSec = 0;
  state.cycle = {
    program,
    phases: getPhases(state, program),
    startedAtMs: start.startedAtMs,
    elapsedSec: 0,
    loadFillPct: start.loadFillPct,
    minWashTempC: null,
    minRinseTempC: null,
    tempSamples: [],
  };
  addSample(state, state.cycle);
  return state.cycle;
}

/** Counts one second of `cycle`, and records the temperatures that the thermal model computed for it. */
export function recordCycleSecond(state: MachineState, cycle: RunningCycle): void {
  const { status, endSec } = getCurrentPhase(cycle);
  if (status === 'washing') {
    cycle.minWashTempC = Math.min(cycle.minWashTempC ?? Infinity, roundTo(state.tankTempC, 1));
  }
  if (status === 'rinsing') {
    cycle.minRinseTempC = Math.min(cycle.minRinseTempC ?? Infinity, roundTo(state.boilerTempC, 1));
  }
  cycle.elapsedSec += 1;
  if (cycle.elapsedSec % SAMPLE_INTERVAL_SEC === 0 || cycle.elapsedSec === endSec) addSample(state, cycle);
}

/** Returns the percentage of each canister that dosing `waterL` of fresh water uses. */
export function getChemicalUse(
  state: MachineState,
  waterL: number,
): Pick<MachineState, 'detergentPct' | 'rinseAidPct'> {
  const { detergentCanisterL, rinseAidCanisterL } = PROFILES[state.model];
  const getUsedL = (doseCode: string): number => (getParameter(state, doseCode).value * waterL) / 1000;
  return {
    detergentPct: (100 * getUsedL(PARAMETER_CODES.detergentDose)) / detergentCanisterL,
    rinseAidPct: (100 * getUsedL(PARAMETER_CODES.rinseAidDose)) / rinseAidCanisterL,
  };
}

function createCycleMessage(state: MachineState, cycle: RunningCycle, nowMs: number): CycleMessage {
  const { program, elapsedSec } = cycle;
  const profile = PROFILES[state.model];
  const washedFraction = program.haccpExempt ? 0 : elapsedSec / program.durationSec;
  const hasRinsed = cycle.minRinseTempC !== null;
  return {
    cycleNumber: state.totalizer.totalCycles + 1,
    programId: program.id,
    startedAt: new Date(cycle.startedAtMs).toISOString(),
    // A fast-forwarded cycle runs ahead of the clock, and a record must not end in the future.
    endedAt: new Date(Math.min(cycle.startedAtMs + elapsedSec * 1000, nowMs)).toISOString(),
    minWashTempC: cycle.minWashTempC,
    minRinseTempC: cycle.minRinseTempC,
    loadFillPct: program.haccpExempt ? null : cycle.loadFillPct,
    tempSamples: cycle.tempSamples,
    aborted: elapsedSec < program.durationSec,
    rinseStartSec: hasRinsed ? cycle.phases.find(({ status }) => status === 'draining')?.endSec : undefined,
    waterL: hasRinsed ? profile.waterPerCycleL : 0,
    energyKWh: roundTo(profile.energyPerCycleKWh * washedFraction, 3),
  };
}

/** Ends `cycle`, as aborted if it is incomplete, updates the counters and levels, and returns its record. */
export function endCycle(state: MachineState, cycle: RunningCycle, nowMs: number): CycleMessage {
  const message = createCycleMessage(state, cycle, nowMs);
  const { totalizer } = state;
  totalizer.totalCycles = message.cycleNumber;
  totalizer.cyclesByProgram[message.programId] = (totalizer.cyclesByProgram[message.programId] ?? 0) + 1;
  totalizer.waterL += message.waterL;
  totalizer.energyKWh += message.energyKWh;

  const chemicalUse = getChemicalUse(state, message.waterL);
  state.detergentPct = Math.max(0, state.detergentPct - chemicalUse.detergentPct);
  state.rinseAidPct = Math.max(0, state.rinseAidPct - chemicalUse.rinseAidPct);
  state.cycle = null;
  return message;
}

/** Ends the running cycle, if any, and buffers its record. */
export function stopCycle(state: MachineState, nowMs: number): void {
  if (state.cycle) state.unacknowledgedCycles.push(endCycle(state, state.cycle, nowMs));
}

export function enforceInterlocks(state: MachineState, nowMs: number): void {
  if (state.faults.doorOpen || hasCriticalAlarm(state)) stopCycle(state, nowMs);
}
