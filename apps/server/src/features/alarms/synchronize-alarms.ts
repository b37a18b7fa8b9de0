import { compareSeverities, describeAlarm } from '@dishwasher/domain/alarms/alarm-rules';
import type { MachineState } from '@dishwasher/domain/machines/machine-schemas';
import type { Transaction } from '../../database/connection';
import { emitMachineChange } from '../../database/signals';
import type { Dependencies } from '../../dependencies';
import { listMemberIds, type OwnedMachine } from '../machines/machine-access';
import { listAlarmTexts } from '../models/model-queries';
import { createNotification } from '../notifications/create-notification';

const PUSH_INTERVAL_MS = 10 * 60_000;

type ReportedAlarm = MachineState['activeAlarms'][number];
type AlarmDependencies = Dependencies<'clock' | 'jobQueue'>;

/** Makes the active alarm rows of a locked machine match `snapshot`. */
export async function synchronizeAlarms(
  transaction: Transaction,
  dependencies: AlarmDependencies,
  machine: OwnedMachine,
  snapshot: ReportedAlarm[],
): Promise<void> {
  const now = dependencies.clock.getTime();
  const activeAlarms = await transaction
    .selectFrom('alarms')
    .select(['id', 'code', 'severity'])
    .where('machineId', '=', machine.id)
    .where('clearedAt', 'is', null)
    .execute();

  for (const { id, code } of activeAlarms) {
    if (snapshot.some((alarm) => alarm.code === code)) continue;
    await transaction.updateTable('alarms').set({ clearedAt: now }).where('id', '=', id).execute();
  }

  for (const alarm of snapshot) {
    const { code, severity } = alarm;
    const activeAlarm = activeAlarms.find((candidate) => candidate.code === code);
    if (activeAlarm === undefined) {
      const { id } = await transaction
        .insertInto('alarms')
        .values({ machineId: machine.id, ownerId: machine.ownerId, code, severity, raisedAt: now })
        .returning('id')
        .executeTakeFirstOrThrow();
      await notifyOfAlarm(transaction, dependencies, machine, id, alarm);
    } else if (compareSeverities(severity, activeAlarm.severity) > 0) {
      await transaction
        .updateTable('alarms')
        .set({ severity, ackBy: null, ackAt: null })
        .where('id', '=', activeAlarm.id)
        .execute();
      await notifyOfAlarm(transaction, dependencies, machine, activeAlarm.id, alarm);
    } else if (severity !== activeAlarm.severity) {
      await transaction.updateTable('alarms').set({ severity }).where('id', '=', activeAlarm.id).execute();
    }
  }
  await emitMachineChange(transaction, machine.id, ['alarms']);
}

async function notifyOfAlarm(
  transaction: Transaction,
  dependencies: AlarmDependencies,
  machine: OwnedMachine,
  alarmId: string,
  alarm: ReportedAlarm,
): Promise<void> {
  const { description } = describeAlarm(
    alarm.code,
    await listAlarmTexts(transaction, machine.model),
    'manager',
  );
  const shouldPush =
    alarm.severity !== 'info' &&
    (await claimAlarmPush(transaction, machine.id, alarm, dependencies.clock.getTime()));
  await createNotification(
    transaction,
    dependencies,
    await listMemberIds(transaction, machine.id),
    {
      template: 'alarm',
      kind: `${alarm.severity}Alarm`,
      title: description,
      body: alarm.severity === 'critical' ? 'Programs can’t start until this is cleared.' : null,
      machineId: machine.id,
      alarmId,
    },
    { shouldPush },
  );
}

/** Returns false if this machine, code and severity was pushed within PUSH_INTERVAL_MS. */
async function claimAlarmPush(
  transaction: Transaction,
  machineId: string,
  { code, severity }: ReportedAlarm,
  now: Date,
): Promise<boolean> {
  const row = await transaction
    .insertInto('alarmPushes')
    .values({ machineId, code, severity, pushedAt: now })
    .onConflict((conflict) =>
      conflict
        .columns(['machineId', 'code', 'severity'])
        .doUpdateSet({ pushedAt: now })
        .where('alarmPushes.pushedAt', '<=', new Date(now.getTime() - PUSH_INTERVAL_MS)),
    )
    .returning('code')
    .executeTakeFirst();
  return row !== undefined;
}
