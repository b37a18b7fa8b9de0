import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SPACING } from './tokens';
import { useScrollProps, type RefreshHandler } from './use-scroll-props';

interface ScrollContentProps {
  onRefresh?: RefreshHandler;
  children: ReactNode;
}

/** The scrolling body of a screen, with the standard gap between its children. */
export function ScrollContent({ onRefresh, children }: ScrollContentProps): ReactElement {
  const { contentContainerStyle, ...scrollProps } = useScrollProps(onRefresh);
  return (
    <ScrollView
      tabIndex={0}
      contentContainerStyle={[contentContainerStyle, { flexGrow: 1, gap: SPACING.md }]}
      {...scrollProps}
    >
      {children}
    </ScrollView>
  );
}
