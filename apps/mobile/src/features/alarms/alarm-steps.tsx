import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../ui/flex';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';

export function AlarmSteps({ steps }: { steps: string[] }): ReactElement | null {
  const colors = useColors();
  if (steps.length === 0) return null;
  return (
    <Column gap="xs" style={[styles.box, { backgroundColor: colors.surfaceMuted }]}>
      <Text variant="secondary" weight="semibold">
        What to check
      </Text>
      {steps.map((step, index) => (
        <Row key={step} accessible gap="sm" align="flex-start">
          <Text variant="secondary" color="textMuted" isTabular style={styles.number}>
            {index + 1}.
          </Text>
          <Text variant="secondary">{step}</Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: 14, paddingVertical: SPACING.md, borderRadius: RADIUS.field },
  number: { flexShrink: 0 },
});
