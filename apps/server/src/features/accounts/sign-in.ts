import type { Credentials, Session } from '@dishwasher/domain/accounts/account-schemas';
import { ApplicationError } from '@dishwasher/domain/errors/application-error';
import type { Dependencies } from '../../dependencies';
import { limitFailures } from '../rate-limits/rate-limits';
import { isPasswordValid } from './passwords';
import { createSession, toUser } from './sessions';

export async function signIn(
  dependencies: Dependencies<'clock' | 'config' | 'database'>,
  { email, password }: Credentials,
  ipAddress: string,
): Promise<Session> {
  const { database } = dependencies;
  const invalidCredentialsError = new ApplicationError('invalidCredentials', 'email or password is wrong');

  return limitFailures(dependencies, { action: 'password', account: email, ipAddress }, async () => {
    const row = await database
      .selectFrom('activeUsers')
      .selectAll()
      .where('email', '=', email)
      .executeTakeFirst();
    const isValid = await isPasswordValid(password, row?.passwordHash);
    if (row === undefined || !isValid) throw invalidCredentialsError;

    return database.transaction().execute(async (transaction) => {
      // A reset or deletion that committed during the hash check must not be followed by a new session.
      const unchangedRow = await transaction
        .selectFrom('activeUsers')
        .select('id')
        .where('id', '=', row.id)
        .where('passwordHash', '=', row.passwordHash)
        .forShare()
        .executeTakeFirst();
      if (unchangedRow === undefined) throw invalidCredentialsError;
      return createSession(transaction, dependencies, toUser(row));
    });
  });
}
