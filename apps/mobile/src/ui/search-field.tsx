import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { INPUT_STYLE, useFieldBoxStyle } from './field';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { useColors } from './theme';
import { MIN_TARGET_SIZE, SPACING } from './tokens';
import { useInputColorProps } from './use-input-color-props';

interface SearchFieldProps {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactElement {
  const colors = useColors();
  const colorProps = useInputColorProps();
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useFieldBoxStyle({ isFocused });
  return (
    <View style={[boxStyle, styles.box]}>
      <Icon icon={Search} color="textMuted" size={18} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        {...colorProps}
        maxFontSizeMultiplier={2}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[INPUT_STYLE, styles.input, { color: colors.text }]}
      />
      {value !== '' && <IconButton icon={X} label="Clear search" onPress={() => onChange('')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { paddingLeft: 14 },
  input: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: SPACING.sm },
});
