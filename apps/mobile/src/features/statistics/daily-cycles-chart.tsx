import type { Statistics } from '@dishwasher/domain/statistics/statistics-schemas';
import { getWallClock } from '@dishwasher/domain/time/days';
import type { ReactElement } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import Svg, { G, Line, Rect } from 'react-native-svg';
import { formatCount, formatNumber } from '../../format/numbers';
import { ChartLabel } from '../../ui/chart-label';
import { useColors } from '../../ui/theme';
import { useCardContentWidth } from '../../ui/use-card-content-width';
import { getAxisMaximum } from './axis-maximum';

const PLOT_TOP = 20;
const PLOT_HEIGHT = 116;
const PLOT_BOTTOM = PLOT_TOP + PLOT_HEIGHT;
const CHART_HEIGHT = PLOT_BOTTOM + 24;
const COUNT_AXIS_WIDTH = 32;
const BAR_WIDTH_FRACTION = 0.66;
const MIN_BAR_HEIGHT = 2;
/** Keeps the count above the first and the last bar inside the plot. */
const COUNT_LABEL_INSET = 12;
const DAYS_PER_WEEK = 7;
const TODAY_LABEL_WIDTH = 38;

type DailyCycles = Statistics['dailyCycles'];

interface DailyCyclesChartProps {
  dailyCycles: DailyCycles;
  today: string;
  /** Read by a screen reader, which then steps through the days. */
  summary: string;
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function DailyCyclesChart({
  dailyCycles,
  today,
  summary,
  selectedIndex,
  onSelect,
}: DailyCyclesChartProps): ReactElement {
  const colors = useColors();
  const width = useCardContentWidth();
  const plotWidth = width - COUNT_AXIS_WIDTH;
  const slotWidth = plotWidth / dailyCycles.length;
  const barWidth = slotWidth * BAR_WIDTH_FRACTION;
  const lastIndex = dailyCycles.length - 1;
  const axisMaximum = getAxisMaximum(Math.max(...dailyCycles.map(({ cycleCount }) => cycleCount)));
  const { day: selectedDay = today, cycleCount: selectedCount = 0 } = dailyCycles[selectedIndex] ?? {};
  const getCenterX = (index: number): number => (index + 0.5) * slotWidth;
  const getY = (count: number): number => PLOT_BOTTOM - (count / axisMaximum) * PLOT_HEIGHT;

  function selectIndex(index: number): void {
    onSelect(Math.min(Math.max(index, 0), lastIndex));
  }

  function selectTouchedBar({ nativeEvent }: GestureResponderEvent): void {
    selectIndex(Math.floor(nativeEvent.locationX / slotWidth));
  }

  return (
    <View
      accessible
      // iOS derives the adjustable trait only from this name, not from role="slider".
      accessibilityRole="adjustable"
      aria-label={summary}
      aria-valuemin={0}
      aria-valuemax={lastIndex}
      aria-valuenow={selectedIndex}
      aria-valuetext={`${getWallClock(selectedDay).format('dddd D MMMM')}: ${formatCount(selectedCount, 'cycle')}`}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        selectIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      onStartShouldSetResponder={() => true}
      onResponderMove={selectTouchedBar}
      onResponderRelease={selectTouchedBar}
    >
      {/* locationX is relative to the touched view, so the bars must not receive touches. */}
      <View style={{ pointerEvents: 'none' }}>
        <Svg width={width} height={CHART_HEIGHT}>
          {[0, axisMaximum / 2, axisMaximum].map((count) => (
            <G key={count}>
              <Line x2={plotWidth} y1={getY(count)} y2={getY(count)} stroke={colors.border} />
              <ChartLabel x={width} y={getY(count)} anchor="end" text={String(count)} />
            </G>
          ))}
          {dailyCycles.map(({ day, cycleCount }, index) => {
            const height = Math.max(PLOT_BOTTOM - getY(cycleCount), MIN_BAR_HEIGHT);
            return (
              <Rect
                key={day}
                x={getCenterX(index) - barWidth / 2}
                y={PLOT_BOTTOM - height}
                width={barWidth}
                height={height}
                rx={Math.min(barWidth / 3, height / 2, 7)}
                fill={cycleCount === 0 ? colors.border : colors.chartWash}
                opacity={index === selectedIndex || cycleCount === 0 ? 1 : 0.42}
              />
            );
          })}
          <ChartLabel
            x={Math.min(
              Math.max(getCenterX(selectedIndex), COUNT_LABEL_INSET),
              plotWidth - COUNT_LABEL_INSET,
            )}
            y={getY(selectedCount) - 11}
            color="text"
            weight="bold"
            text={formatNumber(selectedCount)}
          />
          {listDayLabels(dailyCycles, today, slotWidth).map(({ index, text }) => (
            <ChartLabel key={index} x={getCenterX(index)} y={CHART_HEIGHT - 7} text={text} />
          ))}
        </Svg>
      </View>
    </View>
  );
}

/** Labels every day of one week, and four days of a longer period. */
function listDayLabels(
  dailyCycles: DailyCycles,
  today: string,
  slotWidth: number,
): { index: number; text: string }[] {
  const isWeek = dailyCycles.length <= DAYS_PER_WEEK;
  const stride = isWeek ? 1 : Math.ceil(dailyCycles.length / 4);
  const hasRoomForToday = stride * slotWidth >= TODAY_LABEL_WIDTH;
  return dailyCycles.flatMap(({ day }, index) => {
    if ((dailyCycles.length - 1 - index) % stride !== 0) return [];
    return {
      index,
      text: day === today && hasRoomForToday ? 'Today' : getWallClock(day).format(isWeek ? 'ddd' : 'D MMM'),
    };
  });
}
