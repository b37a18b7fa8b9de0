import { sql } from 'kysely';
import type { Database } from '../database/connection';
import type { MachineRow } from '../features/machines/machine-access';
import { OperatorError } from '../settings/operator-error';

type MachineSummary = Pick<MachineRow, 'id' | 'serial' | 'model' | 'pairingCodeHash'>;

export function findMachines(database: Database, serials: string[]): Promise<MachineSummary[]> {
  return database
    .selectFrom('machines')
    .select(['id', 'serial', 'model', 'pairingCodeHash'])
    .where('serial', '=', sql<string>`any(${serials})`)
    .execute();
}

export async function getMachine(database: Database, serial: string): Promise<MachineSummary> {
  const [machine] = await findMachines(database, [serial]);
  if (machine === undefined) throw new OperatorError(`serial ${serial} is not provisioned`);
  return machine;
}
