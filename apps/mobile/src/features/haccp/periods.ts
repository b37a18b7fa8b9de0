import type { DayRange } from '@dishwasher/domain/haccp/cycle-schemas';
import { addDays, getWallClock } from '@dishwasher/domain/time/days';

export const PERIOD_PRESETS = [
  { key: 'today', label: 'Today' },
  { key: 'last7Days', label: 'Last 7 days' },
  { key: 'last30Days', label: 'Last 30 days' },
  { key: 'lastMonth', label: 'Last month' },
  { key: 'all', label: 'All records' },
] as const;

/** A preset, which moves with the current day, or fixed days. */
export type Period = (typeof PERIOD_PRESETS)[number]['key'] | Required<DayRange>;

export function getPeriodRange(period: Period, today: string): DayRange {
  switch (period) {
    case 'today':
      return { from: today, to: today };
    case 'last7Days':
      return { from: addDays(today, -6), to: today };
    case 'last30Days':
      return { from: addDays(today, -29), to: today };
    case 'lastMonth': {
      const lastDay = addDays(getFirstDayOfMonth(today), -1);
      return { from: getFirstDayOfMonth(lastDay), to: lastDay };
    }
    case 'all':
      return {};
    default:
      return period;
  }
}

function getFirstDayOfMonth(day: string): string {
  return getWallClock(day).format('YYYY-MM-01');
}

/** Returns `11 Jan`, `5 – 11 Jan` or `13 Dec – 11 Jan`, with the year unless it is evident from `today`. */
export function formatDayRange({ from, to }: DayRange, today: string): string {
  if (from === undefined || to === undefined) return 'All records';
  const firstDate = getWallClock(from);
  const lastDate = getWallClock(to);
  const lastText = lastDate.format(lastDate.isSame(getWallClock(today), 'year') ? 'D MMM' : 'D MMM YYYY');
  if (from === to) return lastText;
  if (firstDate.isSame(lastDate, 'month')) return `${firstDate.format('D')} – ${lastText}`;
  const spansYear = lastDate.diff(firstDate, 'year') >= 1;
  return `${firstDate.format(spansYear ? 'D MMM YYYY' : 'D MMM')} – ${lastText}`;
}
