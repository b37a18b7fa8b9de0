import type { Backend } from '../server/start-backend';
import { UNCLAIMED_MACHINE } from './demo-machines';
import { backfillHistory } from './history/backfill-history';
import { restoreFleet } from './restore-fleet';
import { readSavedFleet, saveFleet } from './saved-fleet';
import { seedDemo } from './seed-demo';
import { seedDocuments } from './seed-documents';

/** Continues the demo of an earlier start, or seeds the demo data if the database has none. */
export async function prepareDemo(backend: Backend, fleetFile: string): Promise<void> {
  const { context } = backend;
  await restoreFleet(context, await readSavedFleet(fleetFile));
  const serials = context.fleet.listMembers().map(({ machine }) => machine.state.serial);
  if (serials.includes(UNCLAIMED_MACHINE.serial)) await backfillHistory(context);
  else await seedDemo(backend);
  await seedDocuments(context);
  await saveFleet(context, fleetFile);
}
