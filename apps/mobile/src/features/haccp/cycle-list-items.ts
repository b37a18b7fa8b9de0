import type { Cycle } from '@dishwasher/domain/haccp/cycle-schemas';
import { getSiteDay } from '@dishwasher/domain/time/days';

type ListedCycle = Pick<Cycle, 'id' | 'startedAt' | 'missingCountBefore'>;

export type CycleListItem<C = Cycle> =
  | { type: 'day'; key: string; day: string }
  | { type: 'cycle'; key: string; cycle: C }
  | { type: 'gap'; key: string; missingCount: number };

/** Adds a header above each site day, and a gap below the cycle that followed it. `cycles` is newest first. */
export function buildCycleListItems<C extends ListedCycle>(
  cycles: C[],
  includesGaps: boolean,
): CycleListItem<C>[] {
  const items: CycleListItem<C>[] = [];
  let previousDay: string | null = null;
  for (const cycle of cycles) {
    const day = getSiteDay(cycle.startedAt);
    if (day !== previousDay) items.push({ type: 'day', key: day, day });
    items.push({ type: 'cycle', key: cycle.id, cycle });
    if (includesGaps && cycle.missingCountBefore > 0) {
      items.push({ type: 'gap', key: `gap-${cycle.id}`, missingCount: cycle.missingCountBefore });
    }
    previousDay = day;
  }
  return items;
}
