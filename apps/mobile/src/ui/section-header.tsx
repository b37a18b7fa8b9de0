import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from './flex';
import { Text } from './text';
import { SPACING } from './tokens';

interface SectionHeaderProps {
  title: string;
  trailing?: ReactNode;
  /** Adds the spacing that a virtualized list, which has no gap between items, does not supply. */
  isListItem?: boolean;
}

export function SectionHeader({ title, trailing, isListItem = false }: SectionHeaderProps): ReactElement {
  return (
    <Row gap="md" justify="space-between" style={[styles.header, isListItem && styles.listItem]}>
      <Text role="heading" variant="secondary" weight="semibold" color="textMuted">
        {title}
      </Text>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs },
  listItem: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
});
