import { setTimeout as delay } from 'node:timers/promises';
import type { ServerDependencies } from '../dependencies';
import { expireCommands } from '../features/commands/expire-commands';
import { sendMaintenanceReminders } from '../features/maintenance/maintenance-reminders';
import { deleteExpiredRows } from './delete-expired-rows';

// Every instance runs every sweep. Row locks make each effect happen once.
const SWEEPS = [
  { runSweep: expireCommands, intervalMs: 1000 },
  { runSweep: sendMaintenanceReminders, intervalMs: 60_000 },
  { runSweep: deleteExpiredRows, intervalMs: 900_000 },
];

/** Returns a function that stops the sweeps and waits for the running ones. */
export function startSweeps(dependencies: ServerDependencies): () => Promise<void> {
  const abortController = new AbortController();
  const { signal } = abortController;

  const loops = SWEEPS.map(async ({ runSweep, intervalMs }) => {
    while (!signal.aborted) {
      await runSweep(dependencies).catch((error: unknown) => {
        dependencies.logger.error({ err: error, sweepName: runSweep.name }, 'sweep failed');
      });
      // `delay` rejects on abort, which the loop condition handles.
      await delay(intervalMs, undefined, { signal }).catch(() => undefined);
    }
  });

  return async () => {
    abortController.abort();
    await Promise.all(loops);
  };
}
