import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { useColors } from './theme';
import { RADIUS } from './tokens';

const MAX_DISPLAYED_COUNT = 99;

export function Badge({ count }: { count: number }): ReactElement | null {
  const colors = useColors();
  if (count === 0) return null;
  return (
    <View style={[styles.badge, { backgroundColor: colors.critical }]}>
      <Text variant="caption" weight="bold" color="onAccent" align="center" maxFontSizeMultiplier={1.3}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 18, paddingHorizontal: 5, paddingVertical: 1, borderRadius: RADIUS.pill },
});
