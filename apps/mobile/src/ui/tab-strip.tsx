import { useEffect, useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Badge } from './badge';
import { Text } from './text';
import { useColors } from './theme';
import { MIN_TARGET_SIZE, SPACING } from './tokens';
import { Touchable } from './touchable';

/** A shorter scroll would only move the first tab against the edge of the screen. */
const MIN_SCROLL_OFFSET = 48;

interface TabStripProps {
  tabs: { key: string; label: string; badgeCount?: number }[];
  selectedKey: string | undefined;
  onSelect: (key: string) => void;
}

/** Top tabs that scroll horizontally and keep the selected tab centered. */
export function TabStrip({ tabs, selectedKey, onSelect }: TabStripProps): ReactElement {
  const colors = useColors();
  const { width: windowWidth } = useWindowDimensions();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [centersByKey, setCentersByKey] = useState<Record<string, number>>({});
  const selectedCenter = selectedKey === undefined ? undefined : centersByKey[selectedKey];

  useEffect(() => {
    if (selectedCenter === undefined) return;
    const centeringOffset = selectedCenter - windowWidth / 2;
    scrollViewRef.current?.scrollTo({ x: centeringOffset < MIN_SCROLL_OFFSET ? 0 : centeringOffset });
  }, [selectedCenter, windowWidth]);

  return (
    <View style={[styles.strip, { borderBottomColor: colors.border }]}>
      <ScrollView ref={scrollViewRef} horizontal showsHorizontalScrollIndicator={false}>
        <View role="tablist" style={styles.tabList}>
          {tabs.map(({ key, label, badgeCount = 0 }) => (
            <Touchable
              key={key}
              role="tab"
              aria-label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
              aria-selected={key === selectedKey}
              onPress={() => onSelect(key)}
              onLayout={({ nativeEvent: { layout } }) =>
                setCentersByKey((centers) => ({ ...centers, [key]: layout.x + layout.width / 2 }))
              }
              style={styles.tab}
            >
              <Text weight="semibold" color={key === selectedKey ? 'text' : 'textMuted'}>
                {label}
              </Text>
              <Badge count={badgeCount} />
              {key === selectedKey && <View style={[styles.indicator, { backgroundColor: colors.accent }]} />}
            </Touchable>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const TAB_PADDING = 11;

const styles = StyleSheet.create({
  strip: { borderBottomWidth: 1 },
  tabList: { flexDirection: 'row', paddingHorizontal: SPACING.sm },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: TAB_PADDING,
  },
  indicator: { position: 'absolute', left: TAB_PADDING, right: TAB_PADDING, bottom: 0, height: 3 },
});
