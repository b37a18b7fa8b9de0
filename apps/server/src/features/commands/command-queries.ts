import { COMMAND_TIMEOUT_MS, OPEN_COMMAND_STATES } from '@dishwasher/domain/commands/command-rules';
import type { Command } from '@dishwasher/domain/commands/command-schemas';
import { ApplicationError } from '@dishwasher/domain/errors/application-error';
import type { Selectable } from 'kysely';
import type { Database } from '../../database/connection';
import type { CommandsTable } from '../../database/record-tables';
import { getAccessibleMachine } from '../machines/machine-access';

export type CommandRow = Selectable<CommandsTable>;

/** Commands created at or before the returned time have expired. */
export function getExpiryCutoff(now: Date): Date {
  return new Date(now.getTime() - COMMAND_TIMEOUT_MS);
}

export function toCommand({
  id,
  machineId,
  userId,
  action,
  state,
  reason,
  lateResult,
  createdAt,
  sentAt,
  updatedAt,
}: CommandRow): Command {
  return {
    ...action,
    id,
    machineId,
    userId,
    state,
    reason,
    lateResult,
    createdAt: createdAt.toISOString(),
    sentAt: sentAt?.toISOString() ?? null,
    updatedAt: updatedAt.toISOString(),
    expiresAt: new Date(createdAt.getTime() + COMMAND_TIMEOUT_MS).toISOString(),
  };
}

export async function listCommands(database: Database, commandIds: string[]): Promise<Command[]> {
  if (commandIds.length === 0) return [];
  const rows = await database.selectFrom('commands').selectAll().where('id', 'in', commandIds).execute();
  return rows.map(toCommand);
}

export async function findOpenCommand(database: Database, machineId: string): Promise<Command | null> {
  const row = await database
    .selectFrom('commands')
    .selectAll()
    .where('machineId', '=', machineId)
    .where('state', 'in', OPEN_COMMAND_STATES)
    .executeTakeFirst();
  return row === undefined ? null : toCommand(row);
}

export async function getAccessibleCommand(
  database: Database,
  userId: string,
  filter: { id: string } | { userId: string; idempotencyKey: string },
): Promise<Command> {
  const notFoundError = new ApplicationError('notFound', `no command matches ${JSON.stringify(filter)}`);
  const row = await database
    .selectFrom('commands')
    .selectAll()
    .where((where) => where.and(filter))
    .executeTakeFirst();
  if (row === undefined) throw notFoundError;
  const machine = await getAccessibleMachine(database, userId, row.machineId);
  if (machine.ownerId !== row.ownerId) throw notFoundError;
  return toCommand(row);
}
