import { clickButton, fillFields, waitForText } from '../page-actions';
import type { ScenarioContext } from '../scenario';

const LONG_NAME = 'Banqueting pass-through dishwasher on the lower ground floor';
const SITE_ADDRESS = 'Via del Porto 12, 16126 Genova';

export async function captureOwnerSettings({
  backend,
  page,
  phone,
  launchApp,
  captureState,
}: ScenarioContext) {
  const { manager, machine } = await backend.createManagerWithMachine({ siteAddress: SITE_ADDRESS });
  await launchApp({ account: manager, path: `/machines/${machine.id}` });
  await clickButton(page, 'Machine settings');
  await waitForText(page, 'Serial number');
  await captureState('settings');
  await clickButton(page, 'Edit name and site');
  await fillFields(page, { 'Machine name': '' });
  await clickButton(page, 'Save');
  await waitForText(page, 'Enter a name for the machine.');
  await captureState('edit-invalid');
  await fillFields(page, { 'Machine name': LONG_NAME, Site: LONG_NAME });
  await phone.setNetworkMode('airplane');
  await clickButton(page, 'Save');
  await waitForText(page, 'You’re offline');
  await captureState('edit-offline');
  await phone.setNetworkMode('online');
  await phone.holdRequests('^PATCH /machines');
  await clickButton(page, 'Save');
  await captureState('edit-submitting');
  await phone.resetRequests();
  await waitForText(page, 'Your changes are saved.');
  await waitForText(page, LONG_NAME);
  await captureState('settings-saved-long');
}

export async function captureRemoval({ backend, page, phone, launchApp, captureState }: ScenarioContext) {
  const { manager, machine } = await backend.createManagerWithMachine();
  await launchApp({ account: manager, path: `/machines/${machine.id}/remove` });
  await waitForText(page, 'Inspection report');
  await captureState('remove');
  await phone.dropRequests('^DELETE /machines');
  await clickButton(page, 'Remove machine');
  await page.getByRole('alertdialog').waitFor();
  await captureState('remove-confirmation');
  await clickButton(page, 'Remove');
  await waitForText(page, 'Can’t reach the server');
  await captureState('remove-failed');
  await phone.resetRequests();
  await clickButton(page, 'Remove machine');
  await clickButton(page, 'Remove');
  await waitForText(page, 'No machines yet');
  await captureState('remove-done');
}

export async function captureTechnicianSettings({
  backend,
  page,
  phone,
  launchApp,
  quitApp,
  captureState,
}: ScenarioContext) {
  const { technician, machine } = await backend.createTechnicianWithMachine({ siteAddress: SITE_ADDRESS });
  await phone.holdRequests('^GET /machines');
  await launchApp({ account: technician, path: `/machines/${machine.id}/settings` });
  await page.getByRole('progressbar').waitFor();
  await captureState('settings-loading');
  await phone.setNetworkMode('serverUnreachable');
  await phone.resetRequests();
  await waitForText(page, 'Couldn’t load this');
  await captureState('settings-error');
  await phone.setNetworkMode('online');
  await waitForText(page, 'Serial number');
  await captureState('settings-technician');
  await clickButton(page, 'Leave this machine');
  await page.getByRole('alertdialog').waitFor();
  await captureState('leave-confirmation');
  await clickButton(page, 'Cancel');
  await phone.setNetworkMode('airplane');
  await waitForText(page, 'Offline – data from');
  await captureState('settings-offline');
  await phone.setNetworkMode('online');
  await quitApp();
  await launchApp({ path: `/machines/${machine.id}/edit` });
  await waitForText(page, 'No access');
  await captureState('edit-no-access');
}
