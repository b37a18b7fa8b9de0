import { getAttentionReasons } from '@dishwasher/domain/machines/machine-rules';
import type { Machine } from '@dishwasher/domain/machines/machine-schemas';
import { useRouter } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import ShieldX from 'lucide-react-native/icons/shield-x';
import Wrench from 'lucide-react-native/icons/wrench';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useListedMachine } from '../../api/machine-queries';
import { formatCount } from '../../format/numbers';
import { formatPhoneTime, formatRelativeTime } from '../../format/times';
import { useClock } from '../../shared/use-clock';
import { Card } from '../../ui/card';
import { Chip } from '../../ui/chip';
import { Column, Row } from '../../ui/flex';
import { MachineIllustration } from '../../ui/machine-illustration';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { useColors, useIsCompact } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { getCurrentProgram, getCycleSpan, type TimeSpan } from './running-cycle';
import { getStatusAppearance } from './status-appearance';
import { TimeLeft } from './time-left';
import { useDisplayedStatus } from './use-displayed-status';
import { useSpanProgress } from './use-span-progress';

/** Subscribes to its own machine, so that a telemetry event re-renders no other card. */
export const MachineCard = memo(function MachineCard({
  machineId,
}: {
  machineId: string;
}): ReactElement | null {
  const machine = useListedMachine(machineId);
  return machine ? <MachineCardContent machine={machine} /> : null;
});

function MachineCardContent({ machine }: { machine: Machine }): ReactElement {
  const router = useRouter();
  const colors = useColors();
  const illustrationSize = useIsCompact() ? 48 : 66;
  const displayedStatus = useDisplayedStatus(machine);
  const appearance = getStatusAppearance(displayedStatus);
  const cycleSpan = getCycleSpan(machine, displayedStatus);
  const attentionReasons = getAttentionReasons(machine);
  const alarmCount = machine.activeAlarms.length;
  const isAlarmHighlighted = attentionReasons.includes('alarm') && appearance.tone !== 'critical';
  const lastSeenText = useClock((nowMs) => {
    if (machine.lastSeenAt === null) return 'never seen';
    return (displayedStatus.isStale ? formatPhoneTime : formatRelativeTime)(machine.lastSeenAt, nowMs);
  });

  return (
    <Card onPress={() => router.navigate(`/machines/${machine.id}`)} style={styles.card}>
      <Row gap="md" align="flex-start">
        <Column style={[styles.thumbnail, { backgroundColor: colors.surfaceMuted }]}>
          <MachineIllustration kind={machine.kind} tone={appearance.tone} size={illustrationSize} />
        </Column>
        <Column flex={1} style={styles.texts}>
          <Row gap="sm" align="flex-start" justify="space-between">
            <Text variant="headline" numberOfLines={2}>
              {machine.nickname}
            </Text>
            <Text variant="caption" color="textMuted" style={styles.lastSeen}>
              {lastSeenText}
            </Text>
          </Row>
          <Text variant="secondary" color="textMuted" numberOfLines={1}>
            {machine.siteName || machine.modelName}
          </Text>
          <Row isWrapping style={styles.chips}>
            <Chip {...appearance} />
            {alarmCount > 0 && (
              <Chip
                icon={Bell}
                tone={isAlarmHighlighted ? 'warning' : 'neutral'}
                label={formatCount(alarmCount, 'alarm')}
              />
            )}
            {attentionReasons.includes('failedCycle') && (
              <Chip icon={ShieldX} tone="critical" label="Failed cycle" />
            )}
            {attentionReasons.includes('maintenanceOverdue') && (
              <Chip icon={Wrench} tone="warning" label="Maintenance overdue" />
            )}
            {cycleSpan && (
              <Text variant="secondary" color="textMuted" isTabular>
                {getCurrentProgram(machine)?.name} · <TimeLeft endMs={cycleSpan.endMs} /> left
              </Text>
            )}
          </Row>
        </Column>
      </Row>
      {cycleSpan && <CycleProgressBar span={cycleSpan} />}
    </Card>
  );
}

function CycleProgressBar({ span }: { span: TimeSpan }): ReactElement {
  return <ProgressBar fraction={useSpanProgress(span)} />;
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md, marginBottom: SPACING.md },
  thumbnail: { padding: 6, borderRadius: RADIUS.field },
  texts: { paddingTop: 2 },
  lastSeen: { flexShrink: 0, paddingTop: 3, paddingRight: SPACING.xs },
  chips: { gap: 6, marginTop: SPACING.sm },
});
