import { parameterEndpoints } from '@dishwasher/domain/parameters/parameter-endpoints';
import { useRouter } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useApiQuery } from '../../api/use-api-query';
import { QueryView } from '../../shared/query-view';
import { EmptyState } from '../../ui/empty-state';
import { IconButton } from '../../ui/icon-button';
import { ScrollContent } from '../../ui/scroll-content';
import { SkeletonBlock, SkeletonRows } from '../../ui/skeleton';
import { MachineScreen } from '../machines/machine-screen';
import { useMachineId } from '../machines/use-machine-id';
import { ParametersContent } from './parameters-content';

const SKELETON = (
  <>
    <SkeletonBlock height={48} />
    <SkeletonBlock height={16} width={110} />
    <SkeletonRows rowCount={4} />
    <SkeletonBlock height={16} width={90} />
    <SkeletonRows rowCount={4} />
  </>
);

export function ParametersScreen(): ReactElement {
  const router = useRouter();
  const machineId = useMachineId();
  const query = useApiQuery('parameters', parameterEndpoints.listParameters, { params: { machineId } });
  return (
    <MachineScreen
      title="Parameters"
      trailing={
        <IconButton
          icon={History}
          label="Change history"
          onPress={() => router.navigate(`/machines/${machineId}/parameter-history`)}
        />
      }
    >
      <QueryView query={query} skeleton={SKELETON}>
        {({ items }) =>
          items.length === 0 ? (
            <ScrollContent onRefresh={query.refetch}>
              <EmptyState
                icon={SlidersHorizontal}
                title="No settings yet"
                message="The machine sends its settings when it connects. Check that it is switched on."
              />
            </ScrollContent>
          ) : (
            <ParametersContent key={machineId} parameters={items} onRefresh={query.refetch} />
          )
        }
      </QueryView>
    </MachineScreen>
  );
}
