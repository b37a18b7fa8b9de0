import { isCycleRunning } from '@dishwasher/domain/machines/machine-rules';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useState, type ReactElement } from 'react';
import type { CachedMachine } from '../../api/machine-cache';
import { useConnectionStatus } from '../../api/runtime-context';
import { useDevice } from '../../device/device-context';
import { WriteButton } from '../../shared/write-button';
import { ActionBar } from '../../ui/action-bar';
import { Button } from '../../ui/button';
import { Row } from '../../ui/flex';
import { Sheet } from '../../ui/sheet';
import { formatMachineName } from '../machines/machine-name';
import { CommandProgressContent } from './command-progress-content';
import { ProgramPicker } from './program-picker';
import { getProgramTitles, getStartBlockedText } from './program-texts';
import { useCommandFlow } from './use-command-flow';

/** The owner's Start and Stop buttons, with their sheet. */
export function ProgramControls({ machine }: { machine: CachedMachine }): ReactElement {
  const { system } = useDevice();
  const { progress, sendCommand, reset } = useCommandFlow(machine.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const blockedText = getStartBlockedText(machine, useConnectionStatus());
  const subtitle = formatMachineName(machine);

  function openPicker(): void {
    reset();
    setIsSheetOpen(true);
  }

  async function confirmStop(): Promise<void> {
    const isConfirmed = await system.requestConfirmation({
      title: 'Stop the program?',
      message: 'The rack won’t be clean, and the cycle is recorded as incomplete.',
      confirmLabel: 'Stop program',
      cancelLabel: 'Keep running',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    sendCommand({ type: 'stopProgram', payload: {} });
    setIsSheetOpen(true);
  }

  return (
    <>
      <ActionBar>
        <Row gap="md" align="stretch">
          {progress && !progress.isFinished ? (
            <Button
              label="Show progress"
              variant="secondary"
              onPress={() => setIsSheetOpen(true)}
              style={{ flex: 1 }}
            />
          ) : (
            <Button
              label="Start program"
              icon={Play}
              disabledReason={blockedText}
              onPress={openPicker}
              style={{ flex: 1 }}
            />
          )}
          {isCycleRunning(machine.status) && (
            <WriteButton
              label="Stop"
              purpose="stop the program"
              icon={Square}
              variant="destructive"
              onPress={() => void confirmStop()}
              style={{ minWidth: '34%' }}
            />
          )}
        </Row>
      </ActionBar>
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        {progress ? (
          <CommandProgressContent
            progress={progress}
            titles={getProgramTitles(progress.action, machine.programs)}
            subtitle={subtitle}
            onClose={() => setIsSheetOpen(false)}
          />
        ) : (
          <ProgramPicker
            programs={machine.programs}
            subtitle={subtitle}
            blockedText={blockedText}
            onStart={(programId) => sendCommand({ type: 'startProgram', payload: { programId } })}
          />
        )}
      </Sheet>
    </>
  );
}
