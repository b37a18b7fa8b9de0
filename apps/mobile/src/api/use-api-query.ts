import type { Endpoint, EndpointInput, EndpointResponse } from '@dishwasher/domain/api/endpoint';
import type { Page } from '@dishwasher/domain/api/pagination';
import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { callEndpoint } from './api-client';
import { getQueryKey, type Resource } from './query-keys';
import { useRuntime } from './runtime-context';

type QueryOptions<Data> = Pick<UseQueryOptions<Data>, 'enabled'>;

/** A cached, persisted read. It refetches whenever the server announces a change of `resource`. */
export function useApiQuery<E extends Endpoint>(
  resource: Resource,
  endpoint: E,
  input: EndpointInput<E>,
  options: QueryOptions<EndpointResponse<E>> = {},
): UseQueryResult<EndpointResponse<E>> {
  const runtime = useRuntime();
  return useQuery({
    queryKey: getQueryKey(resource, endpoint, input),
    queryFn: () => callEndpoint(runtime, endpoint, input),
    ...options,
  });
}

type PageItem<E extends Endpoint> = EndpointResponse<E> extends Page<infer Item> ? Item : never;

/** Like `useApiQuery`, for a paginated endpoint. `data` holds the items of all loaded pages. */
export function useApiListQuery<E extends Endpoint>(
  resource: Resource,
  endpoint: E,
  input: EndpointInput<E> & { query: object },
): UseInfiniteQueryResult<PageItem<E>[]> {
  const runtime = useRuntime();
  return useInfiniteQuery({
    queryKey: [...getQueryKey(resource, endpoint, input), 'pages'],
    queryFn: async ({ pageParam }) => {
      const pageInput = { ...input, query: { ...input.query, cursor: pageParam ?? undefined } };
      return (await callEndpoint(runtime, endpoint, pageInput)) as Page<PageItem<E>>;
    },
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
  });
}

export function flattenPages<Item>({ pages }: { pages: Page<Item>[] }): Item[] {
  return pages.flatMap((page) => page.items);
}
