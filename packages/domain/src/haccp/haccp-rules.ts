import { isPlausibleTemperature } from '../protocol/reading-schemas';
import type { CycleCounts, CycleResult, FailureReason } from './cycle-schemas';
import type { Thresholds } from './threshold-schemas';

interface CycleMeasurement {
  minWashTempC: number | null;
  minRinseTempC: number | null;
  aborted: boolean;
  haccpExempt: boolean;
}

interface Judgment {
  result: CycleResult;
  failureReasons: FailureReason[];
}

export function judgeCycle(cycle: CycleMeasurement, thresholds: Thresholds): Judgment {
  if (cycle.haccpExempt) return { result: 'exempt', failureReasons: [] };
  if (cycle.aborted) return { result: 'incomplete', failureReasons: [] };
  const failureReasons = [
    getFailureReason('wash', cycle.minWashTempC, thresholds.minWashTempC),
    getFailureReason('rinse', cycle.minRinseTempC, thresholds.minRinseTempC),
  ].filter((reason) => reason !== null);
  return { result: failureReasons.length === 0 ? 'pass' : 'fail', failureReasons };
}

function getFailureReason(
  phase: 'wash' | 'rinse',
  minimumC: number | null,
  limitC: number,
): FailureReason | null {
  if (minimumC === null) return `${phase}Missing`;
  if (!isPlausibleTemperature(minimumC)) return `${phase}Implausible`;
  return minimumC < limitC ? `${phase}TooCold` : null;
}

/** Rounded down to one decimal, so that 100 means no failure. Null if no cycle was judged. */
export function getPassRatePct({
  passedCount,
  failedCount,
}: Pick<CycleCounts, 'passedCount' | 'failedCount'>): number | null {
  const judgedCount = passedCount + failedCount;
  return judgedCount === 0 ? null : Math.floor((passedCount * 1000) / judgedCount) / 10;
}
