import type { User } from '@dishwasher/domain/accounts/account-schemas';
import { ApplicationError } from '@dishwasher/domain/errors/application-error';
import type { SiteSettings } from '@dishwasher/domain/machines/machine-schemas';
import type { PairingLabel, PairingRequest } from '@dishwasher/domain/pairing/pairing-schemas';
import type { Database, Transaction } from '../../database/connection';
import { emitUserChange } from '../../database/signals';
import type { Dependencies } from '../../dependencies';
import { lockActiveUser } from '../accounts/profile';
import { synchronizeAlarms } from '../alarms/synchronize-alarms';
import { rebuildCycleDays } from '../haccp/cycle-days';
import {
  getAccessibleMachine,
  isOwned,
  lockMachine,
  type MachineRow,
  type OwnedMachine,
} from '../machines/machine-access';
import { getMachineState } from '../machines/machine-states';
import { resetMaintenanceCounter } from '../maintenance/maintenance-counter';
import { isSecretValid } from '../provisioning/machine-secrets';
import { limitFailures } from '../rate-limits/rate-limits';

export async function pairMachine(
  dependencies: Dependencies<'clock' | 'config' | 'database' | 'jobQueue'>,
  user: User,
  { serial, code, ...settings }: PairingRequest,
  ipAddress: string,
): Promise<OwnedMachine> {
  const { database } = dependencies;
  const machineId = await limitFailures(
    dependencies,
    { action: 'pairing', account: user.email, ipAddress },
    () => verifyPairingLabel(database, { serial, code }),
  );

  return database.transaction().execute(async (transaction) => {
    await lockActiveUser(transaction, user.id);
    const machine = await lockMachine(transaction, machineId);
    if (!isOwned(machine)) return claimMachine(transaction, dependencies, machine, user.id, settings);
    if (machine.ownerId === user.id) return machine;
    throw new ApplicationError('alreadyClaimed', `serial ${serial} has another owner`);
  });
}

async function verifyPairingLabel(database: Database, { serial, code }: PairingLabel): Promise<string> {
  const machine = await database
    .selectFrom('machines')
    .select(['id', 'pairingCodeHash'])
    .where('serial', '=', serial)
    .executeTakeFirst();
  if (machine !== undefined && isSecretValid(code, machine.pairingCodeHash)) return machine.id;
  throw new ApplicationError('invalidPairingCode', `code does not match serial ${serial}`);
}

async function claimMachine(
  transaction: Transaction,
  dependencies: Dependencies<'clock' | 'jobQueue'>,
  { id: machineId, serial }: MachineRow,
  ownerId: string,
  settings: SiteSettings,
): Promise<OwnedMachine> {
  const now = dependencies.clock.getTime();
  await transaction
    .updateTable('machines')
    .set({ nickname: serial, ...settings, ownerId, pairedAt: now })
    .where('id', '=', machineId)
    .execute();
  await transaction.insertInto('ownerships').values({ machineId, ownerId, startedAt: now }).execute();
  const machine = await getAccessibleMachine(transaction, ownerId, machineId);

  // An owner who pairs the machine again sees the earlier records again.
  await rebuildCycleDays(transaction, machine);
  await resetMaintenanceCounter(transaction, machine);
  const { activeAlarms } = await getMachineState(transaction, machineId, now);
  await synchronizeAlarms(transaction, dependencies, machine, activeAlarms);
  await emitUserChange(transaction, ownerId, ['machines']);
  return machine;
}
