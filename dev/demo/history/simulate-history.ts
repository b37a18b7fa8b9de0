import type { HistoryOptions } from '../../control/control-schemas';
import { getChemicalUse } from '../../simulator/model/cycles';
import type { MachineState } from '../../simulator/model/machine-state';
import type { ActiveAlarm, CycleMessage } from '../../simulator/model/messages';
import { PROFILES } from '../../simulator/model/profiles';
import { DRAIN_PROGRAM_ID } from '../../simulator/model/programs';
import { roundTo } from '../../simulator/model/round-to';
import { simulateCycle } from '../../simulator/model/simulate-cycle';
import { planCycles, type PlannedCycle, type PlanOptions } from './plan-cycles';
import { createRandom, type Random } from './random';

const HOUR_MS = 3_600_000;
const CHEMICAL_HISTORY_DAYS = 30;
const REFILL_LEVEL_PCT = 5;
const IDLE_HOURS_PER_DAY = 11;
const GAP_CYCLE_COUNT = 7;
/** Positions counted from the newest wash cycle, so that both show on the first page of the log. */
const NEWEST_FAILURE_POSITION = -3;
const GAP_POSITION = -8;

const PAST_ALARMS: ActiveAlarm[] = [
  { code: 'W21', severity: 'warning' },
  { code: 'I42', severity: 'info' },
  { code: 'E05', severity: 'critical' },
  { code: 'W32', severity: 'warning' },
  { code: 'W23', severity: 'warning' },
  { code: 'E12', severity: 'critical' },
];

interface ChemicalLevel {
  hour: Date;
  detergentPct: number;
  rinseAidPct: number;
}

interface PastAlarm extends ActiveAlarm {
  raisedAt: Date;
  clearedAt: Date;
}

export interface SimulatedHistory {
  cycles: CycleMessage[];
  chemicalLevels: ChemicalLevel[];
  alarms: PastAlarm[];
}

/** Returns up to `count` items, evenly spaced, from the last one backwards. */
function pickEvenly<Item>(items: Item[], count: number): Item[] {
  const stride = Math.max(1, Math.floor(items.length / count));
  return items
    .toReversed()
    .filter((_, index) => index % stride === 0)
    .slice(0, count);
}

function runCycles(state: MachineState, plan: PlannedCycle[], options: HistoryOptions): CycleMessage[] {
  const washCycles = plan.filter(({ programId }) => programId !== DRAIN_PROGRAM_ID);
  const failingCycles = new Set(
    pickEvenly(washCycles.slice(0, NEWEST_FAILURE_POSITION + 1), options.failureCount),
  );
  const cycleAfterGap = options.hasGap ? washCycles.at(GAP_POSITION) : undefined;
  return plan.map((cycle) => {
    const machine = { ...state, faults: { ...state.faults, coldRinse: failingCycles.has(cycle) } };
    const overrides = {
      programId: cycle.programId,
      loadFillPct: cycle.programId === DRAIN_PROGRAM_ID ? null : cycle.loadFillPct,
      missingCycleCount: cycle === cycleAfterGap ? GAP_CYCLE_COUNT : 0,
    };
    return simulateCycle(machine, overrides, cycle.startedAtMs);
  });
}

/** A level over 100 lies before a refill, when the previous canister was nearly empty. */
function unwindRefills(levelPct: number): number {
  if (levelPct <= 100) return roundTo(levelPct, 1);
  return roundTo(REFILL_LEVEL_PCT + ((levelPct - 100) % (100 - REFILL_LEVEL_PCT)), 1);
}

/** Works backwards from the current levels, adding what the later cycles used. */
function getChemicalLevels(state: MachineState, cycles: CycleMessage[], nowMs: number): ChemicalLevel[] {
  const waterByHourL = new Map<number, number>();
  for (const { startedAt, waterL } of cycles) {
    const hourMs = Math.floor(Date.parse(startedAt) / HOUR_MS) * HOUR_MS;
    waterByHourL.set(hourMs, (waterByHourL.get(hourMs) ?? 0) + waterL);
  }
  const levels: ChemicalLevel[] = [];
  let laterWaterL = 0;
  for (const [hourMs, waterL] of [...waterByHourL].toReversed()) {
    if (nowMs - hourMs > CHEMICAL_HISTORY_DAYS * 24 * HOUR_MS) break;
    const laterUse = getChemicalUse(state, laterWaterL);
    levels.push({
      hour: new Date(hourMs),
      detergentPct: unwindRefills(state.detergentPct + laterUse.detergentPct),
      rinseAidPct: unwindRefills(state.rinseAidPct + laterUse.rinseAidPct),
    });
    laterWaterL += waterL;
  }
  return levels.toReversed();
}

/** Each alarm falls into a pause of the plan, since a critical alarm and a cycle exclude each other. */
function getPastAlarms(cycles: CycleMessage[], alarmCount: number, random: Random): PastAlarm[] {
  const pauses = cycles
    .map((cycle, index) => ({
      startMs: Date.parse(cycle.endedAt),
      endMs: Date.parse(cycles[index + 1]?.startedAt ?? cycle.endedAt),
    }))
    .filter(({ startMs, endMs }) => endMs - startMs > HOUR_MS / 6);
  const alarms = Array.from({ length: alarmCount }, () => PAST_ALARMS).flat();
  return pickEvenly(pauses, alarmCount).flatMap(({ startMs, endMs }, index) => {
    const durationMs = Math.min(endMs - startMs, HOUR_MS) * (0.3 + random() * 0.6);
    const alarm = alarms[index];
    return alarm
      ? [{ ...alarm, raisedAt: new Date(startMs), clearedAt: new Date(startMs + durationMs) }]
      : [];
  });
}

/** Simulates the days that end at `nowMs`, and adds their cycles to `state.totalizer`. */
export function simulateHistory(
  state: MachineState,
  options: HistoryOptions & Pick<PlanOptions, 'timeZone' | 'earliestStartMs' | 'nowMs'>,
): SimulatedHistory {
  const random = createRandom(state.serial);
  const cyclesPerDay = options.cyclesPerDay ?? PROFILES[state.model].cyclesPerDay;
  const cycles = runCycles(state, planCycles(state, { ...options, cyclesPerDay }, random), options);
  state.totalizer.hoursOn += options.dayCount * IDLE_HOURS_PER_DAY;
  return {
    cycles,
    chemicalLevels: getChemicalLevels(state, cycles, options.nowMs),
    alarms: getPastAlarms(cycles, options.pastAlarmCount, random),
  };
}
