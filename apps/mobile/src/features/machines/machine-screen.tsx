import type { ReactElement, ReactNode } from 'react';
import { useMachineQuery } from '../../api/machine-queries';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { formatMachineName } from './machine-name';
import { useMachineId } from './use-machine-id';

interface MachineScreenProps {
  title: string;
  trailing?: ReactNode;
  children: ReactNode;
}

/** A screen pushed above a machine's tabs. Its header names the machine. */
export function MachineScreen({ title, trailing, children }: MachineScreenProps): ReactElement {
  const { data: subtitle } = useMachineQuery(useMachineId(), formatMachineName);
  return (
    <Screen>
      <ScreenHeader title={title} subtitle={subtitle} trailing={trailing} />
      {children}
    </Screen>
  );
}
