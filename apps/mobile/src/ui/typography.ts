import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';

export const FONT_FILES = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

/** One family per weight, because Android does not select a runtime-loaded font by `fontWeight`. */
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

interface TextVariantStyle {
  fontSize: number;
  lineHeight: number;
  letterSpacing: number;
  weight: FontWeight;
  /** The limit for the system text size. Large variants scale less, as they do in the system's own apps. */
  maxScale: number;
}

export const TEXT_VARIANTS = {
  display: { fontSize: 44, lineHeight: 48, letterSpacing: -1, weight: 'semibold', maxScale: 1.2 },
  largeTitle: { fontSize: 32, lineHeight: 38, letterSpacing: -0.8, weight: 'bold', maxScale: 1.3 },
  metric: { fontSize: 28, lineHeight: 34, letterSpacing: -0.5, weight: 'semibold', maxScale: 1.4 },
  title: { fontSize: 22, lineHeight: 28, letterSpacing: -0.4, weight: 'bold', maxScale: 1.6 },
  headline: { fontSize: 17, lineHeight: 22, letterSpacing: -0.2, weight: 'semibold', maxScale: 2 },
  body: { fontSize: 16, lineHeight: 22, letterSpacing: -0.1, weight: 'regular', maxScale: 2 },
  secondary: { fontSize: 14, lineHeight: 20, letterSpacing: 0, weight: 'regular', maxScale: 2 },
  caption: { fontSize: 12, lineHeight: 16, letterSpacing: 0, weight: 'medium', maxScale: 2 },
} satisfies Record<string, TextVariantStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
