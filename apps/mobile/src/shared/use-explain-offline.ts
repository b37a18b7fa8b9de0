import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useShowToast } from '../ui/toast';

/** The returned function refuses an action with a toast. `purpose` completes "Connect to …". */
export function useExplainOffline(): (purpose: string) => void {
  const showToast = useShowToast();
  return (purpose) => showToast({ icon: CloudOff, message: `You’re offline. Connect to ${purpose}.` });
}
