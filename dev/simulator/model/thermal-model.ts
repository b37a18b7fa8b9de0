import { getParameter, type MachineState, type RunningCycle } from './machine-state';
import { getCurrentPhase, isInStandby } from './machine-status';
import { PARAMETER_CODES } from './parameters';
import { PROFILES } from './profiles';

const PASSIVE_COOLING_K_PER_SEC = 0.02;
const THERMOSTAT_HYSTERESIS_K = 1.2;
const THERMOSTAT_PERIOD_SEC = 290;
/** During a cycle's first seconds the cold rack cools the tank and mains water refills the boiler. */
const LOADING_SEC = 12;
const BOILER_REFILL_COOLING_K = 6;
const RINSE_BOILER_COOLING_K_PER_SEC = 0.11;
/** Rinse water drains into the tank and returns most of the heat that the rack took. */
const RINSE_TANK_WARMING_K_PER_SEC = 0.2;
const COLD_RINSE_DEFICIT_K = 4;

function getTankSetPoint(state: MachineState): number {
  return state.cycle?.program.washTempC ?? getParameter(state, PARAMETER_CODES.tankTemperature).value;
}

function getBoilerSetPoint(state: MachineState): number {
  if (state.cycle) return state.cycle.program.rinseTempC;
  const reductionK = isInStandby(state) ? getParameter(state, PARAMETER_CODES.standbyReduction).value : 0;
  return getParameter(state, PARAMETER_CODES.rinseTemperature).value - reductionK;
}

/** A thermostat switches between its set point and the set point plus the hysteresis. */
function getThermostatOffset(state: MachineState): number {
  const angle = (2 * Math.PI * state.totalizer.hoursOn * 3600) / THERMOSTAT_PERIOD_SEC;
  return (THERMOSTAT_HYSTERESIS_K * (1 - Math.cos(angle))) / 2;
}

function approachTarget(currentC: number, targetC: number, heatingKPerMin: number): number {
  if (currentC < targetC) return Math.min(targetC, currentC + heatingKPerMin / 60);
  return Math.max(targetC, currentC - PASSIVE_COOLING_K_PER_SEC);
}

function applyLoadingLosses(state: MachineState, cycle: RunningCycle): void {
  const rackCoolingK = PROFILES[state.model].rackCoolingK * (0.5 + cycle.loadFillPct / 200);
  state.tankTempC -= rackCoolingK / LOADING_SEC;
  state.boilerTempC -= BOILER_REFILL_COOLING_K / LOADING_SEC;
}

export function resetTemperatures(state: MachineState): void {
  state.tankTempC = getTankSetPoint(state);
  state.boilerTempC = getBoilerSetPoint(state);
}

/** Advances the tank and boiler temperatures by one second. */
export function stepTemperatures(state: MachineState): void {
  const { cycle } = state;
  const phaseStatus = cycle && getCurrentPhase(cycle).status;
  if (phaseStatus === 'rinsing') {
    state.tankTempC += RINSE_TANK_WARMING_K_PER_SEC;
    state.boilerTempC -= RINSE_BOILER_COOLING_K_PER_SEC;
    return;
  }

  const { tankHeatingKPerMin, boilerHeatingKPerMin } = PROFILES[state.model];
  const offsetK = getThermostatOffset(state);
  const boilerTargetC = getBoilerSetPoint(state) + offsetK;
  state.tankTempC = approachTarget(state.tankTempC, getTankSetPoint(state) + offsetK, tankHeatingKPerMin);
  state.boilerTempC = approachTarget(state.boilerTempC, boilerTargetC, boilerHeatingKPerMin);
  if (state.faults.coldRinse) {
    const limitC = getParameter(state, PARAMETER_CODES.rinseTemperature).value - COLD_RINSE_DEFICIT_K;
    state.boilerTempC = Math.min(state.boilerTempC, limitC + offsetK);
  }
  if (cycle && phaseStatus === 'washing' && cycle.elapsedSec < LOADING_SEC) applyLoadingLosses(state, cycle);
}
