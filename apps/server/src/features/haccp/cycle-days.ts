import { listDays } from '@dishwasher/domain/time/days';
import { sql } from 'kysely';
import type { Transaction } from '../../database/connection';
import { getDayAtSite, getTimeRange } from '../../time/site-time';
import type { OwnedMachine } from '../machines/machine-access';
import { selectCycles } from './select-cycles';

/** Recomputes the `cycle_days` rows of a locked machine for the days that contain `times`. */
export async function refreshCycleDays(
  transaction: Transaction,
  machine: OwnedMachine,
  times: Date[],
): Promise<void> {
  await aggregateDays(transaction, machine, [
    ...new Set(times.map((time) => getDayAtSite(time, machine.timeZone))),
  ]);
}

export async function deleteCycleDays(transaction: Transaction, machineId: string): Promise<void> {
  await transaction.deleteFrom('cycleDays').where('machineId', '=', machineId).execute();
}

/** Recomputes all `cycle_days` rows of a locked machine, unless they are for its owner and time zone. */
export async function rebuildCycleDays(transaction: Transaction, machine: OwnedMachine): Promise<void> {
  const storedDay = await transaction
    .selectFrom('cycleDays')
    .select(['ownerId', 'timeZone'])
    .where('machineId', '=', machine.id)
    .limit(1)
    .executeTakeFirst();
  if (storedDay?.ownerId === machine.ownerId && storedDay.timeZone === machine.timeZone) return;

  await deleteCycleDays(transaction, machine.id);
  const { firstTime, lastTime } = await selectCycles(transaction, machine)
    .select(({ fn }) => [
      fn.min<Date | null>('startedAt').as('firstTime'),
      fn.max<Date | null>('startedAt').as('lastTime'),
    ])
    .executeTakeFirstOrThrow();
  if (firstTime === null || lastTime === null) return;
  await aggregateDays(
    transaction,
    machine,
    listDays(getDayAtSite(firstTime, machine.timeZone), getDayAtSite(lastTime, machine.timeZone)),
  );
}

/** The day bounds come from Node, so PostgreSQL needs no time zone data and cannot disagree with the API. */
async function aggregateDays(transaction: Transaction, machine: OwnedMachine, days: string[]): Promise<void> {
  if (days.length === 0) return;
  const ranges = days.map((day) => getTimeRange({ from: day, to: day }, machine.timeZone));
  const cyclesOfDay = sql`
    cycles where owner_id = ${machine.ownerId} and machine_id = ${machine.id}
      and started_at >= bounds.start_time and started_at < bounds.end_time
  `;
  await transaction
    .deleteFrom('cycleDays')
    .where('machineId', '=', machine.id)
    .where('day', 'in', days)
    .execute();
  await sql`
    insert into cycle_days (
      machine_id, owner_id, time_zone, day, program_counts,
      cycle_count, passed_count, failed_count, incomplete_count, exempt_count,
      uncorrected_count, missing_count, min_wash_temp_c, min_rinse_temp_c,
      load_count, load_sum_pct, water_count, water_sum_l, energy_count, energy_sum_kwh
    )
    select ${machine.id}, ${machine.ownerId}, ${machine.timeZone}, bounds.day,
      (
        select jsonb_object_agg(program_name, cycle_count)
        from (select program_name, count(*) as cycle_count from ${cyclesOfDay} group by program_name) as programs
      ),
      totals.*
    from unnest(
      ${days}::date[], ${ranges.map(({ start }) => start)}::timestamptz[], ${ranges.map(({ end }) => end)}::timestamptz[]
    ) as bounds (day, start_time, end_time)
    cross join lateral (
      select
        count(*),
        count(*) filter (where result = 'pass'),
        count(*) filter (where result = 'fail'),
        count(*) filter (where result = 'incomplete'),
        count(*) filter (where result = 'exempt'),
        count(*) filter (
          where result = 'fail' and not exists (select from corrective_actions where cycle_id = cycles.id)
        ),
        sum(missing_count_before),
        min(min_wash_temp_c) filter (where result in ('pass', 'fail')),
        min(min_rinse_temp_c) filter (where result in ('pass', 'fail')),
        count(load_fill_pct), coalesce(sum(load_fill_pct), 0),
        count(water_l), coalesce(sum(water_l), 0),
        count(energy_kwh), coalesce(sum(energy_kwh), 0)
      from ${cyclesOfDay}
      having count(*) > 0
    ) as totals
  `.execute(transaction);
}
