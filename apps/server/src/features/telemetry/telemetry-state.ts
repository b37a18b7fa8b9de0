import { compareSeverities } from '@dishwasher/domain/alarms/alarm-rules';
import { isCycleRunning } from '@dishwasher/domain/machines/machine-rules';
import type { MachineState } from '@dishwasher/domain/machines/machine-schemas';
import { getEndTime } from '@dishwasher/domain/protocol/clock-rules';
import type { TelemetryMessage } from '@dishwasher/domain/protocol/message-schemas';
import type { Readings } from '../../database/machine-tables';

type AlarmSnapshot = MachineState['activeAlarms'];

export function getReadings(message: TelemetryMessage, reportedAtMs: number): Readings {
  // A program can also heat before it washes. In any other status, leftover program fields are cleared.
  const hasProgram = isCycleRunning(message.status) || message.status === 'heating';
  const formatEndTime = (endsAtMs: number | null | undefined): string | null => {
    const endTimeMs = hasProgram ? getEndTime(endsAtMs, message.ts, reportedAtMs) : null;
    return endTimeMs === null ? null : new Date(endTimeMs).toISOString();
  };
  return {
    lastKnownStatus: message.status,
    currentProgramId: hasProgram ? (message.programId ?? null) : null,
    phaseEndsAt: formatEndTime(message.phaseEndsAt),
    cycleEndsAt: formatEndTime(message.cycleEndsAt),
    tankTempC: message.tankTempC,
    rinseTempC: message.rinseTempC,
    detergentPct: message.detergentPct,
    rinseAidPct: message.rinseAidPct,
    doorClosed: message.doorClosed ?? null,
    remoteStartEnabled: message.remoteStartEnabled ?? null,
  };
}

/** Sorts by code. A repeated code keeps its highest severity. */
export function normalizeAlarms(alarms: AlarmSnapshot): AlarmSnapshot {
  return alarms
    .toSorted(
      (first, second) =>
        first.code.localeCompare(second.code, 'en') || compareSeverities(second.severity, first.severity),
    )
    .filter((alarm, index, sortedAlarms) => alarm.code !== sortedAlarms[index - 1]?.code);
}
