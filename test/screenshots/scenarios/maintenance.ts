import { captureLoadFailures } from '../capture-load-failures';
import { clickButton, fillFields, waitForText } from '../page-actions';
import type { ScenarioContext } from '../scenario';

const NOTES =
  'Replaced the boiler heater and its contactor, descaled the boiler and checked the rinse temperature.';

export async function captureLoading(context: ScenarioContext) {
  const { technician, machine } = await context.backend.createTechnicianWithMachine();
  await captureLoadFailures(context, {
    name: 'maintenance',
    account: technician,
    path: `/machines/${machine.id}/maintenance`,
    loadedText: 'Nothing logged yet',
  });
}

export async function captureLogForm({ backend, page, phone, launchApp, captureState }: ScenarioContext) {
  const { technician, machine } = await backend.createTechnicianWithMachine();
  await backend.control.seedHistory(machine.serial, { dayCount: 14, cyclesPerDay: 2, pastAlarmCount: 6 });
  await backend.control.updateMachine(machine.serial, { faults: { criticalAlarm: true } });
  await launchApp({ account: technician, path: `/machines/${machine.id}/maintenance` });
  await waitForText(page, 'Nothing logged yet');
  await captureState('empty');
  await clickButton(page, 'Log maintenance');
  await clickButton(page, 'Save to history');
  await waitForText(page, 'Describe what was done.');
  await captureState('form-errors');
  await fillFields(page, { 'What was done': NOTES });
  await page.getByRole('checkbox').first().click();
  await captureState('form');
  await clickButton(page, 'Date: Today');
  await captureState('form-date');
  await page.getByRole('dialog').getByText('1', { exact: true }).click();
  await phone.setNetworkMode('airplane');
  await clickButton(page, 'Save to history');
  await captureState('form-offline');
  await phone.setNetworkMode('online');
  await phone.stubResponses('^POST .*/maintenance', 400, { code: 'futureDate', message: 'stubbed refusal' });
  await clickButton(page, 'Save to history');
  await waitForText(page, 'Choose today');
  await captureState('form-refused');
  await phone.resetRequests();
  await phone.holdRequests('^POST .*/maintenance');
  await clickButton(page, 'Save to history');
  await captureState('form-submitting');
  await phone.resetRequests();
  await waitForText(page, 'Alarm E12');
  await captureState('history');
}

export async function captureOverdue({ backend, page, launchApp, captureState }: ScenarioContext) {
  const { manager, machine } = await backend.createManagerWithMachine();
  await backend.control.backdateOwnership(machine.serial, 192 * 24 * 60 * 60);
  await launchApp({ account: manager, path: `/machines/${machine.id}` });
  await page.getByText('Serial number').scrollIntoViewIfNeeded();
  await captureState('overdue-status');
  await clickButton(page, /Overdue by/);
  await waitForText(page, 'Nothing logged yet');
  await captureState('overdue');
}
