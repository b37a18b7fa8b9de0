import type { CycleDetail } from '@dishwasher/domain/haccp/cycle-schemas';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatMinutesSeconds } from '../../format/times';
import { useTemperatureFormat } from '../../format/use-temperature-format';
import { Card } from '../../ui/card';
import { Row } from '../../ui/flex';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { describeMinimum, PHASE_APPEARANCES, PHASES } from './cycle-phases';
import { TemperatureChart } from './temperature-chart';
import { buildTemperaturePlot, type TemperaturePlot } from './temperature-plot';

export function TemperatureCard({ cycle }: { cycle: CycleDetail }): ReactElement {
  const colors = useColors();
  const { unit, symbol, formatReading } = useTemperatureFormat();
  const [cursorIndex, setCursorIndex] = useState(-1);
  // Moving the cursor must not rebuild the curves.
  const plot = useMemo(() => buildTemperaturePlot(cycle, unit), [cycle, unit]);
  const cursorSample = cycle.tempSamples[cursorIndex];

  if (plot === null) {
    return (
      <Card accessible style={styles.emptyCard}>
        <Text variant="headline">No temperature curve</Text>
        <Text variant="secondary" color="textMuted">
          The machine sent too few readings to draw one.
        </Text>
      </Card>
    );
  }
  return (
    <Card accessible role="img" aria-label={describePlot(plot, symbol)}>
      <Row isWrapping justify="space-between" style={styles.header}>
        <Text variant="headline" isTabular>
          {cursorSample ? `At ${formatMinutesSeconds(cursorSample.t)}` : 'Temperature'}
        </Text>
        <Row gap="md">
          {PHASES.map((phase) => (
            <Row key={phase} gap="xs">
              <View style={[styles.swatch, { backgroundColor: colors[PHASE_APPEARANCES[phase].color] }]} />
              {cursorSample ? (
                <Text variant="secondary" weight="semibold" isTabular>
                  {formatReading(cursorSample[phase])} {symbol}
                </Text>
              ) : (
                <Text variant="caption" color="textMuted">
                  {PHASE_APPEARANCES[phase].label}
                </Text>
              )}
            </Row>
          ))}
        </Row>
      </Row>
      <TemperatureChart plot={plot} samples={cycle.tempSamples} onCursorChange={setCursorIndex} />
      <Text variant="caption" color="textMuted">
        Each dashed limit applies only during its own phase.
      </Text>
    </Card>
  );
}

function describePlot({ curves, durationSec }: TemperaturePlot, symbol: string): string {
  const curveTexts = curves.map(
    (curve) => `${describeMinimum(curve, symbol)}, limit ${curve.limit} ${symbol}`,
  );
  return `Temperature chart over ${Math.round(durationSec)} seconds: ${curveTexts.join('; ')}`;
}

const styles = StyleSheet.create({
  emptyCard: { gap: 2 },
  header: { columnGap: SPACING.sm },
  swatch: { width: 14, height: 3, borderRadius: RADIUS.pill },
});
