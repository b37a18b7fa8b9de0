import type { User } from '@dishwasher/domain/accounts/account-schemas';
import type { Alarm } from '@dishwasher/domain/alarms/alarm-schemas';
import { emitMachineChange } from '../../database/signals';
import type { Dependencies } from '../../dependencies';
import { lockAccessibleMachine } from '../machines/machine-access';
import { getAlarm } from './alarm-queries';

/** The first acknowledgement stays; a repeat changes nothing. */
export async function acknowledgeAlarm(
  { clock, database }: Dependencies<'clock' | 'database'>,
  user: User,
  machineId: string,
  alarmId: string,
): Promise<Alarm> {
  return database.transaction().execute(async (transaction) => {
    const machine = await lockAccessibleMachine(transaction, user.id, machineId);
    const alarm = await getAlarm(transaction, machine, user.role, alarmId);
    if (alarm.ackAt !== null) return alarm;
    await transaction
      .updateTable('alarms')
      .set({ ackBy: user.id, ackAt: clock.getTime() })
      .where('id', '=', alarmId)
      .execute();
    await emitMachineChange(transaction, machineId, ['alarms']);
    return getAlarm(transaction, machine, user.role, alarmId);
  });
}
