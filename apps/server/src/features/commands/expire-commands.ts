import { OPEN_COMMAND_STATES } from '@dishwasher/domain/commands/command-rules';
import type { Transaction } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { lockMachine, type MachineRow } from '../machines/machine-access';
import { announceCommandOutcome } from './command-notifications';
import { getExpiryCutoff } from './command-queries';

type ExpiryDependencies = Dependencies<'clock' | 'jobQueue'>;

export async function expireCommands(
  dependencies: Dependencies<'clock' | 'database' | 'jobQueue'>,
): Promise<void> {
  const { clock, database } = dependencies;
  const overdueCommands = await database
    .selectFrom('commands')
    .select('machineId')
    .where('state', 'in', OPEN_COMMAND_STATES)
    .where('createdAt', '<=', getExpiryCutoff(clock.getTime()))
    .execute();
  for (const { machineId } of overdueCommands) {
    await database.transaction().execute(async (transaction) => {
      await expireOverdueCommand(transaction, dependencies, await lockMachine(transaction, machineId));
    });
  }
}

/** Expires the open command of a locked machine if its timeout has elapsed. */
export async function expireOverdueCommand(
  transaction: Transaction,
  dependencies: ExpiryDependencies,
  machine: MachineRow,
): Promise<void> {
  await expireOpenCommand(transaction, dependencies, machine, {
    createdUntil: getExpiryCutoff(dependencies.clock.getTime()),
    reason: null,
  });
}

/** Expires the open command of a locked machine regardless of its age, so that a stop can be created. */
export async function supersedeOpenCommand(
  transaction: Transaction,
  dependencies: ExpiryDependencies,
  machine: MachineRow,
): Promise<void> {
  await expireOpenCommand(transaction, dependencies, machine, {
    createdUntil: null,
    reason: 'supersededByStop',
  });
}

async function expireOpenCommand(
  transaction: Transaction,
  dependencies: ExpiryDependencies,
  machine: MachineRow,
  { createdUntil, reason }: { createdUntil: Date | null; reason: string | null },
): Promise<void> {
  let update = transaction
    .updateTable('commands')
    .set({ state: 'expired', reason, updatedAt: dependencies.clock.getTime() })
    .where('machineId', '=', machine.id)
    .where('state', 'in', OPEN_COMMAND_STATES);
  if (createdUntil !== null) update = update.where('createdAt', '<=', createdUntil);
  const command = await update.returningAll().executeTakeFirst();
  if (command !== undefined) await announceCommandOutcome(transaction, dependencies, machine, command);
}
