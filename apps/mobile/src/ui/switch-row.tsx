import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { ListRow, type ListRowProps } from './list-row';
import { useColors } from './theme';
import { Touchable } from './touchable';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'icon'> {
  subtitle: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const colors = useColors();
  return (
    // A native switch ignores hitSlop, so the whole row is its touch target. A screen reader uses the switch.
    <Touchable accessible={false} role="none" tabIndex={-1} onPress={() => onChange(!value)}>
      <ListRow
        trailing={
          <Switch
            accessible
            // Switch does not translate aria-label as View does.
            accessibilityLabel={`${rowProps.title}. ${rowProps.subtitle}`}
            value={value}
            onValueChange={onChange}
            trackColor={{ false: colors.controlBorder, true: colors.accent }}
            thumbColor={colors.onGradient}
          />
        }
        {...rowProps}
      />
    </Touchable>
  );
}
