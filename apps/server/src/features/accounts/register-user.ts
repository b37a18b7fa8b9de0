import type { Registration, Session } from '@dishwasher/domain/accounts/account-schemas';
import { ApplicationError } from '@dishwasher/domain/errors/application-error';
import type { Dependencies } from '../../dependencies';
import { countAttempt } from '../rate-limits/rate-limits';
import { notifyOfPendingInvitations } from '../team/invitation-notifications';
import { hashPassword } from './passwords';
import { createSession, toUser } from './sessions';

export async function registerUser(
  dependencies: Dependencies<'clock' | 'config' | 'database' | 'jobQueue'>,
  { name, email, password, role, company, certificationNo }: Registration,
  ipAddress: string,
): Promise<Session> {
  await countAttempt(dependencies, { action: 'registration', account: email, ipAddress });
  const passwordHash = await hashPassword(password);

  return dependencies.database.transaction().execute(async (transaction) => {
    const row = await transaction
      .insertInto('users')
      .values({
        name,
        email,
        passwordHash,
        role,
        company,
        certificationNo: role === 'service' ? certificationNo : null,
        createdAt: dependencies.clock.getTime(),
      })
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returningAll()
      .executeTakeFirst();
    if (row === undefined) throw new ApplicationError('emailTaken', 'email already has an account');
    await notifyOfPendingInvitations(transaction, dependencies, email);
    return createSession(transaction, dependencies, toUser({ ...row, email }));
  });
}
