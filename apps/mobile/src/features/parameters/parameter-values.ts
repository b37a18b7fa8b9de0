import { isTemperatureParameter, isValueInRange } from '@dishwasher/domain/parameters/parameter-rules';
import type { Parameter } from '@dishwasher/domain/parameters/parameter-schemas';
import { parseDecimal } from '@dishwasher/domain/units/decimal';
import {
  convertToCelsius,
  getDisplayTemperature,
  TEMPERATURE_SYMBOLS,
  type TemperatureUnit,
} from '@dishwasher/domain/units/temperature';

const MAX_FRACTION_DIGITS = 4;

/** The resolution in °C of a converted value, for a parameter that declares no `step`. */
const DEFAULT_RESOLUTION_C = 0.1;

type ParameterUnit = Pick<Parameter, 'unit'>;

type ParsedInput = { value: number; error?: undefined } | { value?: undefined; error: string };

function isConverted(parameter: ParameterUnit, temperatureUnit: TemperatureUnit): boolean {
  return isTemperatureParameter(parameter) && temperatureUnit !== 'celsius';
}

function clampToRange({ min, max }: Parameter, value: number): number {
  return Math.min(Math.max(Number(value.toFixed(MAX_FRACTION_DIGITS)), min), max);
}

function roundToStep({ min }: Parameter, value: number, step: number): number {
  return min + Math.round((value - min) / step) * step;
}

export function getDisplayUnit(parameter: ParameterUnit, temperatureUnit: TemperatureUnit): string {
  return isTemperatureParameter(parameter) ? TEMPERATURE_SYMBOLS[temperatureUnit] : parameter.unit;
}

/** Converts `value` from the machine's unit to the user's. */
export function getDisplayValue(
  parameter: ParameterUnit,
  value: number,
  temperatureUnit: TemperatureUnit,
): number {
  if (isConverted(parameter, temperatureUnit)) return getDisplayTemperature(value, temperatureUnit);
  return Number(value.toFixed(MAX_FRACTION_DIGITS));
}

/** Returns `82.5 °C`. It has no thousands separator, since a typed comma is a decimal comma. */
export function formatValue(
  parameter: ParameterUnit,
  value: number,
  temperatureUnit: TemperatureUnit,
): string {
  const displayValue = getDisplayValue(parameter, value, temperatureUnit);
  return `${displayValue}\u00a0${getDisplayUnit(parameter, temperatureUnit)}`.trim();
}

/** Returns `65–90 °C`. */
export function formatRange(parameter: Parameter, temperatureUnit: TemperatureUnit): string {
  const displayMin = getDisplayValue(parameter, parameter.min, temperatureUnit);
  const separator = displayMin < 0 ? ' to ' : '–';
  return `${displayMin}${separator}${formatValue(parameter, parameter.max, temperatureUnit)}`;
}

/** Parses `text` in the user's unit and returns the value in the machine's. */
export function parseInput(
  parameter: Parameter,
  text: string,
  temperatureUnit: TemperatureUnit,
): ParsedInput {
  const min = getDisplayValue(parameter, parameter.min, temperatureUnit);
  const max = getDisplayValue(parameter, parameter.max, temperatureUnit);
  const rangeText = `between ${min} and ${formatValue(parameter, parameter.max, temperatureUnit)}`;
  const typedValue = parseDecimal(text);
  if (typedValue === null) return { error: `Enter a number ${rangeText}.` };
  if (!isValueInRange({ ...parameter, min, max }, typedValue))
    return { error: `Enter a value ${rangeText}.` };
  if (typedValue === getDisplayValue(parameter, parameter.value, temperatureUnit)) {
    return { value: parameter.value };
  }
  if (!isConverted(parameter, temperatureUnit)) return { value: clampToRange(parameter, typedValue) };

  const valueC = convertToCelsius(typedValue, temperatureUnit);
  const step = parameter.step ?? DEFAULT_RESOLUTION_C;
  return { value: clampToRange(parameter, roundToStep(parameter, valueC, step)) };
}

export function addStep(parameter: Parameter, value: number, direction: 1 | -1): number {
  return clampToRange(parameter, value + direction * (parameter.step ?? 1));
}
