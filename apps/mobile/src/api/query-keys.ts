import type { Endpoint } from '@dishwasher/domain/api/endpoint';
import type { MachineResource, UserResource } from '@dishwasher/domain/events/event-schemas';
import type { QueryClient } from '@tanstack/react-query';

/** The name under which the server announces a change. */
export type Resource = MachineResource | UserResource;

/** One object, so that a filter can match any subset of its properties. */
export type ApiQueryKey = [{ resource: Resource; machineId: string | null; path: string; input: object }];

export function getMachineId(input: object): string | null {
  const { params, body } = input as Partial<Record<'params' | 'body', { machineId?: string }>>;
  return params?.machineId ?? body?.machineId ?? null;
}

export function getQueryKey(resource: Resource, { path }: Endpoint, input: object): ApiQueryKey {
  return [{ resource, machineId: getMachineId(input), path, input }];
}

/** Refetches the queries of `resources`: those of one machine, or with null those of any machine. */
export async function invalidateResources(
  queryClient: QueryClient,
  resources: Resource[],
  machineId: string | null,
): Promise<void> {
  await queryClient.invalidateQueries({
    predicate: ({ queryKey }) => {
      const [key] = queryKey as ApiQueryKey;
      const isOtherMachine = machineId !== null && key.machineId !== null && key.machineId !== machineId;
      return resources.includes(key.resource) && !isOtherMachine;
    },
  });
}
