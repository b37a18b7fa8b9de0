import { clickButton, fillFields, waitForText } from '../page-actions';
import type { ScenarioContext } from '../scenario';

export async function captureManager({ backend, page, phone, launchApp, captureState }: ScenarioContext) {
  const { manager, machine } = await backend.createManagerWithMachine();
  await phone.holdRequests('/threshold');
  await launchApp({ account: manager, path: `/machines/${machine.id}/thresholds` });
  await waitForText(page, 'Harbour Bistro');
  await captureState('loading');
  await phone.resetRequests();
  await waitForText(page, 'never been changed');
  await captureState('manager');
  await phone.setNetworkMode('airplane');
  await waitForText(page, /Offline – data from/);
  await captureState('offline');
}

export async function captureTechnician({ backend, page, phone, launchApp, captureState }: ScenarioContext) {
  const { manager, machine, technician } = await backend.createTechnicianWithMachine();
  await backend.createPairedMachine(manager, { nickname: 'Canteen' });
  await launchApp({ account: technician, path: `/machines/${machine.id}/thresholds` });
  await clickButton(page, 'Change limits');
  await waitForText(page, 'Preset');
  await captureState('editor');
  await fillFields(page, { 'Min rinse, °C': '120' });
  await clickButton(page, 'Save limits');
  await waitForText(page, 'Say why');
  await captureState('editor-field-errors');
  await clickButton(page, /^Preset/);
  await waitForText(page, 'Glasses');
  await captureState('editor-presets');
  await page.getByRole('radio', { name: /single temperature/ }).click();
  await fillFields(page, { Reason: 'The county inspector asked for the single-temperature limits.' });
  await phone.setNetworkMode('airplane');
  await clickButton(page, 'Save limits');
  await waitForText(page, /Connect and try again/);
  await captureState('editor-offline');
  await phone.setNetworkMode('online');
  await phone.stubResponses('^PUT', 500, { code: 'internalError', message: 'stubbed' });
  await clickButton(page, 'Save limits');
  await waitForText(page, /Something went wrong/);
  await captureState('editor-refused');
  await phone.resetRequests();
  await phone.holdRequests('^PUT');
  await clickButton(page, 'Save limits');
  await captureState('editor-submitting');
  await phone.resetRequests();
  await waitForText(page, /Wash from 55/);
  await captureState('saved');
}
