import type { ErrorCode, ErrorDetails } from './error-codes';

/** An expected refusal. `message` is for developers; the app derives user text from `code`. */
export class ApplicationError extends Error {
  override readonly name = 'ApplicationError';
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, message: string, details?: ErrorDetails) {
    super(message);
    this.code = code;
    this.details = details;
  }
}
