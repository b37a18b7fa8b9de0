import { randomInt } from 'node:crypto';
import { serialSchema } from '@dishwasher/domain/pairing/pairing-schemas';
import { provisionMachines } from '@dishwasher/server/features/provisioning/provision-machines';
import { type CreateMachineRequest, createMachineSchema } from '../control/control-schemas';
import type { BackendContext } from '../server/backend-context';
import type { FleetMember } from '../simulator/fleet';
import { applyUpdate } from '../simulator/model/apply-update';
import { createMachineState } from '../simulator/model/machine-state';

export const SIMULATED_SERIAL_PREFIX = 'SIM-';

/** Provisions a machine as the operator would, and adds its simulator to the fleet. */
export async function createSimulatedMachine(
  { clock, database, fleet }: BackendContext,
  request: CreateMachineRequest,
): Promise<FleetMember> {
  const { model, connect, state: update, ...options } = createMachineSchema.parse(request);
  const serial = serialSchema.parse(options.serial ?? `${SIMULATED_SERIAL_PREFIX}${randomInt(1e7, 1e8)}`);
  const state = createMachineState(serial, model);
  state.faults.disconnected = !connect;
  applyUpdate(state, update, clock.getTime().getTime());

  const [credentials] = await provisionMachines(database, [{ serial, model }]);
  if (!credentials) throw new Error(`provisionMachines returned no credentials for serial ${serial}`);
  await fleet.addMachine(state, credentials);
  return fleet.getMember(serial);
}
