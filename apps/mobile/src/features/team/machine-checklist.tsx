import type { Machine } from '@dishwasher/domain/machines/machine-schemas';
import { useState, type ReactElement } from 'react';
import { formatCount } from '../../format/numbers';
import { matchesSearch } from '../../shared/matches-search';
import { ChoiceRow } from '../../ui/choice-row';
import { Field } from '../../ui/field';
import { ListGroup } from '../../ui/list-group';
import { SearchField } from '../../ui/search-field';
import { Text } from '../../ui/text';

/** The form is not virtualized, so further machines are reached by search. */
const MAX_ROW_COUNT = 20;

export type MachineOption = Pick<Machine, 'id' | 'nickname' | 'siteName'>;

interface MachineChecklistProps {
  machines: MachineOption[];
  selectedIds: string[];
  error: string | undefined;
  onChange: (selectedIds: string[]) => void;
}

export function MachineChecklist({
  machines,
  selectedIds,
  error,
  onChange,
}: MachineChecklistProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const matches = machines.filter(({ nickname, siteName }) =>
    matchesSearch(searchText, [nickname, siteName]),
  );
  const matchIds = matches.map(({ id }) => id);
  const hiddenCount = matches.length - MAX_ROW_COUNT;

  function areSelected(ids: string[]): boolean {
    return ids.every((id) => selectedIds.includes(id));
  }

  function toggleMachines(ids: string[]): void {
    const otherIds = selectedIds.filter((id) => !ids.includes(id));
    onChange(areSelected(ids) ? otherIds : [...otherIds, ...ids]);
  }

  return (
    <Field label={`Machines · ${selectedIds.length} selected`} error={error}>
      {machines.length > MAX_ROW_COUNT && (
        <SearchField label="Search by name or site" value={searchText} onChange={setSearchText} />
      )}
      <ListGroup>
        {matches.length > 2 && (
          <ChoiceRow
            role="checkbox"
            title={`All ${matches.length} machines`}
            isSelected={areSelected(matchIds)}
            onPress={() => toggleMachines(matchIds)}
          />
        )}
        {matches.slice(0, MAX_ROW_COUNT).map(({ id, nickname, siteName }) => (
          <ChoiceRow
            key={id}
            role="checkbox"
            title={nickname}
            subtitle={siteName}
            isSelected={areSelected([id])}
            onPress={() => toggleMachines([id])}
          />
        ))}
      </ListGroup>
      {(hiddenCount > 0 || matches.length === 0) && (
        <Text variant="secondary" color="textMuted">
          {hiddenCount > 0
            ? `Search to find ${formatCount(hiddenCount, 'more machine')}.`
            : 'No machine found. Try another name or site.'}
        </Text>
      )}
    </Field>
  );
}
