import type { ParameterHistoryEntry } from '@dishwasher/domain/parameters/parameter-schemas';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useUser } from '../../api/user-context';
import { Column, Row } from '../../ui/flex';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { useIsCompact } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { formatValue } from './parameter-values';

interface ChangeRowProps {
  change: ParameterHistoryEntry['changes'][number];
  warning?: string;
}

/** One parameter's old and new value, as a row of a `ListGroup`. */
export function ChangeRow({ change, warning }: ChangeRowProps): ReactElement {
  const { temperatureUnit } = useUser();
  const isCompact = useIsCompact();
  const fromText = formatValue(change, change.fromValue, temperatureUnit);
  const toText = formatValue(change, change.toValue, temperatureUnit);
  return (
    <Row
      accessible
      role="group"
      aria-label={`${change.label}, ${change.code}, from ${fromText} to ${toText}. ${warning ?? ''}`.trim()}
      gap="xs"
      style={[styles.row, isCompact && styles.stacked]}
    >
      <Column flex={isCompact ? undefined : 1}>
        <Text weight="semibold">{change.label}</Text>
        <Text variant="secondary" color={warning ? 'warning' : 'textMuted'}>
          {warning ?? change.code}
        </Text>
      </Column>
      <Row gap="xs">
        <Text color="textMuted">{fromText}</Text>
        <Icon icon={ArrowRight} color="textMuted" size={16} />
        <Text weight="semibold" color={warning ? 'warning' : 'text'}>
          {toText}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  stacked: { flexDirection: 'column', alignItems: 'flex-start' },
});
