import type { Role } from '@dishwasher/domain/accounts/account-schemas';
import { compareSeverities, describeAlarm } from '@dishwasher/domain/alarms/alarm-rules';
import type { Alarm } from '@dishwasher/domain/alarms/alarm-schemas';
import type { Page, PageQuery } from '@dishwasher/domain/api/pagination';
import { ApplicationError } from '@dishwasher/domain/errors/application-error';
import type { AlarmText } from '@dishwasher/domain/models/model-schemas';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/connection';
import { fetchPage } from '../../database/pagination';
import type { AlarmsTable } from '../../database/record-tables';
import type { Tables } from '../../database/tables';
import { formatSiteTime } from '../../time/site-time';
import { selectUserName } from '../accounts/user-names';
import type { OwnedMachine } from '../machines/machine-access';
import { listAlarmTexts } from '../models/model-queries';

type AlarmRow = Selectable<AlarmsTable> & { ackByName: string | null };

function selectAlarms(
  database: Database,
  machine: OwnedMachine,
): SelectQueryBuilder<Tables, 'alarms', AlarmRow> {
  return database
    .selectFrom('alarms')
    .selectAll()
    .select(selectUserName('alarms.ackBy').as('ackByName'))
    .where('ownerId', '=', machine.ownerId)
    .where('machineId', '=', machine.id);
}

function toAlarm(row: AlarmRow, timeZone: string, alarmTexts: AlarmText[], role: Role): Alarm {
  return {
    ...row,
    ...describeAlarm(row.code, alarmTexts, role),
    raisedAt: formatSiteTime(row.raisedAt, timeZone),
    clearedAt: row.clearedAt && formatSiteTime(row.clearedAt, timeZone),
    ackAt: row.ackAt && formatSiteTime(row.ackAt, timeZone),
  };
}

export async function listAlarms(
  database: Database,
  machine: OwnedMachine,
  role: Role,
  pageQuery: PageQuery,
): Promise<Page<Alarm>> {
  const alarms = selectAlarms(database, machine);
  const activeRows =
    pageQuery.cursor === undefined ? await alarms.where('clearedAt', 'is', null).execute() : [];
  activeRows.sort(
    (first, second) => compareSeverities(second.severity, first.severity) || second.sequence - first.sequence,
  );
  const history = await fetchPage(
    alarms.where('clearedAt', 'is not', null),
    { timeColumn: 'raisedAt', sequenceColumn: 'sequence' },
    pageQuery,
  );
  const alarmTexts = await listAlarmTexts(database, machine.model);

  // An alarm that cleared between the two queries is in both results.
  const rows = [
    ...activeRows.filter(({ id }) => !history.items.some((row) => row.id === id)),
    ...history.items,
  ];
  return {
    items: rows.map((row) => toAlarm(row, machine.timeZone, alarmTexts, role)),
    nextCursor: history.nextCursor,
  };
}

export async function getAlarm(
  database: Database,
  machine: OwnedMachine,
  role: Role,
  alarmId: string,
): Promise<Alarm> {
  const row = await selectAlarms(database, machine).where('id', '=', alarmId).executeTakeFirst();
  if (row === undefined)
    throw new ApplicationError('notFound', `machine ${machine.id} has no alarmId ${alarmId}`);
  return toAlarm(row, machine.timeZone, await listAlarmTexts(database, machine.model), role);
}
