import { useRouter } from 'expo-router';
import { evictMachine } from '../../api/machine-cache';
import { useRuntime } from '../../api/runtime-context';
import { useShowToast } from '../../ui/toast';

/** For a machine that the user gave up: returns to the list, deletes its cached data and shows `message`. */
export function useCloseMachine(machineId: string): (message: string) => void {
  const router = useRouter();
  const runtime = useRuntime();
  const showToast = useShowToast();
  return (message) => {
    router.dismissTo('/');
    evictMachine(runtime, machineId);
    showToast({ message });
  };
}
