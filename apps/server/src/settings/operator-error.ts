/** A failure that the operator can correct. Its message is printed without a stack trace. */
export class OperatorError extends Error {
  override readonly name = 'OperatorError';
}

export function getErrorMessage(error: unknown): string {
  // A refused connection to a host with several addresses is an AggregateError with an empty message.
  if (error instanceof AggregateError) return error.errors.map(getErrorMessage).join('; ');
  return error instanceof Error ? error.message : String(error);
}
