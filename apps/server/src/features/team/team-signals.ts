import type { Transaction } from '../../database/connection';
import { emitSignals, type Signal } from '../../database/signals';

/** Deletes the users' notifications of the machine, which cancels their pushes, and tells their phones to evict it. */
export async function announceAccessLoss(
  transaction: Transaction,
  machineId: string,
  userIds: string[],
): Promise<void> {
  await transaction
    .deleteFrom('notifications')
    .where('machineId', '=', machineId)
    .where('userId', 'in', userIds)
    .execute();
  await emitSignals(
    transaction,
    userIds.flatMap((userId): Signal[] => [
      { type: 'accessRevoked', machineId, userId },
      { type: 'userChanged', userId, resources: ['notifications'] },
    ]),
  );
}

/** Tells the accounts with these addresses that their invitations have changed. */
export async function announceInvitationChange(transaction: Transaction, emails: string[]): Promise<void> {
  if (emails.length === 0) return;
  const users = await transaction
    .selectFrom('activeUsers')
    .select('id')
    .where('email', 'in', emails)
    .where('role', '=', 'service')
    .execute();
  await emitSignals(
    transaction,
    users.map(({ id }) => ({ type: 'userChanged', userId: id, resources: ['invitations', 'notifications'] })),
  );
}
