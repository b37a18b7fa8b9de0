import { getParameter, type MachineState, type Phase } from './machine-state';
import type { Program } from './messages';
import { PARAMETER_CODES } from './parameters';
import { PROFILES } from './profiles';

export const STANDARD_PROGRAM_ID = 'standard';
export const DRAIN_PROGRAM_ID = 'drain';

const DRAIN_PROGRAM_SEC = 90;

/** Returns the programs as the current parameter values define them. */
export function getPrograms(state: MachineState): Program[] {
  const getValue = (code: string): number => getParameter(state, code).value;
  const washTempC = getValue(PARAMETER_CODES.tankTemperature);
  const rinseTempC = getValue(PARAMETER_CODES.rinseTemperature);
  const drainAndRinseSec = getValue(PARAMETER_CODES.drainPause) + getValue(PARAMETER_CODES.rinseTime);
  const washPrograms = PROFILES[state.model].programs.map((definition) => ({
    id: definition.id,
    name: definition.name,
    durationSec: Math.round(getValue(definition.washTimeCode) + drainAndRinseSec),
    washTempC: washTempC + definition.temperatureOffsetK,
    rinseTempC: rinseTempC + definition.temperatureOffsetK,
    haccpExempt: false,
  }));
  const drainProgram = {
    id: DRAIN_PROGRAM_ID,
    name: 'Drain tank',
    durationSec: DRAIN_PROGRAM_SEC,
    washTempC,
    rinseTempC,
    haccpExempt: true,
  };
  return [...washPrograms, drainProgram];
}

export function findProgram(state: MachineState, programId: string): Program | undefined {
  return getPrograms(state).find((program) => program.id === programId);
}

export function getPhases(state: MachineState, program: Program): Phase[] {
  if (program.haccpExempt) return [{ status: 'draining', endSec: program.durationSec }];
  const rinseStartSec = Math.round(
    program.durationSec - getParameter(state, PARAMETER_CODES.rinseTime).value,
  );
  const drainStartSec = Math.round(rinseStartSec - getParameter(state, PARAMETER_CODES.drainPause).value);
  return [
    { status: 'washing', endSec: drainStartSec },
    { status: 'draining', endSec: rinseStartSec },
    { status: 'rinsing', endSec: program.durationSec },
  ];
}
