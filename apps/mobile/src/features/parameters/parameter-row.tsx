import type { Parameter } from '@dishwasher/domain/parameters/parameter-schemas';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useUser } from '../../api/user-context';
import { joinParts } from '../../format/numbers';
import { Column } from '../../ui/flex';
import { Icon } from '../../ui/icon';
import { IconTile } from '../../ui/icon-tile';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { useIsCompact } from '../../ui/theme';
import { formatRange, formatValue } from './parameter-values';
import type { ParameterDraft } from './use-parameter-drafts';

interface ParameterRowProps {
  parameter: Parameter;
  draft: ParameterDraft | undefined;
  onEdit: () => void;
}

export function ParameterRow({ parameter, draft, onEdit }: ParameterRowProps): ReactElement {
  const { role, temperatureUnit } = useUser();
  const iconSize = useIsCompact() ? 32 : 44;
  const isAdjustable = parameter.editableBy === 'service';
  const isEditable = isAdjustable && role === 'service';
  const subtitle = joinParts(
    parameter.code,
    isAdjustable ? formatRange(parameter, temperatureUnit) : 'Fixed',
  );
  const valueText = formatValue(parameter, draft?.value ?? parameter.value, temperatureUnit);
  const machineValueText = formatValue(parameter, parameter.value, temperatureUnit);
  const draftNote = draft && `${draft.hasConflict ? 'now' : 'was'} ${machineValueText}`;
  const draftTone = draft?.hasConflict ? 'warning' : 'accent';
  const spokenText = [parameter.label, subtitle, valueText, draftNote, draft && 'not saved']
    .filter(Boolean)
    .join(', ');
  return (
    <ListRow
      accessible
      aria-label={isEditable ? `Edit ${spokenText}` : undefined}
      title={parameter.label}
      subtitle={subtitle}
      onPress={isEditable ? onEdit : undefined}
      trailing={
        <>
          <Column align="flex-end" style={styles.value}>
            <Text weight="semibold" color={draft ? draftTone : 'text'} align="right">
              {valueText}
            </Text>
            {draft && (
              <Text variant="caption" color={draft.hasConflict ? 'warning' : 'textMuted'} align="right">
                {draftNote}
              </Text>
            )}
          </Column>
          {isEditable && (
            <IconTile icon={Pencil} tone={draft ? draftTone : 'neutral'} size={iconSize} isRound />
          )}
          {role === 'service' && !isAdjustable && (
            <Column align="center" style={{ width: iconSize }}>
              <Icon icon={Lock} color="textMuted" size={18} />
            </Column>
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ value: { maxWidth: '45%' } });
