import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { clamp, useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import type { ColorName } from './colors';
import { Column } from './flex';
import { useColors } from './theme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  /** From 0 to 1. A shared value moves the ring on the UI thread. */
  fraction: number | SharedValue<number>;
  size: number;
  strokeWidth: number;
  color?: ColorName;
  trackColor?: ColorName;
  children?: ReactNode;
}

/** Decorative: show the value as text beside it. */
export function ProgressRing({
  fraction,
  size,
  strokeWidth,
  color = 'accent',
  trackColor = 'surfaceMuted',
  children,
}: ProgressRingProps): ReactElement {
  const colors = useColors();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset:
      circumference * (1 - clamp(typeof fraction === 'number' ? fraction : fraction.get(), 0, 1)),
  }));
  return (
    <Column aria-hidden align="center" justify="center" style={{ width: size, height: size }}>
      <View style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors[trackColor]} />
          <AnimatedCircle
            {...circle}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
