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
import { accountEndpoints } from '@dishwasher/domain/accounts/account-endpoints';
import type { Registration } from '@dishwasher/domain/accounts/account-schemas';
import { haccpEndpoints } from '@dishwasher/domain/haccp/haccp-endpoints';
import { maintenanceEndpoints } from '@dishwasher/domain/maintenance/maintenance-endpoints';
import { pairingEndpoints } from '@dishwasher/domain/pairing/pairing-endpoints';
import { teamEndpoints } from '@dishwasher/domain/team/team-endpoints';

interface DemoClients {
  control: ControlClient;
  callAsManager: CallApi;
  callAsTechnician: CallApi;
}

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
  machineId: string,
  machine: DemoMachine,
): Promise<void> {
  const params = { machineId };
  const invitation = await clients.callAsManager(teamEndpoints.inviteToMachine, {
    params,
    body: { email: DEMO_TECHNICIAN.email },
  });
  if (machine.invitationState === 'pending') return;

  await clients.callAsTechnician(teamEndpoints.acceptInvitation, { params: { invitationId: invitation.id } });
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
      body: { action: 'rewashed', note: 'Let the boiler reheat and washed the rack again.' },
    });
  }
}

async function seedMachine(clients: DemoClients, machine: DemoMachine): Promise<void> {
  const { serial, model, nickname } = machine;
  // The cycle must follow the history, and the technician must have access before an alarm notifies.
  const { status, alarms, ...state } = machine.state;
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
  await seedServiceRecords(clients, id, machine);
  await clients.control.updateMachine(serial, { status, alarms });
}

/** Creates the demo accounts and their machines through the HTTP API and the control API. */
export async function seedDemo(backend: Backend): Promise<void> {
  const clients = {
    control: createControlClient(backend.addresses.controlUrl),
    callAsManager: await registerVerifiedUser(backend, DEMO_MANAGER),
    callAsTechnician: await registerVerifiedUser(backend, DEMO_TECHNICIAN),
  };
  await Promise.all(DEMO_MACHINES.map((machine) => seedMachine(clients, machine)));
  await backdateFailureRecords(backend.context.database);
  await clients.control.createMachine(UNCLAIMED_MACHINE);
}
