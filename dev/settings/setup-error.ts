/** A problem with the developer's environment. Its message states the fix, so it needs no stack trace. */
export class SetupError extends Error {}
