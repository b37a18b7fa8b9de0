import { z } from 'zod';

// PostgreSQL rejects NUL and unpaired surrogates. With the u flag, the range matches no valid pair.
const STORABLE_TEXT_PATTERN = /^[^\0\uD800-\uDFFF]*$/u;

export const idSchema = z.uuid().toLowerCase();

/** An instant in ISO 8601, in UTC. */
export const timeSchema = z.iso.datetime();

/** An instant in ISO 8601 with the site's UTC offset, so its date and time are the site's wall clock. */
export const siteTimeSchema = z.iso.datetime({ offset: true });

/** A calendar day, `YYYY-MM-DD`. */
export const daySchema = z.iso
  .date({ error: 'Enter a date as YYYY-MM-DD.', abort: true })
  .refine((day) => day >= '2000-01-01' && day <= '2999-12-31', 'Enter a date between 2000 and 2999.');

export const machineParamsSchema = z.object({ machineId: idSchema });

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters.`)
    .regex(STORABLE_TEXT_PATTERN, 'Remove the unsupported character.');
}

/** Refuses an array in which two items have the same value of `key`. */
export function createUniquenessCheck<Key extends string>(key: Key): z.core.$ZodCheck<Record<Key, string>[]> {
  return z.refine(
    (items) => new Set(items.map((item) => item[key])).size === items.length,
    `${key} must be unique`,
  );
}
