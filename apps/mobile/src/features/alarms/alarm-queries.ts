import { alarmEndpoints } from '@dishwasher/domain/alarms/alarm-endpoints';
import type { Alarm } from '@dishwasher/domain/alarms/alarm-schemas';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useApiListQuery } from '../../api/use-api-query';

/** Active alarms come first, the most severe on top; cleared alarms follow, newest first. */
export function useAlarmsQuery(machineId: string): UseInfiniteQueryResult<Alarm[]> {
  return useApiListQuery('alarms', alarmEndpoints.listAlarms, { params: { machineId }, query: {} });
}
