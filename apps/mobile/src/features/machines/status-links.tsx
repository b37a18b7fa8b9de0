import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import type { CachedMachine } from '../../api/machine-cache';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { MaintenanceLink } from '../maintenance/maintenance-link';
import { ParametersLink } from '../parameters/parameters-link';

export function StatusLinks({ machine }: { machine: CachedMachine }): ReactElement {
  return (
    <ListGroup>
      <ParametersLink machine={machine} />
      <MaintenanceLink machine={machine} />
      <ListRow
        icon={Info}
        tone="neutral"
        title={machine.modelName}
        subtitle={`Serial number ${machine.serial}`}
      />
    </ListGroup>
  );
}
