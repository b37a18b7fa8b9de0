import { machineEndpoints } from '@dishwasher/domain/machines/machine-endpoints';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createTelemetry } from '../../../bench/data/messages';
import { createDeployment } from '../../../bench/harness/deployment';
import { createApiCaller } from '../../../dev/server/call-api';
import {
  addIdleMachine,
  backdateCommand,
  connectMachine,
  connectPhone,
  startProgram,
} from './support/clients';
import { expectEachRecordStoredOnce, resumeLoad, runLoadUntilFault } from './support/record-load';

let deployment;
let server;

beforeAll(async () => {
  deployment = await createDeployment();
  server = await deployment.startServer();
});
afterAll(() => deployment.close());

async function killAndRestartServer() {
  await server.stop('SIGKILL');
  server = await deployment.startServer();
}

/** The machine is disconnected, so the command stays open. */
async function createOpenCommand() {
  const { machine, client } = await addIdleMachine(deployment, server);
  client.close();
  return { machine, command: await startProgram(server, machine) };
}

test('stores each cycle and alarm once across a SIGKILL under load', async () => {
  const publishers = await runLoadUntilFault(deployment, server, killAndRestartServer);

  await resumeLoad(server, publishers);

  await expectEachRecordStoredOnce(deployment, publishers);
});

test('delivers a command that was open at the SIGKILL', async () => {
  const { machine } = await createOpenCommand();
  await killAndRestartServer();
  const phone = await connectPhone(server, machine.owner.token);

  await connectMachine(server, machine);

  await phone.waitForCommandState('accepted');
});

test('expires a command that was open at the SIGKILL', async () => {
  const { machine, command } = await createOpenCommand();
  await killAndRestartServer();
  const phone = await connectPhone(server, machine.owner.token);

  await backdateCommand(deployment, command.id, 60);

  await phone.waitForCommandState('expired');
});

test('gives a phone the state that was acknowledged just before the SIGKILL', async () => {
  const { machine, client } = await addIdleMachine(deployment, server);
  await client.publish('telemetry', createTelemetry(machine.serial, 'rinsing'));

  await killAndRestartServer();

  const { items } = await createApiCaller(server.apiUrl, machine.owner.token)(
    machineEndpoints.listMachines,
    {},
  );
  expect(items).toMatchObject([{ status: 'rinsing' }]);
});
