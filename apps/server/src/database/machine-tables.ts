import type { DocumentKind } from '@dishwasher/domain/documents/document-schemas';
import type { Thresholds } from '@dishwasher/domain/haccp/threshold-schemas';
import type { MachineState, Program } from '@dishwasher/domain/machines/machine-schemas';
import type { AlarmText, MachineKind } from '@dishwasher/domain/models/model-schemas';
import type { Parameter } from '@dishwasher/domain/parameters/parameter-schemas';
import type { TotalizerReading } from '@dishwasher/domain/protocol/message-schemas';
import type { InvitationState } from '@dishwasher/domain/team/team-schemas';
import type { Generated, JSONColumnType } from 'kysely';

export interface ModelsTable {
  model: string;
  name: string;
  kind: MachineKind;
  alarmTexts: JSONColumnType<AlarmText[]>;
  maintenanceIntervalDays: number | null;
  maintenanceIntervalCycles: number | null;
  defaultThresholds: Thresholds | null;
}

export interface DocumentsTable {
  id: string;
  model: string;
  title: string;
  kind: DocumentKind;
  version: string;
  sizeBytes: number;
  publishedAt: Date;
}

export interface MachinesTable {
  id: Generated<string>;
  serial: string;
  model: string;
  pairingCodeHash: string;
  secretHash: string;
  ownerId: string | null;
  pairedAt: Date | null;
  nickname: Generated<string>;
  siteName: Generated<string>;
  siteLat: number | null;
  siteLng: number | null;
  siteAddress: string | null;
  timeZone: Generated<string>;
  firmwareVersion: string | null;
  programs: JSONColumnType<Program[], never>;
  parameters: JSONColumnType<Parameter[], never>;
  lastMaintenanceOn: string | null;
  /** Cycles that start at or after this time count toward `cyclesSinceMaintenance`. */
  maintenanceCountedFrom: Date | null;
  cyclesSinceMaintenance: Generated<number>;
  isMaintenanceReminderSent: Generated<boolean>;
}

/** Most readings are replaced unread, so their times are formatted only on reading. */
export interface Readings extends Omit<
  MachineState,
  'status' | 'lastSeenAt' | 'activeAlarms' | 'phaseEndsAt' | 'cycleEndsAt'
> {
  phaseEndsAtMs: number | null;
  cycleEndsAtMs: number | null;
}

export interface MachineStatesTable {
  machineId: string;
  lastSeenAt: Date | null;
  reportedAt: Date | null;
  readings: Readings | null;
  /** The latest snapshot, sorted by code. */
  alarms: JSONColumnType<MachineState['activeAlarms'], never>;
  totalizer: TotalizerReading | null;
  totalizerUpdatedAt: Date | null;
}

export interface ChemicalLevelsTable {
  machineId: string;
  hour: Date;
  detergentPct: number | null;
  rinseAidPct: number | null;
}

export interface RejectedMessagesTable {
  sequence: Generated<number>;
  machineId: string;
  topic: string;
  code: string;
  message: string;
  payloadExcerpt: Buffer;
  receivedAt: Date;
}

export interface OwnershipsTable {
  id: Generated<string>;
  machineId: string;
  ownerId: string;
  startedAt: Date;
  endedAt: Date | null;
}

export interface InvitationsTable {
  id: Generated<string>;
  machineId: string;
  email: string;
  state: InvitationState;
  technicianId: string | null;
  createdAt: Date;
}
