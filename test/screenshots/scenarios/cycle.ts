import { accountEndpoints } from '@dishwasher/domain/accounts/account-endpoints';
import { haccpEndpoints } from '@dishwasher/domain/haccp/haccp-endpoints';
import { clickButton, fillFields, waitForText } from '../page-actions';
import type { ScenarioContext } from '../scenario';

export async function captureFailure({ backend, page, phone, launchApp, captureState }: ScenarioContext) {
  const { manager, machine } = await backend.createManagerWithMachine();
  await backend.control.publishCycles(machine.serial, [{ programId: 'quick', minRinseTempC: 80 }]);
  await launchApp({ account: manager, path: `/machines/${machine.id}/haccp` });
  await phone.holdRequests('/cycles/');
  await clickButton(page, / Fail /);
  await captureState('loading');
  await phone.resetRequests();
  await waitForText(page, /too cold/);
  await captureState('fail');

  const chartBox = (await page.getByRole('img', { name: /^Temperature chart/ }).boundingBox())!;
  await page.mouse.move(chartBox.x + 120, chartBox.y + 150);
  await page.mouse.down();
  await waitForText(page, /^At \d/);
  await captureState('cursor');
  await page.mouse.up();

  await clickButton(page, 'Record what was done');
  await waitForText(page, 'What was done?');
  await captureState('action-form');
  await page.getByRole('radio', { name: 'Other action' }).click();
  await clickButton(page, 'Add to the log');
  await page.getByText('Describe what was done.').scrollIntoViewIfNeeded();
  await captureState('action-field-error');
  await fillFields(page, { Note: 'Waited for the boiler to reach 85 °C, then ran the rack again.' });
  await phone.setNetworkMode('airplane');
  await clickButton(page, 'Add to the log');
  await waitForText(page, /Connect and try again/);
  await captureState('action-offline');
  await phone.setNetworkMode('online');
  await phone.stubResponses('^POST', 500, { code: 'internalError', message: 'stubbed' });
  await clickButton(page, 'Add to the log');
  await waitForText(page, /Something went wrong/);
  await captureState('action-refused');
  await phone.resetRequests();
  await phone.holdRequests('^POST');
  await clickButton(page, 'Add to the log');
  await captureState('action-submitting');
  await phone.resetRequests();
  await waitForText(page, /What was done is on record/);
  await captureState('action-recorded');
}

export async function captureOtherResults({
  backend,
  page,
  phone,
  launchApp,
  captureState,
}: ScenarioContext) {
  const { manager, machine } = await backend.createManagerWithMachine();
  await manager.callApi(accountEndpoints.updateProfile, { body: { temperatureUnit: 'fahrenheit' } });
  await backend.control.publishCycles(machine.serial, [
    {},
    { aborted: true },
    { programId: 'drain' },
    { minWashTempC: 52.4, minRinseTempC: null, startedAt: '2001-01-01T00:00:00Z' },
  ]);
  await launchApp({ account: manager, path: `/machines/${machine.id}/haccp` });
  for (const [stateName, rowName, expectedText] of [
    ['pass-fahrenheit', / Pass$/, 'both hot enough'],
    ['incomplete', / Incomplete$/, 'Stopped before the end'],
    ['not-judged', / Not judged$/, 'The limits don’t apply'],
    ['two-failures-time-uncertain', / Fail /, 'clock was wrong'],
  ] as const) {
    await clickButton(page, rowName);
    await waitForText(page, expectedText);
    await captureState(stateName);
    await clickButton(page, 'Back');
  }
  await phone.setNetworkMode('airplane');
  await clickButton(page, / Fail /);
  await waitForText(page, 'clock was wrong');
  await captureState('offline');
}

export async function captureSparseSamples({
  backend,
  page,
  phone,
  launchApp,
  captureState,
}: ScenarioContext) {
  const { manager, machine } = await backend.createManagerWithMachine();
  await backend.control.publishCycles(machine.serial, [{ minWashTempC: null }]);
  const { items } = await manager.callApi(haccpEndpoints.listCycles, {
    params: { machineId: machine.id },
    query: {},
  });
  const cycle = await manager.callApi(haccpEndpoints.getCycle, {
    params: { machineId: machine.id, cycleId: items[0]!.id },
  });
  await launchApp({ account: manager, path: `/machines/${machine.id}/haccp` });
  for (const [stateName, tempSamples, expectedText] of [
    ['one-curve', cycle.tempSamples.map((sample) => ({ ...sample, wash: null })), 'Each dashed limit'],
    ['no-curve', [], 'No temperature curve'],
  ] as const) {
    await phone.resetRequests();
    await phone.stubResponses('/cycles/', 200, { ...cycle, tempSamples });
    await clickButton(page, / Fail /);
    await waitForText(page, expectedText);
    await captureState(stateName);
    await clickButton(page, 'Back');
  }
}

export async function captureUnknownCycle({ backend, page, launchApp, captureState }: ScenarioContext) {
  const { manager, machine } = await backend.createManagerWithMachine();
  await launchApp({ account: manager, path: `/machines/${machine.id}/cycles/${crypto.randomUUID()}` });
  await waitForText(page, 'Not found');
  await captureState('error');
}
