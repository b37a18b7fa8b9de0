import { LOAD_HINT_LIMIT_PCT } from '@dishwasher/domain/statistics/load-rules';
import type { Statistics } from '@dishwasher/domain/statistics/statistics-schemas';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';
import { MISSING_VALUE } from '../../format/numbers';
import { Card } from '../../ui/card';
import { Row } from '../../ui/flex';
import { Notice } from '../../ui/notice';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { describeLoad, describeLoadHint, formatLoad } from './statistics-texts';

export function LoadCard({
  statistics: { averageLoadPct, loadHint },
}: {
  statistics: Statistics;
}): ReactElement {
  return (
    <Card>
      <Row accessible gap="md" justify="space-between">
        <Text variant="secondary" color="textMuted">
          Average load
        </Text>
        <Text variant="headline">{averageLoadPct === null ? MISSING_VALUE : formatLoad(averageLoadPct)}</Text>
      </Row>
      {averageLoadPct !== null && (
        <ProgressBar
          fraction={averageLoadPct / 100}
          markerFraction={LOAD_HINT_LIMIT_PCT / 100}
          color={averageLoadPct < LOAD_HINT_LIMIT_PCT ? 'warningFill' : 'success'}
        />
      )}
      {loadHint === null ? (
        <Text variant="secondary" color="textMuted">
          {describeLoad(averageLoadPct)}
        </Text>
      ) : (
        <Notice
          tone="warning"
          icon={Lightbulb}
          title="Racks are going in half empty"
          message={describeLoadHint(loadHint)}
        />
      )}
    </Card>
  );
}
