import type { PasswordReset, Session } from '@dishwasher/domain/accounts/account-schemas';
import type { Dependencies } from '../../dependencies';
import { clearAccountAttempts } from '../rate-limits/rate-limits';
import { consumeOneTimeCode } from './one-time-codes';
import { hashPassword } from './passwords';
import { updateUser } from './profile';
import { createSession, endUserSessions } from './sessions';

export async function resetPassword(
  dependencies: Dependencies<'clock' | 'config' | 'database'>,
  { email, code, newPassword }: PasswordReset,
  ipAddress: string,
): Promise<Session> {
  const userId = await consumeOneTimeCode(dependencies, { email, purpose: 'passwordReset', ipAddress }, code);
  const passwordHash = await hashPassword(newPassword);
  await clearAccountAttempts(dependencies, { action: 'password', account: email, ipAddress });

  return dependencies.database.transaction().execute(async (transaction) => {
    // The code also proves that the user reads this address.
    const user = await updateUser(transaction, userId, { passwordHash, isEmailVerified: true });
    await endUserSessions(transaction, userId);
    return createSession(transaction, dependencies, user);
  });
}
