import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TONE_COLORS, type Tone } from './colors';
import { Column, Row } from './flex';
import { Icon } from './icon';
import { Text } from './text';
import { useColors } from './theme';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from './tokens';
import { Touchable } from './touchable';
import { useAnnouncement } from './use-announcement';

const DEFAULT_ICONS: Record<Tone, LucideIcon> = {
  accent: Info,
  neutral: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  critical: CircleAlert,
};

interface NoticeProps {
  tone: Tone;
  icon?: LucideIcon;
  title?: string;
  message?: string;
  action?: { label: string; onPress: () => void };
  /** Announces the notice to a screen reader, for the result of an action. */
  isAlert?: boolean;
  /** Enlarges the title, for the main statement of a screen. */
  isProminent?: boolean;
}

export function Notice({
  tone,
  icon = DEFAULT_ICONS[tone],
  title,
  message,
  action,
  isAlert = false,
  isProminent = false,
}: NoticeProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONE_COLORS[tone];
  useAnnouncement(isAlert ? [title, message].filter(Boolean).join('. ') : null);
  return (
    <Row gap="md" align="flex-start" style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} color={foreground} />
      <Column flex={1} align="flex-start">
        <Column accessible role={isAlert ? 'alert' : undefined} style={styles.texts}>
          {title !== undefined && (
            <Text variant={isProminent ? 'headline' : 'secondary'} weight="semibold" color={foreground}>
              {title}
            </Text>
          )}
          {message !== undefined && (
            <Text variant="secondary" weight="medium" color={foreground}>
              {message}
            </Text>
          )}
        </Column>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="secondary" weight="bold" color={foreground} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: 14, paddingVertical: SPACING.md, borderRadius: RADIUS.field },
  texts: { alignSelf: 'stretch' },
  action: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', marginTop: -6, marginBottom: -SPACING.md },
  actionLabel: { textDecorationLine: 'underline' },
});
