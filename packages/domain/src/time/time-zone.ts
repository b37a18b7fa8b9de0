import { z } from 'zod';

/** Returns Intl's name for `timeZone`, or null if Intl does not know it. */
function resolveTimeZone(timeZone: string): string | null {
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  } catch {
    return null;
  }
}

/** Only the letter case is taken from Intl, which resolves some names to older aliases, such as Asia/Calcutta. */
function correctLetterCase(timeZone: string): string {
  const resolvedName = resolveTimeZone(timeZone);
  return resolvedName?.toLowerCase() === timeZone.toLowerCase() ? resolvedName : timeZone;
}

export const timeZoneSchema = z
  .string()
  .trim()
  .max(64)
  .overwrite(correctLetterCase)
  .refine(
    (timeZone) => /^[A-Za-z]/.test(timeZone) && resolveTimeZone(timeZone) !== null,
    'Choose a time zone, such as Europe/Rome.',
  );
