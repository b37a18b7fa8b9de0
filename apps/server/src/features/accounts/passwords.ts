import type { User } from '@dishwasher/domain/accounts/account-schemas';
import { ApplicationError } from '@dishwasher/domain/errors/application-error';
import { hash, verify } from '@node-rs/argon2';
import type { Dependencies } from '../../dependencies';
import { limitFailures } from '../rate-limits/rate-limits';

/** The library's defaults are Argon2id with 19 MiB and 2 iterations. NFKC makes keyboards agree on accents. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

/** Without a `passwordHash` it does the same work, so the response time does not reveal an unknown address. */
export async function isPasswordValid(password: string, passwordHash: string | undefined): Promise<boolean> {
  if (passwordHash !== undefined) return verify(passwordHash, password.normalize('NFKC'));
  await hashPassword(password);
  return false;
}

/** Confirms a signed-in user's password before a sensitive change. */
export async function confirmPassword(
  dependencies: Dependencies<'clock' | 'config' | 'database'>,
  user: User,
  password: string,
  ipAddress: string,
): Promise<void> {
  await limitFailures(dependencies, { action: 'password', account: user.email, ipAddress }, async () => {
    const row = await dependencies.database
      .selectFrom('activeUsers')
      .select('passwordHash')
      .where('id', '=', user.id)
      .executeTakeFirst();
    if (!(await isPasswordValid(password, row?.passwordHash)))
      throw new ApplicationError('wrongPassword', 'password is wrong');
  });
}
