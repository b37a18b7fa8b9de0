import { getMaintenanceSchedule } from '@dishwasher/domain/maintenance/maintenance-rules';
import type { MaintenanceSchedule } from '@dishwasher/domain/maintenance/maintenance-schemas';
import type { ModelsTable } from '../../database/machine-tables';
import { getDayAtSite } from '../../time/site-time';
import type { OwnedMachine } from '../machines/machine-access';

/** Columns of `machines` joined with `models`. */
export const SCHEDULE_COLUMNS = [
  'pairedAt',
  'timeZone',
  'lastMaintenanceOn',
  'cyclesSinceMaintenance',
  'maintenanceIntervalDays',
  'maintenanceIntervalCycles',
] as const;

type ScheduleRow = Pick<OwnedMachine & ModelsTable, (typeof SCHEDULE_COLUMNS)[number]>;

export function toMaintenanceSchedule(row: ScheduleRow, today: string): MaintenanceSchedule {
  return getMaintenanceSchedule({
    intervalDays: row.maintenanceIntervalDays,
    intervalCycles: row.maintenanceIntervalCycles,
    lastDoneOn: row.lastMaintenanceOn,
    pairedOn: getDayAtSite(row.pairedAt, row.timeZone),
    cycleCount: row.cyclesSinceMaintenance,
    today,
  });
}
