import { accountEndpoints } from '@dishwasher/domain/accounts/account-endpoints';
import type { Registration } from '@dishwasher/domain/accounts/account-schemas';
import { haccpEndpoints } from '@dishwasher/domain/haccp/haccp-endpoints';
import { maintenanceEndpoints } from '@dishwasher/domain/maintenance/maintenance-endpoints';
import { pairingEndpoints } from '@dishwasher/domain/pairing/pairing-endpoints';
import { teamEndpoints } from '@dishwasher/domain/team/team-endpoints';
import { DateTime } from 'luxon';
import { type ControlClient, createControlClient } from '../control/control-client';
import { type CallApi, createApiCaller } from '../server/call-api';
import type { Backend } from '../server/start-backend';
import { backdateFailureRecords } from './backdate-failure-records';
import { DEMO_MANAGER, DEMO_TECHNICIAN } from './demo-accounts';
import {
  DEMO_HISTORY_DAYS,
  DEMO_MACHINES,
  DEMO_SITE,
  type DemoMachine,
  UNCLAIMED_MACHINE,
} from './demo-machines';

interface DemoClients {
  control: ControlClient;
  callAsManager: CallApi;
  callAsTechnician: CallApi;
}

type PairedMachine = DemoMachine & { id: string };

async function registerVerifiedUser({ addresses, context }: Backend, body: Registration): Promise<CallApi> {
  const { token, user } = await createApiCaller(addresses.apiUrl)(accountEndpoints.registerUser, { body });
  await context.database
    .updateTable('users')
    .set({ isEmailVerified: true })
    .where('id', '=', user.id)
    .execute();
  return createApiCaller(addresses.apiUrl, token);
}

async function seedServiceRecords(
  clients: DemoClients,
  machine: PairedMachine,
  invitationId: string,
): Promise<void> {
  const params = { machineId: machine.id };
  await clients.callAsTechnician(teamEndpoints.acceptInvitation, { params: { invitationId } });
  for (const { ageDays, ...entry } of machine.maintenance) {
    const doneOn = DateTime.now().minus({ days: ageDays }).toISODate();
    await clients.callAsTechnician(maintenanceEndpoints.logMaintenance, {
      params,
      body: { ...entry, doneOn },
    });
  }
}

/** The newest failure stays without a corrective action, for the user to try. */
async function seedCorrectiveActions({ callAsManager }: DemoClients, machineId: string): Promise<void> {
  const failures = await callAsManager(haccpEndpoints.listCycles, {
    params: { machineId },
    query: { result: 'fail' },
  });
  for (const { id: cycleId } of failures.items.slice(1)) {
    await callAsManager(haccpEndpoints.addCorrectiveAction, {
      params: { machineId, cycleId },
      body: { action: 'rewashed', note: 'Let the boiler reheat first.' },
    });
  }
}

async function seedMachine(clients: DemoClients, machine: DemoMachine): Promise<PairedMachine> {
  const { serial, model, nickname } = machine;
  const { detergentPct, rinseAidPct } = machine.state;
  const state = { detergentPct, rinseAidPct };
  const { pairingCode } = await clients.control.createMachine({ serial, model, state });
  const { id } = await clients.callAsManager(pairingEndpoints.pairMachine, {
    body: { ...DEMO_SITE, serial, code: pairingCode, nickname, timeZone: DateTime.now().zoneName },
  });
  await clients.control.seedHistory(serial, {
    ...machine.history,
    dayCount: DEMO_HISTORY_DAYS,
    endsInPeak: true,
  });
  await seedCorrectiveActions(clients, id);
  return { ...machine, id };
}

/** One request invites to all machines, so the technician gets one e-mail and one notification. */
async function seedTeam(clients: DemoClients, machines: PairedMachine[]): Promise<void> {
  const invitations = await clients.callAsManager(teamEndpoints.inviteToMachines, {
    body: { email: DEMO_TECHNICIAN.email, machineIds: machines.map(({ id }) => id) },
  });
  for (const invitation of invitations.items) {
    const machine = machines.find(({ id }) => id === invitation.machineId);
    if (machine?.invitationState === 'accepted') await seedServiceRecords(clients, machine, invitation.id);
  }
}

/** Creates the demo accounts and their machines through the HTTP API and the control API. */
export async function seedDemo(backend: Backend): Promise<void> {
  const clients = {
    control: createControlClient(backend.addresses.controlUrl),
    callAsManager: await registerVerifiedUser(backend, DEMO_MANAGER),
    callAsTechnician: await registerVerifiedUser(backend, DEMO_TECHNICIAN),
  };
  const machines = await Promise.all(DEMO_MACHINES.map((machine) => seedMachine(clients, machine)));
  await seedTeam(clients, machines);
  // A running cycle must follow the history, and the technician must have access before an alarm notifies.
  for (const { serial, state } of machines) await clients.control.updateMachine(serial, state);
  await backdateFailureRecords(backend.context.database);
  await clients.control.createMachine(UNCLAIMED_MACHINE);
}
