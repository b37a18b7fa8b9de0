import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from './colors';
import { useColors } from './theme';
import { FONT_FAMILIES, TEXT_VARIANTS, type FontWeight, type TextVariant } from './typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  /** Digits of equal width, for values that change in place or align in a column. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isTabular = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  const colors = useColors();
  const { weight: variantWeight, maxScale, ...metrics } = TEXT_VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      style={[
        metrics,
        { color: colors[color], fontFamily: FONT_FAMILIES[weight ?? variantWeight], textAlign: align },
        isTabular && { fontVariant: ['tabular-nums'] },
        { flexShrink: 1 },
        style,
      ]}
      {...textProps}
    />
  );
}
