import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

/** Android's AsyncStorage cannot read a value above 2 MB, and a character takes up to 2 bytes in most scripts. */
const MAX_CHARACTER_COUNT = 1_000_000;

const MAX_PAGE_COUNT = 4;

type PersistedQuery = DehydratedState['queries'][number];

/** Keeps the most recently updated queries that fit in `MAX_CHARACTER_COUNT`. */
export function serializeCache(client: PersistedClient): string {
  const newestFirst = client.clientState.queries
    .map(trimQuery)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);
  const queries: PersistedQuery[] = [];
  let characterCount = 0;
  for (const query of newestFirst) {
    const queryLength = JSON.stringify(query).length;
    if (characterCount + queryLength > MAX_CHARACTER_COUNT) continue;
    characterCount += queryLength;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** Drops the later pages of a list and the error of a failed refetch. */
function trimQuery(query: PersistedQuery): PersistedQuery {
  const { data } = query.state;
  const trimmedData = isInfiniteData(data)
    ? { pages: data.pages.slice(0, MAX_PAGE_COUNT), pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT) }
    : data;
  return {
    ...query,
    state: { ...query.state, data: trimmedData, status: 'success', error: null, fetchFailureReason: null },
  };
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}
