import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useConnectionStatus } from '../api/runtime-context';
import { ScrollContent } from '../ui/scroll-content';
import { Skeleton, SkeletonRows } from '../ui/skeleton';
import { ConnectionBanner } from './connection-banner';
import { LoadError } from './load-error';

type ViewedQuery<Data> = Pick<UseQueryResult<Data>, 'data' | 'error' | 'isFetching' | 'dataUpdatedAt'> & {
  refetch: () => Promise<unknown>;
};

export interface QueryViewProps<Data> {
  query: ViewedQuery<Data>;
  /** Blocks that imitate the layout. Defaults to list rows. */
  skeleton?: ReactNode;
  /** For a view whose child is another `QueryView`, which shows the banner. */
  isBannerHidden?: boolean;
  children: (data: Data) => ReactNode;
}

/** The body of a data screen: its skeleton, its error, or its data below the connection banner. */
export function QueryView<Data>({
  query,
  skeleton = <SkeletonRows rowCount={5} />,
  isBannerHidden = false,
  children,
}: QueryViewProps<Data>): ReactElement {
  const isOnline = useConnectionStatus() === 'online';
  // A refetch without data resets `error`, so each automatic retry would flash the skeleton.
  const [lastError, setLastError] = useState<Error | null>(null);
  const error = query.data === undefined ? (query.error ?? lastError) : null;
  if (error !== lastError) setLastError(error);

  if (query.data !== undefined) {
    return (
      <>
        {!isOnline && !isBannerHidden && <ConnectionBanner dataUpdatedAt={query.dataUpdatedAt} />}
        {children(query.data)}
      </>
    );
  }
  if (error === null) return <Skeleton>{skeleton}</Skeleton>;
  return (
    <ScrollContent>
      <LoadError error={error} isRetrying={query.isFetching} onRetry={() => void query.refetch()} />
    </ScrollContent>
  );
}
