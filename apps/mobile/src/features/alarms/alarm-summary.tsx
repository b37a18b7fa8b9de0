import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import type { CachedMachine } from '../../api/machine-cache';
import { useMachineQuery } from '../../api/machine-queries';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/flex';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { SPACING } from '../../ui/tokens';
import { MachineOfflineNotice } from '../machines/status-notices';
import { useDisplayedStatus } from '../machines/use-displayed-status';
import { useMachineId } from '../machines/use-machine-id';

/** An offline machine cannot report a new alarm, so its list may be incomplete. */
export function StaleAlarmsNotice(): ReactElement | null {
  const { data: machine } = useMachineQuery(useMachineId());
  return machine ? <NoticeIfOffline machine={machine} /> : null;
}

function NoticeIfOffline({ machine }: { machine: CachedMachine }): ReactElement | null {
  if (useDisplayedStatus(machine).status !== 'offline') return null;
  return (
    <Column style={{ paddingBottom: SPACING.md }}>
      <MachineOfflineNotice lastSeenAt={machine.lastSeenAt} />
    </Column>
  );
}

export function NoActiveAlarms({ hasHistory }: { hasHistory: boolean }): ReactElement {
  const appearance = { icon: CircleCheck, tone: 'success', title: 'No active alarms' } as const;
  if (!hasHistory) {
    return (
      <EmptyState
        {...appearance}
        message="If the machine reports a fault, it shows here with what to check."
      />
    );
  }
  return (
    <ListGroup>
      <ListRow {...appearance} subtitle="Every earlier alarm has cleared." />
    </ListGroup>
  );
}
