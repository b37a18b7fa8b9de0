import type { Statistics } from '@dishwasher/domain/statistics/statistics-schemas';
import type { ReactElement } from 'react';
import { formatCount, formatNumber, formatPercent } from '../../format/numbers';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/flex';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';

interface ProgramCyclesCardProps extends Pick<Statistics, 'programCycles'> {
  title: string;
}

export function ProgramCyclesCard({ title, programCycles }: ProgramCyclesCardProps): ReactElement {
  const totalCount = programCycles.reduce((sum, { cycleCount }) => sum + cycleCount, 0);
  return (
    <Card>
      <Text role="heading" variant="secondary" color="textMuted">
        {title}
      </Text>
      {programCycles.map(({ programName, cycleCount }) => (
        <Column
          key={programName}
          accessible
          role="img"
          aria-label={`${programName}: ${formatCount(cycleCount, 'cycle')}, ${formatPercent((100 * cycleCount) / totalCount)}`}
          gap="xs"
        >
          <Row gap="md" justify="space-between">
            <Text weight="medium">{programName}</Text>
            <Text weight="semibold" isTabular style={{ flexShrink: 0 }}>
              {formatNumber(cycleCount)}
            </Text>
          </Row>
          <ProgressBar fraction={cycleCount / totalCount} color="chartWash" height={6} />
        </Column>
      ))}
    </Card>
  );
}
