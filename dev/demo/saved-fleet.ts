import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import type { MachineRow } from '@dishwasher/server/features/machines/machine-access';
import type { BackendContext } from '../server/backend-context';
import type { MachineCredentials } from '../simulator/fleet';
import type { MachineState } from '../simulator/model/machine-state';
import { getMachineRow } from './get-machine-row';

/** The hashes tell whether the credentials belong to the database in use. */
export interface SavedMachine extends MachineCredentials, Pick<MachineRow, 'pairingCodeHash' | 'secretHash'> {
  state: MachineState;
}

export async function saveFleet({ database, fleet }: BackendContext, fleetFile: string): Promise<void> {
  const savedMachines: SavedMachine[] = [];
  for (const { machine, pairingCode, machineSecret } of fleet.listMembers()) {
    const { pairingCodeHash, secretHash } = await getMachineRow(database, machine.state.serial);
    savedMachines.push({ pairingCode, machineSecret, pairingCodeHash, secretHash, state: machine.state });
  }
  await writeFile(fleetFile, JSON.stringify(savedMachines), { mode: 0o600 });
}

export async function readSavedFleet(fleetFile: string): Promise<SavedMachine[]> {
  return existsSync(fleetFile) ? (JSON.parse(await readFile(fleetFile, 'utf8')) as SavedMachine[]) : [];
}
