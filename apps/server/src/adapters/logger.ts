import pg from 'pg';
import { type DestinationStream, type Logger, pino } from 'pino';

interface SerializedError {
  type: string;
  message: string;
  code?: unknown;
  stack?: string;
  cause?: SerializedError;
}

const MAX_CAUSE_DEPTH = 5;
const DATA_EXCEPTION_SQLSTATE_CLASS = '22';

// Matches an e-mail address, and a URL with a user name or password.
const ADDRESS_PATTERN = /[^\s<>"']{1,512}@[^\s<>"']+/g;

function getRedactedMessage(error: Error): string {
  const quotesValue =
    error instanceof pg.DatabaseError && error.code?.startsWith(DATA_EXCEPTION_SQLSTATE_CLASS);
  const message = quotesValue ? error.message.replace(/".*"/s, '[redacted]') : error.message;
  return message.replace(ADDRESS_PATTERN, '[redacted]');
}

/**
 * Copies an allowlist of properties. Libraries attach much more to their errors: row values and the client
 * with its password (pg), request headers (gaxios), recipients (nodemailer) and device tokens (apns2).
 */
function serializeError(error: unknown, depth = 0): SerializedError {
  if (!(error instanceof Error)) return { type: typeof error, message: 'the thrown value is not an Error' };
  const hasCause = error.cause !== undefined && depth < MAX_CAUSE_DEPTH;
  return {
    type: error.constructor.name,
    message: getRedactedMessage(error),
    code: 'code' in error ? error.code : undefined,
    stack: error.stack?.match(/^ {4}at .*$/gm)?.join('\n'),
    cause: hasCause ? serializeError(error.cause, depth + 1) : undefined,
  };
}

/** Writes one JSON object per line, to stdout by default. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: (error) => serializeError(error) } }, destination);
}
