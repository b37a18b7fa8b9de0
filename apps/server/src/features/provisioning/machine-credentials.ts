import type { Database } from '../../database/connection';

export interface MachineIdentity {
  id: string;
  serial: string;
  secretHash: string;
}

export async function listMachineIdentities(
  database: Database,
  serials: string[],
): Promise<MachineIdentity[]> {
  return database
    .selectFrom('machines')
    .select(['id', 'serial', 'secretHash'])
    .where('serial', 'in', serials)
    .execute();
}
