import type { Page, PageQuery } from '@dishwasher/domain/api/pagination';
import { type SelectQueryBuilder, sql } from 'kysely';

interface PageOrder {
  timeColumn: string;
  /** An integer column that orders rows with equal times. */
  sequenceColumn: string;
  /** Defaults to newest first. */
  direction?: 'asc' | 'desc';
}

/** Runs `query` for one page, by keyset. A cursor is `<epoch milliseconds>_<sequence>`. */
export async function fetchPage<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  { timeColumn, sequenceColumn, direction = 'desc' }: PageOrder,
  { cursor, limit }: PageQuery,
): Promise<Page<Row>> {
  const time = sql.ref(timeColumn);
  const sequence = sql.ref(sequenceColumn);
  let pageQuery = query;
  if (cursor !== undefined) {
    const [timeMs, sequenceValue] = cursor.split('_').map(Number) as [number, number];
    const operator = direction === 'desc' ? sql`<` : sql`>`;
    const cursorTime = new Date(timeMs).toISOString().replace(/^\+/, '');
    pageQuery = query.where(
      sql<boolean>`(${time}, ${sequence}) ${operator} (${cursorTime}, ${sequenceValue})`,
    );
  }

  const rows = (await pageQuery
    .select(sql`(extract(epoch from ${time}) * 1000)::bigint || '_' || ${sequence}`.as('cursor'))
    .orderBy(time, direction)
    .orderBy(sequence, direction)
    .limit(limit + 1)
    .execute()) as (Row & { cursor: string })[];
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? (items.at(-1)?.cursor ?? null) : null };
}

export function mapPage<Row, Item>({ items, nextCursor }: Page<Row>, mapRow: (row: Row) => Item): Page<Item> {
  return { items: items.map(mapRow), nextCursor };
}

/** For a list whose length is bounded by its nature, such as a machine's programs. */
export function createSinglePage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}
