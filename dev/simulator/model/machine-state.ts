import type { DemoModel, MachineFaults } from '../../control/control-schemas';
import type {
  ActiveAlarm,
  CommandMessage,
  CommandResultMessage,
  CycleMessage,
  Parameter,
  Program,
  TemperatureSample,
  Totalizer,
} from './messages';
import { createDefaultParameters } from './parameters';
import { PROFILES } from './profiles';

export const INSTALLED_FIRMWARE_VERSION = '2.4.1';

export interface Phase {
  status: 'washing' | 'draining' | 'rinsing';
  /** Seconds from the start of the cycle. */
  endSec: number;
}

export interface RunningCycle {
  program: Program;
  phases: Phase[];
  startedAtMs: number;
  elapsedSec: number;
  loadFillPct: number;
  minWashTempC: number | null;
  minRinseTempC: number | null;
  tempSamples: TemperatureSample[];
}

export interface ReceivedCommand {
  message: CommandMessage;
  receivedAtMs: number;
}

/** Everything that a machine knows, as plain JSON. The model's functions update it in place and do no I/O. */
export interface MachineState {
  serial: string;
  model: DemoModel;
  firmwareVersion: string;
  parameters: Parameter[];
  tankTempC: number;
  boilerTempC: number;
  detergentPct: number;
  rinseAidPct: number;
  remoteStartEnabled: boolean;
  idleSec: number;
  cycle: RunningCycle | null;
  totalizer: Totalizer;
  faults: MachineFaults;
  injectedAlarms: ActiveAlarm[];
  isPaused: boolean;
  holdCommands: boolean;
  rejectReason: string;
  queuedCommands: ReceivedCommand[];
  /** The latest results, kept to answer a repeated `commandId`. */
  storedResults: CommandResultMessage[];
  unacknowledgedResults: CommandResultMessage[];
  unacknowledgedCycles: CycleMessage[];
}

/** Returns a new machine that is idle and at its set points. */
export function createMachineState(serial: string, model: DemoModel): MachineState {
  const profile = PROFILES[model];
  return {
    serial,
    model,
    firmwareVersion: INSTALLED_FIRMWARE_VERSION,
    parameters: createDefaultParameters(profile),
    tankTempC: profile.tankTempC,
    boilerTempC: profile.rinseTempC,
    detergentPct: 72,
    rinseAidPct: 64,
    remoteStartEnabled: true,
    idleSec: 0,
    cycle: null,
    totalizer: { totalCycles: 0, cyclesByProgram: {}, waterL: 0, energyKWh: 0, hoursOn: 0 },
    faults: {
      criticalAlarm: false,
      doorOpen: false,
      coldRinse: false,
      rejectCommands: false,
      ignoreCommands: false,
      disconnected: false,
    },
    injectedAlarms: [],
    isPaused: false,
    holdCommands: false,
    rejectReason: 'The control panel is in service mode.',
    queuedCommands: [],
    storedResults: [],
    unacknowledgedResults: [],
    unacknowledgedCycles: [],
  };
}

export function getParameter(state: MachineState, code: string): Parameter {
  const parameter = state.parameters.find((candidate) => candidate.code === code);
  if (!parameter) throw new Error(`model ${state.model} has no parameter with code ${code}`);
  return parameter;
}
