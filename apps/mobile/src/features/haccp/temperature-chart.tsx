import type { TemperatureSample } from '@dishwasher/domain/haccp/cycle-schemas';
import { curveMonotoneX } from 'd3-shape';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { LineChart } from 'react-native-wagmi-charts';
import { useColors } from '../../ui/theme';
import { useCardContentWidth } from '../../ui/use-card-content-width';
import { PHASE_APPEARANCES } from './cycle-phases';
import { CHART_HEIGHT, FailingPoints, getPlotScale, PLOT_HEIGHT, PLOT_TOP, PlotAxes } from './plot-axes';
import type { TemperaturePlot } from './temperature-plot';

/** wagmi-charts reserves this part of its `height` for a cursor label. */
const RESERVED_LABEL_HEIGHT = 40;

/** A shorter touch scrolls the screen. */
const CURSOR_DELAY_MS = 120;

interface TemperatureChartProps {
  plot: TemperaturePlot;
  samples: TemperatureSample[];
  /** Receives an index of `samples`, or -1 when the touch ends. */
  onCursorChange: (sampleIndex: number) => void;
}

export const TemperatureChart = memo(function TemperatureChart({
  plot,
  samples,
  onCursorChange,
}: TemperatureChartProps): ReactElement {
  const colors = useColors();
  const width = useCardContentWidth();
  const scale = getPlotScale(plot, width);
  const chartProps = { width: scale.plotWidth, height: PLOT_HEIGHT + RESERVED_LABEL_HEIGHT, yGutter: 0 };
  // wagmi-charts throws on a series without a line segment.
  const curves = plot.curves.filter(({ points }) => points.length >= 2);
  const series = {
    // An undrawn series of every sample, so that the cursor also stops where one reading is null.
    cursor: samples.map(({ t }) => ({ timestamp: t, value: plot.valueRange.min })),
    ...Object.fromEntries(curves.map(({ phase, points }) => [phase, points])),
  };

  return (
    <View>
      <Svg width={width} height={CHART_HEIGHT}>
        <PlotAxes plot={plot} scale={scale} />
      </Svg>
      <View style={[styles.curves, { width: scale.plotWidth }]}>
        <LineChart.Provider
          data={series}
          xDomain={[0, plot.durationSec]}
          // wagmi-charts narrows any series that has fewer than `xLength` points.
          xLength={0}
          yRange={plot.valueRange}
          onCurrentIndexChange={onCursorChange}
        >
          <LineChart.Group>
            {curves.map(({ phase }) => (
              <LineChart key={phase} id={phase} shape={curveMonotoneX} {...chartProps}>
                <LineChart.Path
                  color={colors[PHASE_APPEARANCES[phase].color]}
                  width={2.5}
                  pathProps={{ isTransitionEnabled: false }}
                />
              </LineChart>
            ))}
            <LineChart id="cursor" {...chartProps} style={{ height: PLOT_HEIGHT }}>
              <LineChart.CursorLine
                color={colors.text}
                showLabel={false}
                snapToPoint
                minDurationMs={CURSOR_DELAY_MS}
              />
            </LineChart>
          </LineChart.Group>
        </LineChart.Provider>
      </View>
      <View style={styles.overlay}>
        <Svg width={width} height={CHART_HEIGHT}>
          <FailingPoints plot={plot} scale={scale} />
        </Svg>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  curves: { position: 'absolute', top: PLOT_TOP, height: PLOT_HEIGHT, overflow: 'hidden' },
  overlay: { position: 'absolute', pointerEvents: 'none' },
});
