import { expect, test, vi } from 'vitest';
import {
  anonymousClient,
  createManager,
  createTechnician,
  PASSWORD,
  registerPushToken,
} from '../support/accounts';
import {
  createMachineWithTechnician,
  createPairedMachine,
  grantAccess,
  sendPairingRequest,
} from '../support/machines';
import { CRITICAL_ALARM } from '../support/messages';
import { queryRows, server, waitForJobs } from '../support/test-server';

/** Creates a record of every kind that names the owner or the technician. */
async function createRecords({ ownerFields = {}, technicianFields = {}, siteFields = {} }) {
  const { owner, machine } = await createPairedMachine({
    owner: await createManager(ownerFields),
    ...siteFields,
  });
  const technician = await createTechnician(technicianFields);
  for (const account of [owner, technician]) {
    await registerPushToken(account);
    await anonymousClient.post('/auth/password-reset-code', { email: account.email });
  }
  await grantAccess(owner, machine, technician);
  await owner.post('/commands', {
    machineId: machine.id,
    type: 'startProgram',
    payload: { programId: 'standard' },
  });
  await machine.publishTelemetry({ alarms: [CRITICAL_ALARM] });
  await machine.publishCycle(1, { minRinseTempC: 80 });

  const [alarm] = (await owner.get(`${machine.path}/alarms`)).body.items;
  const [cycle] = (await owner.get(`${machine.path}/cycles`)).body.items;
  await technician.post(`${machine.path}/alarms/${alarm.id}/acknowledge`);
  await technician.post(`${machine.path}/cycles/${cycle.id}/corrective-actions`, { action: 'rewashed' });
  await technician.post(`${machine.path}/maintenance`, {
    kind: 'ordinary',
    notes: 'Descaled',
    doneOn: '2026-06-30',
  });
  await technician.put(`${machine.path}/thresholds`, {
    minWashTempC: 56,
    minRinseTempC: 83,
    reason: 'Audit',
  });
  await waitForJobs();
  return { owner, technician, machine };
}

async function listTablesContaining(text: string) {
  const tables = await queryRows(
    `select schemaname || '.' || tablename as name from pg_tables where schemaname in ('public', 'pgboss')`,
  );
  const matches = tables.map(
    ({ name }) => `select '${name}' as name from ${name} as row where row::text ilike '%${text}%'`,
  );
  return (await queryRows(matches.join(' union '))).map(({ name }) => name);
}

async function deleteAccount(account) {
  expect((await account.delete('/me', { password: PASSWORD })).status).toBe(204);
}

test('the purge leaves a manager’s e-mail, name, company and site in no table', async () => {
  const { owner } = await createRecords({
    ownerFields: {
      email: 'deleted-owner-owner@example.com',
      name: 'deleted-owner name',
      company: 'deleted-owner company',
    },
    siteFields: {
      nickname: 'deleted-owner nickname',
      siteName: 'deleted-owner site',
      siteAddress: 'deleted-owner street',
    },
  });
  expect(await listTablesContaining('deleted-owner')).toContain('public.machines');

  await deleteAccount(owner);
  await waitForJobs();

  expect(await listTablesContaining('deleted-owner')).toEqual([]);
});

test('the purge deletes a manager’s records', async () => {
  const { owner, machine } = await createRecords({});
  await deleteAccount(owner);
  await waitForJobs();
  expect((await listTablesContaining(machine.id)).sort()).toEqual([
    'public.machine_states',
    'public.machines',
  ]);
});

test('the purge leaves a technician’s e-mail and name in no table', async () => {
  const { technician } = await createRecords({
    technicianFields: { email: 'deleted-technician@example.com', name: 'deleted-technician name' },
  });
  await deleteAccount(technician);
  await waitForJobs();
  expect(await listTablesContaining('deleted-technician')).toEqual([]);
});

test('a deleted technician’s entries stay without the name', async () => {
  const { owner, technician, machine } = await createRecords({});
  await deleteAccount(technician);
  await waitForJobs();
  const { body } = await owner.get(`${machine.path}/maintenance`);
  expect(body.items).toMatchObject([{ notes: 'Descaled', technicianName: null }]);
});

test('a technician’s name is hidden before the purge', async () => {
  const { owner, technician, machine } = await createRecords({});
  vi.spyOn(server.dependencies.jobQueue, 'enqueueJobs').mockResolvedValueOnce(undefined);
  await deleteAccount(technician);
  const { body } = await owner.get(`${machine.path}/maintenance`);
  expect(body.items).toMatchObject([{ technicianId: technician.id, technicianName: null }]);
});

test('deletion needs the password', async () => {
  const manager = await createManager();
  expect(await manager.delete('/me', { password: 'wrong' })).toMatchObject({
    status: 403,
    body: { code: 'wrongPassword' },
  });
});

test('deletion ends the session and refuses sign-in', async () => {
  const manager = await createManager();
  await deleteAccount(manager);
  const signIn = await anonymousClient.post('/auth/sign-in', { email: manager.email, password: PASSWORD });
  expect([(await manager.get('/me')).status, signIn.status]).toEqual([401, 401]);
});

test('a new account with the freed address survives the purge', async () => {
  const manager = await createManager();
  await deleteAccount(manager);
  const successor = await createManager({ email: manager.email });
  await waitForJobs();
  expect((await successor.get('/me')).status).toBe(200);
});

test('deletion makes the machine claimable, without its technicians', async () => {
  const { owner, machine } = await createMachineWithTechnician();
  await deleteAccount(owner);
  expect(await sendPairingRequest(await createManager(), machine)).toMatchObject({
    status: 200,
    body: { technicianIds: [] },
  });
});
