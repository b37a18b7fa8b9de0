import { getWallClock } from '@dishwasher/domain/time/days';
import { joinParts } from '../../format/numbers';

/** Returns `Field Technician · 8 Jan 2027, 21:14`. `authorName` is null after the author's account was deleted. */
export function formatAuthorAndTime(authorName: string | null, siteTime: string): string {
  return joinParts(authorName ?? 'A former technician', getWallClock(siteTime).format('D MMM YYYY, HH:mm'));
}
