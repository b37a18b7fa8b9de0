import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Field, useFieldBoxStyle, type FieldProps } from './field';
import { Icon } from './icon';
import { Text } from './text';
import { BUTTON_HEIGHT, MIN_TARGET_SIZE, SPACING } from './tokens';
import { Touchable } from './touchable';

interface SelectFieldProps extends FieldProps {
  label: string;
  /** For a filter in a toolbar: lower, with `label` as the accessible name only. */
  isInline?: boolean;
  value: string;
  icon?: LucideIcon;
  onPress: () => void;
}

/** Shows the current value of a picker that `onPress` opens. */
export function SelectField({
  label,
  hint,
  error,
  isInline = false,
  value,
  icon,
  onPress,
}: SelectFieldProps): ReactElement {
  const boxStyle = useFieldBoxStyle({ hasError: error !== undefined });
  return (
    <Field label={isInline ? undefined : label} hint={hint} error={error}>
      <Touchable
        aria-label={`${label}: ${value}`}
        onPress={() => onPress()}
        style={[boxStyle, styles.box, isInline && styles.inline]}
      >
        {icon && <Icon icon={icon} color="textMuted" size={18} />}
        <Text weight={isInline ? 'semibold' : 'regular'} style={styles.value}>
          {value}
        </Text>
        <Icon icon={ChevronDown} color="textMuted" size={18} />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: BUTTON_HEIGHT,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  inline: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: SPACING.md },
  value: { flex: 1 },
});
