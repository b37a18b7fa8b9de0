import type { ReactElement } from 'react';
import { Circle, G, Line, Rect } from 'react-native-svg';
import { formatMinutesSeconds } from '../../format/times';
import { useTemperatureFormat } from '../../format/use-temperature-format';
import { ChartLabel } from '../../ui/chart-label';
import { useColors } from '../../ui/theme';
import { PHASE_APPEARANCES } from './cycle-phases';
import type { TemperaturePlot } from './temperature-plot';

export const PLOT_TOP = 18;
export const PLOT_HEIGHT = 168;
const TIME_AXIS_HEIGHT = 24;
export const CHART_HEIGHT = PLOT_TOP + PLOT_HEIGHT + TIME_AXIS_HEIGHT;

const VALUE_AXIS_WIDTH = 44;
const LABEL_HEIGHT = 14;
const PHASE_LABEL_Y = 7;
const PHASE_LABEL_WIDTH = 44;
const CALLOUT = { width: 68, height: 24, offset: 10 };

const TIME_TICKS = [
  { fraction: 0, anchor: 'start' },
  { fraction: 1 / 3, anchor: 'middle' },
  { fraction: 2 / 3, anchor: 'middle' },
  { fraction: 1, anchor: 'end' },
] as const;

interface PlotScale {
  plotWidth: number;
  getX: (elapsedSec: number) => number;
  getY: (value: number) => number;
}

interface PlotLayerProps {
  plot: TemperaturePlot;
  scale: PlotScale;
}

/** The scale of the curves. The `Axis` and `HorizontalLine` of wagmi-charts do not align with its own paths. */
export function getPlotScale(
  { durationSec, valueRange: { min, max } }: TemperaturePlot,
  width: number,
): PlotScale {
  const plotWidth = width - VALUE_AXIS_WIDTH;
  return {
    plotWidth,
    getX: (elapsedSec) => (elapsedSec / durationSec) * plotWidth,
    getY: (value) => PLOT_TOP + ((max - value) / (max - min)) * PLOT_HEIGHT,
  };
}

export function PlotAxes({ plot, scale }: PlotLayerProps): ReactElement {
  return (
    <>
      {plot.rinseStartSec !== null && (
        <RinseBand startX={scale.getX(plot.rinseStartSec)} endX={scale.plotWidth} />
      )}
      <ValueLines plot={plot} scale={scale} />
      {TIME_TICKS.map(({ fraction, anchor }) => (
        <ChartLabel
          key={fraction}
          x={fraction * scale.plotWidth}
          y={CHART_HEIGHT - LABEL_HEIGHT / 2}
          anchor={anchor}
          text={formatMinutesSeconds(Math.round(fraction * plot.durationSec))}
        />
      ))}
    </>
  );
}

function RinseBand({ startX, endX }: { startX: number; endX: number }): ReactElement {
  const colors = useColors();
  const width = endX - startX;
  return (
    <>
      <Rect
        x={startX}
        y={PLOT_TOP}
        width={width}
        height={PLOT_HEIGHT}
        rx={6}
        fill={colors.chartRinse}
        opacity={0.13}
      />
      {startX > PHASE_LABEL_WIDTH && <ChartLabel x={0} y={PHASE_LABEL_Y} anchor="start" text="Wash" />}
      <ChartLabel x={startX + width / 2} y={PHASE_LABEL_Y} text="Rinse" />
    </>
  );
}

/** The dashed limits, and one grid line at a round value between them. */
function ValueLines({ plot: { curves, valueRange }, scale }: PlotLayerProps): ReactElement {
  const colors = useColors();
  const { plotWidth, getY } = scale;
  const labelX = plotWidth + VALUE_AXIS_WIDTH;
  const gridValue = Math.round((valueRange.min + valueRange.max) / 2 / 5) * 5;
  const isClearOfLimits = (value: number, limits: { limit: number }[]): boolean =>
    limits.every(({ limit }) => Math.abs(getY(limit) - getY(value)) >= LABEL_HEIGHT);
  return (
    <>
      {isClearOfLimits(gridValue, curves) && (
        <>
          <Line x2={plotWidth} y1={getY(gridValue)} y2={getY(gridValue)} stroke={colors.border} />
          <ChartLabel x={labelX} y={getY(gridValue)} anchor="end" text={`${gridValue}°`} />
        </>
      )}
      {curves.map(({ phase, limit }, index) => (
        <G key={phase}>
          <Line
            x2={plotWidth}
            y1={getY(limit)}
            y2={getY(limit)}
            stroke={colors[PHASE_APPEARANCES[phase].color]}
            strokeDasharray="3 4"
          />
          {isClearOfLimits(limit, curves.slice(index + 1)) && (
            <ChartLabel
              x={labelX}
              y={getY(limit)}
              anchor="end"
              color="text"
              weight="semibold"
              text={`${limit}°`}
            />
          )}
        </G>
      ))}
    </>
  );
}

export function FailingPoints({ plot, scale }: PlotLayerProps): ReactElement[] {
  const colors = useColors();
  const { symbol } = useTemperatureFormat();
  return plot.curves.flatMap(({ phase, failingPoint, minimumText }) => {
    if (failingPoint === null) return [];
    const x = scale.getX(failingPoint.timestamp);
    const y = scale.getY(failingPoint.value);
    const fitsBelow = y + CALLOUT.offset + CALLOUT.height <= PLOT_TOP + PLOT_HEIGHT;
    const calloutX = Math.min(Math.max(x - CALLOUT.width / 2, 0), scale.plotWidth - CALLOUT.width);
    const calloutY = fitsBelow ? y + CALLOUT.offset : y - CALLOUT.offset - CALLOUT.height;
    return (
      <G key={phase}>
        <Circle cx={x} cy={y} r={6} fill={colors.critical} stroke={colors.surface} strokeWidth={2} />
        <Rect
          x={calloutX}
          y={calloutY}
          width={CALLOUT.width}
          height={CALLOUT.height}
          rx={8}
          fill={colors.text}
        />
        <ChartLabel
          x={calloutX + CALLOUT.width / 2}
          y={calloutY + CALLOUT.height / 2}
          color="surface"
          weight="bold"
          text={`${minimumText} ${symbol}`}
        />
      </G>
    );
  });
}
