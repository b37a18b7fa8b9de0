import { type RawBuilder, sql } from 'kysely';
import type { Transaction } from '../../database/connection';

/** Cycles of the same ownership period as the row `cycle`, so that a change of owner is not a gap. */
const SAME_PERIOD = sql`
  other.owner_id = cycle.owner_id and other.machine_id = cycle.machine_id and other.ownership_id = cycle.ownership_id
`;

const WITHIN_A_DAY = sql`other.started_at between cycle.started_at - interval '1 day' and cycle.started_at + interval '1 day'`;

/** After a counter reset, a stored number can belong to the earlier run, so it fills no gap. */
const HAS_REPEATED_NUMBER = sql`exists (
  select from cycles as other where ${SAME_PERIOD} and ${WITHIN_A_DAY} group by other.cycle_number having count(*) > 1
)`;

function selectPreviousNumber(filter: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`(
    select other.cycle_number from cycles as other
    where ${SAME_PERIOD} and ${filter}
      and (other.started_at, other.cycle_number) < (cycle.started_at, cycle.cycle_number)
    order by other.started_at desc, other.cycle_number desc limit 1
  )`;
}

/**
 * Recomputes `missing_count_before` of the inserted cycles and of the cycles that they affect. Returns the
 * start times of the rows that changed.
 *
 * The count is the difference to the previous cycle's number; a lower number is a counter reset, not a gap.
 * An uncertain time, or a clock that was set back, puts a cycle out of order. It still fills the gap that
 * contains its number, and an uncertain one does not hide the last cycle with a certain time.
 */
export async function refreshCycleGaps(transaction: Transaction, insertedIds: string[]): Promise<Date[]> {
  const { rows } = await sql<{ startedAt: Date }>`
    with inserted as (select * from cycles where id = any(${insertedIds}) and owner_id is not null),
    affected as (
      select id from inserted
      union
      select successor.id from inserted as cycle cross join lateral (
        select other.id from cycles as other
        where ${SAME_PERIOD} and (other.started_at, other.cycle_number) > (cycle.started_at, cycle.cycle_number)
        order by other.started_at, other.cycle_number limit 1
      ) as successor
      union
      select other.id from inserted as cycle
      join cycles as other on ${SAME_PERIOD} and other.missing_count_before > 0
      where cycle.is_time_uncertain
    ),
    neighbors as materialized (
      select cycle.*, ${selectPreviousNumber(sql`true`)} as previous_number
      from cycles as cycle where cycle.id = any(array(select id from affected))
    ),
    counts as materialized (
      select cycle.id, case when cycle.cycle_number > cycle.previous_number + 1 then (
        select cycle.cycle_number - lower_number - 1 - (
          select count(distinct other.cycle_number) from cycles as other
          where ${SAME_PERIOD} and (other.is_time_uncertain or (${WITHIN_A_DAY} and not ${HAS_REPEATED_NUMBER}))
            and other.cycle_number > lower_number and other.cycle_number < cycle.cycle_number
        )
        from (
          select max(number) as lower_number
          from (values (cycle.previous_number), (${selectPreviousNumber(sql`not other.is_time_uncertain`)})) as candidates (number)
          where number < cycle.cycle_number
        ) as bound
      ) else 0 end as missing_count
      from neighbors as cycle
    )
    update cycles set missing_count_before = counts.missing_count
    from counts
    where cycles.id = counts.id and cycles.missing_count_before <> counts.missing_count
    returning cycles.started_at
  `.execute(transaction);
  return rows.map(({ startedAt }) => startedAt);
}
