import type { Transaction } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { createNotification } from '../notifications/create-notification';

/**
 * If `email` has a technician's account, notifies it once per inviting owner, of `invitationIds` or else of
 * all its pending invitations. The text names only the company, because the address may be unverified.
 */
export async function notifyOfPendingInvitations(
  transaction: Transaction,
  dependencies: Dependencies<'clock' | 'jobQueue'>,
  email: string,
  invitationIds?: string[],
): Promise<void> {
  let query = transaction
    .selectFrom('invitations')
    .innerJoin('activeUsers as recipient', 'recipient.email', 'invitations.email')
    .innerJoin('machines', 'machines.id', 'invitations.machineId')
    .innerJoin('activeUsers as owner', 'owner.id', 'machines.ownerId')
    .select(['invitations.id as invitationId', 'recipient.id as recipientId', 'owner.company'])
    .distinctOn('owner.id')
    .where('invitations.email', '=', email)
    .where('invitations.state', '=', 'pending')
    .where('recipient.role', '=', 'service');
  if (invitationIds !== undefined) query = query.where('invitations.id', 'in', invitationIds);

  for (const { invitationId, recipientId, company } of await query.execute()) {
    await createNotification(transaction, dependencies, [recipientId], {
      template: 'invitation',
      kind: 'invitation',
      title: `${company} invited you`,
      body: 'Accept the invitation to get access.',
      invitationId,
    });
  }
}
