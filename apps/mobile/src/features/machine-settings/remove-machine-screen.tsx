import { pairingEndpoints } from '@dishwasher/domain/pairing/pairing-endpoints';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useApiMutation } from '../../api/use-api-mutation';
import { useDevice } from '../../device/device-context';
import { ErrorNotice } from '../../shared/error-notice';
import { WriteButton } from '../../shared/write-button';
import { ActionBar } from '../../ui/action-bar';
import { FormIntro } from '../../ui/form-intro';
import { Notice } from '../../ui/notice';
import { ScrollContent } from '../../ui/scroll-content';
import { SectionHeader } from '../../ui/section-header';
import { ExportOptions } from '../haccp/export-options';
import { useMachineId } from '../machines/use-machine-id';
import { OwnerScreen } from './owner-screen';
import { useCloseMachine } from './use-close-machine';

export function RemoveMachineScreen(): ReactElement {
  return (
    <OwnerScreen title="Remove machine">
      {({ serial, site }) => <RemovalForm serial={serial} nickname={site.nickname} />}
    </OwnerScreen>
  );
}

function RemovalForm({ serial, nickname }: { serial: string; nickname: string }): ReactElement {
  const { system } = useDevice();
  const machineId = useMachineId();
  const closeMachine = useCloseMachine(machineId);
  const release = useApiMutation(pairingEndpoints.releaseMachine, {
    onSuccess: () => closeMachine(`${nickname} was removed.`),
  });

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await system.requestConfirmation({
      title: `Remove ${nickname}?`,
      message: 'Its cycles are no longer recorded for you, and its technicians lose access.',
      confirmLabel: 'Remove',
      cancelLabel: 'Cancel',
      isDestructive: true,
    });
    if (isConfirmed) release.mutate({ params: { machineId } });
  }

  return (
    <>
      <ScrollContent>
        <FormIntro
          icon={Trash2}
          tone="critical"
          title="Before you remove it"
          message="You and your technicians lose access, and anyone with its pairing code can add it."
        />
        <SectionHeader title="Keep a copy of all HACCP records" />
        <ExportOptions machine={{ id: machineId, serial }} range={{}} />
        <Notice
          tone="neutral"
          message="A new owner never sees your records. They come back if you add the machine again."
        />
      </ScrollContent>
      <ActionBar>
        <ErrorNotice error={release.error} />
        <WriteButton
          purpose="remove this machine"
          label="Remove machine"
          variant="destructive"
          isLoading={release.isPending}
          onPress={() => void confirmRemoval()}
        />
      </ActionBar>
    </>
  );
}
