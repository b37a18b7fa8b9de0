import type { CycleMessage } from './message-schemas';

const CLOCK_TOLERANCE_MS = 2 * 60_000;
const EARLIEST_CYCLE_MS = Date.UTC(2020, 0, 1);
const MAX_DURATION_MS = 86_400_000;

/** Returns `tsMs`, or the receipt time if `tsMs` shows that the machine's clock is wrong. */
export function getReportTime(tsMs: number, receivedAtMs: number): number {
  const isClockWrong = tsMs > receivedAtMs || receivedAtMs - tsMs > CLOCK_TOLERANCE_MS;
  return isClockWrong ? receivedAtMs : tsMs;
}

/** Moves an end time from the machine's clock to the server's. Returns null if it is over a day from `tsMs`. */
export function getEndTime(
  endsAtMs: number | null | undefined,
  tsMs: number,
  reportTimeMs: number,
): number | null {
  if (typeof endsAtMs !== 'number' || Math.abs(endsAtMs - tsMs) > MAX_DURATION_MS) return null;
  return reportTimeMs + (endsAtMs - tsMs);
}

interface CycleTimes {
  startedAtMs: number;
  endedAtMs: number;
  isTimeUncertain: boolean;
}

/** If the machine's clock was adjusted during the cycle, the last sample supplies the duration. */
export function getCycleTimes(
  { startedAt, endedAt, tempSamples }: CycleMessage,
  receivedAtMs: number,
): CycleTimes {
  const isTimeUncertain = startedAt < EARLIEST_CYCLE_MS || startedAt > receivedAtMs + CLOCK_TOLERANCE_MS;
  const startedAtMs = isTimeUncertain ? receivedAtMs : startedAt;
  const isDurationPlausible = endedAt >= startedAt && endedAt - startedAt <= MAX_DURATION_MS;
  const durationMs = isDurationPlausible ? endedAt - startedAt : (tempSamples.at(-1)?.t ?? 0) * 1000;
  return { startedAtMs, endedAtMs: startedAtMs + durationMs, isTimeUncertain };
}
