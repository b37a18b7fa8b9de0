/** Shown for an unknown reading. */
export const MISSING_VALUE = '–';

/** Returns `48,212` or `2.5`. */
export function formatNumber(value: number | null, maximumFractionDigits = 0): string {
  return value === null ? MISSING_VALUE : value.toLocaleString('en-US', { maximumFractionDigits });
}

export function formatPercent(percent: number | null): string {
  return percent === null ? MISSING_VALUE : `${Math.round(percent)}%`;
}

/** Returns `1 day` or `9 days`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Joins the parts that are present with a middle dot. */
export function joinParts(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
