import type { User } from '@dishwasher/domain/accounts/account-schemas';
import { COMMAND_ROLES, getStartBlockReason } from '@dishwasher/domain/commands/command-rules';
import type { Command, CommandAction, CommandRequest } from '@dishwasher/domain/commands/command-schemas';
import { ApplicationError } from '@dishwasher/domain/errors/application-error';
import { assertValidParameterBatch } from '@dishwasher/domain/parameters/parameter-rules';
import { sql } from 'kysely';
import type { Transaction } from '../../database/connection';
import { emitSignals } from '../../database/signals';
import type { Dependencies } from '../../dependencies';
import { lockActiveUser } from '../accounts/profile';
import { assertRole } from '../accounts/sessions';
import { getCurrentThresholds } from '../haccp/threshold-queries';
import { lockAccessibleMachine, type OwnedMachine } from '../machines/machine-access';
import { getMachineState } from '../machines/machine-states';
import { findOpenCommand, toCommand } from './command-queries';
import { expireOverdueCommand, supersedeOpenCommand } from './expire-commands';

export async function createCommand(
  dependencies: Dependencies<'clock' | 'database' | 'jobQueue'>,
  user: User,
  { machineId, ...action }: CommandRequest,
  idempotencyKey: string | undefined,
): Promise<Command> {
  return dependencies.database.transaction().execute(async (transaction) => {
    // Idempotency keys are per user, so the user's lock serializes requests with the same key.
    await lockActiveUser(transaction, user.id);
    const machine = await lockAccessibleMachine(transaction, user.id, machineId);
    assertRole(user, COMMAND_ROLES[action.type]);
    await expireOverdueCommand(transaction, dependencies, machine);

    if (idempotencyKey !== undefined) {
      const repeatedCommand = await findRepeatedCommand(
        transaction,
        user.id,
        idempotencyKey,
        machine.id,
        action,
      );
      if (repeatedCommand !== null) return repeatedCommand;
    }

    const now = dependencies.clock.getTime();
    await assertActionAllowed(transaction, machine, action, now);
    if (action.type === 'stopProgram') await supersedeOpenCommand(transaction, dependencies, machine);
    const openCommand = await findOpenCommand(transaction, machine.id);
    if (openCommand !== null)
      throw new ApplicationError(
        'commandInProgress',
        `command ${openCommand.id} is still ${openCommand.state}`,
      );

    const row = await transaction
      .insertInto('commands')
      .values({
        machineId,
        ownerId: machine.ownerId,
        userId: user.id,
        idempotencyKey,
        action: JSON.stringify(action),
        state: 'pending',
        createdAt: now,
        updatedAt: now,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    await emitSignals(transaction, [{ type: 'commandCreated', machineId: machine.id, commandId: row.id }]);
    return toCommand(row);
  });
}

async function findRepeatedCommand(
  transaction: Transaction,
  userId: string,
  idempotencyKey: string,
  machineId: string,
  action: CommandAction,
): Promise<Command | null> {
  const row = await transaction
    .selectFrom('commands')
    .selectAll()
    .select(
      sql<boolean>`machine_id = ${machineId} and action = ${JSON.stringify(action)}`.as('isSameRequest'),
    )
    .where('userId', '=', userId)
    .where('idempotencyKey', '=', idempotencyKey)
    .executeTakeFirst();
  if (row === undefined) return null;
  if (row.isSameRequest) return toCommand(row);
  throw new ApplicationError(
    'idempotencyKeyReused',
    `Idempotency-Key ${idempotencyKey} was used for another request`,
  );
}

/** A stop needs only an online machine: the stored status may lag behind a program that has just started. */
async function assertActionAllowed(
  transaction: Transaction,
  machine: OwnedMachine,
  action: CommandAction,
  now: Date,
): Promise<void> {
  if (action.type === 'setParameters') {
    assertValidParameterBatch(
      action.payload,
      machine.parameters,
      await getCurrentThresholds(transaction, machine),
    );
  }
  const state = await getMachineState(transaction, machine.id, now);
  if (state.status === 'offline')
    throw new ApplicationError('machineOffline', `machine ${machine.serial} is offline`);
  if (action.type !== 'startProgram') return;

  const blockReason = getStartBlockReason(state);
  if (blockReason !== null)
    throw new ApplicationError(
      blockReason,
      `machine ${machine.serial} cannot start: ${blockReason}, status ${state.status}`,
    );
  const { programId } = action.payload;
  if (!machine.programs.some(({ id }) => id === programId)) {
    throw new ApplicationError('unknownProgram', `machine ${machine.serial} has no programId ${programId}`);
  }
}
