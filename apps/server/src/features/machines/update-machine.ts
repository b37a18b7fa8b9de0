import type { SiteSettings } from '@dishwasher/domain/machines/machine-schemas';
import { emitMachineChange } from '../../database/signals';
import type { Dependencies } from '../../dependencies';
import { rebuildCycleDays } from '../haccp/cycle-days';
import { resetMaintenanceCounter } from '../maintenance/maintenance-counter';
import { lockAccessibleMachine, type OwnedMachine } from './machine-access';

export async function updateMachine(
  { database }: Dependencies<'database'>,
  userId: string,
  machineId: string,
  settings: SiteSettings,
): Promise<OwnedMachine> {
  return database.transaction().execute(async (transaction) => {
    const previousMachine = await lockAccessibleMachine(transaction, userId, machineId);
    if (Object.keys(settings).length === 0) return previousMachine;
    await transaction.updateTable('machines').set(settings).where('id', '=', machineId).execute();

    const machine = { ...previousMachine, ...settings };
    if (machine.timeZone !== previousMachine.timeZone) {
      await rebuildCycleDays(transaction, machine);
      await resetMaintenanceCounter(transaction, machine);
      await emitMachineChange(transaction, machineId, [
        'alarms',
        'parameters',
        'cycles',
        'statistics',
        'thresholds',
        'team',
      ]);
    }
    await emitMachineChange(transaction, machineId, ['machine']);
    return machine;
  });
}
