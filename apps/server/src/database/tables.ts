import type * as Accounts from './account-tables';
import type * as Machines from './machine-tables';
import type * as Records from './record-tables';

export interface Tables {
  users: Accounts.UsersTable;
  /** A view of the users who have not requested deletion. Names are read from here. */
  activeUsers: Omit<Accounts.UsersTable, 'email'> & { email: string };
  sessions: Accounts.SessionsTable;
  oneTimeCodes: Accounts.OneTimeCodesTable;
  rateLimits: Accounts.RateLimitsTable;
  notifications: Accounts.NotificationsTable;
  models: Machines.ModelsTable;
  documents: Machines.DocumentsTable;
  machines: Machines.MachinesTable;
  machineStates: Machines.MachineStatesTable;
  chemicalLevels: Machines.ChemicalLevelsTable;
  rejectedMessages: Machines.RejectedMessagesTable;
  ownerships: Machines.OwnershipsTable;
  invitations: Machines.InvitationsTable;
  /** A view of each machine's owner and technicians. */
  machineAccess: { machineId: string; userId: string };
  alarms: Records.AlarmsTable;
  alarmPushes: Records.AlarmPushesTable;
  commands: Records.CommandsTable;
  maintenanceLogs: Records.MaintenanceLogsTable;
  thresholdChanges: Records.ThresholdChangesTable;
  cycles: Records.CyclesTable;
  cycleSamples: Records.CycleSamplesTable;
  correctiveActions: Records.CorrectiveActionsTable;
  cycleDays: Records.CycleDaysTable;
}
