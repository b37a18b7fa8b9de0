import { z } from 'zod';

const TEMPERATURE_RANGE_C = { min: 0, max: 120 };
const MAX_DATE_MS = 8.64e15;
const TIME_ERROR = 'expected ISO 8601 with an offset, or epoch milliseconds';

export function isPlausibleTemperature(tempC: number): boolean {
  return tempC >= TEMPERATURE_RANGE_C.min && tempC <= TEMPERATURE_RANGE_C.max;
}

/** An absent reading, or one outside [min, max], is null. A value of another type is an error. */
export function createReadingSchema(
  min: number,
  max: number,
): z.ZodType<number | null, number | null | undefined> {
  return z
    .number()
    .nullish()
    .transform((value) => (typeof value === 'number' && value >= min && value <= max ? value : null));
}

export const temperatureReadingSchema = createReadingSchema(TEMPERATURE_RANGE_C.min, TEMPERATURE_RANGE_C.max);
export const percentReadingSchema = createReadingSchema(0, 100);

/** ISO 8601 also allows `22:30Z`, `+0200` and `+02`, which zod's RFC 3339 format refuses. */
function toRfc3339(time: string): string {
  return time
    .replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00')
    .replace(/([+-]\d\d)(\d\d)$/, '$1:$2')
    .replace(/([+-]\d\d)$/, '$1:00');
}

const epochTimeSchema = z.number().min(-MAX_DATE_MS).max(MAX_DATE_MS);
const isoTimeSchema = z
  .string()
  .overwrite(toRfc3339)
  .check(z.iso.datetime({ offset: true, error: TIME_ERROR }));

/** Parses to epoch milliseconds. */
export const machineTimeSchema = z
  .union([epochTimeSchema, isoTimeSchema], { error: TIME_ERROR })
  .transform((time) => (typeof time === 'number' ? Math.floor(time) : Date.parse(time)));
