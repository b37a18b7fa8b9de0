import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACING } from './tokens';

interface FlexProps extends ViewProps {
  gap?: keyof typeof SPACING;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  flex?: number;
}

export function Column({ gap, align, justify, flex, style, ...viewProps }: FlexProps): ReactElement {
  const layout = { gap: gap && SPACING[gap], alignItems: align, justifyContent: justify, flex };
  return <View style={[layout, style]} {...viewProps} />;
}

export function Row({
  align = 'center',
  isWrapping = false,
  style,
  ...flexProps
}: FlexProps & { isWrapping?: boolean }): ReactElement {
  const layout: ViewStyle = { flexDirection: 'row', flexWrap: isWrapping ? 'wrap' : 'nowrap' };
  return <Column align={align} style={[layout, style]} {...flexProps} />;
}
