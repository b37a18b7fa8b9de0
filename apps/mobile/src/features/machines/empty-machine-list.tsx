import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { useUser } from '../../api/user-context';
import { EmptyState } from '../../ui/empty-state';
import { MachineEmblem } from '../../ui/machine-illustration';
import { ScrollContent } from '../../ui/scroll-content';
import type { RefreshHandler } from '../../ui/use-scroll-props';
import { useReceivedInvitationsQuery } from '../team/invitation-queries';
import { ReceivedInvitations } from '../team/received-invitations';
import { AddMachineButton } from './add-machine-button';

export function EmptyMachineList({ onRefresh }: { onRefresh: RefreshHandler }): ReactElement {
  const { role, email } = useUser();
  const isInvited = Boolean(useReceivedInvitationsQuery().data?.items.length);
  return (
    <ScrollContent onRefresh={onRefresh}>
      <ReceivedInvitations />
      {role === 'manager' ? (
        <EmptyState
          illustration={<MachineEmblem kind="undercounter" />}
          title="No machines yet"
          message="Scan the code on your dishwasher’s connectivity module to see it here."
        >
          <AddMachineButton icon={ScanLine} />
        </EmptyState>
      ) : (
        <EmptyState
          illustration={<MachineEmblem kind="hood" />}
          title={isInvited ? 'No machines yet' : 'Waiting for an invitation'}
          message={
            isInvited
              ? 'Accept an invitation to get started.'
              : `No machines yet. Ask the kitchen manager to invite ${email} from the machine’s Team tab.`
          }
        />
      )}
    </ScrollContent>
  );
}
