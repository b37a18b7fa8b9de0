import { z } from 'zod';

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const timeZoneSchema = z
  .string()
  .trim()
  .max(64)
  .refine(
    (timeZone) => /^[A-Za-z]/.test(timeZone) && isTimeZone(timeZone),
    'Choose a time zone, such as Europe/Rome.',
  );
