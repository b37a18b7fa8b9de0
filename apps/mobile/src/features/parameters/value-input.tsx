import type { ReactElement } from 'react';
import { Platform, StyleSheet, TextInput, useWindowDimensions } from 'react-native';
import { Row } from '../../ui/flex';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { BUTTON_HEIGHT } from '../../ui/tokens';
import { FONT_FAMILIES, TEXT_VARIANTS } from '../../ui/typography';
import { useInputColorProps } from '../../ui/use-input-color-props';

const { fontSize, maxScale } = TEXT_VARIANTS.display;

/** The advance of a tabular digit in Inter Semibold, in em. A decimal separator takes half of it. */
const DIGIT_WIDTH_EM = 0.68;

/** The decimal pad has no minus key, and on iOS neither has the numeric keyboard. */
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface ValueInputProps {
  label: string;
  text: string;
  unit: string;
  allowsNegative: boolean;
  hasError: boolean;
  onChangeText: (text: string) => void;
}

/** A large number with its unit, as wide as its text. */
export function ValueInput({
  label,
  text,
  unit,
  allowsNegative,
  hasError,
  onChangeText,
}: ValueInputProps): ReactElement {
  const colors = useColors();
  const colorProps = useInputColorProps();
  const fontScale = Math.min(useWindowDimensions().fontScale, maxScale);
  const separatorCount = text.match(/[.,]/g)?.length ?? 0;
  const width = (Math.max(text.length, 2) - separatorCount / 2) * DIGIT_WIDTH_EM * fontSize * fontScale;
  return (
    <Row flex={1} gap="xs" justify="center" align="baseline">
      <TextInput
        aria-label={label}
        value={text}
        onChangeText={onChangeText}
        keyboardType={allowsNegative ? SIGNED_KEYBOARD_TYPE : 'decimal-pad'}
        selectTextOnFocus
        {...colorProps}
        maxFontSizeMultiplier={maxScale}
        style={[
          styles.input,
          hasError
            ? { width, color: colors.critical, borderBottomColor: colors.critical }
            : { width, color: colors.text, borderBottomColor: colors.controlBorder },
        ]}
      />
      <Text
        variant="title"
        weight="semibold"
        color="textMuted"
        maxFontSizeMultiplier={maxScale}
        style={styles.unit}
      >
        {unit}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  input: {
    flexShrink: 1,
    minWidth: 0,
    minHeight: BUTTON_HEIGHT,
    padding: 0,
    borderBottomWidth: 1,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: FONT_FAMILIES.semibold,
    fontSize,
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
  },
  unit: { flexShrink: 0 },
});
