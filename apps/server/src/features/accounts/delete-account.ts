import type { User } from '@dishwasher/domain/accounts/account-schemas';
import { emitSignals } from '../../database/signals';
import type { Dependencies } from '../../dependencies';
import type { JobPayloads } from '../../jobs/job-queue';
import { lockMachines } from '../machines/machine-access';
import { releaseMachine } from '../pairing/release-machine';
import { confirmPassword } from './passwords';
import { lockActiveUser } from './profile';
import { endUserSessions } from './sessions';

export async function deleteAccount(
  dependencies: Dependencies<'clock' | 'config' | 'database' | 'jobQueue'>,
  user: User,
  password: string,
  ipAddress: string,
): Promise<void> {
  await confirmPassword(dependencies, user, password, ipAddress);

  await dependencies.database.transaction().execute(async (transaction) => {
    await lockActiveUser(transaction, user.id);
    const accessRows = await transaction
      .selectFrom('machineAccess')
      .select('machineId')
      .where('userId', '=', user.id)
      .execute();
    for (const machine of await lockMachines(
      transaction,
      accessRows.map(({ machineId }) => machineId),
    )) {
      if (machine.ownerId === user.id) await releaseMachine(transaction, dependencies, machine.id);
    }

    const invitations = await transaction
      .deleteFrom('invitations')
      .where('email', '=', user.email)
      .returning('machineId')
      .execute();
    await emitSignals(
      transaction,
      invitations.map(({ machineId }) => ({
        type: 'machineChanged',
        machineId,
        resources: ['machine', 'team', 'alarms', 'parameters', 'maintenance', 'cycles', 'thresholds'],
      })),
    );

    await endUserSessions(transaction, user.id);
    await transaction
      .updateTable('users')
      .set({ email: null, deletionRequestedAt: dependencies.clock.getTime() })
      .where('id', '=', user.id)
      .execute();
    await dependencies.jobQueue.enqueueJobs(transaction, 'purgeUser', [{ userId: user.id }]);
  });
}

/** Foreign keys delete the user's records, and clear the author of entries in other owners' histories. */
export async function purgeUser(
  { database }: Dependencies<'database'>,
  { userId }: JobPayloads['purgeUser'],
): Promise<void> {
  await database
    .deleteFrom('users')
    .where('id', '=', userId)
    .where('deletionRequestedAt', 'is not', null)
    .execute();
}
