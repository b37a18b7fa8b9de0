import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './card';
import type { ColorName } from './colors';
import { Row } from './flex';
import { Icon } from './icon';
import { Text } from './text';
import { SPACING } from './tokens';

interface MetricProps {
  value: string;
  unit?: string;
  color?: ColorName;
}

/** A large figure with a small unit or phrase after it. */
export function Metric({ value, unit, color }: MetricProps): ReactElement {
  return (
    <Text variant="metric" color={color}>
      {value}
      {unit !== undefined && <Text color="textMuted" weight="medium" style={styles.unit}>{` ${unit}`}</Text>}
    </Text>
  );
}

interface MetricCardProps extends MetricProps {
  label: string;
  icon?: LucideIcon;
  iconColor?: ColorName;
  caption?: string | null;
  /** Shown after the figure, such as a sparkline. */
  trailing?: ReactNode;
}

/** Fills an equal share of a `Row` with `align="stretch"`. */
export function MetricCard({
  label,
  icon,
  iconColor = 'accent',
  caption,
  trailing,
  ...metricProps
}: MetricCardProps): ReactElement {
  return (
    <Card accessible style={styles.card}>
      <Row style={styles.label}>
        {icon && <Icon icon={icon} color={iconColor} size={16} />}
        <Text variant="secondary" color="textMuted">
          {label}
        </Text>
      </Row>
      <Row gap="xs" justify="space-between">
        <Metric {...metricProps} />
        {trailing}
      </Row>
      {Boolean(caption) && (
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: 0, paddingVertical: 14 },
  // A nested line height would replace that of the figure and clip it.
  unit: { lineHeight: undefined },
  label: { gap: SPACING.xs + 2 },
});
