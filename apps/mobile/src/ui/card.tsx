import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useColors } from './theme';
import { CARD_SHADOW, RADIUS, SPACING } from './tokens';
import { Touchable } from './touchable';

interface CardProps extends ViewProps {
  onPress?: () => void;
}

export function Card({ onPress, style, ...viewProps }: CardProps): ReactElement {
  const colors = useColors();
  const cardStyle = [styles.card, { backgroundColor: colors.surface }, style];
  if (onPress) return <Touchable onPress={() => onPress()} style={cardStyle} {...viewProps} />;
  return <View style={cardStyle} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, gap: SPACING.md, borderRadius: RADIUS.card, boxShadow: CARD_SHADOW },
});
