import { hasCriticalAlarm } from '@dishwasher/domain/machines/machine-rules';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { CachedMachine } from '../../api/machine-cache';
import { joinParts } from '../../format/numbers';
import { getSiteClock } from '../../format/times';
import type { GRADIENTS } from '../../ui/colors';
import { Column, Row } from '../../ui/flex';
import { GradientBackground } from '../../ui/gradient-background';
import { Icon } from '../../ui/icon';
import { MachineIllustration } from '../../ui/machine-illustration';
import { ProgressRing } from '../../ui/progress-ring';
import { Text } from '../../ui/text';
import { useIsCompact } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { PhaseBars } from './phase-bars';
import { getCurrentProgram, getCycleSpan, type TimeSpan } from './running-cycle';
import { getStatusAppearance, type DisplayedStatus } from './status-appearance';
import { getStatusSummary } from './status-summary';
import { TimeLeft } from './time-left';
import { useSpanProgress } from './use-span-progress';

interface StatusCardProps {
  machine: CachedMachine;
  displayedStatus: DisplayedStatus;
}

export function StatusCard({ machine, displayedStatus }: StatusCardProps): ReactElement {
  const isCompact = useIsCompact();
  const size = isCompact ? 96 : 132;
  const { label, icon, tone } = getStatusAppearance(displayedStatus);
  const cycleSpan = getCycleSpan(machine, displayedStatus);
  const { headline, detail } = getStatusSummary(machine, displayedStatus);
  const detailText = cycleSpan ? describeCycle(machine, isCompact) : detail;
  return (
    <Column gap="lg" style={styles.card}>
      <GradientBackground tone={getGradientTone(machine, displayedStatus)} />
      <Row style={{ gap: isCompact ? SPACING.lg : 20 }}>
        {cycleSpan ? (
          <CycleRing span={cycleSpan} size={size}>
            <MachineIllustration kind={machine.kind} tone={tone} size={size * 0.64} />
          </CycleRing>
        ) : (
          <MachineIllustration kind={machine.kind} tone={tone} size={size * 0.92} />
        )}
        <Column accessible flex={1} gap="xs">
          <Row gap="sm">
            <Icon icon={icon} color="onGradient" size={18} />
            <Text variant="headline" color="onGradient">
              {label}
            </Text>
          </Row>
          {cycleSpan ? (
            <Text role="timer" variant="display" color="onGradient" isTabular>
              <TimeLeft endMs={cycleSpan.endMs} />
            </Text>
          ) : (
            <Text variant={isCompact ? 'title' : 'metric'} weight="bold" color="onGradient">
              {headline}
            </Text>
          )}
          {detailText !== null && (
            <Text variant="secondary" color="onGradientMuted">
              {detailText}
            </Text>
          )}
        </Column>
      </Row>
      {cycleSpan && (
        <PhaseBars status={displayedStatus.status} cycleSpan={cycleSpan} phaseEndsAt={machine.phaseEndsAt} />
      )}
    </Column>
  );
}

function getGradientTone(
  machine: CachedMachine,
  { status, isStale }: DisplayedStatus,
): keyof typeof GRADIENTS {
  if (isStale || status === 'offline') return 'neutral';
  return status === 'alarm' || hasCriticalAlarm(machine) ? 'critical' : 'accent';
}

function describeCycle(machine: CachedMachine, isCompact: boolean): string {
  const { cycleEndsAt, utcOffsetMinutes } = machine;
  const endText = cycleEndsAt && `ends\u00a0${getSiteClock(cycleEndsAt, utcOffsetMinutes).format('HH:mm')}`;
  const parts = [getCurrentProgram(machine)?.name, endText];
  return isCompact ? parts.join('\n') : joinParts(...parts);
}

function CycleRing({
  span,
  size,
  children,
}: {
  span: TimeSpan;
  size: number;
  children: ReactNode;
}): ReactElement {
  return (
    <ProgressRing
      fraction={useSpanProgress(span)}
      size={size}
      strokeWidth={8}
      color="gradientHighlight"
      trackColor="gradientTrack"
    >
      {children}
    </ProgressRing>
  );
}

const styles = StyleSheet.create({ card: { padding: 20, borderRadius: 24, overflow: 'hidden' } });
