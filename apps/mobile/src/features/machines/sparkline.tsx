import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import type { ColorName } from '../../ui/colors';
import { useColors } from '../../ui/theme';

const WIDTH = 48;
const HEIGHT = 24;
const STROKE_WIDTH = 2;

/** Keeps sensor noise from filling the whole height. */
const MIN_RANGE_C = 4;

interface SparklineProps {
  temperaturesC: number[];
  color: ColorName;
}

export function Sparkline({ temperaturesC, color }: SparklineProps): ReactElement | null {
  const colors = useColors();
  if (temperaturesC.length < 2) return null;
  const minimum = Math.min(...temperaturesC);
  const maximum = Math.max(...temperaturesC);
  const midpoint = (minimum + maximum) / 2;
  const range = Math.max(maximum - minimum, MIN_RANGE_C);
  const points = temperaturesC.map((temperature, index) => {
    const x = STROKE_WIDTH + (index / (temperaturesC.length - 1)) * (WIDTH - 2 * STROKE_WIDTH);
    const y = HEIGHT / 2 - ((temperature - midpoint) / range) * (HEIGHT - 2 * STROKE_WIDTH);
    return `${x},${y}`;
  });
  return (
    <View aria-hidden style={styles.container}>
      <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="none">
        <Polyline
          points={points.join(' ')}
          fill="none"
          stroke={colors[color]}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, maxWidth: WIDTH } });
