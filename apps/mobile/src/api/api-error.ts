import type { ErrorCode, ErrorDetails } from '@dishwasher/domain/errors/error-codes';

/** `phoneOffline` means that nothing was sent. After `serverUnreachable` the request may have arrived. */
export type ApiErrorCode = ErrorCode | 'phoneOffline' | 'serverUnreachable';

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ApiErrorCode, message: string, details?: ErrorDetails) {
    super(message);
    this.code = code;
    this.details = details;
  }
}

export function getErrorCode(error: unknown): ApiErrorCode {
  return error instanceof ApiError ? error.code : 'internalError';
}
