import type { Page, PageQuery } from '@dishwasher/domain/api/pagination';
import type { Cycle, CycleResult, DayRange } from '@dishwasher/domain/haccp/cycle-schemas';
import type { TemperatureUnit } from '@dishwasher/domain/units/temperature';
import type { Database } from '../../../database/connection';
import type { OwnedMachine } from '../../machines/machine-access';
import { listCycles } from '../cycle-queries';

export interface ExportRequest {
  machine: OwnedMachine;
  range: DayRange;
  unit: TemperatureUnit;
}

// A page is formatted in one turn of the event loop, so its size bounds the delay of other work.
const PAGE_SIZE = 250;

/** Each page is a query of its own, so no connection is held between pages. */
export async function* iteratePages<Item>(
  getPage: (pageQuery: PageQuery) => Promise<Page<Item>>,
): AsyncGenerator<Item[]> {
  let cursor: string | undefined;
  do {
    const { items, nextCursor } = await getPage({ cursor, limit: PAGE_SIZE });
    yield items;
    cursor = nextCursor ?? undefined;
  } while (cursor !== undefined);
}

/** Oldest first. */
export function iterateCyclePages(
  database: Database,
  { machine, range }: ExportRequest,
  result?: CycleResult,
): AsyncGenerator<Cycle[]> {
  return iteratePages((pageQuery) =>
    listCycles(database, machine, { ...range, ...pageQuery, result }, 'asc'),
  );
}
