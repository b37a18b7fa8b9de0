import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import type { ColorName } from './colors';
import { useColors } from './theme';
import { RADIUS } from './tokens';

const MARKER_OVERHANG = 4;

interface ProgressBarProps {
  /** From 0 to 1. A shared value moves the bar on the UI thread. */
  fraction: number | SharedValue<number>;
  color?: ColorName;
  trackColor?: ColorName;
  height?: number;
  /** The position of a limit marker, from 0 to 1. */
  markerFraction?: number;
}

/** Decorative: show the value as text beside it. */
export function ProgressBar({
  fraction,
  color = 'accent',
  trackColor = 'surfaceMuted',
  height = 8,
  markerFraction,
}: ProgressBarProps): ReactElement {
  const colors = useColors();
  const fillStyle = useAnimatedStyle(() => ({
    width: `${clamp(typeof fraction === 'number' ? fraction : fraction.get(), 0, 1) * 100}%`,
  }));
  return (
    <View aria-hidden>
      <View style={[styles.track, { height, backgroundColor: colors[trackColor] }]}>
        <Animated.View style={[styles.fill, { backgroundColor: colors[color] }, fillStyle]} />
      </View>
      {markerFraction !== undefined && (
        <View style={[styles.marker, { left: `${markerFraction * 100}%`, backgroundColor: colors.text }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADIUS.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADIUS.pill },
  marker: { position: 'absolute', top: -MARKER_OVERHANG, bottom: -MARKER_OVERHANG, width: 2, marginLeft: -1 },
});
