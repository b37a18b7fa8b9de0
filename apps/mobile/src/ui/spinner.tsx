import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { ColorName } from './colors';
import { useColors } from './theme';

/** Decorative: the adjacent text says what is in progress. */
export function Spinner({ color = 'accent' }: { color?: ColorName }): ReactElement {
  const colors = useColors();
  return <ActivityIndicator aria-hidden color={colors[color]} />;
}
