import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { useDevice } from '../device/device-context';

/**
 * Asks before the back button or gesture discards typed input. Call the returned function before
 * navigating away after a successful save.
 */
export function useDiscardConfirmation(hasUnsavedChanges: boolean): () => void {
  const { system } = useDevice();
  const [isLeaving, setIsLeaving] = useState(false);

  async function confirmDiscard(repeatNavigation: () => void): Promise<void> {
    const isConfirmed = await system.requestConfirmation({
      title: 'Discard what you entered?',
      message: 'It hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setIsLeaving(true);
    repeatNavigation();
  }

  const disablePrevention = usePreventRemove(
    hasUnsavedChanges && !isLeaving,
    ({ repeat }) => void confirmDiscard(repeat),
  );

  return () => {
    setIsLeaving(true);
    disablePrevention();
  };
}
