import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useConnectionStatus } from '../../api/runtime-context';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/flex';
import { ListContent } from '../../ui/list-content';
import { SearchField } from '../../ui/search-field';
import { SectionHeader } from '../../ui/section-header';
import { SPACING } from '../../ui/tokens';
import type { RefreshHandler } from '../../ui/use-scroll-props';
import { ReceivedInvitations } from '../team/received-invitations';
import { MachineCard } from './machine-card';
import { buildListRows, type MachineListRow, type MachineOverview } from './machine-overview';
import { TodayCard } from './today-card';

const MIN_SEARCHABLE_COUNT = 8;

interface MachineListProps {
  overviews: MachineOverview[];
  onRefresh: RefreshHandler;
}

export function MachineList({ overviews, onRefresh }: MachineListProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const isOnline = useConnectionStatus() === 'online';
  const isSearchable = overviews.length >= MIN_SEARCHABLE_COUNT;
  return (
    <ListContent
      data={buildListRows(overviews, isSearchable ? searchText : '')}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      onRefresh={onRefresh}
      ListHeaderComponent={
        <>
          <ReceivedInvitations />
          <Column gap="md" style={(isOnline || isSearchable) && styles.listHeader}>
            {/* Cached counts may belong to an earlier day. */}
            {isOnline && <TodayCard overviews={overviews} />}
            {isSearchable && (
              <SearchField label="Search by name or site" value={searchText} onChange={setSearchText} />
            )}
          </Column>
        </>
      }
      ListEmptyComponent={
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title="No machine found"
          message="Try another name, site or serial number."
        />
      }
    />
  );
}

function renderRow({ item }: { item: MachineListRow }): ReactElement {
  if (item.type === 'machine') return <MachineCard machineId={item.key} />;
  return (
    <View style={styles.sectionHeader}>
      <SectionHeader title={item.key} />
    </View>
  );
}

const styles = StyleSheet.create({
  listHeader: { paddingBottom: SPACING.md },
  sectionHeader: { paddingBottom: SPACING.sm },
});
