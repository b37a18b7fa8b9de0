import { captureLoadFailures } from '../capture-load-failures';
import { clickButton, fillFields, waitForText } from '../page-actions';
import type { ScenarioContext } from '../scenario';

export async function captureInviteForm({ backend, page, phone, launchApp, captureState }: ScenarioContext) {
  const { manager, machine } = await backend.createManagerWithMachine();
  await backend.createPairedMachine(manager, { nickname: 'Bar' });
  await backend.createPairedMachine(manager, {
    nickname: 'Pass-through dishwasher beside the second-floor banquet room',
  });
  await launchApp({ account: manager, path: `/machines/${machine.id}/team` });
  await waitForText(page, 'No technician yet');
  await captureState('empty');
  await clickButton(page, 'Invite a technician');
  await clickButton(page, 'Send invitation');
  await captureState('invite-errors');
  await fillFields(page, { 'Technician’s e-mail': manager.email });
  await clickButton(page, 'Send invitation');
  await waitForText(page, 'your own address');
  await captureState('invite-refused');
  await fillFields(page, {
    'Technician’s e-mail': 'service.department.north@catering-equipment.example.com',
  });
  await phone.setNetworkMode('airplane');
  await clickButton(page, 'Send invitation');
  await captureState('invite-offline');
  await phone.setNetworkMode('online');
  await phone.holdRequests('^POST /invitations');
  await clickButton(page, 'Send invitation');
  await captureState('invite-submitting');
  await backend.grantAccess(manager, machine, await backend.createTechnician());
  await phone.resetRequests();
  await waitForText(page, 'Waiting for an answer');
  await captureState('pending');
  await clickButton(page, 'Revoke access for Field Technician');
  await page.getByRole('alertdialog').waitFor();
  await captureState('revoke');
}

export async function captureLoading(context: ScenarioContext) {
  const { manager, machine } = await context.backend.createTechnicianWithMachine();
  await captureLoadFailures(context, {
    name: 'team',
    account: manager,
    path: `/machines/${machine.id}/team`,
    loadedText: 'Field Technician',
  });
}

export async function captureManyMachines({ backend, page, launchApp, captureState }: ScenarioContext) {
  const { manager, machine } = await backend.createManagerWithMachine();
  for (let number = 2; number <= 50; number += 1) {
    await backend.createPairedMachine(manager, { nickname: `Canteen ${number}`, connect: false });
  }
  await launchApp({ account: manager, path: `/machines/${machine.id}/invite` });
  await page.getByRole('checkbox', { name: 'All 50 machines' }).click();
  await captureState('invite-many-machines');
}

export async function captureReceivedInvitations({
  backend,
  page,
  phone,
  launchApp,
  captureState,
}: ScenarioContext) {
  const { manager, machine } = await backend.createManagerWithMachine();
  const technician = await backend.createTechnician();
  await backend.inviteTechnician(manager, machine, technician.email);
  await launchApp({ account: technician });
  await waitForText(page, 'invited you');
  await captureState('invitation-unverified');
  await clickButton(page, /^Accept the invitation/);
  const code = await backend.waitForEmailCode(technician.email);
  await captureState('verification');
  await fillFields(page, { '6-digit code': code === '000000' ? '111111' : '000000' });
  await phone.setNetworkMode('airplane');
  await clickButton(page, 'Confirm and accept');
  await waitForText(page, 'You’re offline');
  await captureState('verification-offline');
  await phone.setNetworkMode('online');
  await phone.holdRequests('^POST /me/email-verification$');
  await clickButton(page, 'Confirm and accept');
  await captureState('verification-submitting');
  await phone.resetRequests();
  await waitForText(page, 'wrong or has expired');
  await captureState('verification-wrong-code');
  await fillFields(page, { '6-digit code': code });
  await clickButton(page, 'Confirm and accept');
  await waitForText(page, 'Invitation accepted');
  const hotelManager = await backend.createManager({ company: 'Grand Hotel Miramare' });
  for (const nickname of ['Banquet kitchen', 'Pool bar']) {
    const hotelMachine = await backend.createPairedMachine(hotelManager, { nickname, siteName: 'Seafront' });
    await backend.inviteTechnician(hotelManager, hotelMachine, technician.email);
  }
  await waitForText(page, 'invited you to 2 machines');
  await captureState('invitation-verified');
}

export async function captureTechnicianView({ backend, page, launchApp, captureState }: ScenarioContext) {
  const { technician, machine } = await backend.createTechnicianWithMachine({
    siteAddress: 'Via del Porto 12, Genova',
  });
  await launchApp({ account: technician, path: `/machines/${machine.id}/team` });
  await waitForText(page, 'Directions');
  await captureState('technician');
  await clickButton(page, 'Leave this machine');
  await page.getByRole('alertdialog').waitFor();
  await captureState('leave');
}
