import type { Machine } from '@dishwasher/domain/machines/machine-schemas';
import type { ReactElement } from 'react';
import { useMachinesQuery } from '../../api/machine-queries';
import { QueryView } from '../../shared/query-view';
import { MachineScreen } from '../machines/machine-screen';
import { useMachineId } from '../machines/use-machine-id';
import { InviteForm } from './invite-form';
import type { MachineOption } from './machine-checklist';

function selectOptions(machines: Machine[]): MachineOption[] {
  return machines.map(({ id, nickname, siteName }) => ({ id, nickname, siteName }));
}

export function InviteScreen(): ReactElement {
  const machineId = useMachineId();
  const query = useMachinesQuery(selectOptions);
  return (
    <MachineScreen title="Invite a technician">
      <QueryView query={query} isBannerHidden>
        {(machines) => <InviteForm machineId={machineId} machines={machines} />}
      </QueryView>
    </MachineScreen>
  );
}
