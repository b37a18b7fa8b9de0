import { teamEndpoints } from '@dishwasher/domain/team/team-endpoints';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useApiMutation } from '../../api/use-api-mutation';
import { useDevice } from '../../device/device-context';
import { useShowError } from '../../shared/use-show-error';
import { WriteButton } from '../../shared/write-button';
import { useCloseMachine } from './use-close-machine';

interface LeaveMachineButtonProps {
  machineId: string;
  nickname: string;
}

export function LeaveMachineButton({ machineId, nickname }: LeaveMachineButtonProps): ReactElement {
  const { system } = useDevice();
  const showError = useShowError();
  const closeMachine = useCloseMachine(machineId);
  const departure = useApiMutation(teamEndpoints.leaveMachine, {
    onSuccess: () => closeMachine(`You left ${nickname}.`),
    onError: showError,
  });

  async function confirmLeaving(): Promise<void> {
    const isConfirmed = await system.requestConfirmation({
      title: `Leave ${nickname}?`,
      message: 'You stop getting its alarms. To come back, you need a new invitation from the owner.',
      confirmLabel: 'Leave',
      cancelLabel: 'Cancel',
      isDestructive: true,
    });
    if (isConfirmed) departure.mutate({ params: { machineId } });
  }

  return (
    <WriteButton
      purpose="leave this machine"
      label="Leave this machine"
      variant="destructive"
      icon={LogOut}
      isLoading={departure.isPending}
      onPress={() => void confirmLeaving()}
    />
  );
}
