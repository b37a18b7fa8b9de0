import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { CachedMachine } from '../../api/machine-cache';
import { useMachineQuery } from '../../api/machine-queries';
import { useDevice } from '../../device/device-context';
import { formatCount } from '../../format/numbers';
import { WriteButton } from '../../shared/write-button';
import { ActionBar } from '../../ui/action-bar';
import { Button } from '../../ui/button';
import { Row } from '../../ui/flex';
import { useDisplayedStatus } from '../machines/use-displayed-status';
import { useMachineId } from '../machines/use-machine-id';

interface SaveBarProps {
  draftCount: number;
  onDiscard: () => void;
  onSave: () => void;
}

export function SaveBar({ draftCount, onDiscard, onSave }: SaveBarProps): ReactElement {
  const { system } = useDevice();
  const { data: machine } = useMachineQuery(useMachineId());

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await system.requestConfirmation({
      title: `Discard ${formatCount(draftCount, 'change')}?`,
      message: 'The machine keeps its current settings.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) onDiscard();
  }

  return (
    <ActionBar>
      <Row gap="sm" align="stretch">
        <Button label="Discard" variant="secondary" onPress={() => void confirmDiscard()} />
        {machine && <SaveButton machine={machine} draftCount={draftCount} onSave={onSave} />}
      </Row>
    </ActionBar>
  );
}

function SaveButton({
  machine,
  draftCount,
  onSave,
}: Omit<SaveBarProps, 'onDiscard'> & { machine: CachedMachine }): ReactElement {
  const isMachineOffline = useDisplayedStatus(machine).status === 'offline';
  const busyReason = machine.openCommand ? 'Another request is waiting' : null;
  return (
    <WriteButton
      label={`Save changes · ${draftCount}`}
      purpose="save changes"
      disabledReason={isMachineOffline ? 'The machine is offline' : busyReason}
      onPress={onSave}
      style={styles.saveButton}
    />
  );
}

const styles = StyleSheet.create({ saveButton: { flex: 1, paddingHorizontal: 0 } });
