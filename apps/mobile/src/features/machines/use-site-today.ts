import { useMachineQuery } from '../../api/machine-queries';
import { getSiteToday } from '../../format/times';
import { useClock } from '../../shared/use-clock';

/** Returns the site's current day, `YYYY-MM-DD`. Unlike `machine.today.day`, it advances while offline. */
export function useSiteToday(machineId: string): string {
  const { data: offsetMinutes = 0 } = useMachineQuery(machineId, (machine) => machine.utcOffsetMinutes);
  return useClock((nowMs) => getSiteToday(nowMs, offsetMinutes));
}
