import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { startTemporaryBackend } from '../server/start-temporary-backend';
import { Fleet } from '../simulator/fleet';
import { createSimulatedMachine } from './create-simulated-machine';
import { getMachineRow } from './get-machine-row';
import { restoreFleet } from './restore-fleet';

let backend;

beforeAll(async () => {
  backend = await startTemporaryBackend();
});

afterAll(() => backend.close());

/** Returns the entry that the fleet file would hold for a machine that stopped at cycle 41. */
async function createStoppedMachine(serial) {
  const { machine, ...credentials } = await createSimulatedMachine(backend.context, { serial });
  await machine.update((state) => (state.totalizer.totalCycles = 41));
  await machine.stop();
  const { pairingCodeHash, secretHash } = await getMachineRow(backend.context.database, serial);
  return { ...credentials, pairingCodeHash, secretHash, state: machine.state };
}

async function restoreIntoNewFleet(savedMachines) {
  const fleet = new Fleet({
    mqttUrl: backend.addresses.mqttUrl,
    clock: backend.context.clock,
    onError: console.error,
  });
  onTestFinished(() => fleet.stop());
  await restoreFleet({ ...backend.context, fleet }, savedMachines);
  return fleet;
}

test('a saved machine keeps its pairing code', async () => {
  const savedMachine = await createStoppedMachine('SIM-1');

  const fleet = await restoreIntoNewFleet([savedMachine]);

  expect(fleet.getMember('SIM-1').pairingCode).toBe(savedMachine.pairingCode);
});

test('a machine that was not saved continues from its last reported counter', async () => {
  await createStoppedMachine('SIM-2');

  const fleet = await restoreIntoNewFleet([]);

  expect(fleet.getMember('SIM-2').machine.state.totalizer.totalCycles).toBe(41);
});

test('an unsaved machine without the simulated prefix keeps its secret', async () => {
  const { secretHash } = await createStoppedMachine('S1');

  await restoreIntoNewFleet([]);

  expect(await getMachineRow(backend.context.database, 'S1')).toMatchObject({ secretHash });
});
