import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { emitMachineChange } from '../../database/signals';
import type { Dependencies } from '../../dependencies';
import { getDayAtSite } from '../../time/site-time';
import { listMemberIds, lockMachine } from '../machines/machine-access';
import { createNotification } from '../notifications/create-notification';
import { toMaintenanceSchedule, SCHEDULE_COLUMNS } from './maintenance-schedule';

/** Notifies the owner and the technicians once when ordinary maintenance falls due. */
export async function sendMaintenanceReminders(
  dependencies: Dependencies<'clock' | 'database' | 'jobQueue'>,
): Promise<void> {
  const { clock, database } = dependencies;
  const now = clock.getTime();
  for (const machineId of await listUnremindedDueMachineIds(database, now)) {
    await database.transaction().execute(async (transaction) => {
      await lockMachine(transaction, machineId);
      // Another instance, a maintenance record or a release may have committed before the lock was taken.
      if ((await listUnremindedDueMachineIds(transaction, now, machineId)).length === 0) return;
      await transaction
        .updateTable('machines')
        .set({ isMaintenanceReminderSent: true })
        .where('id', '=', machineId)
        .execute();
      await createNotification(transaction, dependencies, await listMemberIds(transaction, machineId), {
        template: 'maintenanceDue',
        kind: 'maintenanceDue',
        title: 'Maintenance is due',
        machineId,
      });
      await emitMachineChange(transaction, machineId, ['machine']);
    });
  }
}

async function listUnremindedDueMachineIds(
  database: Database,
  now: Date,
  machineId?: string,
): Promise<string[]> {
  let query = database
    .selectFrom('machines')
    .innerJoin('models', 'models.model', 'machines.model')
    .select(['id', ...SCHEDULE_COLUMNS])
    .where('pairedAt', 'is not', null)
    .where('isMaintenanceReminderSent', '=', false)
    // A coarse filter, with two days of margin for time zones. toMaintenanceSchedule decides.
    .where(
      sql<boolean>`(cycles_since_maintenance >= maintenance_interval_cycles
        or coalesce(last_maintenance_on, paired_at::date) + maintenance_interval_days - 2 <= ${now}::timestamptz)`,
    );
  if (machineId !== undefined) query = query.where('id', '=', machineId);
  const rows = await query.$narrowType<{ pairedAt: Date }>().execute();
  return rows
    .filter((row) => toMaintenanceSchedule(row, getDayAtSite(now, row.timeZone)).status !== 'upcoming')
    .map(({ id }) => id);
}
