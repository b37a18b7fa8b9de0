import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors, useIsCompact } from '../../ui/theme';

const CORNERS_PATH =
  'M3 50V27A24 24 0 0 1 27 3h23M210 3h23a24 24 0 0 1 24 24v23M257 210v23a24 24 0 0 1-24 24h-23M50 257H27a24 24 0 0 1-24-24v-23';

export function ScannerFrame(): ReactElement {
  const colors = useColors();
  const size = useIsCompact() ? 200 : 260;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 260 260">
        <Path d={CORNERS_PATH} fill="none" stroke={colors.accent} strokeWidth={5} strokeLinecap="round" />
      </Svg>
    </View>
  );
}
