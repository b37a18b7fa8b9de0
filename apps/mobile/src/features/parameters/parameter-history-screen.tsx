import { parameterEndpoints } from '@dishwasher/domain/parameters/parameter-endpoints';
import type { ParameterHistoryEntry } from '@dishwasher/domain/parameters/parameter-schemas';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { useApiListQuery } from '../../api/use-api-query';
import { formatAuthor } from '../../format/authors';
import { joinParts } from '../../format/numbers';
import { formatSiteTime } from '../../format/times';
import { PagedList } from '../../shared/paged-list';
import { QueryView } from '../../shared/query-view';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/flex';
import { ListGroup } from '../../ui/list-group';
import { ScrollContent } from '../../ui/scroll-content';
import { SectionHeader } from '../../ui/section-header';
import { SPACING } from '../../ui/tokens';
import { MachineScreen } from '../machines/machine-screen';
import { useMachineId } from '../machines/use-machine-id';
import { ChangeRow } from './change-row';

export function ParameterHistoryScreen(): ReactElement {
  const query = useApiListQuery('parameters', parameterEndpoints.listParameterHistory, {
    params: { machineId: useMachineId() },
    query: {},
  });
  return (
    <MachineScreen title="Change history">
      <QueryView query={query}>
        {(entries) =>
          entries.length === 0 ? (
            <ScrollContent onRefresh={query.refetch}>
              <EmptyState
                icon={History}
                title="No changes yet"
                message="Changes made from the app show here, with who made them and when."
              />
            </ScrollContent>
          ) : (
            <PagedList
              tabIndex={0}
              query={query}
              data={entries}
              renderItem={renderEntry}
              keyExtractor={({ id }) => id}
            />
          )
        }
      </QueryView>
    </MachineScreen>
  );
}

function renderEntry({ item: entry }: { item: ParameterHistoryEntry }): ReactElement {
  return (
    <Column gap="sm" style={{ paddingBottom: SPACING.md }}>
      <SectionHeader title={joinParts(formatSiteTime(entry.changedAt), formatAuthor(entry.authorName))} />
      <ListGroup>
        {entry.changes.map((change) => (
          <ChangeRow key={change.code} change={change} />
        ))}
      </ListGroup>
    </Column>
  );
}
