import { z } from 'zod';

export const temperatureUnitSchema = z.enum(['celsius', 'fahrenheit']);
export type TemperatureUnit = z.infer<typeof temperatureUnitSchema>;

export const TEMPERATURE_SYMBOLS: Record<TemperatureUnit, string> = { celsius: '°C', fahrenheit: '°F' };

// Absorbs binary rounding error, as in 82.1 * 10 = 820.9999999999999.
const EPSILON = 1e-9;

export function convertFromCelsius(tempC: number, unit: TemperatureUnit): number {
  return unit === 'celsius' ? tempC : tempC * 1.8 + 32;
}

export function convertToCelsius(value: number, unit: TemperatureUnit): number {
  return unit === 'celsius' ? value : (value - 32) / 1.8;
}

/** Returns `tempC` in `unit`, rounded to one decimal. */
export function getDisplayTemperature(tempC: number, unit: TemperatureUnit): number {
  return Math.round(convertFromCelsius(tempC, unit) * 10) / 10;
}

/**
 * Returns a measured minimum in `unit`, rounded down to one decimal. The result is below the displayed
 * limit exactly when `minimumC` is below `limitC`.
 */
export function getDisplayMinimum(minimumC: number, limitC: number, unit: TemperatureUnit): number {
  const minimumTenths = Math.floor(convertFromCelsius(minimumC, unit) * 10 + EPSILON);
  const limitTenths = Math.round(getDisplayTemperature(limitC, unit) * 10);
  const tenths =
    minimumC >= limitC ? Math.max(minimumTenths, limitTenths) : Math.min(minimumTenths, limitTenths - 1);
  return tenths / 10;
}
