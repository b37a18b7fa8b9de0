import type { Cycle } from '@dishwasher/domain/haccp/cycle-schemas';
import { FAILURE_REASON_LABELS } from '@dishwasher/domain/haccp/haccp-labels';
import { isPlausibleTemperature } from '@dishwasher/domain/protocol/reading-schemas';
import {
  getDisplayMinimum,
  getDisplayTemperature,
  TEMPERATURE_SYMBOLS,
  type TemperatureUnit,
} from '@dishwasher/domain/units/temperature';
import { MISSING_VALUE } from '../../format/numbers';

export const PHASES = ['wash', 'rinse'] as const;
export type Phase = (typeof PHASES)[number];

export const PHASE_APPEARANCES = {
  wash: { label: 'Wash', color: 'chartWash' },
  rinse: { label: 'Rinse', color: 'chartRinse' },
} as const;

export const PHASE_FIELDS = { wash: 'minWashTempC', rinse: 'minRinseTempC' } as const;

export type JudgedCycle = Pick<Cycle, 'minWashTempC' | 'minRinseTempC' | 'thresholds' | 'failureReasons'>;

/** Temperatures are in the display unit. */
export interface PhaseReading {
  phase: Phase;
  /** Null if the minimum is missing or implausible. */
  minimum: number | null;
  /** `80.0`, or a dash. */
  minimumText: string;
  limit: number;
  /** User text, or null unless this phase failed. */
  failureText: string | null;
}

export function getPhaseReading(cycle: JudgedCycle, phase: Phase, unit: TemperatureUnit): PhaseReading {
  const minimumC = cycle[PHASE_FIELDS[phase]];
  const limitC = cycle.thresholds[PHASE_FIELDS[phase]];
  const limit = getDisplayTemperature(limitC, unit);
  const reason = cycle.failureReasons.find((failureReason) => failureReason.startsWith(phase));
  if (minimumC === null || !isPlausibleTemperature(minimumC)) {
    const failureText = reason === undefined ? null : FAILURE_REASON_LABELS[reason];
    return { phase, minimum: null, minimumText: MISSING_VALUE, limit, failureText };
  }
  const minimum = getDisplayMinimum(minimumC, limitC, unit);
  const deficitText = `${(limit - minimum).toFixed(1)}\u00a0${TEMPERATURE_SYMBOLS[unit]}`;
  const failureText =
    reason === undefined ? null : `${PHASE_APPEARANCES[phase].label} was ${deficitText} too cold`;
  return { phase, minimum, minimumText: minimum.toFixed(1), limit, failureText };
}

/** Returns `lowest rinse 80.0 °C`, for a screen reader. */
export function describeMinimum({ phase, minimum, minimumText }: PhaseReading, symbol: string): string {
  return `lowest ${phase} ${minimum === null ? 'unknown' : `${minimumText} ${symbol}`}`;
}
