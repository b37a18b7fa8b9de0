import { afterAll, beforeAll, expect, test } from 'vitest';
import { createTelemetry } from '../../../bench/data/messages';
import { openDeployment } from '../../../bench/harness/deployment';
import {
  addIdleMachine,
  backdateCommand,
  connectMachine,
  connectPhone,
  startProgram,
} from './support/clients';
import { startPrivateCluster } from './support/private-cluster';
import { expectEachRecordStoredOnce, resumeLoad, runLoadUntilFault } from './support/record-load';

let cluster;
let deployment;
let server;

beforeAll(async () => {
  cluster = await startPrivateCluster();
  return cluster.remove;
});
beforeAll(async () => {
  deployment = await openDeployment(cluster.databaseUrl);
  server = await deployment.startServer();
});
afterAll(() => deployment.close());

async function getStatusCode(path: string) {
  return (await fetch(`${server.apiUrl}${path}`)).status;
}

async function recoverDatabase() {
  await cluster.start();
  await expect.poll(() => getStatusCode('/ready')).toBe(200);
}

async function restartDatabase() {
  await cluster.crash();
  await recoverDatabase();
}

test('stores each cycle and alarm once across a PostgreSQL crash under load', async () => {
  const publishers = await runLoadUntilFault(deployment, server, cluster.crash);
  await recoverDatabase();

  await resumeLoad(server, publishers);

  await expectEachRecordStoredOnce(deployment, publishers);
});

test('stays alive but not ready while PostgreSQL is down', async ({ onTestFinished }) => {
  await cluster.crash();
  onTestFinished(recoverDatabase);

  expect([await getStatusCode('/health'), await getStatusCode('/ready')]).toEqual([200, 503]);
});

test('delivers a command that was open at the restart', async () => {
  const { machine, client } = await addIdleMachine(deployment, server);
  client.close();
  await startProgram(server, machine);
  await restartDatabase();
  const phone = await connectPhone(server, machine.owner.token);

  await connectMachine(server, machine);

  await phone.waitForCommandState('accepted');
});

test('expires a command that was open at the restart', async () => {
  const { machine, client } = await addIdleMachine(deployment, server);
  client.close();
  const command = await startProgram(server, machine);
  await restartDatabase();
  const phone = await connectPhone(server, machine.owner.token);

  await backdateCommand(deployment, command.id, 60);

  await phone.waitForCommandState('expired');
});

test('tells a connected phone to reconnect and refetch', async () => {
  const { machine } = await addIdleMachine(deployment, server);
  const phone = await connectPhone(server, machine.owner.token);

  await restartDatabase();

  expect(await phone.closeCode).toBe(1013);
});

test('resumes live events from a machine that stayed connected', async () => {
  const { machine, client } = await addIdleMachine(deployment, server);
  await restartDatabase();
  const phone = await connectPhone(server, machine.owner.token);

  await client.publish('telemetry', createTelemetry(machine.serial, 'rinsing'));

  await expect.poll(phone.listStatuses).toContain('rinsing');
});
