import { addDays } from '@dishwasher/domain/time/days';
import type { Transaction } from '../../database/connection';
import { getDayStart } from '../../time/site-time';
import { selectCycles } from '../haccp/select-cycles';
import type { OwnedMachine } from '../machines/machine-access';

/** Recounts a locked machine's cycles since its last ordinary maintenance, or since pairing. */
export async function resetMaintenanceCounter(
  transaction: Transaction,
  machine: OwnedMachine,
): Promise<void> {
  const lastLog = await transaction
    .selectFrom('maintenanceLogs')
    .select(['doneOn', 'createdAt'])
    .where((where) => where.and({ ownerId: machine.ownerId, machineId: machine.id, kind: 'ordinary' }))
    .orderBy('doneOn', 'desc')
    .orderBy('sequence', 'desc')
    .limit(1)
    .executeTakeFirst();
  const lastMaintenanceOn = lastLog?.doneOn ?? null;
  const countedFrom = lastLog === undefined ? machine.pairedAt : getCompletionTime(lastLog, machine.timeZone);

  await transaction
    .updateTable('machines')
    .set({
      lastMaintenanceOn,
      maintenanceCountedFrom: countedFrom,
      cyclesSinceMaintenance: selectCycles(transaction, machine)
        .select(({ fn }) => fn.countAll<number>().as('cycleCount'))

        .where('startedAt', '>=', countedFrom),
      isMaintenanceReminderSent:
        machine.isMaintenanceReminderSent && lastMaintenanceOn === machine.lastMaintenanceOn,
    })
    .where('id', '=', machine.id)
    .execute();
}

/** Work logged on its own day ended when it was logged. Work logged later ended with its day. */
function getCompletionTime(
  { doneOn, createdAt }: { doneOn: string; createdAt: Date },
  timeZone: string,
): Date {
  const dayEnd = getDayStart(addDays(doneOn, 1), timeZone);
  return createdAt < dayEnd ? createdAt : dayEnd;
}

export async function countCyclesTowardMaintenance(
  transaction: Transaction,
  machine: OwnedMachine,
  startTimes: Date[],
): Promise<void> {
  const countedFrom = machine.maintenanceCountedFrom ?? machine.pairedAt;
  const cycleCount = startTimes.filter((startedAt) => startedAt >= countedFrom).length;
  await transaction
    .updateTable('machines')
    .set((row) => ({ cyclesSinceMaintenance: row('cyclesSinceMaintenance', '+', cycleCount) }))
    .where('id', '=', machine.id)
    .execute();
}
