import { ApplicationError } from '@dishwasher/domain/errors/application-error';
import type { ErrorCode } from '@dishwasher/domain/errors/error-codes';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

const HTTP_STATUSES: Record<ErrorCode, number> = {
  invalidRequest: 400,
  invalidCode: 400,
  invalidPairingCode: 400,
  unknownProgram: 400,
  unknownParameter: 400,
  parameterReadOnly: 400,
  parameterOutOfRange: 400,
  haccpConfirmationRequired: 400,
  ownAddressInvited: 400,
  futureDate: 400,
  unknownAlarm: 400,
  sessionInvalid: 401,
  invalidCredentials: 401,
  wrongPassword: 403,
  emailNotVerified: 403,
  roleNotAllowed: 403,
  machineAccessDenied: 403,
  notFound: 404,
  emailTaken: 409,
  alreadyClaimed: 409,
  machineOffline: 409,
  criticalAlarm: 409,
  machineBusy: 409,
  doorOpen: 409,
  remoteStartDisabled: 409,
  commandInProgress: 409,
  idempotencyKeyReused: 409,
  parameterConflict: 409,
  cycleNotFailed: 409,
  requestTooLarge: 413,
  rateLimited: 429,
  internalError: 500,
  serviceUnavailable: 503,
};

const MAX_REPORTED_FIELDS = 10;

function toApplicationError(error: FastifyError): ApplicationError {
  if (error instanceof ApplicationError) return error;
  if (error.validation !== undefined) {
    const fields = error.validation.slice(0, MAX_REPORTED_FIELDS).map(({ instancePath, message }) => ({
      field: instancePath.slice(1).replaceAll('/', '.') || String(error.validationContext),
      message: String(message),
    }));
    return new ApplicationError(
      'invalidRequest',
      fields.map(({ field, message }) => `${field}: ${message}`).join('; '),
      { fields },
    );
  }
  if (error.statusCode === 413) return new ApplicationError('requestTooLarge', error.message);
  if (error.statusCode !== undefined && error.statusCode < 500)
    return new ApplicationError('invalidRequest', error.message);
  return new ApplicationError('internalError', 'the request failed; see the server log');
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, details } = toApplicationError(error);
  if (code === 'internalError') request.log.error({ err: error }, 'request failed');
  if (details?.retryAfterSec !== undefined) reply.header('retry-after', details.retryAfterSec);
  reply.removeHeader('content-disposition');
  void reply.code(HTTP_STATUSES[code]).type('application/json').send({ code, message, details });
}
