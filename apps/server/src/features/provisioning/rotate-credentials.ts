import { ApplicationError } from '@dishwasher/domain/errors/application-error';
import { formatPairingCode } from '@dishwasher/domain/pairing/pairing-schemas';
import type { Database } from '../../database/connection';
import { emitSignals } from '../../database/signals';
import { generateMachineSecret, generatePairingCode, hashSecret } from './machine-secrets';

async function updateHash(
  database: Database,
  serial: string,
  column: 'pairingCodeHash' | 'secretHash',
  secret: string,
): Promise<string> {
  const machine = await database
    .updateTable('machines')
    .set(column, hashSecret(secret))
    .where('serial', '=', serial)
    .returning('id')
    .executeTakeFirst();
  if (machine === undefined) throw new ApplicationError('notFound', `serial ${serial} is not provisioned`);
  return machine.id;
}

/** Returns the new code. The current owner keeps the machine. */
export async function rotatePairingCode(database: Database, serial: string): Promise<string> {
  const code = generatePairingCode();
  await updateHash(database, serial, 'pairingCodeHash', code);
  return formatPairingCode(code);
}

/** Returns the new secret. A connection that used the old one is closed. */
export async function rotateMachineSecret(database: Database, serial: string): Promise<string> {
  const secret = generateMachineSecret();
  const machineId = await updateHash(database, serial, 'secretHash', secret);
  await emitSignals(database, [{ type: 'machineSecretRotated', machineId }]);
  return secret;
}
