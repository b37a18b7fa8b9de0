import { useRouter } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useMachineQuery } from '../../api/machine-queries';
import { QueryView } from '../../shared/query-view';
import { Screen } from '../../ui/screen';
import { TabStrip } from '../../ui/tab-strip';
import { MachineHeader } from './machine-header';
import { StatusSkeleton } from './status-skeleton';
import { MachineIdContext, useMachineId } from './use-machine-id';

/** Each key is a route in `app/(signed-in)/machines/[machineId]/(tabs)`. */
const MACHINE_TABS = [
  { key: 'index', label: 'Status' },
  { key: 'statistics', label: 'Statistics' },
  { key: 'haccp', label: 'HACCP' },
  { key: 'alarms', label: 'Alarms' },
  { key: 'documents', label: 'Documents' },
  { key: 'team', label: 'Team' },
];

export function MachineTabsLayout(): ReactElement {
  const router = useRouter();
  const machineId = useMachineId();
  const query = useMachineQuery(machineId, ({ activeAlarms }) => activeAlarms.length);

  function openTab(key: string): void {
    router.navigate(key === 'index' ? `/machines/${machineId}` : `/machines/${machineId}/${key}`);
  }

  return (
    <Screen>
      <MachineHeader machineId={machineId} />
      <QueryView query={query} skeleton={<StatusSkeleton />} isBannerHidden>
        {(alarmCount) => (
          <MachineIdContext value={machineId}>
            <Tabs
              backBehavior="none"
              screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
              tabBar={({ state }) => (
                <TabStrip
                  tabs={MACHINE_TABS.map((tab) => ({
                    ...tab,
                    badgeCount: tab.key === 'alarms' ? alarmCount : 0,
                  }))}
                  selectedKey={state.routes[state.index]?.name}
                  onSelect={openTab}
                />
              )}
            >
              {MACHINE_TABS.map(({ key }) => (
                <Tabs.Screen key={key} name={key} />
              ))}
            </Tabs>
          </MachineIdContext>
        )}
      </QueryView>
    </Screen>
  );
}
