import type { Machine } from '@dishwasher/domain/machines/machine-schemas';
import { sql } from 'kysely';
import type { Dependencies } from '../../dependencies';
import { getDayAtSite, getUtcOffsetMinutes } from '../../time/site-time';
import { toMaintenanceSchedule, SCHEDULE_COLUMNS } from '../maintenance/maintenance-schedule';
import { STATE_COLUMNS, toMachineState } from './machine-states';

const NO_CYCLES = { cycleCount: 0, passedCount: 0, failedCount: 0, uncorrectedCount: 0 };

/** Returns the machines that `userId` can access, or only the one with `machineId`. */
export async function listMachines(
  { clock, database }: Dependencies<'clock' | 'database'>,
  userId: string,
  machineId?: string,
): Promise<Machine[]> {
  const now = clock.getTime();
  const utcDay = getDayAtSite(now, 'UTC');
  const rows = await database
    .selectFrom('machineAccess')
    .innerJoin('machines', 'machines.id', 'machineAccess.machineId')
    .innerJoin('machineStates', 'machineStates.machineId', 'machines.id')
    .leftJoin('models', 'models.model', 'machines.model')
    .select(['machines.id', 'machines.model', 'serial', 'nickname', 'ownerId', 'firmwareVersion', 'programs'])
    .select(['siteName', 'siteLat', 'siteLng', 'siteAddress', 'models.name as modelName', 'models.kind'])
    .select([...STATE_COLUMNS, ...SCHEDULE_COLUMNS])
    .select([
      sql<
        string[]
      >`array(select technician_id from invitations where machine_id = machines.id and state = 'accepted')`.as(
        'technicianIds',
      ),
      // A site's day is at most one day from the UTC day.
      sql<Machine['today'][]>`array(
        select json_build_object('day', day, 'cycleCount', cycle_count, 'passedCount', passed_count,
          'failedCount', failed_count, 'uncorrectedCount', uncorrected_count)
        from cycle_days where machine_id = machines.id and day between ${utcDay}::date - 1 and ${utcDay}::date + 1
      )`.as('recentDays'),
    ])
    .where('machineAccess.userId', '=', userId)
    .$if(machineId !== undefined, (query) => query.where('machines.id', '=', String(machineId)))
    .orderBy('siteName')
    .orderBy('nickname')
    .orderBy('serial')
    .$narrowType<{ ownerId: string; pairedAt: Date }>()
    .execute();

  return rows.map((row) => {
    const today = getDayAtSite(now, row.timeZone);
    return {
      ...row,
      ...toMachineState(row, now),
      modelName: row.modelName ?? row.model,
      kind: row.kind ?? 'undercounter',
      utcOffsetMinutes: getUtcOffsetMinutes(now, row.timeZone),
      today: row.recentDays.find(({ day }) => day === today) ?? { day: today, ...NO_CYCLES },
      maintenance: toMaintenanceSchedule(row, today),
    };
  });
}
