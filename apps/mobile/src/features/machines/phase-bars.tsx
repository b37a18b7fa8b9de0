import type { MachineStatus } from '@dishwasher/domain/machines/machine-schemas';
import type { ReactElement } from 'react';
import { Column, Row } from '../../ui/flex';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import type { TimeSpan } from './running-cycle';
import { useSpanProgress } from './use-span-progress';

/** A machine reports only when a phase ends, so a short phase is drawn with a typical duration. */
const PHASES = [
  { status: 'washing', label: 'Wash', flex: 3, typicalDurationMs: null },
  { status: 'draining', label: 'Drain', flex: 1, typicalDurationMs: 6000 },
  { status: 'rinsing', label: 'Rinse', flex: 1, typicalDurationMs: 12_000 },
];

const BAR_APPEARANCE = { color: 'gradientHighlight', trackColor: 'gradientTrack', height: 5 } as const;

interface PhaseBarsProps {
  status: MachineStatus;
  cycleSpan: TimeSpan;
  phaseEndsAt: string | null;
}

export function PhaseBars({ status, cycleSpan, phaseEndsAt }: PhaseBarsProps): ReactElement {
  const currentIndex = PHASES.findIndex((phase) => phase.status === status);
  const endMs = phaseEndsAt === null ? cycleSpan.endMs : Date.parse(phaseEndsAt);
  return (
    <Row aria-hidden gap="xs" align="flex-start">
      {PHASES.map(({ label, flex, typicalDurationMs }, index) => (
        <Column key={label} flex={flex} gap="sm">
          {index === currentIndex ? (
            <CurrentPhaseBar
              startMs={typicalDurationMs === null ? cycleSpan.startMs : endMs - typicalDurationMs}
              endMs={endMs}
            />
          ) : (
            <ProgressBar fraction={index < currentIndex ? 1 : 0} {...BAR_APPEARANCE} />
          )}
          <Text
            variant="caption"
            weight={index === currentIndex ? 'bold' : 'medium'}
            color={index === currentIndex ? 'onGradient' : 'onGradientMuted'}
            maxFontSizeMultiplier={1.3}
          >
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

function CurrentPhaseBar(span: TimeSpan): ReactElement {
  return <ProgressBar fraction={useSpanProgress(span)} {...BAR_APPEARANCE} />;
}
