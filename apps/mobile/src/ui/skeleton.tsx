import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { Column, Row } from './flex';
import { ListGroup } from './list-group';
import { useColors } from './theme';
import { RADIUS, SPACING } from './tokens';

const PULSE_DURATION_MS = 900;

/** The body of a screen during its first load. Its children imitate the layout with blocks and rows. */
export function Skeleton({ children }: { children: ReactNode }): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[styles.skeleton, pulseStyle]}>
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  height: number;
  width?: DimensionValue;
  flex?: number;
}

export function SkeletonBlock(size: SkeletonBlockProps): ReactElement {
  const colors = useColors();
  const borderRadius = size.height > 80 ? RADIUS.card : RADIUS.tile;
  return <View style={[size, { borderRadius, backgroundColor: colors.border }]} />;
}

export function SkeletonRows({ rowCount }: { rowCount: number }): ReactElement {
  return (
    <ListGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap="md" style={styles.row}>
          <SkeletonBlock width={40} height={40} />
          <Column flex={1} gap="sm">
            <SkeletonBlock width="60%" height={14} />
            <SkeletonBlock width="40%" height={12} />
          </Column>
        </Row>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.md, overflow: 'hidden' },
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
