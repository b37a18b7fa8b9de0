import type { MachineState, RunningCycle } from './machine-state';
import { getActiveAlarms, getCurrentPhase, getStatus } from './machine-status';
import type { ConfigurationMessage, TelemetryMessage } from './messages';
import { getPrograms } from './programs';
import { roundTo } from './round-to';

function getCycleProgress(
  cycle: RunningCycle,
  nowMs: number,
): Pick<TelemetryMessage, 'programId' | 'phaseEndsAt' | 'cycleEndsAt'> {
  const getEndTime = (endSec: number): string =>
    new Date(nowMs + (endSec - cycle.elapsedSec) * 1000).toISOString();
  return {
    programId: cycle.program.id,
    phaseEndsAt: getEndTime(getCurrentPhase(cycle).endSec),
    cycleEndsAt: getEndTime(cycle.program.durationSec),
  };
}

export function createTelemetry(state: MachineState, nowMs: number): TelemetryMessage {
  const { totalizer } = state;
  return {
    serial: state.serial,
    ts: new Date(nowMs).toISOString(),
    status: getStatus(state),
    tankTempC: roundTo(state.tankTempC, 1),
    rinseTempC: roundTo(state.boilerTempC, 1),
    detergentPct: roundTo(state.detergentPct, 1),
    rinseAidPct: roundTo(state.rinseAidPct, 1),
    alarms: getActiveAlarms(state),
    ...(state.cycle && getCycleProgress(state.cycle, nowMs)),
    doorClosed: !state.faults.doorOpen,
    remoteStartEnabled: state.remoteStartEnabled,
    totalizer: {
      ...totalizer,
      waterL: roundTo(totalizer.waterL, 1),
      energyKWh: roundTo(totalizer.energyKWh, 2),
      hoursOn: roundTo(totalizer.hoursOn, 2),
    },
  };
}

export function createConfiguration(state: MachineState): ConfigurationMessage {
  return {
    firmwareVersion: state.firmwareVersion,
    programs: getPrograms(state),
    parameters: state.parameters,
  };
}
