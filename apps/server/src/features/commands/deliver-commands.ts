import { OPEN_COMMAND_STATES } from '@dishwasher/domain/commands/command-rules';
import type { CommandMessage } from '@dishwasher/domain/protocol/message-schemas';
import { emitSignals } from '../../database/signals';
import type { Dependencies } from '../../dependencies';
import { getExpiryCutoff, toCommand } from './command-queries';

/**
 * Marks the unexpired open commands of subscribed machines as sent, and returns them for publishing.
 * Marking comes first, so that a command which has expired meanwhile is never published.
 */
export async function claimCommandsForDelivery(
  { clock, database }: Dependencies<'clock' | 'database'>,
  machineIds: string[],
): Promise<{ machineId: string; message: CommandMessage }[]> {
  const now = clock.getTime();
  const rows = await database.transaction().execute(async (transaction) => {
    const sentRows = await transaction
      .updateTable('commands')
      .set(({ fn, val }) => ({ state: 'sent', sentAt: fn.coalesce('sentAt', val(now)), updatedAt: now }))
      .where('machineId', 'in', machineIds)
      .where('state', 'in', OPEN_COMMAND_STATES)
      .where('createdAt', '>', getExpiryCutoff(now))
      .returningAll()
      .execute();
    await emitSignals(
      transaction,
      sentRows.map(({ id, machineId }) => ({ type: 'commandChanged', machineId, commandId: id })),
    );
    return sentRows;
  });

  return rows.map((row) => {
    const { expiresAt } = toCommand(row);
    const expiresInSec = Math.floor((Date.parse(expiresAt) - now.getTime()) / 1000);
    return {
      machineId: row.machineId,
      message: { commandId: row.id, ...row.action, expiresAt, expiresInSec },
    };
  });
}
