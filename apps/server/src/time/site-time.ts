import type { DayRange } from '@dishwasher/domain/haccp/cycle-schemas';
import { addDays, getSiteDay } from '@dishwasher/domain/time/days';
import { DateTime } from 'luxon';
import { getZone } from './caching-zone';

function getSiteDateTime(time: Date, timeZone: string): DateTime<true> {
  const dateTime = DateTime.fromJSDate(time, { zone: getZone(timeZone) });
  if (!dateTime.isValid) throw new Error(`timeZone ${timeZone} is invalid: ${dateTime.invalidReason}`);
  return dateTime;
}

/** Returns ISO 8601 with the offset that `timeZone` has at `time`. */
export function formatSiteTime(time: Date, timeZone: string): string {
  return getSiteDateTime(time, timeZone).toISO();
}

export function getDayAtSite(time: Date, timeZone: string): string {
  return getSiteDay(formatSiteTime(time, timeZone));
}

export function getUtcOffsetMinutes(time: Date, timeZone: string): number {
  return getSiteDateTime(time, timeZone).offset;
}

/** Returns the first instant of `day`. Where clocks go back across midnight, that is the earlier midnight. */
export function getDayStart(day: string, timeZone: string): Date {
  const midnights = DateTime.fromISO(day, { zone: getZone(timeZone) }).getPossibleOffsets();
  return new Date(Math.min(...midnights.map((midnight) => midnight.toMillis())));
}

export interface TimeRange {
  start: Date;
  /** Exclusive. */
  end: Date;
}

export function getTimeRange(
  { from = '2000-01-01', to = '2999-12-31' }: DayRange,
  timeZone: string,
): TimeRange {
  return { start: getDayStart(from, timeZone), end: getDayStart(addDays(to, 1), timeZone) };
}
