import { formatIssues } from '@dishwasher/domain/errors/format-issues';
import type { ErrorMessage } from '@dishwasher/domain/protocol/message-schemas';
import { MAX_MESSAGE_BYTES } from '@dishwasher/domain/protocol/topics';
import type { z } from 'zod';

export class InvalidMessageError extends Error {
  constructor(
    readonly code: ErrorMessage['code'],
    message: string,
  ) {
    super(message);
  }
}

// Unlike Buffer's toString, it removes a byte order mark.
const textDecoder = new TextDecoder();

function parseJson(payload: Buffer): unknown {
  try {
    return JSON.parse(textDecoder.decode(payload));
  } catch {
    throw new InvalidMessageError('invalidJson', 'payload is not valid JSON');
  }
}

export function parseMessage<Schema extends z.ZodType>(schema: Schema, payload: Buffer): z.output<Schema> {
  if (payload.length > MAX_MESSAGE_BYTES) {
    throw new InvalidMessageError(
      'messageTooLarge',
      `payload has ${payload.length} bytes; the limit is ${MAX_MESSAGE_BYTES}`,
    );
  }
  const result = schema.safeParse(parseJson(payload));
  if (!result.success) throw new InvalidMessageError('invalidMessage', formatIssues(result.error));
  return result.data;
}
