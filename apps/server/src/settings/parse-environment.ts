import { resolve } from 'node:path';
import { z } from 'zod';
import { OperatorError } from './operator-error';

export const requiredSettingSchema = z.string('is required');

export function createUrlSchema(protocol: RegExp, example: string): z.ZodString {
  return requiredSettingSchema.refine(
    (url) => URL.canParse(url) && protocol.test(url),
    `must have the form ${example}, with special characters in the password percent-encoded`,
  );
}

export const databaseUrlSchema = createUrlSchema(
  /^postgres(ql)?:\/\//,
  'postgres://user:password@host:5432/database',
);

export const directorySchema = requiredSettingSchema.overwrite((path) => resolve(path));

/** Treats an empty variable as unset. The error lists every invalid variable and quotes no secret. */
export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> {
  const variables = Object.entries(environment)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(variables));
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${String(path[0])} ${message}`);
  throw new OperatorError(`invalid settings in the environment or .env: ${problems.join('; ')}`);
}
