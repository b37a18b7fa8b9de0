import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Badge } from '../../ui/badge';
import { Row } from '../../ui/flex';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { BUTTON_HEIGHT, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

export interface BottomTab {
  routeName: string;
  label: string;
  icon: LucideIcon;
  unreadCount?: number;
}

export function BottomTabBar({
  tabs,
  state,
  navigateToTab,
}: BottomTabBarProps & { tabs: BottomTab[] }): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const barStyle = {
    paddingBottom: insets.bottom,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  };
  return (
    <Row role="tablist" style={[styles.bar, barStyle]}>
      {tabs.map(({ routeName, label, icon, unreadCount = 0 }) => {
        const route = state.routes.find(({ name }) => name === routeName);
        const isSelected = route === state.routes[state.index];
        const color = isSelected ? 'accent' : 'textMuted';
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-label={unreadCount > 0 ? `${label}, ${unreadCount} unread` : label}
            aria-selected={isSelected}
            onPress={() => route && navigateToTab(route.key)}
            style={styles.tab}
          >
            <Icon icon={icon} color={color} size={24} />
            <Text variant="caption" weight="semibold" color={color} maxFontSizeMultiplier={1.3}>
              {label}
            </Text>
            <View style={styles.badge}>
              <Badge count={unreadCount} />
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tab: { flex: 1, minHeight: BUTTON_HEIGHT, alignItems: 'center', justifyContent: 'center', gap: 3 },
  badge: { position: 'absolute', top: SPACING.xs, left: '50%', marginLeft: SPACING.xs },
});
