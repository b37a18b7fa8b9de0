import { getWallClock } from '@dishwasher/domain/time/days';
import { joinParts } from './numbers';

/** `authorName` is null after the author's account was deleted. */
export function formatAuthor(authorName: string | null): string {
  return authorName ?? 'A former technician';
}

/** Returns the author and `8 Jan 2027, 21:14`. */
export function formatAuthorAndTime(authorName: string | null, siteTime: string): string {
  return joinParts(formatAuthor(authorName), getWallClock(siteTime).format('D MMM YYYY, HH:mm'));
}
