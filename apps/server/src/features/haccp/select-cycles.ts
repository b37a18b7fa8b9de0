import type { DayRange } from '@dishwasher/domain/haccp/cycle-schemas';
import type { SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/connection';
import type { Tables } from '../../database/tables';
import { getTimeRange } from '../../time/site-time';
import type { OwnedMachine } from '../machines/machine-access';

type CycleQuery = SelectQueryBuilder<Tables, 'cycles', object>;

/** The machine's cycles that belong to its current owner. */
export function selectCycles(database: Database, machine: OwnedMachine): CycleQuery {
  return database
    .selectFrom('cycles')
    .where('ownerId', '=', machine.ownerId)
    .where('machineId', '=', machine.id);
}

/** A cycle belongs to the site's day of its start. */
export function selectCyclesInRange(database: Database, machine: OwnedMachine, range: DayRange): CycleQuery {
  const { start, end } = getTimeRange(range, machine.timeZone);
  return selectCycles(database, machine).where('startedAt', '>=', start).where('startedAt', '<', end);
}
