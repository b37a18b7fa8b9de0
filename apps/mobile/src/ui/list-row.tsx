import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import type { ColorName, Tone } from './colors';
import { Column } from './flex';
import { Icon } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';
import { BUTTON_HEIGHT, SPACING } from './tokens';
import { Touchable } from './touchable';

export interface ListRowProps extends AccessibilityProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string | null;
  subtitleColor?: ColorName;
  icon?: LucideIcon;
  tone?: Tone;
  /** Defaults to a chevron if the row has `onPress`; null shows nothing. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  subtitleColor = 'textMuted',
  icon,
  tone,
  onPress,
  trailing = onPress && <Icon icon={ChevronRight} color="textMuted" />,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <Column flex={1}>
        <Text weight="semibold" color={titleColor}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="secondary" color={subtitleColor}>
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing}
    </>
  );
  if (onPress) {
    return (
      <Touchable onPress={() => onPress()} style={styles.row} {...accessibilityProps}>
        {content}
      </Touchable>
    );
  }
  return (
    <View style={styles.row} {...accessibilityProps}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
