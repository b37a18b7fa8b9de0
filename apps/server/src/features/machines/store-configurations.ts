import type { ConfigurationMessage } from '@dishwasher/domain/protocol/message-schemas';
import { sql } from 'kysely';
import type { Transaction } from '../../database/connection';
import { emitSignals } from '../../database/signals';

/** Machines resend their configuration on every connection, so an unchanged one writes and signals nothing. */
export async function storeConfigurations(
  transaction: Transaction,
  _dependencies: unknown,
  reports: { machineId: string; message: ConfigurationMessage }[],
): Promise<void> {
  const machineIds = reports.map(({ machineId }) => machineId);
  const configurations = reports.map(({ machineId, message }) => ({ id: machineId, ...message }));
  const { rows } = await sql<{ id: string }>`
    update machines
    set firmware_version = report."firmwareVersion", programs = report.programs, parameters = report.parameters
    from jsonb_to_recordset(${JSON.stringify(configurations)})
      as report (id uuid, "firmwareVersion" text, programs jsonb, parameters jsonb)
    where machines.id = report.id and machines.id = any(${machineIds})
      and (machines.firmware_version, machines.programs, machines.parameters)
        is distinct from (report."firmwareVersion", report.programs, report.parameters)
    returning machines.id
  `.execute(transaction);
  await emitSignals(
    transaction,
    rows.map(({ id }) => ({
      type: 'machineChanged',
      machineId: id,
      resources: ['machine', 'parameters', 'documents'],
    })),
  );
}
