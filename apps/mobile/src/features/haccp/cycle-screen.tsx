import type { CycleDetail } from '@dishwasher/domain/haccp/cycle-schemas';
import { getWallClock } from '@dishwasher/domain/time/days';
import { useLocalSearchParams, useRouter } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type { ReactElement } from 'react';
import { useMachineQuery } from '../../api/machine-queries';
import { formatNumber, formatPercent, joinParts } from '../../format/numbers';
import { formatMinutesSeconds } from '../../format/times';
import { useTemperatureFormat } from '../../format/use-temperature-format';
import { QueryView } from '../../shared/query-view';
import { WriteButton } from '../../shared/write-button';
import { ActionBar } from '../../ui/action-bar';
import { Row } from '../../ui/flex';
import { ListGroup } from '../../ui/list-group';
import { MetricCard } from '../../ui/metric';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { ScrollContent } from '../../ui/scroll-content';
import { SkeletonBlock } from '../../ui/skeleton';
import { ValueRow } from '../../ui/value-row';
import { CorrectiveActionList } from './corrective-action-list';
import { getPhaseReading, PHASES } from './cycle-phases';
import { useCycleQuery } from './haccp-queries';
import { ResultNotice } from './result-notice';
import { TemperatureCard } from './temperature-card';

const SKELETON = (
  <>
    <SkeletonBlock height={64} />
    <SkeletonBlock height={284} />
    <Row gap="md">
      <SkeletonBlock flex={1} height={98} />
      <SkeletonBlock flex={1} height={98} />
    </Row>
    <SkeletonBlock height={146} />
  </>
);

export function CycleScreen(): ReactElement {
  const router = useRouter();
  const { machineId, cycleId } = useLocalSearchParams<{ machineId: string; cycleId: string }>();
  const { data: nickname } = useMachineQuery(machineId, (machine) => machine.nickname);
  const query = useCycleQuery({ machineId, cycleId });
  const start = query.data && getWallClock(query.data.startedAt);
  return (
    <Screen>
      <ScreenHeader
        title={joinParts(query.data?.programName ?? 'Cycle', start?.format('HH:mm'))}
        subtitle={joinParts(start?.format('ddd D MMM YYYY'), nickname)}
      />
      <QueryView query={query} skeleton={SKELETON}>
        {(cycle) => (
          <>
            <ScrollContent onRefresh={query.refetch}>
              <ResultNotice cycle={cycle} />
              {cycle.isTimeUncertain && (
                <Notice
                  tone="warning"
                  icon={ClockAlert}
                  title="Time uncertain"
                  message="The machine’s clock was wrong, so this is the time the record arrived."
                />
              )}
              {cycle.correctiveActions.length > 0 && (
                <CorrectiveActionList actions={cycle.correctiveActions} />
              )}
              {cycle.result !== 'exempt' && <TemperatureCard cycle={cycle} />}
              {cycle.result !== 'exempt' && <MinimumCards cycle={cycle} />}
              <CycleFacts cycle={cycle} />
            </ScrollContent>
            {cycle.result === 'fail' && (
              <ActionBar>
                <WriteButton
                  label={cycle.correctiveActions.length === 0 ? 'Record what was done' : 'Add another action'}
                  variant={cycle.correctiveActions.length === 0 ? 'primary' : 'secondary'}
                  purpose="record what was done"
                  icon={ClipboardCheck}
                  onPress={() =>
                    router.navigate(`/machines/${machineId}/cycles/${cycleId}/corrective-action`)
                  }
                />
              </ActionBar>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function MinimumCards({ cycle }: { cycle: CycleDetail }): ReactElement {
  const { unit, symbol } = useTemperatureFormat();
  return (
    <Row gap="md" align="stretch">
      {PHASES.map((phase) => getPhaseReading(cycle, phase, unit)).map((reading) => (
        <MetricCard
          key={reading.phase}
          label={`Lowest ${reading.phase}`}
          value={reading.minimumText}
          unit={reading.minimum === null ? undefined : symbol}
          color={reading.failureText ? 'critical' : 'text'}
          caption={`Limit ${reading.limit} ${symbol}`}
        />
      ))}
    </Row>
  );
}

function CycleFacts({ cycle }: { cycle: CycleDetail }): ReactElement {
  const durationSec = (Date.parse(cycle.endedAt) - Date.parse(cycle.startedAt)) / 1000;
  return (
    <ListGroup>
      <ValueRow label="Duration" value={formatMinutesSeconds(durationSec)} />
      {cycle.result !== 'exempt' && <ValueRow label="Load" value={formatPercent(cycle.loadFillPct)} />}
      {cycle.result === 'fail' && cycle.correctiveActions.length === 0 && (
        <ValueRow label="Corrective action" value="None yet" />
      )}
      {cycle.waterL !== null && <ValueRow label="Water" value={`${formatNumber(cycle.waterL, 1)} L`} />}
      {cycle.energyKWh !== null && (
        <ValueRow label="Energy" value={`${formatNumber(cycle.energyKWh, 2)} kWh`} />
      )}
      <ValueRow label="Cycle number" value={formatNumber(cycle.cycleNumber)} />
    </ListGroup>
  );
}
