import { OPEN_COMMAND_STATES } from '@dishwasher/domain/commands/command-rules';
import type { Transaction } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { listMemberIds } from '../machines/machine-access';
import { announceAccessLoss, announceInvitationChange } from '../team/team-signals';

const UNCLAIMED_COLUMNS = {
  ownerId: null,
  pairedAt: null,
  nickname: '',
  siteName: '',
  siteLat: null,
  siteLng: null,
  siteAddress: null,
  timeZone: 'UTC',
  lastMaintenanceOn: null,
  maintenanceCountedFrom: null,
  cyclesSinceMaintenance: 0,
  isMaintenanceReminderSent: false,
};

/** Returns a locked machine to the unclaimed state. The owner's records stay, visible to nobody. */
export async function releaseMachine(
  transaction: Transaction,
  { clock }: Dependencies<'clock'>,
  machineId: string,
): Promise<void> {
  const now = clock.getTime();
  await announceAccessLoss(transaction, machineId, await listMemberIds(transaction, machineId));
  const invitations = await transaction
    .deleteFrom('invitations')
    .where('machineId', '=', machineId)
    .returning('email')
    .execute();
  await announceInvitationChange(
    transaction,
    invitations.map(({ email }) => email),
  );

  await transaction
    .updateTable('commands')
    .set({ state: 'expired', updatedAt: now })
    .where('machineId', '=', machineId)
    .where('state', 'in', OPEN_COMMAND_STATES)
    .execute();
  await transaction
    .updateTable('alarms')
    .set({ clearedAt: now })
    .where('machineId', '=', machineId)
    .where('clearedAt', 'is', null)
    .execute();
  await transaction
    .updateTable('ownerships')
    .set({ endedAt: now })
    .where('machineId', '=', machineId)
    .where('endedAt', 'is', null)
    .execute();
  for (const table of ['alarmPushes', 'chemicalLevels'] as const) {
    await transaction.deleteFrom(table).where('machineId', '=', machineId).execute();
  }
  await transaction.updateTable('machines').set(UNCLAIMED_COLUMNS).where('id', '=', machineId).execute();
}
