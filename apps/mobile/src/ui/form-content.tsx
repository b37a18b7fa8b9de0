import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionBar } from './action-bar';
import { SPACING } from './tokens';

/** Keeps a focused field's error text visible above the action bar. */
const FIELD_CLEARANCE = 48;

interface FormContentProps {
  /** The submit button and the refusal notice. They stay above the keyboard. */
  footer: ReactNode;
  children: ReactNode;
}

/** The body of a form screen. It scrolls the focused field clear of the keyboard. */
export function FormContent({ footer, children }: FormContentProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const coveredInset = Math.max(insets.bottom - SPACING.md, 0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight - coveredInset + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: coveredInset }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        <ActionBar>{footer}</ActionBar>
      </KeyboardStickyView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.md },
});
