import type { Cycle, CycleCounts, CycleDetail, DayRange } from '@dishwasher/domain/haccp/cycle-schemas';
import { haccpEndpoints } from '@dishwasher/domain/haccp/haccp-endpoints';
import type { ThresholdChange, ThresholdSettings } from '@dishwasher/domain/haccp/threshold-schemas';
import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { callEndpoint } from '../../api/api-client';
import { getMachineKey, type CachedMachine } from '../../api/machine-cache';
import { getQueryKey } from '../../api/query-keys';
import { getServerTime, type Runtime } from '../../api/runtime';
import { useRuntime } from '../../api/runtime-context';
import { flattenPages, useApiListQuery, useApiQuery } from '../../api/use-api-query';
import { getSiteToday } from '../../format/times';
import { getPeriodRange, type Period } from './periods';

// The keys of the summary and the list hold the period instead of its days, so that the cached "last 7 days"
// is still found offline on the next day.

export interface CycleSummary {
  /** The days that the period covered when it was fetched. */
  range: DayRange;
  counts: CycleCounts;
}

function getCurrentRange(runtime: Runtime, machineId: string, period: Period): DayRange {
  const offsetMinutes = runtime.queryClient.getQueryData<CachedMachine>(
    getMachineKey(machineId),
  )?.utcOffsetMinutes;
  return getPeriodRange(period, getSiteToday(getServerTime(runtime), offsetMinutes ?? 0));
}

export function useCycleSummaryQuery(machineId: string, period: Period): UseQueryResult<CycleSummary> {
  const runtime = useRuntime();
  const params = { machineId };
  return useQuery({
    queryKey: getQueryKey('cycles', haccpEndpoints.countCycles, { params, period }),
    queryFn: async () => {
      const range = getCurrentRange(runtime, machineId, period);
      return {
        range,
        counts: await callEndpoint(runtime, haccpEndpoints.countCycles, { params, query: range }),
      };
    },
  });
}

export function useCyclesQuery(
  machineId: string,
  period: Period,
  isFailedOnly: boolean,
): UseInfiniteQueryResult<Cycle[]> {
  const runtime = useRuntime();
  const params = { machineId };
  return useInfiniteQuery({
    queryKey: getQueryKey('cycles', haccpEndpoints.listCycles, { params, period, isFailedOnly }),
    queryFn: ({ pageParam }) =>
      callEndpoint(runtime, haccpEndpoints.listCycles, {
        params,
        query: {
          ...getCurrentRange(runtime, machineId, period),
          result: isFailedOnly ? 'fail' : undefined,
          cursor: pageParam ?? undefined,
        },
      }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
  });
}

export function useCycleQuery(params: { machineId: string; cycleId: string }): UseQueryResult<CycleDetail> {
  return useApiQuery('cycles', haccpEndpoints.getCycle, { params });
}

export function useThresholdSettingsQuery(machineId: string): UseQueryResult<ThresholdSettings> {
  return useApiQuery('thresholds', haccpEndpoints.getThresholdSettings, { params: { machineId } });
}

export function useThresholdChangesQuery(machineId: string): UseInfiniteQueryResult<ThresholdChange[]> {
  return useApiListQuery('thresholds', haccpEndpoints.listThresholdChanges, {
    params: { machineId },
    query: {},
  });
}
