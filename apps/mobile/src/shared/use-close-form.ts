import { useNavigation } from 'expo-router';
import { useShowToast } from '../ui/toast';
import { useGoBack } from '../ui/use-go-back';
import { useDiscardConfirmation } from './use-discard-confirmation';

/** Guards a form screen's unsaved changes. After a save, the returned function goes back and shows `message`. */
export function useCloseForm(hasUnsavedChanges: boolean): (message: string) => void {
  const navigation = useNavigation();
  const allowLeaving = useDiscardConfirmation(hasUnsavedChanges);
  const goBack = useGoBack();
  const showToast = useShowToast();
  return (message) => {
    allowLeaving();
    // The user may have left the form while the request was in transit.
    if (navigation.isFocused()) goBack();
    showToast({ message });
  };
}
