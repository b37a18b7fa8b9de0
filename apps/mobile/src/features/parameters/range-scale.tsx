import type { Parameter } from '@dishwasher/domain/parameters/parameter-schemas';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useUser } from '../../api/user-context';
import { Column, Row } from '../../ui/flex';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { getDisplayValue } from './parameter-values';

interface RangeScaleProps {
  parameter: Parameter;
  /** Undefined while the typed text is invalid. */
  value: number | undefined;
  haccpLimit: number | null;
  isBelowHaccpLimit: boolean;
}

/** Shows `value` between the parameter's minimum and maximum, with a marker at the HACCP limit. */
export function RangeScale({
  parameter,
  value,
  haccpLimit,
  isBelowHaccpLimit,
}: RangeScaleProps): ReactElement {
  const { temperatureUnit } = useUser();
  const { min, max } = parameter;
  const hasMarker = haccpLimit !== null && haccpLimit > min && haccpLimit <= max;

  function getFraction(position: number): number {
    return max > min ? (position - min) / (max - min) : 1;
  }

  function renderLabel(name: string, position: number): ReactElement {
    return (
      <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
        {name} {getDisplayValue(parameter, position, temperatureUnit)}
      </Text>
    );
  }

  return (
    <Column gap="sm">
      <ProgressBar
        fraction={getFraction(value ?? min)}
        color={isBelowHaccpLimit ? 'warningFill' : 'accent'}
        markerFraction={hasMarker ? getFraction(haccpLimit) : undefined}
      />
      <Row gap="xs" justify="space-between">
        {renderLabel('Min', min)}
        {/* The spacers put the label near its marker without overlapping the other two labels. */}
        {hasMarker && (
          <>
            <View style={{ flexGrow: getFraction(haccpLimit) ** 2 * 100 }} />
            {renderLabel('HACCP', haccpLimit)}
            <View style={{ flexGrow: (1 - getFraction(haccpLimit)) ** 2 * 100 }} />
          </>
        )}
        {renderLabel('Max', max)}
      </Row>
    </Column>
  );
}
