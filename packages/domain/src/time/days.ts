import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

/** Returns the site's wall clock for a site time or a day, for formatting. It is not an instant. */
export function getWallClock(siteTimeOrDay: string): Dayjs {
  return dayjs.utc(siteTimeOrDay.slice(0, 'YYYY-MM-DDTHH:mm:ss'.length));
}

/** Returns the site's calendar day, `YYYY-MM-DD`. */
export function getSiteDay(siteTime: string): string {
  return siteTime.slice(0, 'YYYY-MM-DD'.length);
}

export function addDays(day: string, dayCount: number): string {
  return dayjs.utc(day).add(dayCount, 'day').format('YYYY-MM-DD');
}

/** Returns `toDay` minus `fromDay`. */
export function countDaysBetween(fromDay: string, toDay: string): number {
  return dayjs.utc(toDay).diff(dayjs.utc(fromDay), 'day');
}

/** Returns every day from `fromDay` to `toDay`, inclusive. */
export function listDays(fromDay: string, toDay: string): string[] {
  return Array.from({ length: countDaysBetween(fromDay, toDay) + 1 }, (_, index) => addDays(fromDay, index));
}
