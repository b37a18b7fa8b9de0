import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { TONE_COLORS, type ColorName } from './colors';
import { Row } from './flex';
import { Icon } from './icon';
import { Spinner } from './spinner';
import { Text } from './text';
import { useColors } from './theme';
import { BUTTON_HEIGHT, MIN_TARGET_SIZE, RADIUS, SPACING } from './tokens';
import { Touchable } from './touchable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'plain';

const VARIANT_COLORS: Record<ButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: 'onAccent', background: 'accent' },
  secondary: TONE_COLORS.accent,
  destructive: TONE_COLORS.critical,
  plain: { foreground: 'accent' },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'large' | 'medium' | 'pill';
  icon?: LucideIcon;
  isLoading?: boolean;
  /** Disables the button and shows the reason below the label. */
  disabledReason?: string | null;
  /** Looks disabled but stays pressable, for an `onPress` that explains the refusal. */
  isDimmed?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  disabledReason = null,
  isDimmed = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const isDisabled = disabledReason !== null;
  const { foreground, background } = isDisabled || isDimmed ? TONE_COLORS.neutral : VARIANT_COLORS[variant];
  const backgroundColor = variant === 'plain' || background === undefined ? undefined : colors[background];
  return (
    <Touchable
      aria-label={isDisabled ? `${accessibilityLabel}. ${disabledReason}` : accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.base, styles[size], variant === 'plain' && styles.plain, { backgroundColor }, style]}
    >
      <Row gap="sm" justify="center">
        {isLoading && <Spinner color={foreground} />}
        {icon && !isLoading && !isDisabled && <Icon icon={icon} color={foreground} size={18} />}
        <Text
          variant={size === 'large' ? 'headline' : 'body'}
          weight="semibold"
          color={foreground}
          align="center"
        >
          {label}
        </Text>
      </Row>
      {isDisabled && (
        <Text variant="caption" color={foreground} align="center">
          {disabledReason}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  base: { justifyContent: 'center', paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  large: { minHeight: BUTTON_HEIGHT, borderRadius: RADIUS.button },
  medium: { minHeight: MIN_TARGET_SIZE, borderRadius: RADIUS.field, paddingHorizontal: SPACING.md },
  pill: { minHeight: MIN_TARGET_SIZE, borderRadius: RADIUS.pill },
  plain: { paddingHorizontal: SPACING.xs },
});
