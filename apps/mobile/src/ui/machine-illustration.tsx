import { memo, useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Stop } from 'react-native-svg';
import { DARK_COLORS, TONE_COLORS, type Tone } from './colors';
import { Column } from './flex';
import { GlasswasherDrawing, HoodDrawing, UndercounterDrawing } from './machine-drawings';
import { useColors, useIsCompact } from './theme';
import { RADIUS } from './tokens';

const DRAWINGS = { hood: HoodDrawing, undercounter: UndercounterDrawing, glasswasher: GlasswasherDrawing };

interface MachineIllustrationProps {
  kind: keyof typeof DRAWINGS;
  /** The color of the display light; neutral is an unlit display. */
  tone?: Tone;
  size: number;
}

export const MachineIllustration = memo(function MachineIllustration({
  kind,
  tone = 'accent',
  size,
}: MachineIllustrationProps): ReactElement {
  const gradientId = useId();
  const Drawing = DRAWINGS[kind];
  // The display panel is dark in both color schemes.
  const lightColor = DARK_COLORS[tone === 'neutral' ? 'surfaceRaised' : TONE_COLORS[tone].foreground];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
            <Stop offset="0" stopColor="#B9C7D0" />
            <Stop offset="0.35" stopColor="#EEF3F6" />
            <Stop offset="1" stopColor="#A9B9C4" />
          </LinearGradient>
        </Defs>
        <Drawing steelFill={`url(#${gradientId})`} lightColor={lightColor} />
      </Svg>
    </View>
  );
});

/** A large machine on a disc, for an `EmptyState`. */
export function MachineEmblem({ kind }: Pick<MachineIllustrationProps, 'kind'>): ReactElement {
  const colors = useColors();
  const size = useIsCompact() ? 132 : 208;
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: RADIUS.pill, backgroundColor: colors.accentSoft }}
    >
      <MachineIllustration kind={kind} size={size * 0.68} />
    </Column>
  );
}
