import { z } from 'zod';

const errorCodeSchema = z.enum([
  'invalidRequest',
  'requestTooLarge',
  'notFound',
  'rateLimited',
  'internalError',
  'serviceUnavailable',
  // Accounts
  'sessionInvalid',
  'invalidCredentials',
  'wrongPassword',
  'emailTaken',
  'invalidCode',
  'emailNotVerified',
  'roleNotAllowed',
  // Machines
  'machineAccessDenied',
  'invalidPairingCode',
  'alreadyClaimed',
  // Commands
  'machineOffline',
  'criticalAlarm',
  'machineBusy',
  'doorOpen',
  'remoteStartDisabled',
  'commandInProgress',
  'idempotencyKeyReused',
  'unknownProgram',
  // Parameters
  'unknownParameter',
  'parameterReadOnly',
  'parameterOutOfRange',
  'parameterConflict',
  'haccpConfirmationRequired',
  // Team, maintenance and HACCP
  'ownAddressInvited',
  'futureDate',
  'unknownAlarm',
  'cycleNotFailed',
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

export const errorResponseSchema = z.object({
  code: errorCodeSchema,
  message: z.string(),
  details: z
    .object({
      fields: z.array(z.object({ field: z.string(), message: z.string() })),
      parameterCode: z.string(),
      retryAfterSec: z.number(),
    })
    .partial()
    .optional(),
});
export type ErrorDetails = z.infer<typeof errorResponseSchema>['details'];
