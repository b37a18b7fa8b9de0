import type { Database } from '@dishwasher/server/database/connection';
import { lockMachine } from '@dishwasher/server/features/machines/machine-access';
import { resetMaintenanceCounter } from '@dishwasher/server/features/maintenance/maintenance-counter';
import { sql } from 'kysely';
import { getMachineRow, getPairedMachineRow } from './get-machine-row';

export async function backdateOwnership(database: Database, serial: string, seconds: number): Promise<void> {
  const machine = await getPairedMachineRow(database, serial);
  const pairedAt = new Date(machine.pairedAt.getTime() - seconds * 1000);
  await database.transaction().execute(async (transaction) => {
    await lockMachine(transaction, machine.id);
    await transaction.updateTable('machines').set({ pairedAt }).where('id', '=', machine.id).execute();
    await transaction
      .updateTable('ownerships')
      .set({ startedAt: pairedAt })
      .where('machineId', '=', machine.id)
      .where('endedAt', 'is', null)
      .execute();
    await resetMaintenanceCounter(transaction, { ...machine, pairedAt });
  });
}

/** Emits no live event, so an open screen shows the change only after a refetch. */
export async function backdateLastSeen(database: Database, serial: string, seconds: number): Promise<void> {
  const machine = await getMachineRow(database, serial);
  await database
    .updateTable('machineStates')
    .set({ lastSeenAt: sql`last_seen_at - make_interval(secs => ${seconds})` })
    .where('machineId', '=', machine.id)
    .execute();
}
