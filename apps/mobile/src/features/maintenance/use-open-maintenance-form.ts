import { useRouter } from 'expo-router';
import { useMachineId } from '../machines/use-machine-id';

/** The returned function opens the log form, with `alarmId` preselected. */
export function useOpenMaintenanceForm(): (alarmId?: string) => void {
  const router = useRouter();
  const path = `/machines/${useMachineId()}/log-maintenance`;
  return (alarmId) => router.navigate(alarmId === undefined ? path : `${path}?alarmId=${alarmId}`);
}
