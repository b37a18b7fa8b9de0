import type { Database } from '@dishwasher/server/database/connection';
import { sql } from 'kysely';
import { DEMO_MACHINES } from './demo-machines';

/**
 * The server dates a notification or corrective action at its creation. This moves those of the demo history
 * to the time of their cycle, and marks the notification of a corrected failure as read.
 */
export async function backdateFailureRecords(database: Database): Promise<void> {
  const serials = DEMO_MACHINES.map(({ serial }) => serial);
  await sql`
    with failures as (
      select cycles.id, ended_at from cycles join machines on machines.id = machine_id
      where result = 'fail' and serial = any(${serials})
    ), corrections as (
      update corrective_actions set created_at = ended_at + interval '4 minutes'
      from failures where cycle_id = failures.id
      returning cycle_id, created_at
    )
    update notifications set created_at = failures.ended_at, read_at = corrections.created_at
    from failures left join corrections on corrections.cycle_id = failures.id
    where notifications.cycle_id = failures.id
  `.execute(database);
}
