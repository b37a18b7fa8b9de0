import { ApplicationError } from '@dishwasher/domain/errors/application-error';
import type { Selectable } from 'kysely';
import type { Database, Transaction } from '../../database/connection';
import type { MachinesTable } from '../../database/machine-tables';

export type MachineRow = Selectable<MachinesTable>;
export type OwnedMachine = MachineRow & { ownerId: string; pairedAt: Date };

export function isOwned(machine: MachineRow): machine is OwnedMachine {
  return machine.ownerId !== null;
}

/** An unknown `machineId` gets the same error as another owner's, so the answer reveals nothing. */
export async function getAccessibleMachine(
  database: Database,
  userId: string,
  machineId: string,
): Promise<OwnedMachine> {
  const machine = await database
    .selectFrom('machines')
    .innerJoin('machineAccess', 'machineAccess.machineId', 'machines.id')
    .selectAll('machines')
    .where('machines.id', '=', machineId)
    .where('machineAccess.userId', '=', userId)
    .executeTakeFirst();
  if (machine !== undefined && isOwned(machine)) return machine;
  throw new ApplicationError('machineAccessDenied', `user ${userId} has no access to machineId ${machineId}`);
}

/**
 * Every write to a machine or its records takes this lock first, so writes to one machine are serial.
 * Several machines are locked in id order, which avoids deadlocks.
 */
export async function lockMachines(transaction: Transaction, machineIds: string[]): Promise<MachineRow[]> {
  if (machineIds.length === 0) return [];
  return transaction
    .selectFrom('machines')
    .selectAll()
    .where('id', 'in', machineIds)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

export async function lockMachine(transaction: Transaction, machineId: string): Promise<MachineRow> {
  const [machine] = await lockMachines(transaction, [machineId]);
  if (machine === undefined) throw new Error(`machineId ${machineId} does not exist`);
  return machine;
}

/** Checks access after taking the lock, so a concurrent release or revocation cannot intervene. */
export async function lockAccessibleMachine(
  transaction: Transaction,
  userId: string,
  machineId: string,
): Promise<OwnedMachine> {
  await lockMachines(transaction, [machineId]);
  return getAccessibleMachine(transaction, userId, machineId);
}

/** Returns the ids of the owner and the technicians. */
export async function listMemberIds(database: Database, machineId: string): Promise<string[]> {
  const members = await database
    .selectFrom('machineAccess')
    .select('userId')
    .where('machineId', '=', machineId)
    .execute();
  return members.map(({ userId }) => userId);
}
