import { pickItem, type Random } from './random';

/** Relative rack counts by local hour. They peak after breakfast, lunch and dinner. */
export const RACK_WEIGHT_BY_HOUR = [
  0, 0, 0, 0, 0, 0, 0, 2, 4, 6, 4, 3, 6, 10, 10, 5, 3, 2, 4, 7, 10, 10, 6, 0,
];

/** Relative rack counts from Monday to Sunday. Their mean is 1. */
export const RACK_FACTOR_BY_WEEKDAY = [0.75, 0.8, 0.9, 0.95, 1.2, 1.35, 1.05];

const QUIET_HOURS = [15, 16];
/** A program appears as often as the kitchen selects it. */
const PROGRAM_CHOICES = [
  ...Array<string>(5).fill('quick'),
  ...Array<string>(5).fill('standard'),
  'intensive',
];

export function pickProgramId(random: Random): string {
  return pickItem(PROGRAM_CHOICES, random);
}

export function pickLoadFillPct(rack: { localHour: number; isUnderloaded: boolean }, random: Random): number {
  const meanPct = (rack.isUnderloaded ? 52 : 82) - (QUIET_HOURS.includes(rack.localHour) ? 18 : 0);
  return Math.round(meanPct + (random() - 0.5) * 30);
}
