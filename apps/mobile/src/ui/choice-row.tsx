import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';
import { Card } from './card';
import { Icon } from './icon';
import { ListRow, type ListRowProps } from './list-row';
import { Text } from './text';
import { useColors } from './theme';

const INDICATOR_ICONS = {
  radio: { selected: CircleCheck, unselected: Circle },
  checkbox: { selected: SquareCheck, unselected: Square },
};

interface ChoiceRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  role?: 'radio' | 'checkbox';
  /** A short value before the indicator, such as a duration. */
  value?: string;
  isSelected: boolean;
  onPress: () => void;
}

/** A radio button or checkbox as a row of a `ListGroup`. */
export function ChoiceRow({ role = 'radio', value, isSelected, ...rowProps }: ChoiceRowProps): ReactElement {
  const icons = INDICATOR_ICONS[role];
  return (
    <ListRow
      role={role}
      aria-checked={isSelected}
      tone={isSelected ? 'accent' : 'neutral'}
      trailing={
        <>
          {value !== undefined && (
            <Text weight="semibold" isTabular>
              {value}
            </Text>
          )}
          <Icon
            icon={isSelected ? icons.selected : icons.unselected}
            color={isSelected ? 'accent' : 'controlBorder'}
            size={24}
          />
        </>
      }
      {...rowProps}
    />
  );
}

/** A `ChoiceRow` on a card of its own, outlined while selected. */
export function ChoiceCard(props: ChoiceRowProps): ReactElement {
  const colors = useColors();
  const borderColor = props.isSelected ? colors.accent : colors.surface;
  return (
    <Card style={{ padding: 0, borderWidth: 2, borderColor }}>
      <ChoiceRow {...props} />
    </Card>
  );
}
