import type { Backend } from '../server/start-backend';
import { UNCLAIMED_MACHINE } from './demo-machines';
import { restoreFleet } from './restore-fleet';
import { readSavedFleet, saveFleet } from './saved-fleet';
import { seedDemo } from './seed-demo';
import { seedDocuments } from './seed-documents';

/** Restores the machines of an earlier start, and seeds the demo data if the database has none. */
export async function prepareDemo(backend: Backend, fleetFile: string): Promise<void> {
  const { context } = backend;
  await restoreFleet(context, await readSavedFleet(fleetFile));
  const serials = context.fleet.listMembers().map(({ machine }) => machine.state.serial);
  if (!serials.includes(UNCLAIMED_MACHINE.serial)) await seedDemo(backend);
  await seedDocuments(context);
  await saveFleet(context, fleetFile);
}
