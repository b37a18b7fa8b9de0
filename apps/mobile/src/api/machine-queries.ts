import { machineEndpoints } from '@dishwasher/domain/machines/machine-endpoints';
import type { Machine } from '@dishwasher/domain/machines/machine-schemas';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callEndpoint } from './api-client';
import {
  getMachineKey,
  MACHINE_LIST_KEY,
  mergeNewerTelemetry,
  removeUnlistedMachines,
  updateListEntry,
  type CachedMachine,
} from './machine-cache';
import type { Runtime } from './runtime';
import { useRuntime } from './runtime-context';

/** Omits `dataUpdatedAt`, which every telemetry event changes. */
const RENDERED_PROPERTIES = ['data', 'error', 'status', 'fetchStatus'] as const;

async function fetchMachines(runtime: Runtime): Promise<Machine[]> {
  const requestedAt = Date.now();
  const { items } = await callEndpoint(runtime, machineEndpoints.listMachines, {});
  removeUnlistedMachines(runtime, items);
  return items.map((machine) => mergeNewerTelemetry(runtime, machine, requestedAt));
}

async function fetchMachine(runtime: Runtime, machineId: string): Promise<CachedMachine> {
  const requestedAt = Date.now();
  const response = await callEndpoint(runtime, machineEndpoints.getMachine, { params: { machineId } });
  const machine = mergeNewerTelemetry(runtime, response, requestedAt);
  updateListEntry(runtime, machine);
  return machine;
}

/** Refetches one machine for its list entry and its detail, whether or not a screen shows it. */
export async function refreshMachine(runtime: Runtime, machineId: string): Promise<void> {
  const queryKey = getMachineKey(machineId);
  await runtime.queryClient.cancelQueries({ queryKey }, { revert: false, silent: true });
  await runtime.queryClient.prefetchQuery({ queryKey, queryFn: () => fetchMachine(runtime, machineId) });
}

/** With `select`, the component re-renders only when the selected part changes. */
export function useMachinesQuery<Data = Machine[]>(
  select?: (machines: Machine[]) => Data,
): UseQueryResult<Data> {
  const runtime = useRuntime();
  return useQuery({
    queryKey: MACHINE_LIST_KEY,
    queryFn: () => fetchMachines(runtime),
    select,
    notifyOnChangeProps: [...RENDERED_PROPERTIES],
  });
}

/** Reads one entry of the cached list without fetching. */
export function useListedMachine(machineId: string): Machine | undefined {
  const runtime = useRuntime();
  return useQuery({
    queryKey: MACHINE_LIST_KEY,
    queryFn: () => fetchMachines(runtime),
    select: (machines) => machines.find(({ id }) => id === machineId),
    refetchOnMount: false,
  }).data;
}

/** With `select`, the component re-renders only when the selected part changes. */
export function useMachineQuery<Data = CachedMachine>(
  machineId: string,
  select?: (machine: CachedMachine) => Data,
): UseQueryResult<Data> {
  const runtime = useRuntime();
  const { queryClient } = runtime;
  return useQuery<CachedMachine, Error, Data>({
    queryKey: getMachineKey(machineId),
    queryFn: () => fetchMachine(runtime, machineId),
    initialData: () =>
      queryClient.getQueryData<Machine[]>(MACHINE_LIST_KEY)?.find(({ id }) => id === machineId),
    initialDataUpdatedAt: () => queryClient.getQueryState(MACHINE_LIST_KEY)?.dataUpdatedAt,
    select,
    notifyOnChangeProps: [...RENDERED_PROPERTIES],
  });
}
