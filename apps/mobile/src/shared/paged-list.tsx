import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListContent, type ListContentProps } from '../ui/list-content';
import { SkeletonRows } from '../ui/skeleton';
import { SPACING } from '../ui/tokens';
import { LoadErrorNotice } from './load-error-notice';

interface PagedListProps<Row> extends ListContentProps<Row> {
  query: UseInfiniteQueryResult;
}

/** A list that loads the next page of `query` near its end. `data` holds its rows and section headers. */
export function PagedList<Row>({ query, ...listProps }: PagedListProps<Row>): ReactElement {
  function loadNextPage(): void {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  const footer = (
    <View style={{ marginTop: SPACING.md }}>
      {query.error && !query.isFetching ? (
        <LoadErrorNotice subject="Older entries" error={query.error} onRetry={loadNextPage} />
      ) : (
        <SkeletonRows rowCount={1} />
      )}
    </View>
  );
  return (
    <ListContent
      onRefresh={query.refetch}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      ListFooterComponent={query.hasNextPage ? footer : null}
      {...listProps}
    />
  );
}
