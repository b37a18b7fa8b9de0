import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { getErrorText } from '../api/error-texts';
import { useShowToast } from '../ui/toast';

/** Shows the failure of a write that has no form to hold an `ErrorNotice`. */
export function useShowError(): (error: Error) => void {
  const showToast = useShowToast();
  return (error) => showToast({ icon: CircleAlert, message: getErrorText(error) });
}
