import {
  THRESHOLD_RANGE_C,
  thresholdEditSchema,
  type ThresholdEdit,
  type Thresholds,
} from '@dishwasher/domain/haccp/threshold-schemas';
import { parseDecimal } from '@dishwasher/domain/units/decimal';
import {
  convertToCelsius,
  getDisplayTemperature,
  TEMPERATURE_SYMBOLS,
  type TemperatureUnit,
} from '@dishwasher/domain/units/temperature';
import { z } from 'zod';
import { areThresholdsEqual } from './threshold-presets';

/** The limits as typed, in the display unit. */
export type ThresholdTexts = Record<keyof Thresholds, string>;

export type ThresholdFormValues = ThresholdTexts & { reason: string };

export function getThresholdTexts(thresholds: Thresholds, unit: TemperatureUnit): ThresholdTexts {
  return {
    minWashTempC: String(getDisplayTemperature(thresholds.minWashTempC, unit)),
    minRinseTempC: String(getDisplayTemperature(thresholds.minRinseTempC, unit)),
  };
}

export function createThresholdFormSchema(
  currentThresholds: Thresholds,
  unit: TemperatureUnit,
): z.ZodType<ThresholdEdit, ThresholdFormValues> {
  return z
    .object({
      minWashTempC: createLimitSchema(currentThresholds.minWashTempC, unit),
      minRinseTempC: createLimitSchema(currentThresholds.minRinseTempC, unit),
      reason: thresholdEditSchema.shape.reason,
    })
    .refine((edit) => !areThresholdsEqual(edit, currentThresholds), {
      path: ['minRinseTempC'],
      error: 'These limits already apply. Change at least one.',
    });
}

function createLimitSchema(currentC: number, unit: TemperatureUnit): z.ZodType<number, string> {
  const min = getDisplayTemperature(THRESHOLD_RANGE_C.min, unit);
  const max = getDisplayTemperature(THRESHOLD_RANGE_C.max, unit);
  const rangeError = `Enter a value between ${min} and ${max}\u00a0${TEMPERATURE_SYMBOLS[unit]}.`;
  return z
    .string()
    .transform(parseDecimal)
    .pipe(
      z
        .number(rangeError)
        .min(min, rangeError)
        .max(max, rangeError)
        .multipleOf(0.1, 'Use at most one decimal.'),
    )
    .transform((value) => {
      // A limit that was set in the other unit must not drift through the rounding of its displayed value.
      if (value === getDisplayTemperature(currentC, unit)) return currentC;
      return Number(convertToCelsius(value, unit).toFixed(2));
    });
}
