import { clickButton, waitForText } from '../page-actions';
import type { ScenarioContext } from '../scenario';

const LONG_TITLE = 'Installation, commissioning and water treatment instructions';

export async function captureDocuments({ backend, page, phone, launchApp, captureState }: ScenarioContext) {
  const { manager, machine } = await backend.createManagerWithMachine();
  await backend.control.publishDocument({ kind: 'manual', version: '4' });
  await backend.control.publishDocument({ kind: 'manual', version: '2', title: 'Service manual' });
  await backend.control.publishDocument({ kind: 'parameterList', version: '2.4' });
  await backend.control.publishDocument({ kind: 'firmware', version: '2.4.1' });
  await launchApp({ account: manager, path: `/machines/${machine.id}/documents` });
  await waitForText(page, 'Up to date');
  await captureState('documents-up-to-date');

  await backend.control.publishDocument({ kind: 'firmware', version: '2.10.0' });
  await clickButton(page, /^Download Operating manual/);
  await waitForText(page, 'on this phone');
  await phone.setDownloadMode('stalled');
  await clickButton(page, /^Download Service manual/);
  await waitForText(page, /Downloading · [1-9]/);
  await captureState('documents-downloading');

  await phone.setDownloadMode('failing');
  await backend.control.publishDocument({ kind: 'manual', version: '5' });
  await waitForText(page, 'Download failed');
  await waitForText(page, 'Version 5 available');
  await captureState('documents-failed-and-outdated');

  await phone.setNetworkMode('airplane');
  await clickButton(page, /^Download Parameter list/);
  await waitForText(page, 'Connect to download');
  await captureState('documents-offline');
  await clickButton(page, 'Remove Operating manual from this phone');
  await page.getByRole('alertdialog').waitFor();
  await captureState('documents-remove');
}

export async function captureEmptyDocuments({
  backend,
  page,
  phone,
  launchApp,
  captureState,
}: ScenarioContext) {
  const { manager, machine } = await backend.createManagerWithMachine({ model: 'G-200', connect: false });
  await phone.holdRequests('/documents$');
  await launchApp({ account: manager, path: `/machines/${machine.id}/documents` });
  await waitForText(page, 'Documents');
  await captureState('documents-loading');
  await phone.setNetworkMode('serverUnreachable');
  await phone.resetRequests();
  await waitForText(page, 'Couldn’t load this');
  await captureState('documents-error');
  await phone.setNetworkMode('online');
  await waitForText(page, 'No documents yet');
  await captureState('documents-empty');
  await backend.control.publishDocument({ model: 'G-200', kind: 'manual', version: '1', title: LONG_TITLE });
  await waitForText(page, LONG_TITLE);
  await captureState('documents-long');
}

export async function captureRefusedDocuments({ backend, page, launchApp, captureState }: ScenarioContext) {
  const { machine } = await backend.createManagerWithMachine();
  await launchApp({ account: await backend.createManager(), path: `/machines/${machine.id}/documents` });
  await waitForText(page, 'No access');
  await captureState('documents-no-access');
}
