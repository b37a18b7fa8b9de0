import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Field, INPUT_STYLE, useFieldBoxStyle, type FieldProps } from './field';
import { IconButton } from './icon-button';
import { useColors } from './theme';
import { BUTTON_HEIGHT, SPACING } from './tokens';
import { useInputColorProps } from './use-input-color-props';

/** The keyboard and autofill settings of each kind of content. */
const INPUT_PRESETS = {
  text: {},
  email: { inputMode: 'email', autoComplete: 'email', autoCapitalize: 'none', autoCorrect: false },
  currentPassword: { autoComplete: 'current-password', autoCapitalize: 'none', autoCorrect: false },
  newPassword: { autoComplete: 'new-password', autoCapitalize: 'none', autoCorrect: false },
  oneTimeCode: { inputMode: 'numeric', autoComplete: 'one-time-code' },
  identifier: { autoComplete: 'off', autoCapitalize: 'characters', autoCorrect: false },
  decimal: { inputMode: 'decimal' },
} satisfies Record<string, ComponentProps<typeof TextInput>>;

export interface TextFieldProps extends FieldProps, Omit<ComponentProps<typeof TextInput>, 'style'> {
  label: string;
  kind?: keyof typeof INPUT_PRESETS;
}

/** Makes the keyboard's return key move to the next field without closing the keyboard. */
export function getNextFieldProps(focusNextField: () => void): Partial<TextFieldProps> {
  return { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: focusNextField };
}

export function TextField({
  label,
  hint,
  error,
  kind = 'text',
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const colorProps = useInputColorProps();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const boxStyle = useFieldBoxStyle({ isFocused, hasError: error !== undefined });
  const isPassword = kind === 'currentPassword' || kind === 'newPassword';
  return (
    <Field label={label} hint={hint} error={error}>
      <View style={boxStyle}>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          secureTextEntry={isPassword && !isRevealed}
          {...colorProps}
          maxFontSizeMultiplier={2}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            INPUT_STYLE,
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: colors.text },
          ]}
          {...INPUT_PRESETS[kind]}
          {...inputProps}
        />
        {isPassword && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={`${isRevealed ? 'Hide' : 'Show'} ${label.toLowerCase()}`}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: BUTTON_HEIGHT - 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  multiline: { minHeight: 112, paddingTop: 14, paddingBottom: 14, textAlignVertical: 'top' },
});
