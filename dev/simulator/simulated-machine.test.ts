import { accountEndpoints } from '@dishwasher/domain/accounts/account-endpoints';
import { commandEndpoints } from '@dishwasher/domain/commands/command-endpoints';
import { haccpEndpoints } from '@dishwasher/domain/haccp/haccp-endpoints';
import { machineEndpoints } from '@dishwasher/domain/machines/machine-endpoints';
import { pairingEndpoints } from '@dishwasher/domain/pairing/pairing-endpoints';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createControlClient } from '../control/control-client';
import { DEMO_MODELS } from '../control/control-schemas';
import { DEMO_MANAGER } from '../demo/demo-accounts';
import { createApiCaller } from '../server/call-api';
import { startTemporaryBackend } from '../server/start-temporary-backend';

let backend;
let control;
let callApi;

beforeAll(async () => {
  backend = await startTemporaryBackend();
  const { apiUrl, controlUrl } = backend.addresses;
  const { token } = await createApiCaller(apiUrl)(accountEndpoints.registerUser, { body: DEMO_MANAGER });
  control = createControlClient(controlUrl);
  callApi = createApiCaller(apiUrl, token);
});

afterAll(() => backend.close());

async function createPairedMachine(request = {}) {
  const { serial, pairingCode } = await control.createMachine(request);
  const { id } = await callApi(pairingEndpoints.pairMachine, { body: { serial, code: pairingCode } });
  return { serial, machineId: id };
}

function getMachine(machineId) {
  return callApi(machineEndpoints.getMachine, { params: { machineId } });
}

async function listCycles(machineId) {
  const { items } = await callApi(haccpEndpoints.listCycles, { params: { machineId }, query: {} });
  return items;
}

async function runCycleWhileDisconnected(serial) {
  await control.updateMachine(serial, { faults: { disconnected: true } });
  await control.startCycleAtPanel(serial);
  await control.fastForwardMachine(serial, 120);
}

test.each(DEMO_MODELS)('a %s reports idle as soon as it is created', async (model) => {
  const { machineId } = await createPairedMachine({ model });

  expect(await getMachine(machineId)).toMatchObject({ status: 'idle', firmwareVersion: '2.4.1' });
});

test('accepts a start command from the server', async () => {
  const { machineId } = await createPairedMachine();

  const { id } = await callApi(commandEndpoints.createCommand, {
    headers: {},
    body: { machineId, type: 'startProgram', payload: { programId: 'standard' } },
  });

  await expect
    .poll(() => callApi(commandEndpoints.getCommand, { params: { commandId: id } }))
    .toMatchObject({ state: 'accepted' });
});

test('sends no cycle record while it is disconnected', async () => {
  const { serial, machineId } = await createPairedMachine();

  await runCycleWhileDisconnected(serial);

  expect(await listCycles(machineId)).toEqual([]);
});

test('sends a buffered cycle record when it reconnects', async () => {
  const { serial, machineId } = await createPairedMachine();
  await runCycleWhileDisconnected(serial);

  await control.updateMachine(serial, { faults: { disconnected: false } });

  expect(await listCycles(machineId)).toMatchObject([{ cycleNumber: 1, result: 'pass' }]);
});

test('publishes cycle records with the given overrides', async () => {
  const { serial, machineId } = await createPairedMachine();

  await control.publishCycles(serial, [{ minRinseTempC: 80 }, { aborted: true, missingCycleCount: 3 }]);

  expect(await listCycles(machineId)).toMatchObject([
    { result: 'incomplete', missingCountBefore: 3 },
    { result: 'fail', minRinseTempC: 80 },
  ]);
});

test('is offline after 301 seconds of silence', async () => {
  const { serial, machineId } = await createPairedMachine();

  await control.silenceMachine(serial, 301);

  expect(await getMachine(machineId)).toMatchObject({ status: 'offline' });
});
