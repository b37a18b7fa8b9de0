import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';

const MIN_REGULAR_WIDTH = 350;

/** The root supplies the system's scheme. A screen that is always dark, such as the camera, overrides it. */
export const ColorSchemeContext = createContext<'light' | 'dark'>('light');

export function useColors(): Colors {
  return use(ColorSchemeContext) === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}

/** True on a narrow phone or with large text, where side-by-side content must shrink or stack. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
