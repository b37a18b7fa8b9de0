import type { AlarmSeverity } from '@dishwasher/domain/alarms/alarm-schemas';
import type { CommandAction, CommandResult, CommandState } from '@dishwasher/domain/commands/command-schemas';
import type {
  CorrectiveActionKind,
  CycleCounts,
  CycleResult,
  FailureReason,
  TemperatureSample,
} from '@dishwasher/domain/haccp/cycle-schemas';
import type { Thresholds } from '@dishwasher/domain/haccp/threshold-schemas';
import type { MaintenanceKind } from '@dishwasher/domain/maintenance/maintenance-schemas';
import type { Generated, JSONColumnType } from 'kysely';

interface SequencedRow {
  id: Generated<string>;
  /** Insertion order. It orders rows with equal times. */
  sequence: Generated<number>;
}

interface OwnedRow extends SequencedRow {
  machineId: string;
  ownerId: string;
}

export interface AlarmsTable extends OwnedRow {
  code: string;
  severity: AlarmSeverity;
  raisedAt: Date;
  clearedAt: Date | null;
  ackBy: string | null;
  ackAt: Date | null;
}

export interface AlarmPushesTable {
  machineId: string;
  code: string;
  severity: AlarmSeverity;
  pushedAt: Date;
}

export interface CommandsTable extends OwnedRow {
  userId: string | null;
  idempotencyKey: string | null;
  action: JSONColumnType<CommandAction>;
  state: CommandState;
  reason: string | null;
  lateResult: CommandResult | null;
  createdAt: Date;
  sentAt: Date | null;
  updatedAt: Date;
}

export interface MaintenanceLogsTable extends OwnedRow {
  technicianId: string | null;
  kind: MaintenanceKind;
  notes: string;
  alarmIds: string[];
  doneOn: string;
  createdAt: Date;
}

export interface ThresholdChangesTable extends SequencedRow {
  ownerId: string;
  model: string;
  authorId: string | null;
  previousThresholds: Thresholds;
  thresholds: Thresholds;
  reason: string;
  createdAt: Date;
}

export interface CyclesTable {
  id: Generated<string>;
  machineId: string;
  /** `ownerId` and `ownershipId` are null for a cycle of an unclaimed period. */
  ownerId: string | null;
  ownershipId: string | null;
  cycleNumber: number;
  /** `startedAt` as the machine sent it. With `cycleNumber` it identifies the cycle. */
  reportedStartMs: number;
  startedAt: Date;
  endedAt: Date;
  isTimeUncertain: boolean;
  programId: string;
  programName: string;
  minWashTempC: number | null;
  minRinseTempC: number | null;
  washThresholdC: number;
  rinseThresholdC: number;
  result: CycleResult;
  failureReasons: FailureReason[];
  loadFillPct: number | null;
  waterL: number | null;
  energyKwh: number | null;
  rinseStartSec: number | null;
  missingCountBefore: Generated<number>;
}

export interface CycleSamplesTable {
  cycleId: string;
  samples: JSONColumnType<TemperatureSample[]>;
}

export interface CorrectiveActionsTable extends SequencedRow {
  cycleId: string;
  authorId: string | null;
  action: CorrectiveActionKind;
  note: string;
  createdAt: Date;
}

export interface CycleDaysTable extends CycleCounts {
  machineId: string;
  ownerId: string;
  timeZone: string;
  day: string;
  /** Cycle counts by program name. */
  programCounts: Record<string, number>;
  /** The lowest minimums of the day's judged cycles. */
  minWashTempC: number | null;
  minRinseTempC: number | null;
  loadCount: number;
  loadSumPct: number;
  waterCount: number;
  waterSumL: number;
  energyCount: number;
  energySumKwh: number;
}
