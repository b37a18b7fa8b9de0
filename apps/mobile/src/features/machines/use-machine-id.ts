import { useLocalSearchParams } from 'expo-router';
import { createContext, use } from 'react';

/** Supplies the machine to its tabs. A tab navigator that remounts creates its routes without parameters. */
export const MachineIdContext = createContext<string | null>(null);

/** The machine of the current route, below `/machines/[machineId]`. */
export function useMachineId(): string {
  const { machineId } = useLocalSearchParams<{ machineId: string }>();
  return use(MachineIdContext) ?? machineId;
}
