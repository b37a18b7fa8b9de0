import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { TONE_COLORS, type Tone } from './colors';
import { Icon } from './icon';
import { useColors } from './theme';
import { MIN_TARGET_SIZE, RADIUS } from './tokens';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /** Draws a filled circle behind the icon. */
  tone?: Tone;
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone,
  size = MIN_TARGET_SIZE,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  const toneColors = tone && TONE_COLORS[tone];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.pill,
        backgroundColor: toneColors && colors[toneColors.background],
        opacity: isDisabled ? 0.4 : 1,
      }}
    >
      <Icon icon={icon} color={tone === 'neutral' ? 'text' : toneColors?.foreground} size={22} />
    </Touchable>
  );
}
