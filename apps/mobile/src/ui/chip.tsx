import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TONE_COLORS, type Tone } from './colors';
import { Row } from './flex';
import { Icon } from './icon';
import { Text } from './text';
import { useColors } from './theme';
import { RADIUS, SPACING } from './tokens';

export interface ChipProps {
  label: string;
  icon: LucideIcon;
  tone: Tone;
}

export function Chip({ label, icon, tone }: ChipProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <Row gap="xs" style={[styles.chip, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} color={foreground} size={14} />
      <Text variant="caption" weight="semibold" color={foreground} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: { paddingLeft: SPACING.sm, paddingRight: 10, paddingVertical: 5, borderRadius: RADIUS.pill },
  label: { fontSize: 13 },
});
