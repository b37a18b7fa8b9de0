import type { CorrectiveAction, FailureReason } from '@dishwasher/domain/haccp/cycle-schemas';
import { CORRECTIVE_ACTION_LABELS, FAILURE_REASON_LABELS } from '@dishwasher/domain/haccp/haccp-labels';

/** Replaces each run of white space and control characters by one space. */
export function formatSingleLine(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ');
}

/** Returns `+HH:mm` or `-HH:mm`. */
export function getUtcOffset(siteTime: string): string {
  return siteTime.endsWith('Z') ? '+00:00' : siteTime.slice(-'+HH:mm'.length);
}

export function formatFailureReasons(failureReasons: FailureReason[]): string {
  return failureReasons.map((reason) => FAILURE_REASON_LABELS[reason]).join('. ');
}

export function formatCorrectiveAction({ action, note }: CorrectiveAction): string {
  return note === '' ? CORRECTIVE_ACTION_LABELS[action] : `${CORRECTIVE_ACTION_LABELS[action]}: ${note}`;
}

/** `authorName` is null after the author's account is deleted. */
export function formatAuthorName(authorName: string | null): string {
  return authorName ?? 'Deleted account';
}
