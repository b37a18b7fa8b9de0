import type { Page, PageQuery } from '@dishwasher/domain/api/pagination';
import type { ParameterChange, ParameterHistoryEntry } from '@dishwasher/domain/parameters/parameter-schemas';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { fetchPage, mapPage } from '../../database/pagination';
import { formatSiteTime } from '../../time/site-time';
import { selectUserName } from '../accounts/user-names';
import type { OwnedMachine } from '../machines/machine-access';

/** The history is the accepted `setParameters` commands, including those accepted late. */
export async function listParameterHistory(
  database: Database,
  machine: OwnedMachine,
  pageQuery: PageQuery,
): Promise<Page<ParameterHistoryEntry>> {
  const query = database
    .selectFrom('commands')
    .select(['id', 'updatedAt', selectUserName('commands.userId').as('authorName')])
    .select(sql<ParameterChange[]>`action -> 'payload' -> 'changes'`.as('changes'))
    .where('ownerId', '=', machine.ownerId)
    .where('machineId', '=', machine.id)
    .where(sql`action ->> 'type'`, '=', 'setParameters')
    .where((where) => where.or({ state: 'accepted', lateResult: 'accepted' }));
  const page = await fetchPage(query, { timeColumn: 'createdAt', sequenceColumn: 'sequence' }, pageQuery);

  return mapPage(page, ({ id, authorName, updatedAt, changes }) => ({
    id,
    authorName,
    changedAt: formatSiteTime(updatedAt, machine.timeZone),
    changes: changes.map(({ code, value, expectedValue }) => {
      const parameter = machine.parameters.find((candidate) => candidate.code === code);
      return {
        code,
        label: parameter?.label ?? code,
        unit: parameter?.unit ?? '',
        fromValue: expectedValue,
        toValue: value,
      };
    }),
  }));
}
