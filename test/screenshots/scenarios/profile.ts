import { clickButton, fillFields, waitForText } from '../page-actions';
import type { ScenarioContext } from '../scenario';

export async function captureAccountForms({
  backend,
  page,
  phone,
  launchApp,
  captureState,
}: ScenarioContext) {
  const { manager } = await backend.createManagerWithMachine();
  await launchApp({ account: manager, path: '/profile' });
  await waitForText(page, 'On for this phone');
  await captureState('profile');
  await clickButton(page, /^Name and company/);
  await fillFields(page, { Name: '' });
  await clickButton(page, 'Save');
  await waitForText(page, 'Enter your name.');
  await captureState('details-invalid');
  await fillFields(page, { Name: 'Sous Chef' });
  await phone.setNetworkMode('airplane');
  await clickButton(page, 'Save');
  await waitForText(page, 'You’re offline');
  await captureState('details-offline');
  await phone.setNetworkMode('online');
  await phone.holdRequests('^PATCH /me');
  await clickButton(page, 'Save');
  await captureState('details-submitting');
  await phone.resetRequests();
  await waitForText(page, 'Your details are saved.');
  await captureState('details-saved');

  await clickButton(page, 'Change password');
  await clickButton(page, 'Save new password');
  await waitForText(page, 'Enter your password.');
  await page.getByText('Your details are saved.').waitFor({ state: 'hidden' });
  await captureState('password-invalid');
  await fillFields(page, { 'Current password': 'not my password', 'New password': 'a brand new password' });
  await phone.holdRequests('^POST /me/password');
  await clickButton(page, 'Save new password');
  await captureState('password-submitting');
  await phone.resetRequests();
  await waitForText(page, 'That isn’t your current password.');
  await captureState('password-refused');
  await phone.setNetworkMode('airplane');
  await clickButton(page, 'Save new password');
  await waitForText(page, 'You’re offline');
  await captureState('password-offline');
}

export async function captureDeletion({ backend, page, launchApp, captureState }: ScenarioContext) {
  const { manager } = await backend.createManagerWithMachine();
  await backend.createPairedMachine(manager, { nickname: 'Bar', model: 'G-200' });
  await launchApp({ account: manager, path: '/account/delete' });
  await waitForText(page, 'Main kitchen');
  await captureState('delete-export-offer');
  await clickButton(page, /^Bar/);
  await waitForText(page, 'Inspection report');
  await captureState('delete-export');
  await page.keyboard.press('Escape');
  await clickButton(page, 'Continue');
  await fillFields(page, { 'Your password': 'not my password' });
  await clickButton(page, 'Delete my account');
  await page.getByRole('alertdialog').waitFor();
  await captureState('delete-confirmation');
  await clickButton(page, 'Delete');
  await waitForText(page, 'That isn’t your current password.');
  await captureState('delete-refused');
  await fillFields(page, { 'Your password': manager.password });
  await clickButton(page, 'Delete my account');
  await clickButton(page, 'Delete');
  await waitForText(page, 'Your account is deleted.');
  await captureState('delete-done');
}

export async function captureNotificationSettings({
  backend,
  page,
  phone,
  launchApp,
  captureState,
}: ScenarioContext) {
  await phone.setPromptAnswer('push', 'denied');
  await launchApp({ account: await backend.createManager(), path: '/account/notifications' });
  await page.getByRole('switch', { name: 'Results' }).click();
  await captureState('notifications-undetermined');
  await clickButton(page, 'Turn on');
  await waitForText(page, 'Notifications are off');
  await captureState('notifications-denied');
  await phone.setForeground(false);
  await phone.setPermission('push', 'granted');
  await phone.setForeground(true);
  await page.getByText('Notifications are off').waitFor({ state: 'hidden' });
  await captureState('notifications');
}

export async function captureTechnicianProfile({
  backend,
  page,
  phone,
  launchApp,
  captureState,
}: ScenarioContext) {
  const technician = await backend.createTechnician({
    name: 'Deputy Head of Kitchen Operations and Hygiene, Northern Sites',
    company: 'Northern Harbour Commercial Kitchen Equipment Service Ltd',
    email: 'kitchen.operations.and.hygiene.northern@example.com',
  });
  await launchApp({ account: technician, path: '/profile' });
  await waitForText(page, 'Service User');
  await captureState('profile-technician-long');
  await phone.setNetworkMode('airplane');
  await page.getByRole('radio', { name: '°F' }).click();
  await waitForText(page, 'Connect and try again');
  await captureState('profile-offline');
  await clickButton(page, 'Sign out');
  await page.getByRole('alertdialog').waitFor();
  await captureState('sign-out');
}
