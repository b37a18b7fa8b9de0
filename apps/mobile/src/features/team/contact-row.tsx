import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../../ui/colors';
import { Column, Row } from '../../ui/flex';
import { IconTile } from '../../ui/icon-tile';
import { Text } from '../../ui/text';
import { useIsCompact } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';

interface ContactRowProps {
  icon: LucideIcon;
  tone?: Tone;
  name: string;
  /** One line each. A long press copies a line. */
  details: (string | null)[];
  action?: ReactNode;
}

export function ContactRow({ icon, tone, name, details, action }: ContactRowProps): ReactElement {
  const isIconHidden = useIsCompact() && Boolean(action);
  return (
    <Row gap="md" style={styles.row}>
      {!isIconHidden && <IconTile icon={icon} tone={tone} />}
      <Column flex={1}>
        <Text weight="semibold">{name}</Text>
        {details.filter(Boolean).map((detail) => (
          <Text key={detail} selectable variant="secondary" color="textMuted">
            {detail}
          </Text>
        ))}
      </Column>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md } });
