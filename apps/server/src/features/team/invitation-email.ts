import type { Dependencies } from '../../dependencies';
import type { JobPayloads } from '../../jobs/job-queue';

/** The invitations share one address and one owner. Those no longer pending are left out. */
export async function sendInvitationEmail(
  { database, mailer }: Dependencies<'database' | 'mailer'>,
  { invitationIds }: JobPayloads['sendInvitationEmail'],
): Promise<void> {
  const invitations = await database
    .selectFrom('invitations')
    .innerJoin('machines', 'machines.id', 'invitations.machineId')
    .innerJoin('activeUsers as owner', 'owner.id', 'machines.ownerId')
    .select(['invitations.email', 'owner.company'])
    .where('invitations.id', 'in', invitationIds)
    .where('invitations.state', '=', 'pending')
    .execute();
  const [firstInvitation] = invitations;
  if (firstInvitation === undefined) return;

  const { email, company } = firstInvitation;
  const machines = invitations.length === 1 ? 'a dishwasher' : `${invitations.length} dishwashers`;
  const paragraphs = [
    `${company} has invited you to look after ${machines} with the Dishwasher Remote app.`,
    `Open the app and sign in as ${email}, or create a Service User account with that address. The invitation is waiting under Machines.`,
    'If you don’t know this company, you can ignore this e-mail.',
  ];
  await mailer.sendEmail({
    to: email,
    subject: `${company} invited you to Dishwasher Remote`,
    text: paragraphs.join('\n\n'),
  });
}
