import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from './flex';
import { useColors } from './theme';
import { SPACING } from './tokens';

/** The actions at the bottom of a screen, stacked. Wrap them in a `Row` to place them side by side. */
export function ActionBar({ children }: { children: ReactNode }): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Column
      gap="sm"
      style={[
        styles.bar,
        {
          paddingBottom: Math.max(insets.bottom, SPACING.md),
          borderTopColor: colors.border,
          backgroundColor: colors.background,
        },
      ]}
    >
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, borderTopWidth: 1 },
});
