import { maintenanceEndpoints } from '@dishwasher/domain/maintenance/maintenance-endpoints';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useMachineQuery } from '../../api/machine-queries';
import { useApiListQuery } from '../../api/use-api-query';
import { useUser } from '../../api/user-context';
import { PagedList } from '../../shared/paged-list';
import { QueryView } from '../../shared/query-view';
import { WriteButton } from '../../shared/write-button';
import { ActionBar } from '../../ui/action-bar';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { SectionHeader } from '../../ui/section-header';
import { SkeletonBlock } from '../../ui/skeleton';
import { MachineScreen } from '../machines/machine-screen';
import { useMachineId } from '../machines/use-machine-id';
import { useSiteToday } from '../machines/use-site-today';
import { MaintenanceCard } from './maintenance-card';
import { ScheduleCard } from './schedule-card';
import { useOpenMaintenanceForm } from './use-open-maintenance-form';

const SKELETON = (
  <>
    <SkeletonBlock height={226} />
    <SkeletonBlock height={16} width={80} />
    <SkeletonBlock height={120} />
    <SkeletonBlock height={120} />
  </>
);

export function MaintenanceScreen(): ReactElement {
  const machineId = useMachineId();
  const isTechnician = useUser().role === 'service';
  const today = useSiteToday(machineId);
  const openMaintenanceForm = useOpenMaintenanceForm();
  const { data: schedule } = useMachineQuery(machineId, ({ maintenance }) => maintenance);
  const query = useApiListQuery('maintenance', maintenanceEndpoints.listMaintenance, {
    params: { machineId },
    query: {},
  });
  return (
    <MachineScreen title="Maintenance">
      <QueryView query={query} skeleton={SKELETON}>
        {(logs) => (
          <>
            <PagedList
              tabIndex={0}
              query={query}
              data={logs}
              renderItem={({ item }) => <MaintenanceCard log={item} today={today} />}
              keyExtractor={({ id }) => id}
              ListHeaderComponent={
                <>
                  {schedule && <ScheduleCard schedule={schedule} />}
                  <SectionHeader title="History" isListItem />
                </>
              }
              ListEmptyComponent={
                <ListGroup>
                  <ListRow
                    icon={ClipboardList}
                    tone="neutral"
                    title="Nothing logged yet"
                    subtitle={
                      isTechnician
                        ? 'Log each visit, so the kitchen has a record to show.'
                        : 'Your technician’s visits will be recorded here.'
                    }
                  />
                </ListGroup>
              }
            />
            {isTechnician && (
              <ActionBar>
                <WriteButton
                  label="Log maintenance"
                  purpose="log maintenance"
                  icon={Wrench}
                  onPress={() => openMaintenanceForm()}
                />
              </ActionBar>
            )}
          </>
        )}
      </QueryView>
    </MachineScreen>
  );
}
