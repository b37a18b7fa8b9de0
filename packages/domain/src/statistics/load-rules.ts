import type { LoadHint } from './statistics-schemas';

export const LOAD_HINT_DAYS = 7;
export const LOAD_HINT_LIMIT_PCT = 60;

const TARGET_LOAD_PCT = 80;
const MIN_CYCLES_FOR_SAVINGS = 20;
const MIN_CYCLES_PER_WINDOW = 5;
const WINDOW_HOURS = 2;

/** Cycles with a known load that started in one hour of the site's day. An hour may repeat. */
export interface HourlyLoad {
  hour: number;
  cycleCount: number;
  loadSumPct: number;
}

interface Consumption {
  waterPerCycleL: number | null;
  energyPerCycleKWh: number | null;
}

export function getLoadHint(hourlyLoads: HourlyLoad[], consumption: Consumption): LoadHint | null {
  const { cycleCount, averageLoadPct } = summarizeLoads(hourlyLoads);
  if (cycleCount === 0 || averageLoadPct >= LOAD_HINT_LIMIT_PCT) return null;

  const hasEnoughData = cycleCount >= MIN_CYCLES_FOR_SAVINGS;
  const savedCycleCount = Math.floor(cycleCount * (1 - averageLoadPct / TARGET_LOAD_PCT));
  return {
    averageLoadPct,
    targetLoadPct: TARGET_LOAD_PCT,
    savings: hasEnoughData ? estimateSavings(savedCycleCount, consumption) : null,
    lightestHours: hasEnoughData ? findLightestHours(hourlyLoads, averageLoadPct) : null,
  };
}

function summarizeLoads(hourlyLoads: HourlyLoad[]): { cycleCount: number; averageLoadPct: number } {
  const cycleCount = hourlyLoads.reduce((sum, load) => sum + load.cycleCount, 0);
  const loadSumPct = hourlyLoads.reduce((sum, load) => sum + load.loadSumPct, 0);
  return { cycleCount, averageLoadPct: loadSumPct / cycleCount };
}

function estimateSavings(
  cycleCount: number,
  { waterPerCycleL, energyPerCycleKWh }: Consumption,
): LoadHint['savings'] {
  return {
    cycleCount,
    waterL: waterPerCycleL === null ? null : Math.round(cycleCount * waterPerCycleL),
    energyKWh: energyPerCycleKWh === null ? null : Math.round(cycleCount * energyPerCycleKWh),
  };
}

/** Returns null if no window with enough cycles is lighter than `overallLoadPct`. */
function findLightestHours(hourlyLoads: HourlyLoad[], overallLoadPct: number): LoadHint['lightestHours'] {
  const activeHours = [...new Set(hourlyLoads.map(({ hour }) => hour))];
  const [lightestWindow] = activeHours
    .map((fromHour) => ({
      fromHour,
      ...summarizeLoads(hourlyLoads.filter(({ hour }) => (hour - fromHour + 24) % 24 < WINDOW_HOURS)),
    }))
    .filter(
      ({ cycleCount, averageLoadPct }) =>
        cycleCount >= MIN_CYCLES_PER_WINDOW && averageLoadPct < overallLoadPct,
    )
    .sort(
      (first, second) => first.averageLoadPct - second.averageLoadPct || first.fromHour - second.fromHour,
    );
  if (lightestWindow === undefined) return null;
  return { fromHour: lightestWindow.fromHour, toHour: (lightestWindow.fromHour + WINDOW_HOURS) % 24 };
}
