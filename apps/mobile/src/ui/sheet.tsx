import { BottomSheet } from '@expo/ui/community/bottom-sheet';
import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from './flex';
import { Text } from './text';
import { useColors } from './theme';
import { RADIUS, SPACING } from './tokens';

const HANDLE_HEIGHT = 32;

/** The rest of the window shows the screen behind the sheet. */
const MAX_HEIGHT_FRACTION = 0.85;

interface SheetProps {
  isOpen: boolean;
  /** Called after every dismissal: by the user, by `isOpen`, or by a navigation to another screen. */
  onClose: () => void;
  children: ReactNode;
}

/** The system's bottom sheet, as high as its content. Its child is a `SheetContent`, mounted per opening. */
export function Sheet({ isOpen, onClose, children }: SheetProps): ReactElement {
  const colors = useColors();
  // A native sheet has its own window, so it would stay above a screen that a push tap opens.
  const isPresented = useIsFocused() && isOpen;
  // iOS keeps the children of a dismissed sheet mounted. They are needed until its transition ends.
  const [isContentMounted, setIsContentMounted] = useState(false);
  if (isPresented && !isContentMounted) setIsContentMounted(true);

  useEffect(() => {
    if (isPresented) Keyboard.dismiss();
  }, [isPresented]);

  function handleDismissal(): void {
    setIsContentMounted(false);
    onClose();
  }

  return (
    <BottomSheet
      index={isPresented ? 0 : -1}
      onClose={handleDismissal}
      enablePanDownToClose
      backgroundStyle={[styles.background, { backgroundColor: colors.background }]}
    >
      {isContentMounted && children}
    </BottomSheet>
  );
}

interface SheetContentProps {
  title: string;
  subtitle?: string;
  /** The actions. They stay visible while the body scrolls. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function SheetContent({ title, subtitle, footer, children }: SheetContentProps): ReactElement {
  const { height: windowHeight } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  // The system moves the sheet above the keyboard, so the content must fit in the remaining height.
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const maxHeight =
    windowHeight * MAX_HEIGHT_FRACTION - HANDLE_HEIGHT - Math.max(keyboardHeight, insets.bottom);
  return (
    <Column style={{ maxHeight }}>
      <ScrollView
        nestedScrollEnabled
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.body}
      >
        <Column style={styles.header}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="secondary" color="textMuted">
              {subtitle}
            </Text>
          )}
        </Column>
        {children}
      </ScrollView>
      {footer !== undefined && (
        <Column gap="sm" style={styles.footer}>
          {footer}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  background: { paddingHorizontal: 0, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  scrollView: { flexGrow: 0 },
  body: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  header: { gap: 2, padding: SPACING.xs },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});
