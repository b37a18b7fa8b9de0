import type { Parameter } from '@dishwasher/domain/parameters/parameter-schemas';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { useUser } from '../../api/user-context';
import { matchesSearch } from '../../shared/matches-search';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/flex';
import { ListContent } from '../../ui/list-content';
import { ListGroupItem } from '../../ui/list-group';
import { Notice } from '../../ui/notice';
import { SearchField } from '../../ui/search-field';
import { SectionHeader } from '../../ui/section-header';
import type { RefreshHandler } from '../../ui/use-scroll-props';
import { ParameterRow } from './parameter-row';
import type { ParameterDraft } from './use-parameter-drafts';

interface ParameterListProps {
  parameters: Parameter[];
  drafts: ParameterDraft[];
  onEdit: (parameter: Parameter) => void;
  onRefresh: RefreshHandler;
}

/** Makes each group contiguous, and keeps the machine's order of groups and within a group. */
function sortByGroup(parameters: Parameter[]): Parameter[] {
  const groups = [...new Set(parameters.map(({ group }) => group))];
  return groups.flatMap((group) => parameters.filter((parameter) => parameter.group === group));
}

export function ParameterList({ parameters, drafts, onEdit, onRefresh }: ParameterListProps): ReactElement {
  const isReadOnly = useUser().role !== 'service';
  const [searchText, setSearchText] = useState('');
  const rows = sortByGroup(parameters).filter(({ label, code, group }) =>
    matchesSearch(searchText, [label, code, group]),
  );

  function renderParameter({ item: parameter, index }: { item: Parameter; index: number }): ReactElement {
    const isFirst = rows[index - 1]?.group !== parameter.group;
    return (
      <>
        {isFirst && <SectionHeader title={parameter.group || 'Other'} isListItem />}
        <ListGroupItem isFirst={isFirst} isLast={rows[index + 1]?.group !== parameter.group}>
          <ParameterRow
            parameter={parameter}
            draft={drafts.find(({ code }) => code === parameter.code)}
            onEdit={() => onEdit(parameter)}
          />
        </ListGroupItem>
      </>
    );
  }

  return (
    <ListContent
      data={rows}
      renderItem={renderParameter}
      keyExtractor={({ code }) => code}
      onRefresh={onRefresh}
      ListHeaderComponent={
        <Column gap="md">
          <SearchField label="Search by name or code" value={searchText} onChange={setSearchText} />
          {isReadOnly && <Notice tone="neutral" message="Only a technician can change these." />}
        </Column>
      }
      ListEmptyComponent={
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title="No setting found"
          message="Try another name or code."
        />
      }
    />
  );
}
