import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from './colors';
import { Column } from './flex';
import { IconTile } from './icon-tile';
import { Text } from './text';
import { SPACING } from './tokens';

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** Shown instead of an icon. */
  illustration?: ReactNode;
  /** The actions. */
  children?: ReactNode;
}

/** An empty, error or refused state, centered in the free height of its parent. */
export function EmptyState({
  title,
  message,
  icon,
  tone,
  illustration,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Column gap="xl" justify="center" style={styles.container}>
      <Column align="center">
        {icon ? <IconTile icon={icon} tone={tone} size={88} isRound /> : illustration}
      </Column>
      <Column gap="sm">
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </Column>
      {Boolean(children) && <Column gap="sm">{children}</Column>}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xl },
});
