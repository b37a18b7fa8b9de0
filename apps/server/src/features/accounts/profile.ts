import type { PasswordChange, User } from '@dishwasher/domain/accounts/account-schemas';
import { ApplicationError } from '@dishwasher/domain/errors/application-error';
import type { Updateable } from 'kysely';
import type { UsersTable } from '../../database/account-tables';
import type { Transaction } from '../../database/connection';
import { emitUserChange } from '../../database/signals';
import type { Dependencies } from '../../dependencies';
import { confirmPassword, hashPassword } from './passwords';
import { type Caller, endUserSessions, toUser } from './sessions';

/** Serializes a change with the account's deletion. Take this lock before any machine's lock. */
export async function lockActiveUser(transaction: Transaction, userId: string): Promise<User> {
  const row = await transaction
    .selectFrom('activeUsers')
    .selectAll()
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (row === undefined) throw new ApplicationError('sessionInvalid', `user ${userId} was deleted`);
  return toUser(row);
}

export async function updateUser(
  transaction: Transaction,
  userId: string,
  changes: Updateable<UsersTable>,
): Promise<User> {
  if (Object.keys(changes).length > 0) {
    await transaction.updateTable('users').set(changes).where('id', '=', userId).execute();
    await emitUserChange(transaction, userId, ['profile']);
  }
  return lockActiveUser(transaction, userId);
}

export async function changePassword(
  dependencies: Dependencies<'clock' | 'config' | 'database'>,
  { user, sessionId }: Caller,
  { currentPassword, newPassword }: PasswordChange,
  ipAddress: string,
): Promise<void> {
  await confirmPassword(dependencies, user, currentPassword, ipAddress);
  const passwordHash = await hashPassword(newPassword);
  await dependencies.database.transaction().execute(async (transaction) => {
    await updateUser(transaction, user.id, { passwordHash });
    await endUserSessions(transaction, user.id, sessionId);
  });
}
