import { expect } from 'vitest';
import { clickButton, fillFields, waitForText } from '../screenshots/page-actions';
import { findAccessibilityViolations } from './support/accessibility';
import { test } from './support/browser-test';

const PASSWORD = 'correct horse';

function clickTab(page, name: string) {
  return page.getByRole('tab', { name }).click();
}

async function expectAccessibleText(page, text: string | RegExp) {
  await waitForText(page, text);
  expect(await findAccessibilityViolations(page)).toEqual([]);
}

async function register(page, role: string, fields: Record<string, string>) {
  await page.getByText('Create an account').click();
  await page.getByRole('radio', { name: role }).click();
  await fillFields(page, { Name: role, Company: 'Harbour Bistro', Password: PASSWORD, ...fields });
  await clickButton(page, 'Create account');
}

async function clickDialogButton(page, name: string) {
  await page.getByRole('alertdialog').getByRole('button', { name }).click();
}

test('a manager goes from registration to deletion', async ({ app: { page, phone, launchApp }, backend }) => {
  const machine = await backend.control.createMachine();
  await launchApp();
  await register(page, 'Kitchen Manager', { 'E-mail': 'manager@example.com' });
  await expectAccessibleText(page, 'No machines yet');

  await clickButton(page, 'Add machine');
  await waitForText(page, 'Point at the QR code');
  await phone.scanCode(machine.qrText);
  await fillFields(page, { 'Machine name': 'Main kitchen', Site: 'Harbour Bistro' });
  await clickButton(page, 'Add machine');
  await expectAccessibleText(page, 'Idle');

  await clickButton(page, 'Start program');
  await clickButton(page, 'Start Standard');
  await expectAccessibleText(page, 'Washing');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await backend.control.fastForwardMachine(machine.serial, 120);
  await waitForText(page, 'Last cycle passed');

  await clickTab(page, 'HACCP');
  await expectAccessibleText(page, 'of 1 passed');
  await clickButton(page, 'Export');
  await clickButton(page, /^Inspection report/);
  await expect
    .poll(async () => (await phone.getActivity()).sharedFileNames, { timeout: 15_000 })
    .toEqual([expect.stringMatching(/\.pdf$/)]);
  await page.keyboard.press('Escape');

  await clickButton(page, 'Back');
  await clickTab(page, 'Profile');
  await clickButton(page, 'Delete account');
  await clickButton(page, 'Continue');
  await fillFields(page, { 'Your password': PASSWORD });
  await clickButton(page, 'Delete my account');
  await clickDialogButton(page, 'Delete');
  await expectAccessibleText(page, 'Your account is deleted.');
});

test('a technician goes from registration to deletion', async ({
  app: { page, phone, launchApp },
  backend,
}) => {
  const email = 'technician@example.com';
  const { manager, machine } = await backend.createManagerWithMachine();
  await launchApp();
  await register(page, 'Service User', { 'E-mail': email, 'Certification number': 'CT-1' });
  await expectAccessibleText(page, 'Waiting for an invitation');

  await backend.inviteTechnician(manager, machine, email);
  await clickButton(page, /^Accept the invitation/);
  await fillFields(page, { '6-digit code': await backend.waitForEmailCode(email) });
  await clickButton(page, 'Confirm and accept');
  await expectAccessibleText(page, 'Main kitchen');

  await expect
    .poll(async () => (await phone.getActivity()).requestLines, { timeout: 15_000 })
    .toContain('PUT /me/push-token');
  await backend.control.updateMachine(machine.serial, { faults: { criticalAlarm: true } });
  await phone.tapPush((await backend.waitForPush({ machineId: machine.id })).data);
  await clickButton(page, 'Acknowledge E12');
  await expectAccessibleText(page, 'Acknowledged by you');

  await clickButton(page, /^Log maintenance/);
  await fillFields(page, { 'What was done': 'Reset the safety thermostat.' });
  await clickButton(page, 'Save to history');

  await clickTab(page, 'Status');
  await clickButton(page, /^Parameters/);
  await clickButton(page, /^Edit Rinse temperature/);
  await fillFields(page, { 'New value': '86' });
  await clickButton(page, /^Set to/);
  await clickButton(page, /^Save changes/);
  await clickButton(page, 'Send to the machine');
  await expectAccessibleText(page, 'Changes saved');

  await clickButton(page, 'Back');
  await clickButton(page, 'Back');
  await clickTab(page, 'Profile');
  await clickButton(page, 'Delete account');
  await fillFields(page, { 'Your password': PASSWORD });
  await clickButton(page, 'Delete my account');
  await clickDialogButton(page, 'Delete');
  await expectAccessibleText(page, 'Your account is deleted.');
});
