import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { TONE_COLORS, type Tone } from './colors';
import { Column } from './flex';
import { Icon } from './icon';
import { useColors } from './theme';
import { RADIUS } from './tokens';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({ icon, tone = 'accent', size = 40, isRound = false }: IconTileProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <Column
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: isRound ? RADIUS.pill : RADIUS.tile,
        backgroundColor: colors[background],
      }}
    >
      <Icon icon={icon} color={foreground} size={size / 2} />
    </Column>
  );
}
