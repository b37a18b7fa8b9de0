import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import type { CachedMachine } from '../../api/machine-cache';
import { formatCount, formatPercent } from '../../format/numbers';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/flex';
import { Icon } from '../../ui/icon';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';

const LOW_LEVEL_PCT = 20;

export function ChemicalsCard({ machine }: { machine: CachedMachine }): ReactElement {
  return (
    <Card style={{ gap: SPACING.lg }}>
      <ChemicalLevel label="Detergent" levelPct={machine.detergentPct} daysLeft={machine.detergentDaysLeft} />
      <ChemicalLevel label="Rinse aid" levelPct={machine.rinseAidPct} daysLeft={machine.rinseAidDaysLeft} />
    </Card>
  );
}

interface ChemicalLevelProps {
  label: string;
  levelPct: number | null;
  daysLeft?: number | null;
}

function ChemicalLevel({ label, levelPct, daysLeft = null }: ChemicalLevelProps): ReactElement {
  const isLow = levelPct !== null && levelPct < LOW_LEVEL_PCT;
  return (
    <Column accessible gap="sm">
      <Row gap="sm" justify="space-between" isWrapping>
        <Row gap="xs">
          <Text weight="semibold" style={{ marginRight: SPACING.xs }}>
            {label}
          </Text>
          {isLow && (
            <>
              <Icon icon={TriangleAlert} color="warning" size={14} />
              <Text variant="secondary" weight="semibold" color="warning">
                {levelPct === 0 ? 'Empty' : 'Low'}
              </Text>
            </>
          )}
        </Row>
        <Text variant="secondary" color="textMuted">
          {daysLeft !== null &&
            `${daysLeft === 0 ? 'under a day' : `about ${formatCount(daysLeft, 'day')}`} · `}
          <Text variant="secondary" weight="semibold" color={isLow ? 'warning' : 'text'}>
            {formatPercent(levelPct)}
          </Text>
        </Text>
      </Row>
      <ProgressBar fraction={(levelPct ?? 0) / 100} color={isLow ? 'warningFill' : 'accent'} />
    </Column>
  );
}
