import type { Alarm } from '@dishwasher/domain/alarms/alarm-schemas';
import { joinParts } from '../../format/numbers';
import { formatDuration, formatSiteTime } from '../../format/times';

/** Returns `W21 · 8 Jan, 21:14 · lasted 26 min`. */
export function describeOccurrence({ code, raisedAt, clearedAt }: Alarm): string {
  const durationText =
    clearedAt === null ? 'active' : `lasted ${formatDuration(Date.parse(clearedAt) - Date.parse(raisedAt))}`;
  return joinParts(code, formatSiteTime(raisedAt), durationText.replaceAll(' ', '\u00a0'));
}

/** Returns null for an unacknowledged alarm. */
export function describeAcknowledgement({ ackAt, ackBy, ackByName }: Alarm, userId: string): string | null {
  if (ackAt === null) return null;
  const authorName = ackBy === userId ? 'you' : (ackByName ?? 'a former technician');
  return joinParts(`Acknowledged by ${authorName}`, formatSiteTime(ackAt).replaceAll(' ', '\u00a0'));
}
