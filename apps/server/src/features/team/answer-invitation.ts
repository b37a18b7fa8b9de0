import type { User } from '@dishwasher/domain/accounts/account-schemas';
import { ApplicationError } from '@dishwasher/domain/errors/application-error';
import { emitMachineChange, emitUserChange } from '../../database/signals';
import type { Dependencies } from '../../dependencies';
import { lockActiveUser } from '../accounts/profile';
import { lockMachine } from '../machines/machine-access';

/** Returns the machine's id. Repeating the same answer changes nothing. */
export async function answerInvitation(
  { clock, database }: Dependencies<'clock' | 'database'>,
  user: User,
  invitationId: string,
  answer: 'accepted' | 'declined',
): Promise<string> {
  const notFoundError = new ApplicationError(
    'notFound',
    `invitationId ${invitationId} is not pending for this address`,
  );

  return database.transaction().execute(async (transaction) => {
    await lockActiveUser(transaction, user.id);
    const invitation = await transaction
      .selectFrom('invitations')
      .select('machineId')
      .where('id', '=', invitationId)
      .where('email', '=', user.email)
      .executeTakeFirst();
    if (invitation === undefined) throw notFoundError;
    if (answer === 'accepted' && !user.isEmailVerified) {
      throw new ApplicationError('emailNotVerified', 'accepting an invitation requires a verified address');
    }

    await lockMachine(transaction, invitation.machineId);
    const { numUpdatedRows } = await transaction
      .updateTable('invitations')
      .set({ state: answer, technicianId: user.id })
      .where('id', '=', invitationId)
      .where('state', 'in', ['pending', answer])
      .executeTakeFirst();
    if (numUpdatedRows === 0n) throw notFoundError;

    await transaction
      .updateTable('notifications')
      .set({ readAt: clock.getTime() })
      .where('invitationId', '=', invitationId)
      .where('readAt', 'is', null)
      .execute();
    await emitUserChange(transaction, user.id, ['machines', 'invitations', 'notifications']);
    await emitMachineChange(transaction, invitation.machineId, ['machine', 'team']);
    return invitation.machineId;
  });
}
