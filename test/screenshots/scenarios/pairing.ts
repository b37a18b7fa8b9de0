import { clickButton, fillFields, waitForText } from '../page-actions';
import type { ScenarioContext } from '../scenario';

export async function captureScanner({ backend, page, phone, launchApp, captureState }: ScenarioContext) {
  const { machine } = await backend.createManagerWithMachine();
  await launchApp({ account: await backend.createManager(), path: '/pair' });
  await waitForText(page, 'Point at the QR code');
  await captureState('scanner');
  await phone.scanCode('https://example.com/menu');
  await waitForText(page, 'isn’t a dishwasher’s code');
  await captureState('scanner-foreign-code');
  await phone.scanCode(machine.qrText);
  await waitForText(page, 'Name your machine');
  await captureState('details');
  await clickButton(page, 'Add machine');
  await waitForText(page, 'Enter a name');
  await captureState('details-field-error');
  await fillFields(page, { 'Machine name': 'Main kitchen', Site: 'Harbour Bistro' });
  await phone.setLocationMode('timeout');
  await clickButton(page, 'Use my location');
  await waitForText(page, 'Couldn’t find your location');
  await captureState('location-timeout');
  await phone.setLocationMode('found');
  await clickButton(page, 'Use my location');
  await waitForText(page, 'Location added');
  await captureState('location-found');
  await phone.setNetworkMode('airplane');
  await clickButton(page, 'Add machine');
  await waitForText(page, 'You’re offline');
  await captureState('details-offline');
  await phone.setNetworkMode('online');
  await phone.holdRequests('^POST /pair');
  await clickButton(page, 'Add machine');
  await captureState('details-submitting');
  await phone.resetRequests();
  await waitForText(page, 'already claimed');
  await captureState('already-claimed');
  await clickButton(page, /^Time zone/);
  await fillFields(page, { 'Search by city or country': 'spain' });
  await waitForText(page, 'Madrid');
  await captureState('time-zone');
}

export async function captureTypedCode({ backend, page, phone, launchApp, captureState }: ScenarioContext) {
  await phone.setPermission('camera', 'denied');
  await phone.setPermission('location', 'denied');
  await launchApp({ account: await backend.createManager(), path: '/pair' });
  await waitForText(page, 'The camera is turned off');
  await captureState('camera-denied');
  await clickButton(page, 'Type the code instead');
  await fillFields(page, { 'Serial number': 'H5-204817', 'Pairing code': '7K2M-Q9XA-41TD' });
  await captureState('typed-code');
  await clickButton(page, 'Continue');
  await fillFields(page, { 'Machine name': 'Main kitchen' });
  await clickButton(page, 'Use my location');
  await waitForText(page, 'Type the address instead');
  await captureState('location-denied');
  await clickButton(page, 'Add machine');
  await waitForText(page, 'don’t match');
  await captureState('invalid-code');
}

export async function captureTechnicianLink({ backend, page, launchApp, captureState }: ScenarioContext) {
  await launchApp({ account: await backend.createTechnician(), path: '/pair' });
  await waitForText(page, 'Only managers add machines');
  await captureState('technician');
}
