import { accountEndpoints } from '@dishwasher/domain/accounts/account-endpoints';
import { notificationEndpoints } from '@dishwasher/domain/notifications/notification-endpoints';
import { teamEndpoints } from '@dishwasher/domain/team/team-endpoints';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createTelemetry } from '../../../bench/data/messages';
import { seedUser } from '../../../bench/data/seed-fleet';
import { createDeployment } from '../../../bench/harness/deployment';
import { sendRequest } from '../../../bench/harness/send-request';
import { createApiCaller } from '../../../dev/server/call-api';
import {
  addIdleMachine,
  backdateCommand,
  connectMachine,
  connectPhone,
  startProgram,
} from './support/clients';

let deployment;
let machineServer;
let phoneServer;

beforeAll(async () => {
  deployment = await createDeployment();
  [machineServer, phoneServer] = await Promise.all([deployment.startServer(), deployment.startServer()]);
});
afterAll(() => deployment.close());

async function listInboxKinds({ token }) {
  const { items } = await createApiCaller(phoneServer.apiUrl, token)(
    notificationEndpoints.listNotifications,
    { query: {} },
  );
  return items.map(({ kind }) => kind);
}

async function listJobStates(jobName: string) {
  const { rows } = await sql`select state from pgboss.job where name = ${jobName}`.execute(
    deployment.database,
  );
  return rows.map(({ state }) => state);
}

test('sends telemetry to a phone on the other instance', async () => {
  const { machine, client } = await addIdleMachine(deployment, machineServer);
  const phone = await connectPhone(phoneServer, machine.owner.token);

  await client.publish('telemetry', createTelemetry(machine.serial, 'rinsing'));

  await expect.poll(phone.listStatuses).toContain('rinsing');
});

test('delivers a command once to a machine on the other instance', async () => {
  const { machine, client } = await addIdleMachine(deployment, machineServer);
  const phone = await connectPhone(phoneServer, machine.owner.token);

  const command = await startProgram(phoneServer, machine);

  await phone.waitForCommandState('accepted');
  expect(client.commands).toMatchObject([{ commandId: command.id }]);
});

test('expires a command with one notification, although both instances sweep', async () => {
  const { machine, client } = await addIdleMachine(deployment, machineServer);
  client.socket.pause();
  const phone = await connectPhone(phoneServer, machine.owner.token);
  const command = await startProgram(phoneServer, machine);

  await backdateCommand(deployment, command.id, 60);

  await phone.waitForCommandState('expired');
  expect(await listInboxKinds(machine.owner)).toEqual(['commandExpired']);
});

test('stops the events of a technician who is revoked on the other instance', async () => {
  const { machine, client } = await addIdleMachine(deployment, machineServer);
  const technician = await seedUser(deployment, 'service');
  const invitation = await deployment.database
    .insertInto('invitations')
    .values({
      machineId: machine.id,
      email: technician.email,
      technicianId: technician.id,
      state: 'accepted',
      createdAt: new Date(),
    })
    .returning('id')
    .executeTakeFirst();
  const technicianPhone = await connectPhone(phoneServer, technician.token);
  const ownerPhone = await connectPhone(phoneServer, machine.owner.token);

  await createApiCaller(machineServer.apiUrl, machine.owner.token)(teamEndpoints.revokeInvitation, {
    params: { machineId: machine.id, invitationId: invitation.id },
  });

  await client.publish('telemetry', createTelemetry(machine.serial, 'rinsing'));
  await expect.poll(ownerPhone.listStatuses).toContain('rinsing');
  await technicianPhone.flushEvents();
  expect(technicianPhone.events).toContainEqual({ type: 'accessRevoked', machineId: machine.id });
  expect(technicianPhone.listStatuses()).not.toContain('rinsing');
});

test('closes the live connection of a session that ends on the other instance', async () => {
  const { token } = await seedUser(deployment, 'manager');
  const phone = await connectPhone(phoneServer, token);

  await createApiCaller(machineServer.apiUrl, token)(accountEndpoints.signOut, {});

  expect(await phone.closeCode).toBe(4401);
});

test('counts failed sign-ins on both instances toward one limit', async () => {
  const { email } = await seedUser(deployment, 'manager');
  const request = { token: null, body: { email, password: 'wrong password' } };

  const statuses = [];
  for (let index = 0; index < 12; index += 1) {
    const { apiUrl } = index % 2 === 0 ? machineServer : phoneServer;
    statuses.push((await sendRequest(apiUrl, accountEndpoints.signIn, request)).status);
  }

  expect(statuses).toEqual([...Array(10).fill(401), 429, 429]);
});

test('notifies once of an alarm that reaches both instances', async () => {
  const { machine, client } = await addIdleMachine(deployment, machineServer);
  const secondClient = await connectMachine(phoneServer, machine);
  await createApiCaller(phoneServer.apiUrl, machine.owner.token)(notificationEndpoints.registerPushToken, {
    body: { platform: 'ios', token: 'device-token' },
  });
  const telemetry = { ...createTelemetry(machine.serial), alarms: [{ code: 'E12', severity: 'critical' }] };

  await Promise.all([client.publish('telemetry', telemetry), secondClient.publish('telemetry', telemetry)]);

  expect(await listInboxKinds(machine.owner)).toEqual(['criticalAlarm']);
  await expect.poll(() => listJobStates('sendPush')).toEqual(['completed']);
});

test('sends each e-mail once, although both instances run workers', async () => {
  const { machine } = await addIdleMachine(deployment, machineServer);
  const callApi = createApiCaller(phoneServer.apiUrl, machine.owner.token);
  const emails = [...'abcdefghij'].map((name) => `${name}@example.com`);

  for (const email of emails)
    await callApi(teamEndpoints.inviteToMachine, { params: { machineId: machine.id }, body: { email } });

  await expect.poll(() => listJobStates('sendInvitationEmail')).toEqual(Array(10).fill('completed'));
  expect(deployment.emailRecipients.toSorted()).toEqual(emails);
});

test('keeps serving the phone when the machine’s instance is killed', async () => {
  const lostServer = await deployment.startServer();
  const { machine } = await addIdleMachine(deployment, lostServer);
  const phone = await connectPhone(phoneServer, machine.owner.token);

  await lostServer.stop('SIGKILL');

  await startProgram(phoneServer, machine);
  await connectMachine(phoneServer, machine);
  await phone.waitForCommandState('accepted');
});
