import type { ReactElement, ReactNode } from 'react';
import { ApiError } from '../../api/api-error';
import { useMachineQuery } from '../../api/machine-queries';
import { useUser } from '../../api/user-context';
import { QueryView } from '../../shared/query-view';
import { MachineScreen } from '../machines/machine-screen';
import { useMachineId } from '../machines/use-machine-id';
import { selectMachineSettings, type MachineSettings } from './machine-settings';

const ROLE_REFUSAL = { data: undefined, error: new ApiError('roleNotAllowed', 'role must be manager') };

interface OwnerScreenProps {
  title: string;
  children: (settings: MachineSettings) => ReactNode;
}

/** A machine screen for its owner. A technician who follows a link to it sees the permission error. */
export function OwnerScreen({ title, children }: OwnerScreenProps): ReactElement {
  const isOwner = useUser().role === 'manager';
  const query = useMachineQuery(useMachineId(), selectMachineSettings);
  return (
    <MachineScreen title={title}>
      <QueryView query={isOwner ? query : { ...query, ...ROLE_REFUSAL }} isBannerHidden>
        {children}
      </QueryView>
    </MachineScreen>
  );
}
