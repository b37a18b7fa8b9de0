import { useQueryClient } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useMachinesQuery } from '../../api/machine-queries';
import { invalidateResources } from '../../api/query-keys';
import { useUser } from '../../api/user-context';
import { QueryView } from '../../shared/query-view';
import { Screen } from '../../ui/screen';
import { LargeHeader } from '../../ui/screen-header';
import { SkeletonBlock } from '../../ui/skeleton';
import { useIsCompact } from '../../ui/theme';
import { AddMachineButton } from './add-machine-button';
import { EmptyMachineList } from './empty-machine-list';
import { MachineList } from './machine-list';
import { selectOverviews } from './machine-overview';

const SKELETON = (
  <>
    <SkeletonBlock height={82} />
    <SkeletonBlock height={16} width={120} />
    <SkeletonBlock height={102} />
    <SkeletonBlock height={102} />
    <SkeletonBlock height={102} />
  </>
);

export function MachineListScreen(): ReactElement {
  const queryClient = useQueryClient();
  const query = useMachinesQuery(selectOverviews);
  const isCompact = useIsCompact();
  const hasAddButton = useUser().role === 'manager' && Boolean(query.data?.length);

  function refreshList(): Promise<void> {
    return invalidateResources(queryClient, ['machines', 'invitations'], null);
  }

  return (
    <Screen>
      <LargeHeader
        title="Machines"
        trailing={
          hasAddButton && <AddMachineButton size="pill" icon={Plus} label={isCompact ? 'Add' : undefined} />
        }
      />
      <QueryView query={query} skeleton={SKELETON}>
        {(overviews) =>
          overviews.length === 0 ? (
            <EmptyMachineList onRefresh={refreshList} />
          ) : (
            <MachineList overviews={overviews} onRefresh={refreshList} />
          )
        }
      </QueryView>
    </Screen>
  );
}
