import { accountEndpoints } from '@dishwasher/domain/accounts/account-endpoints';
import { emitUserChange } from '../../database/signals';
import { defineRoute, type Route } from '../../http/route';
import { deleteAccount } from './delete-account';
import { consumeOneTimeCode, requestOneTimeCode } from './one-time-codes';
import { changePassword, updateUser } from './profile';
import { registerUser } from './register-user';
import { resetPassword } from './reset-password';
import { endSession } from './sessions';
import { signIn } from './sign-in';

export const accountRoutes: Route[] = [
  defineRoute(accountEndpoints.registerUser, (dependencies, { body, ipAddress }) =>
    registerUser(dependencies, body, ipAddress),
  ),
  defineRoute(accountEndpoints.signIn, (dependencies, { body, ipAddress }) =>
    signIn(dependencies, body, ipAddress),
  ),
  defineRoute(accountEndpoints.signOut, ({ database }, caller) =>
    database.transaction().execute((transaction) => endSession(transaction, caller)),
  ),
  defineRoute(accountEndpoints.requestPasswordReset, (dependencies, { body, ipAddress }) =>
    requestOneTimeCode(dependencies, { email: body.email, purpose: 'passwordReset', ipAddress }),
  ),
  defineRoute(accountEndpoints.resetPassword, (dependencies, { body, ipAddress }) =>
    resetPassword(dependencies, body, ipAddress),
  ),
  defineRoute(accountEndpoints.getProfile, (_dependencies, { user }) => user),
  defineRoute(accountEndpoints.updateProfile, ({ database }, { user, body }) =>
    database.transaction().execute((transaction) => updateUser(transaction, user.id, body)),
  ),
  defineRoute(accountEndpoints.changePassword, (dependencies, { user, sessionId, body, ipAddress }) =>
    changePassword(dependencies, { user, sessionId }, body, ipAddress),
  ),
  defineRoute(accountEndpoints.requestEmailVerification, (dependencies, { user, ipAddress }) =>
    requestOneTimeCode(dependencies, { email: user.email, purpose: 'emailVerification', ipAddress }),
  ),
  defineRoute(accountEndpoints.verifyEmail, async (dependencies, { user, body, ipAddress }) => {
    await consumeOneTimeCode(
      dependencies,
      { email: user.email, purpose: 'emailVerification', ipAddress },
      body.code,
    );
    return dependencies.database.transaction().execute(async (transaction) => {
      await emitUserChange(transaction, user.id, ['invitations']);
      return updateUser(transaction, user.id, { isEmailVerified: true });
    });
  }),
  defineRoute(accountEndpoints.deleteAccount, (dependencies, { user, body, ipAddress }) =>
    deleteAccount(dependencies, user, body.password, ipAddress),
  ),
];
