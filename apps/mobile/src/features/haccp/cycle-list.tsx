import type { Cycle, CycleCounts } from '@dishwasher/domain/haccp/cycle-schemas';
import type { ListRenderItemInfo } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatCount, formatNumber } from '../../format/numbers';
import { formatDay } from '../../format/times';
import { LoadError } from '../../shared/load-error';
import { PagedList } from '../../shared/paged-list';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/flex';
import { ListGroupItem } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { SegmentedControl } from '../../ui/segmented-control';
import { SkeletonRows } from '../../ui/skeleton';
import { SPACING } from '../../ui/tokens';
import type { RefreshHandler } from '../../ui/use-scroll-props';
import { buildCycleListItems, type CycleListItem } from './cycle-list-items';
import { CycleRow, DayHeader } from './cycle-row';
import { SummaryCard } from './summary-card';

interface CycleListProps {
  machineId: string;
  today: string;
  counts: CycleCounts;
  query: UseInfiniteQueryResult<Cycle[]>;
  isFailedOnly: boolean;
  onFilterChange: (isFailedOnly: boolean) => void;
  onRefresh: RefreshHandler;
}

export function CycleList({
  machineId,
  today,
  counts,
  query,
  isFailedOnly,
  onFilterChange,
  onRefresh,
}: CycleListProps): ReactElement {
  const items = buildCycleListItems(query.data ?? [], !isFailedOnly);

  function renderItem({ item, index, target }: ListRenderItemInfo<CycleListItem>): ReactElement {
    if (item.type === 'day')
      return <DayHeader title={formatDay(item.day, today)} isSticky={target === 'StickyHeader'} />;
    const isLast = index === items.length - 1 || items[index + 1]?.type === 'day';
    return (
      <ListGroupItem isFirst={items[index - 1]?.type === 'day'} isLast={isLast}>
        {item.type === 'cycle' ? (
          <CycleRow cycle={item.cycle} />
        ) : (
          <GapRow missingCount={item.missingCount} />
        )}
      </ListGroupItem>
    );
  }

  const header = (
    <Column gap="md">
      <SummaryCard machineId={machineId} counts={counts} />
      {counts.cycleCount > 0 && (
        <SegmentedControl
          label="Cycles shown"
          options={[
            { value: false, label: 'All cycles' },
            { value: true, label: `Failed · ${formatNumber(counts.failedCount)}` },
          ]}
          value={isFailedOnly}
          onChange={onFilterChange}
        />
      )}
    </Column>
  );
  return (
    <PagedList
      query={query}
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      stickyHeaderIndices={items.flatMap(({ type }, index) => (type === 'day' ? index : []))}
      onRefresh={onRefresh}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={items.length === 0 && { marginBottom: SPACING.lg }}
      ListEmptyComponent={<EmptyList query={query} isFiltered={isFailedOnly && counts.cycleCount > 0} />}
    />
  );
}

function GapRow({ missingCount }: { missingCount: number }): ReactElement {
  return (
    <ListRow
      accessible
      icon={TriangleAlert}
      tone="warning"
      title={`${formatCount(missingCount, 'cycle')} missing`}
      titleColor="warning"
      subtitle="Run, but never reported"
    />
  );
}

function EmptyList({
  query,
  isFiltered,
}: {
  query: CycleListProps['query'];
  isFiltered: boolean;
}): ReactElement {
  if (query.isLoadingError) {
    return (
      <LoadError error={query.error} isRetrying={query.isFetching} onRetry={() => void query.refetch()} />
    );
  }
  if (query.isPending) {
    return (
      <View accessible role="progressbar" aria-label="Loading">
        <SkeletonRows rowCount={5} />
      </View>
    );
  }
  if (isFiltered) {
    return (
      <EmptyState
        icon={ShieldCheck}
        tone="success"
        title="No failed cycles"
        message="No recorded cycle failed in this period."
      />
    );
  }
  return (
    <EmptyState
      icon={ClipboardList}
      title="No cycles in this period"
      message="Each cycle is recorded here when it ends. Choose another period to see earlier ones."
    />
  );
}
