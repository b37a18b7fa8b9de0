import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import { Column, Row } from './flex';
import { Icon } from './icon';
import { Text } from './text';
import { useColors } from './theme';
import { RADIUS, SPACING } from './tokens';
import { FONT_FAMILIES, TEXT_VARIANTS } from './typography';
import { useAnnouncement } from './use-announcement';

export interface FieldProps {
  label?: string;
  hint?: string;
  error?: string;
}

/** The label above a control, and its error or hint below. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }): ReactElement {
  useAnnouncement(error);
  return (
    <Column gap="sm">
      {label !== undefined && (
        <Text variant="secondary" weight="semibold" color="textMuted">
          {label}
        </Text>
      )}
      {children}
      {error !== undefined && (
        <Row accessible role="alert" align="flex-start" style={styles.error}>
          <Column style={styles.errorIcon}>
            <Icon icon={CircleAlert} color="critical" size={16} />
          </Column>
          <Text variant="secondary" weight="medium" color="critical">
            {error}
          </Text>
        </Row>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="secondary" color="textMuted">
          {hint}
        </Text>
      )}
    </Column>
  );
}

/** The outline that text, search and select fields share. */
export function useFieldBoxStyle({ isFocused = false, hasError = false } = {}): ViewStyle {
  const colors = useColors();
  const highlightColor = hasError ? colors.critical : colors.accent;
  return {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: hasError || isFocused ? highlightColor : colors.border,
    // A shadow thickens the border without moving the content.
    boxShadow: isFocused ? `0 0 0 1px ${highlightColor}` : undefined,
    backgroundColor: colors.surface,
  };
}

export const INPUT_STYLE: TextStyle = {
  flex: 1,
  minWidth: 0,
  alignSelf: 'stretch',
  fontFamily: FONT_FAMILIES.regular,
  fontSize: TEXT_VARIANTS.body.fontSize,
  outlineWidth: 0,
  outlineStyle: 'solid',
};

const styles = StyleSheet.create({
  error: { gap: SPACING.xs + 2 },
  errorIcon: { paddingTop: 2 },
});
