import { machineEndpoints } from '@dishwasher/domain/machines/machine-endpoints';
import {
  machineSchema,
  type Machine,
  type MachineDetail,
  type MachineState,
} from '@dishwasher/domain/machines/machine-schemas';
import { ApiError } from './api-error';
import { getQueryKey, type ApiQueryKey } from './query-keys';
import type { Runtime } from './runtime';

const MAX_HISTORY_LENGTH = 30;

/** A machine opens from its list entry, so the detail fields are undefined until their first fetch. */
export type CachedMachine = Machine & Partial<MachineDetail>;

export const MACHINE_LIST_KEY = getQueryKey('machines', machineEndpoints.listMachines, {});

export function getMachineKey(machineId: string): ApiQueryKey {
  return getQueryKey('machine', machineEndpoints.getMachine, { params: { machineId } });
}

/** Replaces one machine's state. Every other machine keeps its identity, so it does not re-render. */
export function applyTelemetry(runtime: Runtime, machineId: string, state: MachineState): void {
  const { queryClient, telemetryByMachineId } = runtime;
  const histories = telemetryByMachineId.getState();
  const states = [...(histories[machineId]?.states ?? []), state].slice(-MAX_HISTORY_LENGTH);
  telemetryByMachineId.setState({ ...histories, [machineId]: { receivedAt: Date.now(), states } });
  queryClient.setQueryData<Machine[]>(MACHINE_LIST_KEY, (machines) =>
    machines?.map((machine) => (machine.id === machineId ? { ...machine, ...state } : machine)),
  );
  queryClient.setQueryData<CachedMachine>(
    getMachineKey(machineId),
    (machine) => machine && { ...machine, ...state },
  );
}

/** Keeps a state that arrived live while the response to a request from `requestedAt` was in transit. */
export function mergeNewerTelemetry<M extends Machine>(runtime: Runtime, machine: M, requestedAt: number): M {
  const history = runtime.telemetryByMachineId.getState()[machine.id];
  const state = history && history.receivedAt >= requestedAt ? history.states.at(-1) : undefined;
  return state && (state.lastSeenAt ?? '') > (machine.lastSeenAt ?? '') ? { ...machine, ...state } : machine;
}

export function updateListEntry({ queryClient }: Runtime, detail: MachineDetail): void {
  queryClient.setQueryData<Machine[]>(MACHINE_LIST_KEY, (machines) =>
    machines?.map((machine) => (machine.id === detail.id ? machineSchema.parse(detail) : machine)),
  );
}

/** Deletes a machine's cached data. Its open screens show the permission error. */
export function evictMachine({ queryClient, telemetryByMachineId }: Runtime, machineId: string): void {
  const queryKey = [{ machineId }];
  const error = new ApiError('machineAccessDenied', `machine ${machineId} was evicted`);
  queryClient.setQueryData<Machine[]>(MACHINE_LIST_KEY, (machines) =>
    machines?.filter(({ id }) => id !== machineId),
  );
  telemetryByMachineId.setState({ ...telemetryByMachineId.getState(), [machineId]: undefined });
  queryClient.removeQueries({ queryKey, type: 'inactive' });
  // Removing an observed query would leave its data on screen.
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    query.setState({ data: undefined, dataUpdatedAt: 0, status: 'error', error });
  }
  void queryClient.invalidateQueries({ queryKey: MACHINE_LIST_KEY });
}

/** Deletes the data of machines whose access ended while the phone received no events. */
export function removeUnlistedMachines({ queryClient }: Runtime, machines: Machine[]): void {
  const listedIds = new Set(machines.map(({ id }) => id));
  queryClient.removeQueries({
    type: 'inactive',
    predicate: ({ queryKey }) => {
      const [{ machineId }] = queryKey as ApiQueryKey;
      return machineId !== null && !listedIds.has(machineId);
    },
  });
}
