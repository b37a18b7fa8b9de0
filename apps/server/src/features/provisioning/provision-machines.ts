import { ApplicationError } from '@dishwasher/domain/errors/application-error';
import { formatPairingCode } from '@dishwasher/domain/pairing/pairing-schemas';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { generateMachineSecret, generatePairingCode, hashSecret } from './machine-secrets';

export interface ProvisionedMachine {
  serial: string;
  pairingCode: string;
  machineSecret: string;
}

const UNIQUE_VIOLATION = '23505';

/** One statement stores all machines or none. `serial` and `model` must already be normalized by their schemas. */
export async function provisionMachines(
  database: Database,
  machines: { serial: string; model: string }[],
): Promise<ProvisionedMachine[]> {
  const rows = machines.map((machine) => ({
    ...machine,
    code: generatePairingCode(),
    secret: generateMachineSecret(),
  }));
  await sql`
    with inserted as (
      insert into machines (serial, model, pairing_code_hash, secret_hash)
      select * from unnest(
        ${rows.map(({ serial }) => serial)}::text[],
        ${rows.map(({ model }) => model)}::text[],
        ${rows.map(({ code }) => hashSecret(code))}::text[],
        ${rows.map(({ secret }) => hashSecret(secret))}::text[]
      )
      returning id
    )
    insert into machine_states (machine_id) select id from inserted
  `
    .execute(database)
    .catch((error: { code?: string; detail?: string }) => {
      if (error.code !== UNIQUE_VIOLATION) throw error as Error;
      throw new ApplicationError('invalidRequest', `serial is already provisioned: ${error.detail}`);
    });
  return rows.map(({ serial, code, secret }) => ({
    serial,
    pairingCode: formatPairingCode(code),
    machineSecret: secret,
  }));
}
