import type { Page, PageQuery } from '@dishwasher/domain/api/pagination';
import { ApplicationError } from '@dishwasher/domain/errors/application-error';
import type { MaintenanceEntry, MaintenanceLog } from '@dishwasher/domain/maintenance/maintenance-schemas';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Database } from '../../database/connection';
import { fetchPage } from '../../database/pagination';
import { emitMachineChange } from '../../database/signals';
import type { Tables } from '../../database/tables';
import type { Dependencies } from '../../dependencies';
import { getDayAtSite } from '../../time/site-time';
import { selectUserName } from '../accounts/user-names';
import { lockAccessibleMachine, type OwnedMachine } from '../machines/machine-access';
import { resetMaintenanceCounter } from './maintenance-counter';

export function selectMaintenanceLogs(
  database: Database,
  machine: OwnedMachine,
): SelectQueryBuilder<Tables, 'maintenanceLogs', MaintenanceLog> {
  return database
    .selectFrom('maintenanceLogs')
    .select(['id', 'machineId', 'technicianId', 'kind', 'notes', 'alarmIds', 'doneOn'])
    .select([
      selectUserName('maintenanceLogs.technicianId').as('technicianName'),
      sql<
        string[]
      >`array(select distinct code from alarms where alarms.id = any(alarm_ids) order by code)`.as(
        'alarmCodes',
      ),
    ])
    .where('ownerId', '=', machine.ownerId)
    .where('machineId', '=', machine.id);
}

export async function listMaintenance(
  database: Database,
  machine: OwnedMachine,
  pageQuery: PageQuery,
): Promise<Page<MaintenanceLog>> {
  return fetchPage(
    selectMaintenanceLogs(database, machine),
    { timeColumn: 'doneOn', sequenceColumn: 'sequence' },
    pageQuery,
  );
}

export async function logMaintenance(
  { clock, database }: Dependencies<'clock' | 'database'>,
  technicianId: string,
  machineId: string,
  entry: MaintenanceEntry,
): Promise<MaintenanceLog> {
  return database.transaction().execute(async (transaction) => {
    const machine = await lockAccessibleMachine(transaction, technicianId, machineId);
    const now = clock.getTime();
    const today = getDayAtSite(now, machine.timeZone);
    if (entry.doneOn > today)
      throw new ApplicationError(
        'futureDate',
        `doneOn ${entry.doneOn} is after the site's current day ${today}`,
      );
    await assertAlarmsOfMachine(transaction, machine, entry.alarmIds);

    const { id } = await transaction
      .insertInto('maintenanceLogs')
      .values({ ...entry, machineId, ownerId: machine.ownerId, technicianId, createdAt: now })
      .returning('id')
      .executeTakeFirstOrThrow();
    await resetMaintenanceCounter(transaction, machine);
    await emitMachineChange(transaction, machineId, ['machine', 'maintenance']);
    return selectMaintenanceLogs(transaction, machine).where('id', '=', id).executeTakeFirstOrThrow();
  });
}

async function assertAlarmsOfMachine(
  database: Database,
  machine: OwnedMachine,
  alarmIds: string[],
): Promise<void> {
  if (alarmIds.length === 0) return;
  const alarms = await database
    .selectFrom('alarms')
    .select('id')
    .where('id', 'in', alarmIds)
    .where((where) => where.and({ ownerId: machine.ownerId, machineId: machine.id }))
    .execute();
  const unknownId = alarmIds.find((alarmId) => !alarms.some(({ id }) => id === alarmId));
  if (unknownId !== undefined)
    throw new ApplicationError('unknownAlarm', `alarmIds: ${unknownId} is not an alarm of this machine`);
}
