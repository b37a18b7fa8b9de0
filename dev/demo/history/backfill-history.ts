import { historySchema } from '../../control/control-schemas';
import type { BackendContext } from '../../server/backend-context';
import { DEMO_HISTORY_DAYS, DEMO_MACHINES, type DemoMachine } from '../demo-machines';
import { getMachineRow } from '../get-machine-row';
import { storeHistory } from './seed-history';

const DAY_MS = 86_400_000;
const MIN_DOWNTIME_MS = 3_600_000;

async function backfillMachine(context: BackendContext, { serial, history }: DemoMachine): Promise<void> {
  const { clock, database, fleet } = context;
  const { id: machineId, ownerId } = await getMachineRow(database, serial);
  const { lastEndedAt } = await database
    .selectFrom('cycles')
    .select((select) => select.fn.max('endedAt').as('lastEndedAt'))
    .where('machineId', '=', machineId)
    .executeTakeFirstOrThrow();
  if (ownerId === null || !lastEndedAt) return;
  const downtimeMs = clock.getTime().getTime() - lastEndedAt.getTime();
  if (downtimeMs < MIN_DOWNTIME_MS) return;

  const options = historySchema.parse({
    // One more day covers a downtime that spans midnight.
    dayCount: Math.min(Math.ceil(downtimeMs / DAY_MS) + 1, DEMO_HISTORY_DAYS),
    cyclesPerDay: history.cyclesPerDay,
    isUnderloaded: history.isUnderloaded,
    endsInPeak: true,
  });
  const { machine } = fleet.getMember(serial);
  await storeHistory(context, machine, { ...options, earliestStartMs: lastEndedAt.getTime() });
}

/** Adds the cycles that the paired demo machines would have run while `npm run dev` was stopped. */
export async function backfillHistory(context: BackendContext): Promise<void> {
  await Promise.all(DEMO_MACHINES.map((demoMachine) => backfillMachine(context, demoMachine)));
}
