import type { BackendContext } from '../server/backend-context';
import type { MachineState } from '../simulator/model/machine-state';
import { getStartInterlock } from '../simulator/model/machine-status';
import { startAtPanel } from '../simulator/model/start-at-panel';
import { DEMO_MACHINES, type DemoMachine } from './demo-machines';
import { pickLoadFillPct, pickProgramId } from './history/kitchen-habits';

const CHECK_INTERVAL_MS = 30_000;
/** Gives a mean pause of 5 minutes, which leaves time for starts from the app. */
const START_PROBABILITY = 0.1;

function washRack(state: MachineState, demoMachine: DemoMachine, nowMs: number): void {
  if (state.isPaused || getStartInterlock(state)) return;
  if (state.detergentPct === 0) state.detergentPct = 100;
  if (state.rinseAidPct === 0) state.rinseAidPct = 100;
  const rack = {
    localHour: new Date(nowMs).getHours(),
    isUnderloaded: demoMachine.history.isUnderloaded ?? false,
  };
  startAtPanel(state, {
    programId: pickProgramId(Math.random),
    loadFillPct: pickLoadFillPct(rack, Math.random),
    startedAtMs: nowMs,
  });
}

/** Acts as the kitchen staff until `signal` aborts: starts cycles at random and replaces empty canisters. */
export function startPanelActivity({ fleet }: BackendContext, signal: AbortSignal): void {
  const timer = setInterval(() => {
    for (const demoMachine of DEMO_MACHINES.filter(() => Math.random() < START_PROBABILITY)) {
      const { machine } = fleet.getMember(demoMachine.serial);
      machine.update((state, nowMs) => washRack(state, demoMachine, nowMs)).catch(console.error);
    }
  }, CHECK_INTERVAL_MS).unref();
  signal.addEventListener('abort', () => clearInterval(timer));
}
