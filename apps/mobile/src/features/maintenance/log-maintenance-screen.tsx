import type { ReactElement } from 'react';
import { useMachineQuery } from '../../api/machine-queries';
import { QueryView } from '../../shared/query-view';
import { MachineScreen } from '../machines/machine-screen';
import { useMachineId } from '../machines/use-machine-id';
import { MaintenanceForm } from './maintenance-form';

export function LogMaintenanceScreen(): ReactElement {
  const query = useMachineQuery(useMachineId(), ({ id }) => id);
  return (
    <MachineScreen title="Log maintenance">
      <QueryView query={query} isBannerHidden>
        {(machineId) => <MaintenanceForm machineId={machineId} />}
      </QueryView>
    </MachineScreen>
  );
}
