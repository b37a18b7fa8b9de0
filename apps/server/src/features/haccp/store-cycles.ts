import type { CycleMessage } from '@dishwasher/domain/protocol/message-schemas';
import { sql } from 'kysely';
import type { Transaction } from '../../database/connection';
import { emitMachineChange } from '../../database/signals';
import type { Dependencies } from '../../dependencies';
import { isOwned, lockMachine } from '../machines/machine-access';
import { countCyclesTowardMaintenance } from '../maintenance/maintenance-counter';
import { deleteCycleDays, refreshCycleDays } from './cycle-days';
import { refreshCycleGaps } from './cycle-gaps';
import { createCycleRowBuilder, type CycleRow } from './cycle-rows';
import { notifyOfFailures } from './failure-notifications';

// A statement takes at most 65,535 parameters, and a row has 23.
const MAX_ROWS_PER_INSERT = 2000;

type CycleDependencies = Dependencies<'clock' | 'jobQueue'>;

export async function storeCycleReports(
  transaction: Transaction,
  dependencies: CycleDependencies,
  reports: { machineId: string; message: CycleMessage }[],
): Promise<void> {
  const reportsInLockOrder = reports.toSorted((first, second) =>
    first.machineId < second.machineId ? -1 : 1,
  );
  for (const { machineId, message } of reportsInLockOrder)
    await storeCycles(transaction, dependencies, machineId, [message]);
}

/** Judges and stores one machine's cycles, in any order. A cycle that is already stored stays unchanged. */
export async function storeCycles(
  transaction: Transaction,
  dependencies: CycleDependencies,
  machineId: string,
  messages: CycleMessage[],
): Promise<void> {
  const machine = await lockMachine(transaction, machineId);
  const buildRow = await createCycleRowBuilder(transaction, machine, dependencies.clock.getTime());
  const insertedRows: CycleRow[] = [];
  for (let index = 0; index < messages.length; index += MAX_ROWS_PER_INSERT) {
    const cycles = messages
      .slice(index, index + MAX_ROWS_PER_INSERT)
      .map((message) => ({ row: buildRow(message), message }));
    insertedRows.push(...(await insertCycles(transaction, cycles)));
  }
  if (insertedRows.length === 0) return;

  const changedGapTimes = await refreshCycleGaps(
    transaction,
    insertedRows.map(({ id }) => id),
  );
  if (!isOwned(machine)) {
    // A late cycle of the previous owner outdates the rows that were kept for a repeated pairing.
    if (insertedRows.some(({ ownerId }) => ownerId !== null)) await deleteCycleDays(transaction, machineId);
    return;
  }
  const visibleRows = insertedRows.filter(({ ownerId }) => ownerId === machine.ownerId);
  if (visibleRows.length === 0) return;

  const startTimes = visibleRows.map(({ startedAt }) => startedAt);
  await refreshCycleDays(transaction, machine, [...startTimes, ...changedGapTimes]);
  await countCyclesTowardMaintenance(transaction, machine, startTimes);
  await notifyOfFailures(transaction, dependencies, machine, visibleRows);
  await emitMachineChange(transaction, machineId, ['machine', 'cycles', 'statistics']);
}

/** Returns the rows that were not stored before. */
async function insertCycles(
  transaction: Transaction,
  cycles: { row: CycleRow; message: CycleMessage }[],
): Promise<CycleRow[]> {
  const inserted = await transaction
    .insertInto('cycles')
    .values(cycles.map(({ row }) => row))
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .execute();
  const insertedIds = new Set(inserted.map(({ id }) => id));
  const newCycles = cycles.filter(({ row }) => insertedIds.has(row.id));

  const samples = newCycles.map(({ row, message }) => ({
    id: row.id,
    samples: message.tempSamples.toSorted((first, second) => first.t - second.t),
  }));
  await sql`
    insert into cycle_samples (cycle_id, samples)
    select * from jsonb_to_recordset(${JSON.stringify(samples)}) as cycle (id uuid, samples jsonb)
  `.execute(transaction);
  return newCycles.map(({ row }) => row);
}
