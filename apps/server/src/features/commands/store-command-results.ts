import type { CommandResultMessage } from '@dishwasher/domain/protocol/message-schemas';
import type { Transaction } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { lockMachines, type MachineRow } from '../machines/machine-access';
import { announceCommandOutcome } from './command-notifications';
import { expireOverdueCommand } from './expire-commands';

type ResultDependencies = Dependencies<'clock' | 'jobQueue'>;

export async function storeCommandResults(
  transaction: Transaction,
  dependencies: ResultDependencies,
  reports: { machineId: string; message: CommandResultMessage }[],
): Promise<void> {
  for (const machine of await lockMachines(
    transaction,
    reports.map(({ machineId }) => machineId),
  )) {
    await expireOverdueCommand(transaction, dependencies, machine);
    for (const { message } of reports.filter(({ machineId }) => machineId === machine.id)) {
      await storeCommandResult(transaction, dependencies, machine, message);
    }
  }
}

/** Ignores a repeated result, and one whose `commandId` is not a command of this machine. */
async function storeCommandResult(
  transaction: Transaction,
  dependencies: ResultDependencies,
  machine: MachineRow,
  { commandId, state, reason }: CommandResultMessage,
): Promise<void> {
  const command = await transaction
    .selectFrom('commands')
    .selectAll()
    .where('id', '=', commandId)
    .where('machineId', '=', machine.id)
    .executeTakeFirst();
  if (command === undefined || command.lateResult !== null) return;
  if (command.state === 'accepted' || command.state === 'rejected') return;

  const changes = {
    ...(command.state === 'expired' ? { lateResult: state } : { state }),
    reason: state === 'rejected' && reason ? reason : null,
    updatedAt: dependencies.clock.getTime(),
  };
  await transaction.updateTable('commands').set(changes).where('id', '=', commandId).execute();
  await announceCommandOutcome(transaction, dependencies, machine, { ...command, ...changes });
}
