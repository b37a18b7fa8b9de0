import { z } from 'zod';

const TEMPERATURE_RANGE_C = { min: 0, max: 120 };
const MAX_DATE_MS = 8.64e15;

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

/** Parses to epoch milliseconds. */
export const machineTimeSchema = z
  .union([z.number().min(0).max(MAX_DATE_MS), z.iso.datetime({ offset: true })], {
    error: 'expected ISO 8601 with an offset, or epoch milliseconds',
  })
  .transform((time) => (typeof time === 'number' ? Math.floor(time) : Date.parse(time)));
