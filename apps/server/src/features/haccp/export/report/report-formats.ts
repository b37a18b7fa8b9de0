import { getWallClock } from '@dishwasher/domain/time/days';
import {
  getDisplayMinimum,
  getDisplayTemperature,
  TEMPERATURE_SYMBOLS,
  type TemperatureUnit,
} from '@dishwasher/domain/units/temperature';
import { getUtcOffset } from '../export-formats';

export const NO_VALUE = '–';

const COUNT_FORMAT = new Intl.NumberFormat('en');

export function formatCount(count: number): string {
  return COUNT_FORMAT.format(count);
}

export function formatCycleCount(cycleCount: number): string {
  return `${formatCount(cycleCount)} ${cycleCount === 1 ? 'cycle' : 'cycles'}`;
}

export function formatDay(siteTimeOrDay: string): string {
  return getWallClock(siteTimeOrDay).format('D MMM YYYY');
}

export function formatDayRange(fromDay: string, toDay: string): string {
  return fromDay === toDay ? formatDay(fromDay) : `${formatDay(fromDay)} to ${formatDay(toDay)}`;
}

/** The offset tells apart the two hours that repeat when the clocks go back. */
export function formatClockTime(siteTime: string): string {
  return `${getWallClock(siteTime).format('HH:mm')} ${getUtcOffset(siteTime)}`;
}

export function formatDayAndTime(siteTime: string): string {
  return `${formatDay(siteTime)}, ${formatClockTime(siteTime)}`;
}

export function formatLimit(limitC: number, unit: TemperatureUnit): string {
  return `${getDisplayTemperature(limitC, unit)} ${TEMPERATURE_SYMBOLS[unit]}`;
}

export function formatMinimum(minimumC: number | null, limitC: number, unit: TemperatureUnit): string {
  if (minimumC === null) return NO_VALUE;
  return `${getDisplayMinimum(minimumC, limitC, unit).toFixed(1)} ${TEMPERATURE_SYMBOLS[unit]}`;
}
