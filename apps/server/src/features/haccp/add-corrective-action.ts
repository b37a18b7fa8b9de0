import { ApplicationError } from '@dishwasher/domain/errors/application-error';
import type { CorrectiveActionEntry, CycleDetail } from '@dishwasher/domain/haccp/cycle-schemas';
import { emitMachineChange } from '../../database/signals';
import type { Dependencies } from '../../dependencies';
import { lockAccessibleMachine } from '../machines/machine-access';
import { refreshCycleDays } from './cycle-days';
import { getCycle } from './cycle-queries';

export async function addCorrectiveAction(
  { clock, database }: Dependencies<'clock' | 'database'>,
  authorId: string,
  { machineId, cycleId }: { machineId: string; cycleId: string },
  entry: CorrectiveActionEntry,
): Promise<CycleDetail> {
  return database.transaction().execute(async (transaction) => {
    const machine = await lockAccessibleMachine(transaction, authorId, machineId);
    const cycle = await getCycle(transaction, machine, cycleId);
    if (cycle.result !== 'fail')
      throw new ApplicationError(
        'cycleNotFailed',
        `cycle ${cycleId} has result ${cycle.result}; expected fail`,
      );

    await transaction
      .insertInto('correctiveActions')
      .values({ ...entry, cycleId, authorId, createdAt: clock.getTime() })
      .execute();
    await refreshCycleDays(transaction, machine, [new Date(cycle.startedAt)]);
    await emitMachineChange(transaction, machineId, ['machine', 'cycles']);
    return getCycle(transaction, machine, cycleId);
  });
}
