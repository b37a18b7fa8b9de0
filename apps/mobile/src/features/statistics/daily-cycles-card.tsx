import type { Statistics } from '@dishwasher/domain/statistics/statistics-schemas';
import { getWallClock } from '@dishwasher/domain/time/days';
import { useState, type ReactElement } from 'react';
import { formatCount, formatNumber } from '../../format/numbers';
import { formatDay } from '../../format/times';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/flex';
import { Metric } from '../../ui/metric';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { DailyCyclesChart } from './daily-cycles-chart';

export function DailyCyclesCard({
  statistics,
  today,
}: {
  statistics: Statistics;
  today: string;
}): ReactElement {
  const { days, cycleCount, dailyCycles } = statistics;
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);
  const busiest = dailyCycles.reduce((best, entry) => (entry.cycleCount >= best.cycleCount ? entry : best));
  const selectedIndex = touchedIndex ?? dailyCycles.indexOf(busiest);
  const selected = dailyCycles[selectedIndex] ?? busiest;
  const dailyAverage = cycleCount / days;
  const averageText = dailyAverage < 1 ? `in ${days} days` : `· ${formatNumber(dailyAverage)} a day`;
  const summary =
    `Chart of cycles per day: ${formatCount(cycleCount, 'cycle')} in ${days} days. ` +
    `The busiest day was ${getWallClock(busiest.day).format('dddd D MMMM')} with ${formatNumber(busiest.cycleCount)}.`;

  return (
    <Card style={{ gap: 0 }}>
      <Column accessible>
        <Row isWrapping justify="space-between" style={{ columnGap: SPACING.sm }}>
          <Text variant="secondary" color="textMuted">
            Cycles per day
          </Text>
          <Text variant="secondary" weight="semibold" color="accent">
            {formatDay(selected.day, today)}: {formatNumber(selected.cycleCount)}
          </Text>
        </Row>
        <Metric
          value={formatNumber(cycleCount)}
          unit={`${cycleCount === 1 ? 'cycle' : 'cycles'} ${averageText}`}
        />
      </Column>
      <DailyCyclesChart
        dailyCycles={dailyCycles}
        today={today}
        summary={summary}
        selectedIndex={selectedIndex}
        onSelect={setTouchedIndex}
      />
    </Card>
  );
}
