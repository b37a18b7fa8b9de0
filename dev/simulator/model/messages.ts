// The payloads of docs/machine-protocol.md. Firmware shares no code with the server, so neither does this file.

export type MachineStatus = 'idle' | 'standby' | 'heating' | 'washing' | 'draining' | 'rinsing' | 'alarm';

export interface ActiveAlarm {
  code: string;
  severity: 'info' | 'warning' | 'critical';
}

export interface Totalizer {
  totalCycles: number;
  cyclesByProgram: Record<string, number>;
  waterL: number;
  energyKWh: number;
  hoursOn: number;
}

export interface TelemetryMessage {
  serial: string;
  ts: string;
  status: MachineStatus;
  tankTempC: number;
  rinseTempC: number;
  detergentPct: number;
  rinseAidPct: number;
  alarms: ActiveAlarm[];
  programId?: string;
  phaseEndsAt?: string;
  cycleEndsAt?: string;
  doorClosed: boolean;
  remoteStartEnabled: boolean;
  totalizer: Totalizer;
}

export interface Program {
  id: string;
  name: string;
  durationSec: number;
  washTempC: number;
  rinseTempC: number;
  haccpExempt: boolean;
}

export interface Parameter {
  code: string;
  label: string;
  group: string;
  value: number;
  unit: string;
  min: number;
  max: number;
  step: number;
  editableBy: 'service' | 'none';
  haccpPhase?: 'wash' | 'rinse';
}

export interface ConfigurationMessage {
  firmwareVersion: string;
  programs: Program[];
  parameters: Parameter[];
}

export interface TemperatureSample {
  t: number;
  wash: number;
  rinse: number;
}

export interface CycleMessage {
  cycleNumber: number;
  programId: string;
  startedAt: string;
  endedAt: string;
  minWashTempC: number | null;
  minRinseTempC: number | null;
  loadFillPct: number | null;
  tempSamples: TemperatureSample[];
  aborted: boolean;
  rinseStartSec?: number;
  waterL: number;
  energyKWh: number;
}

export interface ParameterChange {
  code: string;
  value: number;
  expectedValue: number;
}

export type CommandMessage = { commandId: string; expiresAt: string; expiresInSec: number } & (
  | { type: 'startProgram'; payload: { programId: string } }
  | { type: 'stopProgram'; payload: object }
  | { type: 'setParameters'; payload: { changes: ParameterChange[] } }
);

export interface CommandResultMessage {
  commandId: string;
  state: 'accepted' | 'rejected';
  reason?: string;
}
