import { useWindowDimensions } from 'react-native';
import { SPACING } from './tokens';

/** The width inside a full-width `Card`. A chart that uses it draws in the first frame, before any layout event. */
export function useCardContentWidth(): number {
  const screenMargin = SPACING.lg;
  const cardPadding = SPACING.lg;
  return useWindowDimensions().width - 2 * (screenMargin + cardPadding);
}
