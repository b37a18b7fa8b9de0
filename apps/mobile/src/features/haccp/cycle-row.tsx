import type { Cycle, CycleResult } from '@dishwasher/domain/haccp/cycle-schemas';
import { CYCLE_RESULT_LABELS } from '@dishwasher/domain/haccp/haccp-labels';
import { getWallClock } from '@dishwasher/domain/time/days';
import { useRouter } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useTemperatureFormat } from '../../format/use-temperature-format';
import { Chip, type ChipProps } from '../../ui/chip';
import { Column, Row } from '../../ui/flex';
import { SectionHeader } from '../../ui/section-header';
import { Text } from '../../ui/text';
import { useColors, useIsCompact } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import {
  describeMinimum,
  getPhaseReading,
  PHASE_APPEARANCES,
  PHASES,
  type PhaseReading,
} from './cycle-phases';

const READING_COLUMN_WIDTH = 63;
const RESULT_COLUMN_WIDTH = 80;

const RESULT_CHIPS: Record<CycleResult, Omit<ChipProps, 'label'>> = {
  pass: { icon: Check, tone: 'success' },
  fail: { icon: X, tone: 'critical' },
  incomplete: { icon: CircleStop, tone: 'warning' },
  exempt: { icon: Minus, tone: 'neutral' },
};

/** Returns null where the columns do not fit, and a row stacks its readings instead. */
function useColumnWidths(): { reading: number; result: number } | null {
  const { fontScale } = useWindowDimensions();
  if (useIsCompact()) return null;
  return { reading: READING_COLUMN_WIDTH * fontScale, result: RESULT_COLUMN_WIDTH * fontScale };
}

function formatReading({ minimum, minimumText }: PhaseReading): string {
  return minimum === null ? minimumText : `${minimumText}°`;
}

export function DayHeader({ title, isSticky }: { title: string; isSticky: boolean }): ReactElement {
  const colors = useColors();
  const widths = useColumnWidths();
  const columnTitles = widths && (
    <Row aria-hidden style={{ marginRight: widths.result + SPACING.md }}>
      {PHASES.map((phase) => (
        <Text key={phase} variant="caption" color="textMuted" align="right" style={{ width: widths.reading }}>
          Min {phase}
        </Text>
      ))}
    </Row>
  );
  // A sticky header is a copy of a list item, drawn outside the margins of the list.
  const stickyStyle = { paddingHorizontal: SPACING.lg, backgroundColor: colors.background };
  return (
    <Column aria-hidden={isSticky} style={isSticky && stickyStyle}>
      <SectionHeader title={title} trailing={columnTitles} isListItem />
    </Column>
  );
}

export function CycleRow({ cycle }: { cycle: Cycle }): ReactElement {
  const router = useRouter();
  const widths = useColumnWidths();
  const { unit, symbol } = useTemperatureFormat();
  const time = getWallClock(cycle.startedAt).format('HH:mm');
  const isJudged = cycle.result === 'pass' || cycle.result === 'fail';
  const readings = isJudged ? PHASES.map((phase) => getPhaseReading(cycle, phase, unit)) : [];

  return (
    <Touchable
      accessibilityHint={readings.map((reading) => describeMinimum(reading, symbol)).join(', ')}
      onPress={() => router.navigate(`/machines/${cycle.machineId}/cycles/${cycle.id}`)}
      style={styles.row}
    >
      <Row>
        <Column flex={1} style={styles.title}>
          <Text weight="semibold" isTabular>
            {time}
          </Text>
          <Text variant="secondary" color="textMuted" numberOfLines={1}>
            {cycle.programName}
          </Text>
        </Column>
        {widths &&
          readings.map((reading) => (
            <Text
              key={reading.phase}
              align="right"
              isTabular
              color={reading.failureText ? 'critical' : 'text'}
              weight={reading.failureText ? 'bold' : 'regular'}
              style={{ width: widths.reading }}
            >
              {formatReading(reading)}
            </Text>
          ))}
        <Column align="flex-end" style={{ minWidth: widths?.result }}>
          <Chip label={CYCLE_RESULT_LABELS[cycle.result]} {...RESULT_CHIPS[cycle.result]} />
        </Column>
      </Row>
      {!widths && isJudged && <StackedReadings readings={readings} />}
      {listNotes(cycle).map(({ text, color }) => (
        <Text key={text} variant="caption" color={color}>
          {text}
        </Text>
      ))}
    </Touchable>
  );
}

function StackedReadings({ readings }: { readings: PhaseReading[] }): ReactElement {
  return (
    <Row isWrapping style={styles.stackedReadings}>
      {readings.map((reading) => (
        <Text
          key={reading.phase}
          variant="secondary"
          isTabular
          color={reading.failureText ? 'critical' : 'text'}
          weight={reading.failureText ? 'bold' : 'regular'}
        >
          {PHASE_APPEARANCES[reading.phase].label} {formatReading(reading)}
        </Text>
      ))}
    </Row>
  );
}

function listNotes(cycle: Cycle): { text: string; color: 'warning' | 'critical' | 'textMuted' }[] {
  const notes: ReturnType<typeof listNotes> = [];
  if (cycle.isTimeUncertain) notes.push({ text: 'Time uncertain', color: 'warning' });
  if (cycle.correctiveActions.length > 0)
    notes.push({ text: 'Corrective action recorded', color: 'textMuted' });
  else if (cycle.result === 'fail') notes.push({ text: 'Needs a corrective action', color: 'critical' });
  return notes;
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  title: { paddingRight: SPACING.xs },
  stackedReadings: { columnGap: SPACING.lg },
});
