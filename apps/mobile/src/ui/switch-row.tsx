import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { ListRow, type ListRowProps } from './list-row';
import { useColors } from './theme';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone'> {
  /** Defaults to `title`. `Switch` does not translate `aria-label` as `View` does. */
  accessibilityLabel?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({
  accessibilityLabel,
  value,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const colors = useColors();
  return (
    <ListRow
      trailing={
        <Switch
          accessible
          accessibilityLabel={accessibilityLabel ?? rowProps.title}
          value={value}
          onValueChange={onChange}
          hitSlop={12}
          trackColor={{ false: colors.controlBorder, true: colors.accent }}
          thumbColor={colors.onGradient}
        />
      }
      {...rowProps}
    />
  );
}
