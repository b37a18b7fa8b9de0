import { waitForText } from '../page-actions';
import type { ScenarioContext } from '../scenario';

export async function captureHistory({ backend, page, phone, launchApp, captureState }: ScenarioContext) {
  const { manager, machine } = await backend.createManagerWithMachine({ model: 'U-300' });
  await backend.control.seedHistory(machine.serial, { dayCount: 90, isUnderloaded: true });
  await phone.holdRequests('/statistics');
  await launchApp({ account: manager, path: `/machines/${machine.id}/statistics` });
  await waitForText(page, '30 days');
  await captureState('loading');
  await phone.resetRequests();
  await waitForText(page, 'half empty');
  await captureState('7-days-with-hint');
  await page.getByRole('radio', { name: '30 days' }).click();
  await page.getByRole('slider', { name: /in 30 days/ }).click({ position: { x: 60, y: 100 } });
  await captureState('30-days-selected-bar');
  await page.getByRole('radio', { name: '90 days' }).click();
  await page.getByRole('slider', { name: /in 90 days/ }).waitFor();
  await captureState('90-days');
  await page.getByText('Cycles per program').last().scrollIntoViewIfNeeded();
  await captureState('totalizers');
}

export async function captureNewMachine({ backend, page, phone, launchApp, captureState }: ScenarioContext) {
  const { manager, machine } = await backend.createManagerWithMachine();
  await phone.stubResponses('/statistics', 500, { code: 'internalError', message: 'stubbed' });
  await launchApp({ account: manager, path: `/machines/${machine.id}/statistics` });
  await waitForText(page, 'Couldn’t load this');
  await captureState('error');
  await phone.resetRequests();
  await page.getByRole('radio', { name: '30 days' }).click();
  await page.getByRole('radio', { name: '7 days' }).click();
  await waitForText(page, 'No cycles in 7 days');
  await captureState('empty');
  await backend.control.publishCycles(machine.serial, [{}]);
  await waitForText(page, 'Average load');
  await captureState('one-cycle-without-hint');
  await phone.setNetworkMode('airplane');
  await waitForText(page, /Offline – data from/);
  await captureState('offline');
}
