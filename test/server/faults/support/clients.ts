import { once } from 'node:events';
import { commandEndpoints } from '@dishwasher/domain/commands/command-endpoints';
import { sql } from 'kysely';
import { expect, onTestFinished } from 'vitest';
import { createTelemetry } from '../../../../bench/data/messages';
import { type FleetMachine, seedOwnedMachines } from '../../../../bench/data/seed-fleet';
import type { Deployment } from '../../../../bench/harness/deployment';
import { MachineClient } from '../../../../bench/harness/machine-client';
import { openPhoneSocket } from '../../../../bench/harness/phone-socket';
import type { ServerProcess } from '../../../../bench/harness/server-process';
import { createApiCaller } from '../../../../dev/server/call-api';

export async function connectMachine(server: ServerProcess, machine: FleetMachine) {
  const client = await MachineClient.connect(server.mqttPort, machine);
  onTestFinished(() => client.close());
  return client;
}

/** Seeds a machine with an owner of its own, connects it and reports it idle. */
export async function addIdleMachine(deployment: Deployment, server: ServerProcess) {
  const [machine] = await seedOwnedMachines(deployment, 1);
  const client = await connectMachine(server, machine);
  await client.publish('telemetry', createTelemetry(machine.serial, 'idle'));
  return { machine, client };
}

export async function connectPhone(server: ServerProcess, token: string) {
  const events = [];
  const socket = await openPhoneSocket(server.apiUrl, token, (event) => events.push(event));
  onTestFinished(() => socket.terminate());
  return {
    socket,
    events,
    closeCode: new Promise((resolve) => socket.once('close', resolve)),
    listStatuses: () => events.filter(({ type }) => type === 'telemetry').map(({ state }) => state.status),
    waitForCommandState: (state: string) =>
      expect.poll(() => events.map(({ command }) => command?.state)).toContain(state),
    /** Resolves after every event that the server has sent so far has arrived. */
    async flushEvents() {
      socket.ping();
      await once(socket, 'pong');
    },
  };
}

export function startProgram(server: ServerProcess, { id, owner }: FleetMachine) {
  return createApiCaller(server.apiUrl, owner.token)(commandEndpoints.createCommand, {
    headers: {},
    body: { machineId: id, type: 'startProgram', payload: { programId: 'standard' } },
  });
}

/** The production entry point uses the system clock, so the command's creation moves instead. */
export async function backdateCommand({ database }: Deployment, commandId: string, seconds: number) {
  await sql`update commands set created_at = created_at - make_interval(secs => ${seconds}) where id = ${commandId}`.execute(
    database,
  );
}
