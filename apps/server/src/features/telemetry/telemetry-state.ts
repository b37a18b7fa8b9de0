import { compareSeverities } from '@dishwasher/domain/alarms/alarm-rules';
import { isCycleRunning } from '@dishwasher/domain/machines/machine-rules';
import type { MachineState } from '@dishwasher/domain/machines/machine-schemas';
import { getEndTime, getReportTime } from '@dishwasher/domain/protocol/clock-rules';
import type { TelemetryMessage, TotalizerReading } from '@dishwasher/domain/protocol/message-schemas';
import type { Readings } from '../../database/machine-tables';

type AlarmSnapshot = MachineState['activeAlarms'];

/** A telemetry message in the form that is stored. */
export interface TelemetryReport {
  machineId: string;
  receivedAtMs: number;
  reportedAtMs: number;
  readings: Readings;
  alarms: AlarmSnapshot;
  /** Null keeps the stored totalizer. */
  totalizer: TotalizerReading | null;
}

export function createTelemetryReport(
  machineId: string,
  message: TelemetryMessage,
  receivedAt: Date,
): TelemetryReport {
  const receivedAtMs = receivedAt.getTime();
  const reportedAtMs = getReportTime(message.ts, receivedAtMs);
  return {
    machineId,
    receivedAtMs,
    reportedAtMs,
    readings: getReadings(message, reportedAtMs),
    alarms: normalizeAlarms(message.alarms),
    totalizer: message.totalizer ?? null,
  };
}

export function getReadings(message: TelemetryMessage, reportedAtMs: number): Readings {
  // A program can also heat before it washes. In any other status, leftover program fields are cleared.
  const hasProgram = isCycleRunning(message.status) || message.status === 'heating';
  return {
    lastKnownStatus: message.status,
    currentProgramId: hasProgram ? (message.programId ?? null) : null,
    phaseEndsAtMs: hasProgram ? getEndTime(message.phaseEndsAt, message.ts, reportedAtMs) : null,
    cycleEndsAtMs: hasProgram ? getEndTime(message.cycleEndsAt, message.ts, reportedAtMs) : null,
    tankTempC: message.tankTempC,
    rinseTempC: message.rinseTempC,
    detergentPct: message.detergentPct,
    rinseAidPct: message.rinseAidPct,
    doorClosed: message.doorClosed ?? null,
    remoteStartEnabled: message.remoteStartEnabled ?? null,
  };
}

/** Sorts by code. A repeated code keeps its highest severity. */
function normalizeAlarms(alarms: AlarmSnapshot): AlarmSnapshot {
  return alarms
    .toSorted(
      (first, second) =>
        first.code.localeCompare(second.code, 'en') || compareSeverities(second.severity, first.severity),
    )
    .filter((alarm, index, sortedAlarms) => alarm.code !== sortedAlarms[index - 1]?.code);
}
