import { getMachineStatus } from '@dishwasher/domain/machines/machine-rules';
import type { MachineState } from '@dishwasher/domain/machines/machine-schemas';
import { useConnectionStatus, useRuntime } from '../../api/runtime-context';
import { useStore } from '../../api/store';
import { useClock } from '../../shared/use-clock';
import type { DisplayedStatus } from './status-appearance';

/** A machine's silence means "offline" only while the phone would have received its reports. */
export function useDisplayedStatus(
  machine: Pick<MachineState, 'status' | 'lastKnownStatus' | 'lastSeenAt'>,
): DisplayedStatus {
  const isLive = useStore(useRuntime().isLive);
  const isStale = useConnectionStatus() !== 'online';
  const status = useClock((nowMs) =>
    isLive && machine.status !== 'offline' ? getMachineStatus(machine, nowMs) : machine.status,
  );
  return { status, isStale };
}
