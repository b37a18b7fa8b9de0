import type { CycleDetail } from '@dishwasher/domain/haccp/cycle-schemas';
import { convertFromCelsius, type TemperatureUnit } from '@dishwasher/domain/units/temperature';
import { getPhaseReading, PHASES, type JudgedCycle, type Phase, type PhaseReading } from './cycle-phases';

/** The free space above and below the data, as a fraction of its span. */
const VALUE_PADDING = 0.12;
const MIN_VALUE_SPAN = 10;

type PlottedCycle = JudgedCycle & Pick<CycleDetail, 'tempSamples' | 'rinseStartSec'>;

/** The point type of wagmi-charts. `timestamp` holds seconds from the start of the cycle. */
interface Point {
  timestamp: number;
  value: number;
}

interface Curve extends PhaseReading {
  /** Without the null readings. */
  points: Point[];
  /** Null unless the phase was too cold. */
  failingPoint: Point | null;
}

/** Values are in the display unit. */
export interface TemperaturePlot {
  curves: Curve[];
  durationSec: number;
  rinseStartSec: number | null;
  valueRange: { min: number; max: number };
}

/** Returns null unless at least one curve has two points. */
export function buildTemperaturePlot(cycle: PlottedCycle, unit: TemperatureUnit): TemperaturePlot | null {
  const curves = PHASES.map((phase) => buildCurve(cycle, phase, unit));
  const durationSec = cycle.tempSamples.at(-1)?.t ?? 0;
  if (durationSec <= 0 || curves.every(({ points }) => points.length < 2)) return null;

  const values = curves.flatMap(({ points, limit, minimum }) => [
    ...points.map(({ value }) => value),
    limit,
    minimum ?? limit,
  ]);
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const padding = Math.max(max - min, MIN_VALUE_SPAN) * VALUE_PADDING;
  const { rinseStartSec } = cycle;
  return {
    curves,
    durationSec,
    rinseStartSec: rinseStartSec !== null && rinseStartSec < durationSec ? rinseStartSec : null,
    valueRange: { min: min - padding, max: max + padding },
  };
}

function buildCurve(cycle: PlottedCycle, phase: Phase, unit: TemperatureUnit): Curve {
  const reading = getPhaseReading(cycle, phase, unit);
  const points = cycle.tempSamples.flatMap(({ t, [phase]: tempC }) =>
    tempC === null ? [] : [{ timestamp: t, value: convertFromCelsius(tempC, unit) }],
  );
  const [lowestPoint] = points
    .filter(({ timestamp }) => isInPhase(timestamp, phase, cycle.rinseStartSec))
    .sort((first, second) => first.value - second.value);
  const { failureText, minimum } = reading;
  // The machine measures the minimum continuously, so it can lie below the lowest sample.
  const failingPoint =
    failureText !== null && minimum !== null && lowestPoint ? { ...lowestPoint, value: minimum } : null;
  return { ...reading, points, failingPoint };
}

/** Without `rinseStartSec` no sample can be attributed to the rinse. */
function isInPhase(elapsedSec: number, phase: Phase, rinseStartSec: number | null): boolean {
  const isRinsing = elapsedSec >= (rinseStartSec ?? Infinity);
  return isRinsing === (phase === 'rinse');
}
