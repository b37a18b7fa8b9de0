const DAY_MS = 86_400_000;
const MIN_OBSERVED_DAYS = 3;
const MIN_CONSUMED_PCT = 2;
/** A larger rise between two samples is a refill; a smaller one is sensor noise. */
const REFILL_RISE_PCT = 5;

export interface ChemicalSample {
  timeMs: number;
  levelPct: number;
}

/** Estimates whole days until empty from `samples` in ascending time order. Returns null with too little data. */
export function estimateDaysLeft(samples: ChemicalSample[], currentPct: number | null): number | null {
  const firstSample = samples[0];
  if (firstSample === undefined || currentPct === null) return null;

  let consumedPct = 0;
  let previousSample = firstSample;
  for (const sample of samples) {
    const risePct = sample.levelPct - previousSample.levelPct;
    if (risePct <= REFILL_RISE_PCT) consumedPct -= risePct;
    previousSample = sample;
  }

  const observedDays = (previousSample.timeMs - firstSample.timeMs) / DAY_MS;
  if (observedDays < MIN_OBSERVED_DAYS || consumedPct < MIN_CONSUMED_PCT) return null;
  return Math.round(currentPct / (consumedPct / observedDays));
}
