import type { ReactElement } from 'react';
import type { CachedMachine } from '../../api/machine-cache';
import { useMachineQuery } from '../../api/machine-queries';
import { useUser } from '../../api/user-context';
import { QueryView } from '../../shared/query-view';
import { ScrollContent } from '../../ui/scroll-content';
import type { RefreshHandler } from '../../ui/use-scroll-props';
import { ProgramControls } from '../commands/program-controls';
import { ChemicalsCard } from './chemicals-card';
import { StatusCard } from './status-card';
import { StatusLinks } from './status-links';
import { AttentionLinks, MachineOfflineNotice } from './status-notices';
import { TemperatureCards } from './temperature-cards';
import { useDisplayedStatus } from './use-displayed-status';
import { useMachineId } from './use-machine-id';

export function StatusScreen(): ReactElement {
  const query = useMachineQuery(useMachineId());
  return (
    <QueryView query={query}>
      {(machine) => <StatusContent key={machine.id} machine={machine} onRefresh={query.refetch} />}
    </QueryView>
  );
}

function StatusContent({
  machine,
  onRefresh,
}: {
  machine: CachedMachine;
  onRefresh: RefreshHandler;
}): ReactElement {
  const isOwner = useUser().id === machine.ownerId;
  const displayedStatus = useDisplayedStatus(machine);
  const { status, isStale } = displayedStatus;
  return (
    <>
      <ScrollContent onRefresh={onRefresh}>
        <StatusCard machine={machine} displayedStatus={displayedStatus} />
        {status === 'offline' && <MachineOfflineNotice lastSeenAt={machine.lastSeenAt} />}
        <AttentionLinks machine={machine} />
        <TemperatureCards machine={machine} isStale={isStale || status === 'offline'} />
        <ChemicalsCard machine={machine} />
        <StatusLinks machine={machine} />
      </ScrollContent>
      {isOwner && <ProgramControls machine={{ ...machine, status }} />}
    </>
  );
}
