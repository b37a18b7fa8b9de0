import type { Program } from '@dishwasher/domain/machines/machine-schemas';
import { LOAD_HINT_LIMIT_PCT } from '@dishwasher/domain/statistics/load-rules';
import type { LoadHint, Statistics } from '@dishwasher/domain/statistics/statistics-schemas';
import { formatCount, formatNumber } from '../../format/numbers';

/** Rounded down, so that a load below the hint's limit never reads as the limit itself. */
export function formatLoad(loadPct: number): string {
  return `${Math.floor(loadPct)}%`;
}

/** Describes a period without a load hint. */
export function describeLoad(averageLoadPct: number | null): string {
  if (averageLoadPct === null) return 'The machine didn’t measure the load of these cycles.';
  if (averageLoadPct >= LOAD_HINT_LIMIT_PCT) return 'Racks are going in well filled.';
  return `Aim for racks that are over ${LOAD_HINT_LIMIT_PCT}% full.`;
}

export function describeLoadHint({
  averageLoadPct,
  targetLoadPct,
  savings,
  lightestHours,
}: LoadHint): string {
  const sentences = [`They were ${formatLoad(averageLoadPct)} full in the last 7 days.`];
  if (savings === null) {
    sentences.push(`Fill them to ${targetLoadPct}% to save water and energy.`);
  } else {
    const amounts = [formatCount(savings.cycleCount, 'cycle')];
    if (savings.waterL !== null) amounts.push(`${formatNumber(savings.waterL)}\u00a0L`);
    if (savings.energyKWh !== null) amounts.push(`${formatNumber(savings.energyKWh)}\u00a0kWh`);
    sentences.push(`Filling them to ${targetLoadPct}% would save about ${joinAmounts(amounts)} a week.`);
  }
  if (lightestHours !== null) {
    sentences.push(
      `Lightest loads: ${formatHour(lightestHours.fromHour)}–${formatHour(lightestHours.toHour)}.`,
    );
  }
  return sentences.join(' ');
}

function joinAmounts(amounts: string[]): string {
  return [amounts.slice(0, -1).join(', '), amounts.at(-1)].filter(Boolean).join(' and ');
}

function formatHour(hour: number): string {
  return `${String(hour).padStart(2, '0')}:00`;
}

/** Names the totalizer's program ids, most used first. The ids that the machine no longer lists are summed. */
export function listProgramTotals(
  cyclesByProgram: Record<string, number>,
  programs: Pick<Program, 'id' | 'name'>[],
): Statistics['programCycles'] {
  const countsByName = new Map<string, number>();
  for (const [programId, cycleCount] of Object.entries(cyclesByProgram)) {
    const programName = programs.find(({ id }) => id === programId)?.name ?? 'Other programs';
    countsByName.set(programName, (countsByName.get(programName) ?? 0) + cycleCount);
  }
  return [...countsByName]
    .map(([programName, cycleCount]) => ({ programName, cycleCount }))
    .filter(({ cycleCount }) => cycleCount > 0)
    .sort((first, second) => second.cycleCount - first.cycleCount);
}
