import { randomUUID } from 'node:crypto';
import { modelCatalogSchema } from '@dishwasher/domain/models/model-schemas';
import { cycleMessageSchema } from '@dishwasher/domain/protocol/message-schemas';
import { storeCycles } from '@dishwasher/server/features/haccp/store-cycles';
import { importModel } from '@dishwasher/server/features/models/import-model';
import { provisionMachines } from '@dishwasher/server/features/provisioning/provision-machines';
import mqtt from 'mqtt';
import { expect, onTestFinished } from 'vitest';
import { createManager, createTechnician } from './accounts';
import { buildCycle, buildTelemetry, CONFIGURATION } from './messages';
import { clock, ports, server } from './test-server';

/** Returns the code of a new model. */
export async function createModel(overrides = {}) {
  const catalog = modelCatalogSchema.parse({
    model: `M-${randomUUID().slice(0, 8)}`,
    name: 'Hood 500',
    kind: 'hood',
    ...overrides,
  });
  await importModel(server.dependencies.database, catalog);
  return catalog.model;
}

export async function provisionMachine(model = 'H-500') {
  const serial = `S-${randomUUID().slice(0, 8)}`.toUpperCase();
  const [credentials] = await provisionMachines(server.dependencies.database, [{ serial, model }]);
  return credentials;
}

/** Connects a real MQTT client. Each publish resolves at its PUBACK. */
export async function connectMachine(credentials, options = {}) {
  const { serial, machineSecret } = credentials;
  const client = await mqtt.connectAsync(`mqtt://127.0.0.1:${ports.mqttPort}`, {
    clientId: serial,
    username: serial,
    password: machineSecret,
    reconnectPeriod: 0,
    ...options,
  });
  onTestFinished(() => client.endAsync(true));

  const received = { commands: [], errors: [] };
  client.on('message', (topic, payload) =>
    received[topic.split('/')[2]].push(JSON.parse(payload.toString())),
  );
  const publish = (topic, message) =>
    client.publishAsync(
      `machines/${serial}/${topic}`,
      typeof message === 'string' ? message : JSON.stringify(message),
      { qos: 1 },
    );
  const subscribe = (topic) => client.subscribeAsync(`machines/${serial}/${topic}`, { qos: 1 });
  await subscribe('errors');

  return {
    ...credentials,
    client,
    receivedCommands: received.commands,
    receivedErrors: received.errors,
    publish,
    subscribeToCommands: () => subscribe('commands'),
    publishTelemetry: (overrides = {}) =>
      publish('telemetry', buildTelemetry(serial, clock.getTime(), overrides)),
    publishCycle: (cycleNumber, overrides = {}) =>
      publish('cycles', buildCycle(cycleNumber, clock.getTime().toISOString(), overrides)),
  };
}

export function sendPairingRequest(manager, { serial, pairingCode }, settings = {}) {
  return manager.post('/pair', {
    serial,
    code: pairingCode,
    nickname: 'Main kitchen',
    siteName: 'Harbour',
    timeZone: 'Europe/Rome',
    ...settings,
  });
}

/** A connected, configured, idle machine with a new owner. It has not subscribed to commands. */
export async function createPairedMachine({ owner = undefined, model = undefined, ...settings } = {}) {
  const manager = owner ?? (await createManager());
  const connection = await connectMachine(await provisionMachine(model));
  await connection.publish('configuration', CONFIGURATION);
  await connection.publishTelemetry();
  const { status, body } = await sendPairingRequest(manager, connection, settings);
  expect(status, JSON.stringify(body)).toBe(200);
  return { owner: manager, machine: { ...connection, id: body.id, path: `/machines/${body.id}` } };
}

/** Returns the accepted invitation's id. */
export async function grantAccess(owner, machine, technician) {
  const { body: invitation } = await owner.post(`${machine.path}/invitations`, { email: technician.email });
  const { status } = await technician.post(`/invitations/${invitation.id}/accept`);
  expect(status).toBe(200);
  return invitation.id;
}

export async function createMachineWithTechnician(options = {}) {
  const { owner, machine } = await createPairedMachine(options);
  const technician = await createTechnician();
  const invitationId = await grantAccess(owner, machine, technician);
  return { owner, machine, technician, invitationId };
}

/** Stores many cycle messages in one transaction, without MQTT. */
export async function insertCycles(machine, messages) {
  const { dependencies } = server;
  const parsedMessages = messages.map((message) => cycleMessageSchema.parse(message));
  await dependencies.database
    .transaction()
    .execute((transaction) => storeCycles(transaction, dependencies, machine.id, parsedMessages));
}
