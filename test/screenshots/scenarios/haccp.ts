import { accountEndpoints } from '@dishwasher/domain/accounts/account-endpoints';
import { waitForValue } from '../../fixtures/wait-for-value';
import { clickButton, waitForText } from '../page-actions';
import type { ScenarioContext } from '../scenario';

export async function captureLog({ backend, page, phone, launchApp, captureState }: ScenarioContext) {
  const { manager, machine } = await backend.createManagerWithMachine();
  await backend.control.seedHistory(machine.serial, { dayCount: 10, failureCount: 3 });
  await phone.holdRequests('/cycle');
  await launchApp({ account: manager, path: `/machines/${machine.id}/haccp` });
  await page.getByRole('button', { name: 'Export' }).waitFor();
  await captureState('loading');
  await phone.resetRequests();
  await waitForText(page, 'Needs a corrective action');
  await captureState('list');
  await page.getByRole('radio', { name: /^Failed/ }).click();
  await page.getByText('Pass', { exact: true }).first().waitFor({ state: 'detached' });
  await waitForText(page, 'Needs a corrective action');
  await captureState('failed-only');

  await clickButton(page, /^Period/);
  await waitForText(page, 'Last 30 days');
  await captureState('period-presets');
  await clickButton(page, 'Choose days');
  await clickButton(page, 'Prev');
  await clickButton(page, '9');
  await clickButton(page, '18');
  await captureState('period-calendar');
  await clickButton(page, /^Show 9 – 18/);
  await clickButton(page, /^Period/);
  await page.getByRole('radio', { name: 'Last 7 days' }).click();
  await page.getByRole('radio', { name: 'All cycles' }).click();
  await phone.setNetworkMode('airplane');
  await waitForText(page, /Offline – data from/);
  await captureState('offline');
}

export async function captureExport({ backend, page, phone, launchApp, captureState }: ScenarioContext) {
  const { manager, machine } = await backend.createManagerWithMachine();
  await backend.control.seedHistory(machine.serial, { dayCount: 3 });
  await launchApp({ account: manager, path: `/machines/${machine.id}/haccp` });
  await waitForText(page, /pass rate/);
  await clickButton(page, 'Export');
  await waitForText(page, 'Inspection report');
  await captureState('export');
  await phone.setDownloadMode('stalled');
  await clickButton(page, /^Inspection report/);
  await waitForText(page, /kB received/);
  await captureState('export-in-progress');
  await phone.setDownloadMode('failing');
  await waitForText(page, /didn’t finish/);
  await captureState('export-failed');
}

export async function captureIrregularRecords({ backend, page, launchApp, captureState }: ScenarioContext) {
  const { manager, machine } = await backend.createManagerWithMachine({
    nickname: 'Banqueting hall pass-through dishwasher by the service lifts',
  });
  await manager.callApi(accountEndpoints.updateProfile, { body: { temperatureUnit: 'fahrenheit' } });
  await backend.control.publishCycles(machine.serial, [
    { programId: 'drain' },
    { aborted: true },
    { minRinseTempC: null },
    { programId: 'intensive', missingCycleCount: 7 },
    { startedAt: '2001-01-01T00:00:00Z' },
  ]);
  await launchApp({ account: manager, path: `/machines/${machine.id}/haccp` });
  await waitForText(page, '7 cycles missing');
  await captureState('gap-fahrenheit');
  await waitForText(page, 'Not judged');
  await page.getByText('Not judged').scrollIntoViewIfNeeded();
  await captureState('irregular-records');
}

export async function captureLaterPages({ backend, page, launchApp, captureState }: ScenarioContext) {
  const { manager, machine } = await backend.createManagerWithMachine();
  await backend.control.seedHistory(machine.serial, { dayCount: 7, cyclesPerDay: 80 });
  await launchApp({ account: manager, path: `/machines/${machine.id}/haccp` });
  await page
    .getByRole('button', { name: / Pass$/ })
    .first()
    .hover();
  const earlierDayHeader = page.getByRole('heading', { name: /^\w{3} \d+ \w{3}$|^\d+ \w{3} \d{4}$/ }).first();
  await waitForValue('the header of a day before yesterday', async () => {
    await page.mouse.wheel(0, 700);
    return (await earlierDayHeader.isVisible()) || undefined;
  });
  await captureState('later-page');
}

export async function captureNoData({ backend, page, phone, launchApp, captureState }: ScenarioContext) {
  const { manager, machine } = await backend.createManagerWithMachine();
  await phone.stubResponses('/cycle', 500, { code: 'internalError', message: 'stubbed' });
  await launchApp({ account: manager, path: `/machines/${machine.id}/haccp` });
  await waitForText(page, 'Couldn’t load this');
  await captureState('error');
  await phone.resetRequests();
  await backend.control.publishCycles(machine.serial, [{}]);
  await waitForText(page, /pass rate/);
  await page.getByRole('radio', { name: /^Failed/ }).click();
  await waitForText(page, 'No failed cycles');
  await captureState('no-failures');
  await clickButton(page, /^Period/);
  await page.getByRole('radio', { name: 'Last month' }).click();
  await waitForText(page, 'No cycles in this period');
  await captureState('empty');
}

export async function captureNoAccess({ backend, page, launchApp, captureState }: ScenarioContext) {
  const { machine } = await backend.createManagerWithMachine();
  await launchApp({ account: await backend.createManager(), path: `/machines/${machine.id}/haccp` });
  await waitForText(page, 'No access');
  await captureState('no-access');
}
