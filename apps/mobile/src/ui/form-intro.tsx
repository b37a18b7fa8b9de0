import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { Tone } from './colors';
import { Column } from './flex';
import { IconTile } from './icon-tile';
import { Text } from './text';
import { useIsCompact } from './theme';

interface FormIntroProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
}

/** The opening of a form that needs an explanation. */
export function FormIntro({ icon, tone, title, message }: FormIntroProps): ReactElement {
  const isCompact = useIsCompact();
  return (
    <Column gap="md">
      {!isCompact && <IconTile icon={icon} tone={tone} size={56} isRound />}
      <Column gap="xs">
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="textMuted">{message}</Text>
      </Column>
    </Column>
  );
}
