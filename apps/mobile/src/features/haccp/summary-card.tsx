import type { CycleCounts } from '@dishwasher/domain/haccp/cycle-schemas';
import { getPassRatePct } from '@dishwasher/domain/haccp/haccp-rules';
import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Shield from 'lucide-react-native/icons/shield';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useMachineQuery } from '../../api/machine-queries';
import { formatCount, formatNumber, joinParts } from '../../format/numbers';
import { useTemperatureFormat } from '../../format/use-temperature-format';
import { Column, Row } from '../../ui/flex';
import { Icon } from '../../ui/icon';
import { IconTile } from '../../ui/icon-tile';
import { ListGroup } from '../../ui/list-group';
import { Metric } from '../../ui/metric';
import { Text } from '../../ui/text';
import { MIN_TARGET_SIZE, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

export function SummaryCard({ machineId, counts }: { machineId: string; counts: CycleCounts }): ReactElement {
  const { cycleCount, passedCount, failedCount, incompleteCount, uncorrectedCount, missingCount } = counts;
  const passRatePct = getPassRatePct(counts);
  const warnings = [
    uncorrectedCount > 0 && `${formatCount(uncorrectedCount, 'failure needs', 'failures need')} action`,
    missingCount > 0 && `${formatCount(missingCount, 'cycle')} missing`,
  ].filter((warning) => warning !== false);
  return (
    <ListGroup>
      {cycleCount > 0 && (
        <Row accessible gap="md" style={styles.counts}>
          <SummaryIcon hasWarnings={warnings.length > 0} hasJudgedCycles={passRatePct !== null} />
          <Column flex={1}>
            <Metric
              value={formatNumber(passedCount)}
              unit={`of ${formatNumber(passedCount + failedCount)} passed`}
            />
            <Text variant="secondary" color="textMuted">
              {joinParts(
                passRatePct === null ? 'No judged cycles' : `${passRatePct}% pass rate`,
                incompleteCount > 0 && `${formatNumber(incompleteCount)} incomplete`,
              )}
            </Text>
            {warnings.map((warning) => (
              <Text key={warning} variant="secondary" weight="medium" color="warning">
                {warning}
              </Text>
            ))}
          </Column>
        </Row>
      )}
      <ThresholdsLink machineId={machineId} />
    </ListGroup>
  );
}

function SummaryIcon({
  hasWarnings,
  hasJudgedCycles,
}: {
  hasWarnings: boolean;
  hasJudgedCycles: boolean;
}): ReactElement {
  if (hasWarnings) return <IconTile icon={ShieldAlert} tone="warning" />;
  return hasJudgedCycles ? (
    <IconTile icon={ShieldCheck} tone="success" />
  ) : (
    <IconTile icon={Shield} tone="neutral" />
  );
}

function ThresholdsLink({ machineId }: { machineId: string }): ReactElement {
  const router = useRouter();
  const { formatTemperature } = useTemperatureFormat();
  const { data: thresholds } = useMachineQuery(machineId, (machine) => machine.thresholds);
  return (
    <Touchable onPress={() => router.navigate(`/machines/${machineId}/thresholds`)} style={styles.link}>
      <Text variant="secondary" color="textMuted">
        {thresholds
          ? `Limits: wash ${formatTemperature(thresholds.minWashTempC)}, rinse ${formatTemperature(thresholds.minRinseTempC)}`
          : 'Limits'}
      </Text>
      <Icon icon={ChevronRight} color="textMuted" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  counts: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
});
