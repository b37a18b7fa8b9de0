import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatCount } from '../../format/numbers';
import { useClock } from '../../shared/use-clock';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/flex';
import { IconTile } from '../../ui/icon-tile';
import { Notice } from '../../ui/notice';
import { SheetContent } from '../../ui/sheet';
import { Spinner } from '../../ui/spinner';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/use-announcement';
import {
  describeFailure,
  getCommandSteps,
  getCommandTitle,
  type CommandStep,
  type CommandTitles,
} from './command-steps';
import type { CommandProgress } from './use-command-flow';

/** How long an accepted result stays visible before the sheet closes. */
const SUCCESS_DISPLAY_MS = 2000;

const STEP_ICON_SIZE = 36;

const STEP_ICONS = {
  upcoming: { icon: Ellipsis, tone: 'neutral' },
  done: { icon: Check, tone: 'success' },
  failed: { icon: X, tone: 'critical' },
} as const;

interface CommandProgressContentProps {
  progress: CommandProgress;
  titles: CommandTitles;
  subtitle?: string;
  onClose: () => void;
}

/** The content of a `Sheet` that follows a command to its result. */
export function CommandProgressContent({
  progress,
  titles,
  subtitle,
  onClose,
}: CommandProgressContentProps): ReactElement {
  const { stage, command, isFinished } = progress;
  const failureText = describeFailure(progress);
  useAnnouncement(stage === 'accepted' ? titles.success : null);

  const closeSheet = useEffectEvent(onClose);
  useEffect(() => {
    if (stage !== 'accepted') return;
    const timer = setTimeout(() => closeSheet(), SUCCESS_DISPLAY_MS);
    return () => clearTimeout(timer);
  }, [stage]);

  return (
    <SheetContent
      title={getCommandTitle(progress, titles)}
      subtitle={subtitle}
      footer={
        <Button
          label={stage === 'accepted' ? 'Done' : 'Close'}
          variant={stage === 'accepted' ? 'primary' : 'secondary'}
          onPress={onClose}
        />
      }
    >
      {(command !== null || !isFinished) && <CommandSteps progress={progress} />}
      {failureText !== null && <Notice tone="critical" message={failureText} isAlert />}
      {stage === 'locating' && (
        <Notice
          tone="warning"
          message="The connection dropped. Your request won’t be sent a second time."
          isAlert
        />
      )}
      {stage === 'open' && (
        <Text variant="secondary" color="textMuted" style={styles.hint}>
          You can close this. The result will be in your inbox.
        </Text>
      )}
    </SheetContent>
  );
}

function CommandSteps({ progress }: { progress: CommandProgress }): ReactElement {
  const timeoutText = useClock((nowMs) => {
    if (progress.command === null || progress.isFinished) return null;
    const secondsLeft = Math.max(Math.round((Date.parse(progress.command.expiresAt) - nowMs) / 1000), 0);
    return `Times out in ${formatCount(secondsLeft, 'second')}`;
  });
  return (
    <Card style={{ gap: SPACING.lg }}>
      {getCommandSteps(progress, timeoutText).map((step) => (
        <CommandStepRow key={step.title} {...step} />
      ))}
    </Card>
  );
}

function CommandStepRow({ state, title, detail }: CommandStep): ReactElement {
  const colors = useColors();
  return (
    <Row accessible gap="md" style={styles.step}>
      {state === 'active' ? (
        <Column
          align="center"
          justify="center"
          style={[styles.spinner, { backgroundColor: colors.accentSoft }]}
        >
          <Spinner />
        </Column>
      ) : (
        <IconTile {...STEP_ICONS[state]} size={STEP_ICON_SIZE} isRound />
      )}
      <Column flex={1}>
        <Text weight="semibold" color={state === 'upcoming' ? 'textMuted' : 'text'}>
          {title}
        </Text>
        {detail !== null && (
          <Text variant="secondary" color="textMuted" isTabular>
            {detail}
          </Text>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SPACING.xs },
  step: { minHeight: 42 },
  spinner: { width: STEP_ICON_SIZE, height: STEP_ICON_SIZE, borderRadius: RADIUS.pill },
});
