import { DateTime } from 'luxon';
import type { MachineState } from '../../simulator/model/machine-state';
import { DRAIN_PROGRAM_ID, getPrograms } from '../../simulator/model/programs';
import {
  pickLoadFillPct,
  pickProgramId,
  RACK_FACTOR_BY_WEEKDAY,
  RACK_WEIGHT_BY_HOUR,
} from './kitchen-habits';
import type { Random } from './random';

const HOUR_MS = 3_600_000;
const RACK_CHANGE_MS = 15_000;
const CLOSING_HOUR = 23;
const FINAL_PEAK_MS = 3 * HOUR_MS;
const PEAK_RACK_WEIGHT = Math.max(...RACK_WEIGHT_BY_HOUR);
const TOTAL_RACK_WEIGHT = RACK_WEIGHT_BY_HOUR.reduce((sum, weight) => sum + weight);

export interface PlannedCycle {
  programId: string;
  loadFillPct: number;
  startedAtMs: number;
}

export interface PlanOptions {
  dayCount: number;
  cyclesPerDay: number;
  isUnderloaded: boolean;
  endsInPeak: boolean;
  timeZone: string;
  /** Cycles that would start before this time are omitted. */
  earliestStartMs?: number;
  nowMs: number;
}

function planDay(day: DateTime, options: PlanOptions, random: Random): PlannedCycle[] {
  const dayFactor = (RACK_FACTOR_BY_WEEKDAY[day.weekday - 1] ?? 1) * (0.92 + random() * 0.16);
  const racks = RACK_WEIGHT_BY_HOUR.flatMap((usualWeight, localHour) => {
    const hourStartMs = day.set({ hour: localHour }).toMillis();
    const isFinalPeak = options.endsInPeak && hourStartMs > options.nowMs - FINAL_PEAK_MS;
    const weight = isFinalPeak ? PEAK_RACK_WEIGHT : usualWeight;
    const rackCount = Math.floor((options.cyclesPerDay * dayFactor * weight) / TOTAL_RACK_WEIGHT + random());
    return Array.from({ length: rackCount }, (_, index) => ({
      programId: pickProgramId(random),
      loadFillPct: pickLoadFillPct({ localHour, isUnderloaded: options.isUnderloaded }, random),
      startedAtMs: hourStartMs + Math.floor(((index + random()) * HOUR_MS) / rackCount),
    }));
  });
  const closingMs = day.set({ hour: CLOSING_HOUR, minute: 5 }).toMillis();
  const cycles = [...racks, { programId: DRAIN_PROGRAM_ID, loadFillPct: 0, startedAtMs: closingMs }];
  return cycles.filter(({ startedAtMs }) => startedAtMs >= (options.earliestStartMs ?? 0));
}

/** Plans the cycles of the last `dayCount` local days, in order. None overlaps another or ends after `nowMs`. */
export function planCycles(state: MachineState, options: PlanOptions, random: Random): PlannedCycle[] {
  const today = DateTime.fromMillis(options.nowMs, { zone: options.timeZone }).startOf('day');
  const durationsMs = new Map(getPrograms(state).map(({ id, durationSec }) => [id, durationSec * 1000]));
  const cycles: PlannedCycle[] = [];
  let availableAtMs = 0;
  for (let ageDays = options.dayCount - 1; ageDays >= 0; ageDays -= 1) {
    for (const cycle of planDay(today.minus({ days: ageDays }), options, random)) {
      const startedAtMs = Math.max(cycle.startedAtMs, availableAtMs);
      availableAtMs = startedAtMs + (durationsMs.get(cycle.programId) ?? 0) + RACK_CHANGE_MS;
      if (availableAtMs <= options.nowMs) cycles.push({ ...cycle, startedAtMs });
    }
  }
  return cycles;
}
