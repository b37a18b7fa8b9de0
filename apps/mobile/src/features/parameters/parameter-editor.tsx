import type { Parameter } from '@dishwasher/domain/parameters/parameter-schemas';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useUser } from '../../api/user-context';
import { useDevice } from '../../device/device-context';
import { joinParts } from '../../format/numbers';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Row } from '../../ui/flex';
import { IconButton } from '../../ui/icon-button';
import { Notice } from '../../ui/notice';
import { SheetContent } from '../../ui/sheet';
import { useIsCompact } from '../../ui/theme';
import { BUTTON_HEIGHT, MIN_TARGET_SIZE, SPACING } from '../../ui/tokens';
import { addStep, formatValue, getDisplayUnit, getDisplayValue, parseInput } from './parameter-values';
import { RangeScale } from './range-scale';
import { ValueInput } from './value-input';

interface ParameterEditorProps {
  parameter: Parameter;
  initialValue: number;
  haccpLimit: number | null;
  onSubmit: (value: number) => void;
}

/** The content of a `Sheet`. It only produces a draft; nothing is sent. */
export function ParameterEditor({
  parameter,
  initialValue,
  haccpLimit,
  onSubmit,
}: ParameterEditorProps): ReactElement {
  const { haptics } = useDevice();
  const { temperatureUnit } = useUser();
  const stepperSize = useIsCompact() ? MIN_TARGET_SIZE : BUTTON_HEIGHT;
  const [text, setText] = useState(String(getDisplayValue(parameter, initialValue, temperatureUnit)));
  const { value, error } = parseInput(parameter, text, temperatureUnit);
  const isBelowHaccpLimit = value !== undefined && haccpLimit !== null && value < haccpLimit;
  const machineValueText = formatValue(parameter, parameter.value, temperatureUnit);

  function applyStep(direction: 1 | -1): void {
    const nextValue = addStep(parameter, value ?? initialValue, direction);
    setText(String(getDisplayValue(parameter, nextValue, temperatureUnit)));
    haptics.playFeedback('selection');
    AccessibilityInfo.announceForAccessibility(formatValue(parameter, nextValue, temperatureUnit));
  }

  return (
    <SheetContent
      title={parameter.label}
      subtitle={joinParts(parameter.code, parameter.group, `now ${machineValueText}`)}
      footer={
        <Button
          label={
            value === undefined
              ? 'Set value'
              : `${value === parameter.value ? 'Keep' : 'Set to'} ${formatValue(parameter, value, temperatureUnit)}`
          }
          disabledReason={value === undefined ? 'Correct the value first' : null}
          onPress={() => value !== undefined && onSubmit(value)}
        />
      }
    >
      <Card style={{ gap: SPACING.lg }}>
        <Row gap="xs">
          <IconButton
            icon={Minus}
            label="Decrease"
            tone="neutral"
            size={stepperSize}
            isDisabled={value === parameter.min}
            onPress={() => applyStep(-1)}
          />
          <ValueInput
            label="New value"
            text={text}
            unit={getDisplayUnit(parameter, temperatureUnit)}
            allowsNegative={parameter.min < 0}
            hasError={error !== undefined}
            onChangeText={setText}
          />
          <IconButton
            icon={Plus}
            label="Increase"
            tone="neutral"
            size={stepperSize}
            isDisabled={value === parameter.max}
            onPress={() => applyStep(1)}
          />
        </Row>
        <RangeScale
          parameter={parameter}
          value={value}
          haccpLimit={haccpLimit}
          isBelowHaccpLimit={isBelowHaccpLimit}
        />
      </Card>
      {error !== undefined && <Notice tone="critical" message={error} isAlert />}
      {isBelowHaccpLimit && (
        <Notice
          tone="warning"
          title={`Below the HACCP limit of ${formatValue(parameter, haccpLimit, temperatureUnit)}`}
          message="Cycles may be marked as failed. You’ll be asked to confirm when you save."
          isAlert
        />
      )}
    </SheetContent>
  );
}
