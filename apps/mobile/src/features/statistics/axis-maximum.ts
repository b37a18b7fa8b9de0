const STEP_FACTORS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10];

/** Returns the smallest round count that is at least `maxCount` and whose half is a whole number. */
export function getAxisMaximum(maxCount: number): number {
  const half = Math.max(maxCount / 2, 1);
  const magnitude = 10 ** Math.floor(Math.log10(half));
  const steps = STEP_FACTORS.map((factor) => factor * magnitude);
  return 2 * Math.min(...steps.filter((step) => step >= half && Number.isInteger(step)));
}
