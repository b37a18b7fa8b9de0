import type { Alarm } from '@dishwasher/domain/alarms/alarm-schemas';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { PagedList } from '../../shared/paged-list';
import { QueryView } from '../../shared/query-view';
import { ListGroupItem } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { ScrollContent } from '../../ui/scroll-content';
import { SectionHeader } from '../../ui/section-header';
import { Sheet } from '../../ui/sheet';
import { SkeletonBlock, SkeletonRows } from '../../ui/skeleton';
import { SPACING } from '../../ui/tokens';
import { useMachineId } from '../machines/use-machine-id';
import { ActiveAlarmCard } from './active-alarm-card';
import { AlarmDetails } from './alarm-details';
import { useAlarmsQuery } from './alarm-queries';
import { NoActiveAlarms, StaleAlarmsNotice } from './alarm-summary';
import { describeOccurrence } from './alarm-texts';
import { SEVERITY_APPEARANCES } from './severity-appearance';

const SKELETON = (
  <>
    <SkeletonBlock height={220} />
    <SkeletonBlock height={16} width={80} />
    <SkeletonRows rowCount={4} />
  </>
);

export function AlarmsScreen(): ReactElement {
  const query = useAlarmsQuery(useMachineId());
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const alarms = query.data ?? [];
  const activeCount = alarms.filter(({ clearedAt }) => clearedAt === null).length;
  const selectedAlarm = alarms.find(({ id }) => id === selectedId);

  function openDetails(alarm: Alarm): void {
    setSelectedId(alarm.id);
    setIsSheetOpen(true);
  }

  function renderAlarm({ item: alarm, index }: { item: Alarm; index: number }): ReactElement {
    if (index < activeCount) {
      return (
        <View style={{ paddingTop: index === 0 ? SPACING.sm : SPACING.md }}>
          <ActiveAlarmCard alarm={alarm} onOpenDetails={() => openDetails(alarm)} />
        </View>
      );
    }
    const { label, icon, tone } = SEVERITY_APPEARANCES[alarm.severity];
    const subtitle = describeOccurrence(alarm);
    return (
      <>
        {index === activeCount && <SectionHeader title="History" isListItem />}
        <ListGroupItem isFirst={index === activeCount} isLast={index === alarms.length - 1}>
          <ListRow
            aria-label={`${label}: ${alarm.description}, ${subtitle}`}
            icon={icon}
            tone={tone}
            title={alarm.description}
            subtitle={subtitle}
            trailing={null}
            onPress={() => openDetails(alarm)}
          />
        </ListGroupItem>
      </>
    );
  }

  return (
    <QueryView query={query} skeleton={SKELETON}>
      {() =>
        alarms.length === 0 ? (
          <ScrollContent onRefresh={query.refetch}>
            <StaleAlarmsNotice />
            <NoActiveAlarms hasHistory={false} />
          </ScrollContent>
        ) : (
          <>
            <PagedList
              tabIndex={0}
              query={query}
              data={alarms}
              renderItem={renderAlarm}
              keyExtractor={({ id }) => id}
              getItemType={({ clearedAt }) => (clearedAt === null ? 'active' : 'cleared')}
              ListHeaderComponent={
                <>
                  <StaleAlarmsNotice />
                  {activeCount === 0 ? <NoActiveAlarms hasHistory /> : <SectionHeader title="Active" />}
                </>
              }
            />
            <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
              {selectedAlarm && <AlarmDetails alarm={selectedAlarm} onClose={() => setIsSheetOpen(false)} />}
            </Sheet>
          </>
        )
      }
    </QueryView>
  );
}
