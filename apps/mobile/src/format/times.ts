import { getWallClock } from '@dishwasher/domain/time/days';
import dayjs, { type Dayjs } from 'dayjs';
import { formatCount } from './numbers';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

/** Returns `1:12`. */
export function formatMinutesSeconds(totalSeconds: number): string {
  const seconds = Math.max(Math.round(totalSeconds), 0);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Returns the largest whole unit: `40 s`, `26 min`, `3 h` or `2 days`. */
export function formatDuration(durationMs: number): string {
  if (durationMs < MINUTE_MS) return `${Math.floor(durationMs / 1000)} s`;
  if (durationMs < HOUR_MS) return `${Math.floor(durationMs / MINUTE_MS)} min`;
  if (durationMs < DAY_MS) return `${Math.floor(durationMs / HOUR_MS)} h`;
  return formatCount(Math.floor(durationMs / DAY_MS), 'day');
}

/** Returns `just now` or `12 min ago`. */
export function formatRelativeTime(time: string, nowMs: number): string {
  const elapsedMs = nowMs - Date.parse(time);
  return elapsedMs < MINUTE_MS ? 'just now' : `${formatDuration(elapsedMs)} ago`;
}

/** Returns `12:17` on the phone's clock, or `10 Jan, 12:17` on another day than that of `nowMs`. */
export function formatPhoneTime(time: string | number, nowMs: number): string {
  return dayjs(time).format(dayjs(time).isSame(nowMs, 'day') ? 'HH:mm' : 'D MMM, HH:mm');
}

/** Returns the wall clock of a site, for an instant that the server sends in UTC. */
export function getSiteClock(time: string, utcOffsetMinutes: number): Dayjs {
  return getWallClock(new Date(Date.parse(time) + utcOffsetMinutes * MINUTE_MS).toISOString());
}

/** Returns the calendar day of a site at `nowMs`, `YYYY-MM-DD`. */
export function getSiteToday(nowMs: number, utcOffsetMinutes: number): string {
  return getSiteClock(new Date(nowMs).toISOString(), utcOffsetMinutes).format('YYYY-MM-DD');
}

/** Returns `8 Jan, 21:14` for a time that carries the site's offset. */
export function formatSiteTime(siteTime: string): string {
  return getWallClock(siteTime).format('D MMM, HH:mm');
}

/** Returns `Today`, `Yesterday`, `Fri 8 Jan` or `8 Jan 2025`. Both arguments are `YYYY-MM-DD`. */
export function formatDay(day: string, today: string): string {
  const date = getWallClock(day);
  const todayDate = getWallClock(today);
  if (day === today) return 'Today';
  if (todayDate.diff(date, 'day') === 1) return 'Yesterday';
  return date.format(date.year() === todayDate.year() ? 'ddd D MMM' : 'D MMM YYYY');
}
