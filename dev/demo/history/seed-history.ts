import { cycleMessageSchema } from '@dishwasher/domain/protocol/message-schemas';
import { storeCycles } from '@dishwasher/server/features/haccp/store-cycles';
import type { HistoryOptions } from '../../control/control-schemas';
import type { BackendContext } from '../../server/backend-context';
import type { SimulatedMachine } from '../../simulator/simulated-machine';
import { backdateOwnership } from '../backdate-machine';
import { getPairedMachineRow } from '../get-machine-row';
import { simulateHistory } from './simulate-history';

const SECONDS_PER_DAY = 86_400;

/** Stores simulated history through the server's own `storeCycles`, which judges each record. */
export async function storeHistory(
  context: BackendContext,
  machine: SimulatedMachine,
  options: HistoryOptions & { earliestStartMs?: number },
): Promise<void> {
  const { clock, database } = context;
  const { id: machineId, ownerId, timeZone } = await getPairedMachineRow(database, machine.state.serial);
  const history = simulateHistory(machine.state, { ...options, timeZone, nowMs: clock.getTime().getTime() });
  const messages = history.cycles.map((cycle) => cycleMessageSchema.parse(cycle));

  await database.transaction().execute(async (transaction) => {
    await storeCycles(transaction, context, machineId, messages);
    if (history.chemicalLevels.length > 0) {
      await transaction
        .insertInto('chemicalLevels')
        .values(history.chemicalLevels.map((level) => ({ ...level, machineId })))
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
    if (history.alarms.length > 0) {
      const alarms = history.alarms.map((alarm) => ({ ...alarm, machineId, ownerId }));
      await transaction.insertInto('alarms').values(alarms).execute();
    }
  });
  await machine.report();
}

/** The cycle numbers continue the machine's counter, so call this before the machine runs or publishes a cycle. */
export async function seedHistory(
  context: BackendContext,
  machine: SimulatedMachine,
  options: HistoryOptions,
): Promise<void> {
  await backdateOwnership(context.database, machine.state.serial, options.dayCount * SECONDS_PER_DAY);
  await storeHistory(context, machine, options);
}
