import { getPassRatePct } from '@dishwasher/domain/haccp/haccp-rules';
import type { ReactElement } from 'react';
import { formatNumber } from '../../format/numbers';
import { Card } from '../../ui/card';
import type { ColorName } from '../../ui/colors';
import { Column, Row } from '../../ui/flex';
import { Text } from '../../ui/text';
import type { MachineOverview } from './machine-overview';

export function TodayCard({ overviews }: { overviews: MachineOverview[] }): ReactElement {
  function sumToday(count: 'cycleCount' | 'passedCount' | 'failedCount'): number {
    return overviews.reduce((sum, { today }) => sum + today[count], 0);
  }

  const passRatePct = getPassRatePct({
    passedCount: sumToday('passedCount'),
    failedCount: sumToday('failedCount'),
  });
  const attentionCount = overviews.filter(({ needsAttention }) => needsAttention).length;
  return (
    <Card>
      <Row gap="sm" align="flex-start">
        <SummaryFigure label="Cycles today" value={formatNumber(sumToday('cycleCount'))} />
        <SummaryFigure
          label="HACCP passed"
          value={formatNumber(passRatePct, 1)}
          unit={passRatePct === null ? undefined : '%'}
        />
        <SummaryFigure
          label={attentionCount === 1 ? 'Needs attention' : 'Need attention'}
          value={formatNumber(attentionCount)}
          color={attentionCount > 0 ? 'critical' : 'text'}
        />
      </Row>
    </Card>
  );
}

interface SummaryFigureProps {
  label: string;
  value: string;
  unit?: string;
  color?: ColorName;
}

function SummaryFigure({ label, value, unit, color }: SummaryFigureProps): ReactElement {
  return (
    <Column accessible flex={1}>
      <Text variant="metric" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {value}
        {unit !== undefined && (
          <Text variant="secondary" weight="medium" color="textMuted" style={{ lineHeight: undefined }}>
            {unit}
          </Text>
        )}
      </Text>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
    </Column>
  );
}
