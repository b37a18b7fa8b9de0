import type { Database } from '@dishwasher/server/database/connection';
import {
  isOwned,
  type MachineRow,
  type OwnedMachine,
} from '@dishwasher/server/features/machines/machine-access';

export function getMachineRow(database: Database, serial: string): Promise<MachineRow> {
  return database.selectFrom('machines').selectAll().where('serial', '=', serial).executeTakeFirstOrThrow();
}

export async function getPairedMachineRow(database: Database, serial: string): Promise<OwnedMachine> {
  const machine = await getMachineRow(database, serial);
  if (!isOwned(machine)) throw new Error(`machine ${serial} must be paired first`);
  return machine;
}
