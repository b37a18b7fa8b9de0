import { Platform, type TextInputProps } from 'react-native';
import { useColors } from './theme';

type InputColorProps = Pick<
  TextInputProps,
  'placeholderTextColor' | 'cursorColor' | 'selectionHandleColor' | 'selectionColor'
>;

export function useInputColorProps(): InputColorProps {
  const { accent, textMuted } = useColors();
  return {
    placeholderTextColor: textMuted,
    cursorColor: accent,
    selectionHandleColor: accent,
    // iOS makes the highlight translucent itself. On Android an opaque one would hide the selected text.
    selectionColor: Platform.OS === 'android' ? `${accent}4D` : accent,
  };
}
