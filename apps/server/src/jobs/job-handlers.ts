import type { ServerDependencies } from '../dependencies';
import { purgeUser } from '../features/accounts/delete-account';
import { sendOneTimeCode } from '../features/accounts/one-time-codes';
import { sendPush } from '../features/notifications/push';
import { sendInvitationEmail } from '../features/team/invitation-email';
import type { JobHandlers } from './job-queue';

export function createJobHandlers(dependencies: ServerDependencies): JobHandlers {
  return {
    sendPush: (payload) => sendPush(dependencies, payload),
    sendOneTimeCode: (payload) => sendOneTimeCode(dependencies, payload),
    sendInvitationEmail: (payload) => sendInvitationEmail(dependencies, payload),
    purgeUser: (payload) => purgeUser(dependencies, payload),
  };
}
