import { getAttentionReasons } from '@dishwasher/domain/machines/machine-rules';
import type { Machine } from '@dishwasher/domain/machines/machine-schemas';
import { matchesSearch } from '../../shared/matches-search';

/** What the list needs of a machine. It has no reading, so telemetry does not re-render the list. */
export interface MachineOverview extends Pick<Machine, 'id' | 'today'> {
  searchFields: string[];
  needsAttention: boolean;
}

export type MachineListRow = { type: 'header'; key: string } | { type: 'machine'; key: string };

export function selectOverviews(machines: Machine[]): MachineOverview[] {
  return machines.map((machine) => ({
    id: machine.id,
    today: machine.today,
    searchFields: [machine.nickname, machine.siteName, machine.serial, machine.modelName],
    needsAttention: getAttentionReasons(machine).length > 0,
  }));
}

/** The key of a header is its title, and the key of a machine is its id. */
export function buildListRows(overviews: MachineOverview[], searchText: string): MachineListRow[] {
  const matches = overviews.filter(({ searchFields }) => matchesSearch(searchText, searchFields));
  const urgent = matches.filter(({ needsAttention }) => needsAttention);
  const others = matches.filter(({ needsAttention }) => !needsAttention);
  return [
    ...buildSection('Needs attention', urgent),
    ...buildSection(urgent.length > 0 ? 'All other machines' : 'All machines', others),
  ];
}

function buildSection(title: string, overviews: MachineOverview[]): MachineListRow[] {
  if (overviews.length === 0) return [];
  return [
    { type: 'header', key: title },
    ...overviews.map(({ id }) => ({ type: 'machine' as const, key: id })),
  ];
}
