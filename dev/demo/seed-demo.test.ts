import { accountEndpoints } from '@dishwasher/domain/accounts/account-endpoints';
import { machineEndpoints } from '@dishwasher/domain/machines/machine-endpoints';
import { teamEndpoints } from '@dishwasher/domain/team/team-endpoints';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createControlClient } from '../control/control-client';
import { createApiCaller } from '../server/call-api';
import { startTemporaryBackend } from '../server/start-temporary-backend';
import { seedDemo } from './seed-demo';

let backend;

beforeAll(async () => {
  backend = await startTemporaryBackend();
  await seedDemo(backend);
});

afterAll(() => backend.close());

async function signIn(email) {
  const { apiUrl } = backend.addresses;
  const { token } = await createApiCaller(apiUrl)(accountEndpoints.signIn, {
    body: { email, password: 'demo-password' },
  });
  return createApiCaller(apiUrl, token);
}

test.each([
  ['manager@example.com', ['Bar', 'Main kitchen', 'Pastry corner']],
  ['technician@example.com', ['Main kitchen', 'Pastry corner']],
])('%s has access to %j', async (email, expectedNicknames) => {
  const callApi = await signIn(email);

  const { items } = await callApi(machineEndpoints.listMachines, { query: {} });

  expect(items.map((machine) => machine.nickname)).toEqual(expectedNicknames);
});

test('the technician has one pending invitation', async () => {
  const callApi = await signIn('technician@example.com');

  const { items } = await callApi(teamEndpoints.listReceivedInvitations, {});

  expect(items).toMatchObject([{ machine: { nickname: 'Bar' } }]);
});

test('one idle machine is unclaimed', async () => {
  const machines = await createControlClient(backend.addresses.controlUrl).listMachines();

  expect(machines.filter((machine) => !machine.isClaimed)).toMatchObject([
    { serial: 'SIM-1004', status: 'idle' },
  ]);
});
