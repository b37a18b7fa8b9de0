import { ApiError, getErrorCode, type ApiErrorCode } from './api-error';

export const ERROR_TEXTS: Record<ApiErrorCode, string> = {
  phoneOffline: 'You’re offline. Connect and try again.',
  serverUnreachable: 'Can’t reach the server right now.',
  invalidRequest: 'Some details aren’t valid. Check them and try again.',
  requestTooLarge: 'That’s too much to send at once.',
  notFound: 'This is no longer available.',
  rateLimited: 'Too many attempts. Wait a few minutes and try again.',
  internalError: 'Something went wrong on our side.',
  serviceUnavailable: 'The server is busy right now.',
  sessionInvalid: 'You were signed out. Sign in again to continue.',
  invalidCredentials: 'The e-mail or password isn’t right.',
  wrongPassword: 'That isn’t your current password.',
  emailTaken: 'This e-mail already has an account. Sign in instead.',
  invalidCode: 'This code is wrong or has expired. Check it, or ask for a new one.',
  emailNotVerified: 'Confirm your e-mail address first.',
  roleNotAllowed: 'Your role doesn’t allow this.',
  machineAccessDenied: 'You don’t have access to this machine.',
  invalidPairingCode: 'This serial number and pairing code don’t match. Check both on the label.',
  alreadyClaimed: 'This machine is already claimed. Its owner must remove it before you can add it.',
  machineOffline: 'The machine is offline.',
  criticalAlarm: 'A critical alarm is active.',
  machineBusy: 'The machine isn’t ready.',
  doorOpen: 'The door is open.',
  remoteStartDisabled: 'Remote start is off at the machine.',
  commandInProgress: 'Another request is waiting for the machine.',
  idempotencyKeyReused: 'This request was already sent. Check the machine.',
  unknownProgram: 'The machine no longer has this program.',
  unknownParameter: 'The machine no longer has this setting.',
  parameterReadOnly: 'This setting can’t be changed.',
  parameterOutOfRange: 'A value is outside the machine’s limits.',
  parameterConflict: 'A setting was changed in the meantime. Check the new value.',
  haccpConfirmationRequired: 'This change affects HACCP results and needs your confirmation.',
  ownAddressInvited: 'That’s your own address. Enter the technician’s.',
  futureDate: 'Choose today or an earlier day.',
  unknownAlarm: 'One of the alarms doesn’t belong to this machine.',
  cycleNotFailed: 'Only a failed cycle needs a corrective action.',
};

export function getErrorText(error: unknown): string {
  const retryAfterSec = error instanceof ApiError ? error.details?.retryAfterSec : undefined;
  if (retryAfterSec !== undefined) {
    return `Too many attempts. Try again in ${Math.ceil(retryAfterSec / 60)} min.`;
  }
  return ERROR_TEXTS[getErrorCode(error)];
}
