import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from './flex';
import { IconButton } from './icon-button';
import { Text } from './text';
import { BUTTON_HEIGHT, SPACING } from './tokens';
import { useBackButton } from './use-back-button';
import { useGoBack } from './use-go-back';

interface ScreenHeaderProps {
  title: string;
  subtitle?: ReactNode;
  trailing?: ReactNode;
  /** Replaces the default navigation, also of Android's back button, for a screen with several steps. */
  onBack?: () => void;
}

/** The header of a pushed screen. */
export function ScreenHeader({ title, subtitle, trailing, onBack }: ScreenHeaderProps): ReactElement {
  const goBack = useGoBack();
  useBackButton(onBack);
  return (
    <Row gap="xs" style={styles.header}>
      <IconButton icon={ChevronLeft} label="Back" onPress={onBack ?? goBack} />
      <Column flex={1}>
        <Text role="heading" variant="headline" numberOfLines={1} maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textMuted" numberOfLines={1} maxFontSizeMultiplier={1.5}>
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing}
    </Row>
  );
}

/** The header of a screen in the bottom tab bar. */
export function LargeHeader({
  title,
  trailing,
}: Pick<ScreenHeaderProps, 'title' | 'trailing'>): ReactElement {
  return (
    <Row gap="sm" justify="space-between" style={styles.largeHeader}>
      <Text role="heading" variant="largeTitle">
        {title}
      </Text>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: BUTTON_HEIGHT, paddingLeft: SPACING.xs, paddingRight: SPACING.sm },
  largeHeader: { minHeight: BUTTON_HEIGHT, marginTop: SPACING.xs, paddingLeft: 20, paddingRight: SPACING.lg },
});
