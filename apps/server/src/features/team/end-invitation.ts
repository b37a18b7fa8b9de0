import { ApplicationError } from '@dishwasher/domain/errors/application-error';
import { OPEN_INVITATION_STATES } from '@dishwasher/domain/team/team-schemas';
import { emitMachineChange } from '../../database/signals';
import type { Dependencies } from '../../dependencies';
import { lockAccessibleMachine } from '../machines/machine-access';
import { announceAccessLoss, announceInvitationChange } from './team-signals';

/** Ends a pending or accepted invitation: the owner names it by `id`, a leaving technician by `technicianId`. */
export async function endInvitation(
  { database }: Dependencies<'database'>,
  userId: string,
  machineId: string,
  filter: { id: string } | { technicianId: string },
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await lockAccessibleMachine(transaction, userId, machineId);
    const invitation = await transaction
      .updateTable('invitations')
      .set({ state: 'revoked' })
      .where((where) => where.and({ ...filter, machineId }))
      .where('state', 'in', OPEN_INVITATION_STATES)
      .returning(['id', 'email', 'technicianId'])
      .executeTakeFirst();
    if (invitation === undefined)
      throw new ApplicationError('notFound', `no open invitation matches ${JSON.stringify(filter)}`);

    await transaction.deleteFrom('notifications').where('invitationId', '=', invitation.id).execute();
    if (invitation.technicianId !== null)
      await announceAccessLoss(transaction, machineId, [invitation.technicianId]);
    await announceInvitationChange(transaction, [invitation.email]);
    await emitMachineChange(transaction, machineId, ['machine', 'team']);
  });
}
