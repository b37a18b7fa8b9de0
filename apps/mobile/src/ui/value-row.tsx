import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from './colors';
import { Row } from './flex';
import { Text } from './text';
import { MIN_TARGET_SIZE, SPACING } from './tokens';

interface ValueRowProps {
  label: string;
  value: string;
  valueColor?: ColorName;
}

export function ValueRow({ label, value, valueColor }: ValueRowProps): ReactElement {
  return (
    <Row accessible gap="lg" justify="space-between" style={styles.row}>
      <Text color="textMuted" style={styles.label}>
        {label}
      </Text>
      <Text weight="semibold" color={valueColor} align="right">
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  label: { flexShrink: 0, maxWidth: '60%' },
});
