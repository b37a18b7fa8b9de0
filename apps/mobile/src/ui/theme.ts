import { createContext, use } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';

const MIN_REGULAR_WIDTH = 350;

/** True below a screen that is dark in both color schemes, such as the camera. */
export const ForcedDarkContext = createContext(false);

export function useColors(): Colors {
  const isForcedDark = use(ForcedDarkContext);
  const colorScheme = useColorScheme();
  return isForcedDark || colorScheme === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}

/** True on a narrow phone or with large text, where side-by-side content must shrink or stack. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
