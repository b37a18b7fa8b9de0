import { useLocalSearchParams } from 'expo-router';

/** The machine of the current route, below `/machines/[machineId]`. */
export function useMachineId(): string {
  return useLocalSearchParams<{ machineId: string }>().machineId;
}
