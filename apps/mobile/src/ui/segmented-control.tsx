import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDevice } from '../device/device-context';
import { Row } from './flex';
import { Text } from './text';
import { useColors } from './theme';
import { CARD_SHADOW, MIN_TARGET_SIZE, RADIUS, SPACING } from './tokens';
import { Touchable } from './touchable';

const TRACK_PADDING = 3;

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number | boolean>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const colors = useColors();
  const { haptics } = useDevice();
  const selectedStyle = { backgroundColor: colors.surfaceRaised, boxShadow: CARD_SHADOW };

  function selectValue(selectedValue: Value): void {
    haptics.playFeedback('selection');
    onChange(selectedValue);
  }

  return (
    <Row
      role="radiogroup"
      aria-label={label}
      align="stretch"
      style={[styles.track, { backgroundColor: colors.surfaceMuted }]}
    >
      {options.map((option) => (
        <Touchable
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
          onPress={() => selectValue(option.value)}
          style={[styles.segment, option.value === value && selectedStyle]}
        >
          <Text
            variant="secondary"
            weight="semibold"
            align="center"
            color={option.value === value ? 'text' : 'textMuted'}
          >
            {option.label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { minHeight: MIN_TARGET_SIZE, padding: TRACK_PADDING, borderRadius: RADIUS.field },
  segment: {
    flex: 1,
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.field - TRACK_PADDING,
  },
});
