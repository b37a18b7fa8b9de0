import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from './theme';
import { SPACING } from './tokens';

export type RefreshHandler = () => Promise<unknown>;

interface ScrollProps {
  contentContainerStyle: ViewStyle;
  keyboardShouldPersistTaps: 'handled';
  keyboardDismissMode: 'on-drag';
  refreshControl: ReactElement<RefreshControlProps> | undefined;
}

/** The margins and pull-to-refresh of a screen's scrolling content. */
export function useScrollProps(onRefresh?: RefreshHandler): ScrollProps {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function startRefresh(): void {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  }

  return {
    contentContainerStyle: {
      paddingHorizontal: SPACING.lg,
      paddingTop: SPACING.md,
      paddingBottom: insets.bottom + SPACING.lg,
    },
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'on-drag',
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={startRefresh}
        tintColor={colors.textMuted}
        colors={[colors.accent]}
        progressBackgroundColor={colors.surface}
      />
    ),
  };
}
