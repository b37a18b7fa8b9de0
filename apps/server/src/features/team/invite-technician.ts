import type { User } from '@dishwasher/domain/accounts/account-schemas';
import { ApplicationError } from '@dishwasher/domain/errors/application-error';
import type { Invitation, InvitationRequest } from '@dishwasher/domain/team/team-schemas';
import { emitSignals } from '../../database/signals';
import type { Dependencies } from '../../dependencies';
import { lockMachines } from '../machines/machine-access';
import { countAttempt } from '../rate-limits/rate-limits';
import { notifyOfPendingInvitations } from './invitation-notifications';
import { listOpenInvitations } from './team-queries';
import { announceInvitationChange } from './team-signals';

/** Returns one invitation per machine. An existing pending or accepted one is returned unchanged. */
export async function inviteTechnician(
  dependencies: Dependencies<'clock' | 'config' | 'database' | 'jobQueue'>,
  owner: User,
  { email, machineIds }: InvitationRequest,
  ipAddress: string,
): Promise<Invitation[]> {
  if (email === owner.email)
    throw new ApplicationError('ownAddressInvited', 'email is the owner’s own address');
  await countAttempt(dependencies, { action: 'invitation', account: owner.email, ipAddress });

  return dependencies.database.transaction().execute(async (transaction) => {
    const machines = await lockMachines(transaction, machineIds);
    const deniedId = machineIds.find(
      (machineId) => !machines.some(({ id, ownerId }) => id === machineId && ownerId === owner.id),
    );
    if (deniedId !== undefined)
      throw new ApplicationError(
        'machineAccessDenied',
        `user ${owner.id} does not own machineId ${deniedId}`,
      );

    const createdAt = dependencies.clock.getTime();
    const newInvitations = await transaction
      .insertInto('invitations')
      .values(machines.map(({ id }) => ({ machineId: id, email, state: 'pending', createdAt })))
      .onConflict((conflict) => conflict.doNothing())
      .returning(['id', 'machineId'])
      .execute();

    if (newInvitations.length > 0) {
      const invitationIds = newInvitations.map(({ id }) => id);
      await dependencies.jobQueue.enqueueJobs(transaction, 'sendInvitationEmail', [{ invitationIds }]);
      await notifyOfPendingInvitations(transaction, dependencies, email, invitationIds);
      await announceInvitationChange(transaction, [email]);
      await emitSignals(
        transaction,
        newInvitations.map(({ machineId }) => ({ type: 'machineChanged', machineId, resources: ['team'] })),
      );
    }
    return (await listOpenInvitations(transaction, machineIds)).filter(
      (invitation) => invitation.email === email,
    );
  });
}
