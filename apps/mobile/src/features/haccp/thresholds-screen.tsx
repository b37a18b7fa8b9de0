import type { ThresholdChange, ThresholdSettings } from '@dishwasher/domain/haccp/threshold-schemas';
import { getDisplayTemperature } from '@dishwasher/domain/units/temperature';
import { useRouter } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Thermometer from 'lucide-react-native/icons/thermometer';
import type { ReactElement } from 'react';
import { useUser } from '../../api/user-context';
import { formatAuthorAndTime } from '../../format/authors';
import { useTemperatureFormat } from '../../format/use-temperature-format';
import { LoadErrorNotice } from '../../shared/load-error-notice';
import { PagedList } from '../../shared/paged-list';
import { QueryView } from '../../shared/query-view';
import { WriteButton } from '../../shared/write-button';
import { ActionBar } from '../../ui/action-bar';
import { Column, Row } from '../../ui/flex';
import { ListGroupItem } from '../../ui/list-group';
import { MetricCard } from '../../ui/metric';
import { Notice } from '../../ui/notice';
import { SectionHeader } from '../../ui/section-header';
import { SkeletonBlock, SkeletonRows } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { MachineScreen } from '../machines/machine-screen';
import { useMachineId } from '../machines/use-machine-id';
import { AffectedMachines } from './affected-machines';
import { PHASE_APPEARANCES, PHASE_FIELDS, PHASES } from './cycle-phases';
import { useThresholdChangesQuery, useThresholdSettingsQuery } from './haccp-queries';

const SKELETON = (
  <>
    <Row gap="md">
      <SkeletonBlock flex={1} height={82} />
      <SkeletonBlock flex={1} height={82} />
    </Row>
    <SkeletonRows rowCount={3} />
  </>
);

export function ThresholdsScreen(): ReactElement {
  const router = useRouter();
  const machineId = useMachineId();
  const isTechnician = useUser().role === 'service';
  const settingsQuery = useThresholdSettingsQuery(machineId);
  const changesQuery = useThresholdChangesQuery(machineId);
  const changes = changesQuery.data ?? [];
  return (
    <MachineScreen title="HACCP limits">
      <QueryView query={settingsQuery} skeleton={SKELETON}>
        {(settings) => (
          <>
            <PagedList
              tabIndex={0}
              query={changesQuery}
              data={changes}
              keyExtractor={({ id }) => id}
              renderItem={({ item, index }) => (
                <ListGroupItem isFirst={index === 0} isLast={index === changes.length - 1}>
                  <ChangeRow change={item} />
                </ListGroupItem>
              )}
              onRefresh={() => Promise.all([settingsQuery.refetch(), changesQuery.refetch()])}
              ListHeaderComponent={<CurrentThresholds settings={settings} isTechnician={isTechnician} />}
              ListEmptyComponent={<EmptyHistory query={changesQuery} />}
            />
            {isTechnician && (
              <ActionBar>
                <WriteButton
                  label="Change limits"
                  purpose="change the limits"
                  icon={Pencil}
                  onPress={() => router.navigate(`/machines/${machineId}/thresholds/edit`)}
                />
              </ActionBar>
            )}
          </>
        )}
      </QueryView>
    </MachineScreen>
  );
}

function CurrentThresholds({
  settings,
  isTechnician,
}: {
  settings: ThresholdSettings;
  isTechnician: boolean;
}): ReactElement {
  const { unit, symbol } = useTemperatureFormat();
  return (
    <Column gap="md" style={{ paddingBottom: SPACING.md }}>
      <Row gap="md" align="stretch">
        {PHASES.map((phase) => (
          <MetricCard
            key={phase}
            icon={Thermometer}
            iconColor={PHASE_APPEARANCES[phase].color}
            label={`Min ${phase}`}
            value={String(getDisplayTemperature(settings.thresholds[PHASE_FIELDS[phase]], unit))}
            unit={symbol}
          />
        ))}
      </Row>
      <Text variant="secondary" color="textMuted" style={{ paddingHorizontal: SPACING.xs }}>
        A cycle passes when wash and rinse both stay at or above these limits. Check them against your local
        rules.{!isTechnician && ' Your technician can change them.'}
      </Text>
      <AffectedMachines settings={settings} />
      <SectionHeader title="History" />
    </Column>
  );
}

function ChangeRow({ change }: { change: ThresholdChange }): ReactElement {
  const { formatTemperature } = useTemperatureFormat();
  return (
    <Column accessible style={{ padding: SPACING.lg }}>
      {PHASES.map((phase) => {
        const previousText = formatTemperature(change.previousThresholds[PHASE_FIELDS[phase]]);
        const text = formatTemperature(change.thresholds[PHASE_FIELDS[phase]]);
        if (text === previousText) return null;
        return (
          <Text key={phase} weight="semibold">
            {PHASE_APPEARANCES[phase].label} from {previousText} to {text}
          </Text>
        );
      })}
      <Text variant="secondary">{change.reason}</Text>
      <Text variant="secondary" color="textMuted">
        {formatAuthorAndTime(change.authorName, change.changedAt)}
      </Text>
    </Column>
  );
}

function EmptyHistory({ query }: { query: ReturnType<typeof useThresholdChangesQuery> }): ReactElement {
  if (query.isPending) return <SkeletonRows rowCount={1} />;
  if (query.isLoadingError) {
    return <LoadErrorNotice subject="The history" error={query.error} onRetry={() => void query.refetch()} />;
  }
  return <Notice tone="neutral" message="These limits have never been changed." />;
}
