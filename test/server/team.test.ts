import { describe, expect, test } from 'vitest';
import {
  createEmailAddress,
  createTechnician,
  createUnverifiedTechnician,
  listEmails,
  listInboxTitles,
  listPushes,
  readEmailCode,
  registerPushToken,
} from '../support/accounts';
import { openEvents } from '../support/live-events';
import { createMachineWithTechnician, createPairedMachine } from '../support/machines';
import { CRITICAL_ALARM } from '../support/messages';

async function createInvitation(email) {
  const { owner, machine } = await createPairedMachine();
  const { body: invitation } = await owner.post(`${machine.path}/invitations`, { email });
  return { owner, machine, invitation, path: `/invitations/${invitation.id}` };
}

describe('inviting', () => {
  test('several machines give one e-mail', async () => {
    const { owner, machine } = await createPairedMachine();
    const { machine: secondMachine } = await createPairedMachine({ owner });
    const email = createEmailAddress();
    await owner.post('/invitations', { email, machineIds: [machine.id, secondMachine.id] });
    expect(await listEmails(email)).toMatchObject([{ text: expect.stringContaining('2 dishwashers') }]);
  });

  test('one foreign machine refuses the whole request', async () => {
    const { owner, machine } = await createPairedMachine();
    const { machine: foreignMachine } = await createPairedMachine();
    const { status } = await owner.post('/invitations', {
      email: createEmailAddress(),
      machineIds: [machine.id, foreignMachine.id],
    });
    expect([status, (await owner.get(`${machine.path}/team`)).body.invitations]).toEqual([403, []]);
  });

  test('a repeat returns the same invitation', async () => {
    const { owner, machine, invitation } = await createInvitation(createEmailAddress());
    const { body } = await owner.post(`${machine.path}/invitations`, {
      email: invitation.email.toUpperCase(),
    });
    expect(body.id).toBe(invitation.id);
  });

  test('refuses the owner’s own address', async () => {
    const { owner, machine } = await createPairedMachine();
    expect((await owner.post(`${machine.path}/invitations`, { email: owner.email })).body.code).toBe(
      'ownAddressInvited',
    );
  });

  test('reaches an address that registers later', async () => {
    const { invitation } = await createInvitation(createEmailAddress());
    const technician = await createTechnician({ email: invitation.email });
    expect((await technician.get('/invitations')).body.items).toMatchObject([
      { machine: { nickname: 'Main kitchen' } },
    ]);
    expect(await listInboxTitles(technician)).toEqual(['Harbour Bistro invited you']);
  });

  test('a technician does not see the pending invitations of others', async () => {
    const { owner, machine, technician } = await createMachineWithTechnician();
    await owner.post(`${machine.path}/invitations`, { email: createEmailAddress() });
    expect((await technician.get(`${machine.path}/team`)).body.invitations).toMatchObject([
      { email: technician.email },
    ]);
  });
});

describe('answering', () => {
  test('an unverified address sees only the company', async () => {
    const technician = await createUnverifiedTechnician();
    await createInvitation(technician.email);
    expect((await technician.get('/invitations')).body.items).toMatchObject([
      { company: 'Harbour Bistro', machine: null },
    ]);
  });

  test('an unverified address cannot accept', async () => {
    const technician = await createUnverifiedTechnician();
    const { path } = await createInvitation(technician.email);
    expect(await technician.post(`${path}/accept`)).toMatchObject({
      status: 403,
      body: { code: 'emailNotVerified' },
    });
  });

  test('the e-mailed code allows acceptance', async () => {
    const technician = await createUnverifiedTechnician();
    const { path, machine } = await createInvitation(technician.email);
    await listEmails(technician.email);
    await technician.post('/me/email-verification-code');
    await technician.post('/me/email-verification', { code: await readEmailCode(technician.email) });
    await technician.post(`${path}/accept`);
    expect((await technician.get('/machines')).body.items).toMatchObject([{ id: machine.id }]);
  });

  test('a declined invitation cannot be accepted', async () => {
    const technician = await createTechnician();
    const { path } = await createInvitation(technician.email);
    await technician.post(`${path}/decline`);
    expect((await technician.post(`${path}/accept`)).status).toBe(404);
  });

  test('a revoked invitation cannot be accepted', async () => {
    const technician = await createTechnician();
    const { owner, machine, path } = await createInvitation(technician.email);
    await owner.delete(`${machine.path}${path}`);
    expect((await technician.post(`${path}/accept`)).status).toBe(404);
  });
});

describe('ending access', () => {
  test('a technician revoked while connected gets no alarm event and no push', async () => {
    const { owner, machine, technician, invitationId } = await createMachineWithTechnician();
    const pushToken = await registerPushToken(technician);
    const [ownerPhone, technicianPhone] = [await openEvents(owner.token), await openEvents(technician.token)];
    await owner.delete(`${machine.path}/invitations/${invitationId}`);

    await machine.publishTelemetry({ alarms: [CRITICAL_ALARM] });
    await ownerPhone.waitForEvent({ type: 'machineChanged', resources: ['alarms'] });
    await technicianPhone.flushEvents();

    expect(technicianPhone.events.at(-1).type).toBe('userChanged');
    expect(technicianPhone.events).toContainEqual({ type: 'accessRevoked', machineId: machine.id });
    expect(await listPushes(pushToken)).toEqual([]);
  });

  test('an owner cannot revoke an invitation to another owner’s machine', async () => {
    const { owner, machine } = await createPairedMachine();
    const { invitationId } = await createMachineWithTechnician();
    expect((await owner.delete(`${machine.path}/invitations/${invitationId}`)).status).toBe(404);
  });

  test('revocation deletes the invitation’s notification', async () => {
    const technician = await createTechnician();
    const { owner, machine, path } = await createInvitation(technician.email);
    await owner.delete(`${machine.path}${path}`);
    expect(await listInboxTitles(technician)).toEqual([]);
  });

  test('a technician can leave', async () => {
    const { machine, technician } = await createMachineWithTechnician();
    await technician.post(`${machine.path}/leave`);
    expect((await technician.get('/machines')).body.items).toEqual([]);
  });
});
