import { FAILURE_REASON_LABELS } from '@dishwasher/domain/haccp/haccp-labels';
import { sql } from 'kysely';
import type { Transaction } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import type { OwnedMachine } from '../machines/machine-access';
import { createNotification } from '../notifications/create-notification';
import type { CycleRow } from './cycle-rows';

/** Notifies the owner once for each run of consecutive failures that `insertedRows` begin. */
export async function notifyOfFailures(
  transaction: Transaction,
  dependencies: Dependencies<'clock' | 'jobQueue'>,
  machine: OwnedMachine,
  insertedRows: CycleRow[],
): Promise<void> {
  const failedRows = insertedRows.filter(({ result }) => result === 'fail');
  for (const row of failedRows) {
    const previousCycle = await findJudgedNeighbor(transaction, row, 'previous');
    if (previousCycle?.result === 'fail') continue;
    // A backfilled failure can join a run that was already notified.
    const nextCycle = await findJudgedNeighbor(transaction, row, 'next');
    if (nextCycle?.result === 'fail' && !failedRows.some(({ id }) => id === nextCycle.id)) continue;

    const reasons = row.failureReasons.map((reason) => `${FAILURE_REASON_LABELS[reason]}.`).join(' ');
    await createNotification(transaction, dependencies, [machine.ownerId], {
      template: 'haccpFailure',
      kind: 'haccpFailure',
      title: 'A cycle failed HACCP',
      body: `${reasons} Wash this rack again before it is used.`,
      machineId: machine.id,
      cycleId: row.id,
    });
  }
}

async function findJudgedNeighbor(
  transaction: Transaction,
  row: CycleRow,
  side: 'previous' | 'next',
): Promise<Pick<CycleRow, 'id' | 'result'> | undefined> {
  const direction = side === 'previous' ? 'desc' : 'asc';
  return transaction
    .selectFrom('cycles')
    .select(['id', 'result'])
    .where((where) =>
      where.and({ ownerId: row.ownerId, machineId: row.machineId, ownershipId: row.ownershipId }),
    )
    .where('result', 'in', ['pass', 'fail'])
    .where(
      sql`(started_at, cycle_number)`,
      side === 'previous' ? '<' : '>',
      sql`(${row.startedAt}, ${row.cycleNumber})`,
    )
    .orderBy('startedAt', direction)
    .orderBy('cycleNumber', direction)
    .limit(1)
    .executeTakeFirst();
}
