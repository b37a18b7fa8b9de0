import type { Program } from '@dishwasher/domain/machines/machine-schemas';
import type { LucideIcon } from 'lucide-react-native';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Leaf from 'lucide-react-native/icons/leaf';
import Play from 'lucide-react-native/icons/play';
import Utensils from 'lucide-react-native/icons/utensils';
import Zap from 'lucide-react-native/icons/zap';
import { useState, type ReactElement } from 'react';
import { formatMinutesSeconds } from '../../format/times';
import { useTemperatureFormat } from '../../format/use-temperature-format';
import { Button } from '../../ui/button';
import { ChoiceCard } from '../../ui/choice-row';
import { Column } from '../../ui/flex';
import { SheetContent } from '../../ui/sheet';
import { useIsCompact } from '../../ui/theme';

const ICONS_BY_NAME: [RegExp, LucideIcon][] = [
  [/quick|short|express/i, Zap],
  [/intens|heavy|pot/i, CookingPot],
  [/eco/i, Leaf],
];

function getProgramIcon({ name, haccpExempt }: Program): LucideIcon {
  if (haccpExempt) return ArrowDownToLine;
  return ICONS_BY_NAME.find(([pattern]) => pattern.test(name))?.[1] ?? Utensils;
}

interface ProgramPickerProps {
  programs: Program[];
  subtitle: string;
  blockedText: string | null;
  onStart: (programId: string) => void;
}

export function ProgramPicker({
  programs,
  subtitle,
  blockedText,
  onStart,
}: ProgramPickerProps): ReactElement {
  const { formatTemperature } = useTemperatureFormat();
  const isCompact = useIsCompact();
  const [selectedId, setSelectedId] = useState(
    programs.find(({ name }) => /standard|normal/i.test(name))?.id,
  );
  const selectedProgram = programs.find(({ id }) => id === selectedId);

  function describeProgram({ haccpExempt, washTempC, rinseTempC }: Program): string {
    if (haccpExempt) return 'Not a wash cycle';
    return `Wash\u00a0${formatTemperature(washTempC)} · Rinse\u00a0${formatTemperature(rinseTempC)}`;
  }

  return (
    <SheetContent
      title="Start program"
      subtitle={subtitle}
      footer={
        <Button
          label={selectedProgram ? `Start ${selectedProgram.name}` : 'Start'}
          icon={Play}
          disabledReason={blockedText ?? (selectedProgram ? null : 'Choose a program')}
          onPress={() => selectedProgram && onStart(selectedProgram.id)}
        />
      }
    >
      <Column role="radiogroup" aria-label="Program" gap="sm">
        {programs.map((program) => (
          <ChoiceCard
            key={program.id}
            icon={isCompact ? undefined : getProgramIcon(program)}
            title={program.name}
            subtitle={describeProgram(program)}
            value={formatMinutesSeconds(program.durationSec)}
            isSelected={program.id === selectedId}
            onPress={() => setSelectedId(program.id)}
          />
        ))}
      </Column>
    </SheetContent>
  );
}
