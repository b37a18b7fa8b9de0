import type { Database } from '@dishwasher/server/database/connection';
import type { MachineRow } from '@dishwasher/server/features/machines/machine-access';
import {
  rotateMachineSecret,
  rotatePairingCode,
} from '@dishwasher/server/features/provisioning/rotate-credentials';
import { DEMO_MODELS } from '../control/control-schemas';
import type { BackendContext } from '../server/backend-context';
import { createMachineState, getParameter, type MachineState } from '../simulator/model/machine-state';
import { SIMULATED_SERIAL_PREFIX } from './create-simulated-machine';
import type { SavedMachine } from './saved-fleet';

/** The database has each machine's last report, which is newer than the saved state after a crash. */
async function applyLastReport(database: Database, row: MachineRow, state: MachineState): Promise<void> {
  const report = await database
    .selectFrom('machineStates')
    .select(['readings', 'totalizer'])
    .where('machineId', '=', row.id)
    .executeTakeFirst();
  const totalizer = report?.totalizer;
  // A disconnected machine is ahead of its last report.
  if (!totalizer || (totalizer.totalCycles ?? 0) < state.totalizer.totalCycles) return;

  state.totalizer = {
    totalCycles: totalizer.totalCycles ?? 0,
    cyclesByProgram: totalizer.cyclesByProgram,
    waterL: totalizer.waterL ?? 0,
    energyKWh: totalizer.energyKWh ?? 0,
    hoursOn: totalizer.hoursOn ?? 0,
  };
  state.detergentPct = report.readings?.detergentPct ?? state.detergentPct;
  state.rinseAidPct = report.readings?.rinseAidPct ?? state.rinseAidPct;
  state.firmwareVersion = row.firmwareVersion ?? state.firmwareVersion;
  for (const { code, value } of row.parameters) getParameter(state, code).value = value;
}

/** The control API can advance the clock, and the server ignores telemetry older than its latest. */
async function advanceClockToLastReport({ clock, database }: BackendContext): Promise<void> {
  const { lastSeenAt } = await database
    .selectFrom('machineStates')
    .select((select) => select.fn.max('lastSeenAt').as('lastSeenAt'))
    .executeTakeFirstOrThrow();
  const lagMs = (lastSeenAt?.getTime() ?? 0) - clock.getTime().getTime();
  if (lagMs > 0) clock.advanceSeconds(Math.ceil(lagMs / 1000));
}

/**
 * Starts a simulator for each simulated machine in the database. One that `savedMachines` lacks gets new
 * credentials. A machine that the operator provisioned, with a serial of another form, is left alone.
 */
export async function restoreFleet(context: BackendContext, savedMachines: SavedMachine[]): Promise<void> {
  const { database, fleet, logger } = context;
  await advanceClockToLastReport(context);
  for (const row of await database.selectFrom('machines').selectAll().orderBy('serial').execute()) {
    const model = DEMO_MODELS.find((demoModel) => demoModel === row.model);
    const savedMachine = savedMachines.find(
      ({ pairingCodeHash, secretHash }) =>
        pairingCodeHash === row.pairingCodeHash && secretHash === row.secretHash,
    );
    if (!model || (!savedMachine && !row.serial.startsWith(SIMULATED_SERIAL_PREFIX))) continue;

    const state = { ...(savedMachine?.state ?? createMachineState(row.serial, model)), cycle: null };
    await applyLastReport(database, row, state);
    const credentials = savedMachine ?? {
      pairingCode: await rotatePairingCode(database, row.serial),
      machineSecret: await rotateMachineSecret(database, row.serial),
    };
    // The server closes a machine's connection shortly after a rotation. The next tick reconnects.
    await fleet
      .addMachine(state, credentials)
      .catch((error: unknown) => logger.warn({ err: error }, 'first report failed'));
  }
}
