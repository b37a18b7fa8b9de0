import type { ReactElement } from 'react';
import { Text as SvgText } from 'react-native-svg';
import type { ColorName } from './colors';
import { useColors } from './theme';
import { FONT_FAMILIES, TEXT_VARIANTS, type FontWeight } from './typography';

/** From the vertical center of a digit to its baseline. */
const BASELINE_OFFSET = 4;

interface ChartLabelProps {
  x: number;
  /** The vertical center of the text. */
  y: number;
  text: string;
  anchor?: 'start' | 'middle' | 'end';
  color?: ColorName;
  weight?: FontWeight;
}

/** A caption inside an `Svg`. */
export function ChartLabel({
  x,
  y,
  text,
  anchor = 'middle',
  color = 'textMuted',
  weight = 'medium',
}: ChartLabelProps): ReactElement {
  const colors = useColors();
  return (
    <SvgText
      x={x}
      y={y + BASELINE_OFFSET}
      textAnchor={anchor}
      fill={colors[color]}
      fontFamily={FONT_FAMILIES[weight]}
      fontSize={TEXT_VARIANTS.caption.fontSize}
    >
      {text}
    </SvgText>
  );
}
