import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from './icon';
import { Text } from './text';
import { useColors } from './theme';
import { RADIUS, SPACING } from './tokens';

const TOAST_DURATION_MS = 5000;

/** Clears the tab bar and an action bar. */
const BOTTOM_OFFSET = 84;

interface Toast {
  message: string;
  /** Defaults to a check mark. */
  icon?: LucideIcon;
}

const ToastContext = createContext<((toast: Toast) => void) | null>(null);

/** A sheet covers a toast, so a sheet shows a `Notice` instead. */
export function useShowToast(): (toast: Toast) => void {
  const showToast = use(ToastContext);
  if (showToast === null) throw new Error('useShowToast was called outside ToastProvider');
  return showToast;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  useEffect(() => {
    if (toast === null) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <ToastView {...toast} />}
    </ToastContext>
  );
}

function ToastView({ message, icon = CircleCheck }: Toast): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Animated.View
      accessible
      role="alert"
      entering={FadeInDown}
      exiting={FadeOut}
      style={[styles.toast, { bottom: insets.bottom + BOTTOM_OFFSET, backgroundColor: colors.text }]}
    >
      <Icon icon={icon} color="background" />
      <Text variant="secondary" weight="medium" color="background">
        {message}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: 14,
    borderRadius: RADIUS.field,
    pointerEvents: 'none',
  },
});
