import { usePreventRemove } from 'expo-router';
import { useDevice } from '../device/device-context';

/**
 * Asks before the back button or gesture discards typed input. Call the returned function before
 * navigating away after a successful save.
 */
export function useDiscardConfirmation(hasUnsavedChanges: boolean): () => void {
  const { system } = useDevice();
  const allowLeaving = usePreventRemove(hasUnsavedChanges, ({ repeat }) => {
    void system
      .requestConfirmation({
        title: 'Discard what you entered?',
        message: 'It hasn’t been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      })
      .then((isConfirmed) => {
        if (!isConfirmed) return;
        allowLeaving();
        repeat();
      });
  });
  return allowLeaving;
}
