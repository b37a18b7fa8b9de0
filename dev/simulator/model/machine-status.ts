import { getParameter, type MachineState, type Phase, type RunningCycle } from './machine-state';
import type { ActiveAlarm, MachineStatus } from './messages';
import { PARAMETER_CODES } from './parameters';

const BOILER_ALARM: ActiveAlarm = { code: 'E12', severity: 'critical' };
const DETERGENT_ALARM: ActiveAlarm = { code: 'W31', severity: 'warning' };
const RINSE_AID_ALARM: ActiveAlarm = { code: 'W32', severity: 'warning' };

/** The machine reports `heating` while the tank is further than this below its set point. */
const READY_TOLERANCE_K = 5;

export function getActiveAlarms(state: MachineState): ActiveAlarm[] {
  const alarms = [...state.injectedAlarms];
  if (state.faults.criticalAlarm) alarms.push(BOILER_ALARM);
  if (state.detergentPct === 0) alarms.push(DETERGENT_ALARM);
  if (state.rinseAidPct === 0) alarms.push(RINSE_AID_ALARM);
  return [...new Map(alarms.map((alarm) => [alarm.code, alarm])).values()];
}

export function hasCriticalAlarm(state: MachineState): boolean {
  return getActiveAlarms(state).some((alarm) => alarm.severity === 'critical');
}

export function getCurrentPhase(cycle: RunningCycle): Phase {
  const phase = cycle.phases.find(({ endSec }) => cycle.elapsedSec < endSec);
  if (!phase) throw new Error(`elapsedSec ${cycle.elapsedSec} is past the end of ${cycle.program.id}`);
  return phase;
}

export function isInStandby(state: MachineState): boolean {
  return state.idleSec >= getParameter(state, PARAMETER_CODES.standbyDelay).value * 60;
}

export function getStatus(state: MachineState): MachineStatus {
  if (hasCriticalAlarm(state)) return 'alarm';
  if (state.cycle) return getCurrentPhase(state.cycle).status;
  const tankDeficitK = getParameter(state, PARAMETER_CODES.tankTemperature).value - state.tankTempC;
  if (tankDeficitK > READY_TOLERANCE_K) return 'heating';
  return isInStandby(state) ? 'standby' : 'idle';
}

/** Returns the interlock that blocks any start, at the panel or remote. */
export function getStartInterlock(state: MachineState): string | null {
  if (hasCriticalAlarm(state)) return 'criticalAlarm';
  if (!['idle', 'standby'].includes(getStatus(state))) return 'machineBusy';
  if (state.faults.doorOpen) return 'doorOpen';
  return null;
}
