import { captureLoadFailures } from '../capture-load-failures';
import { clickButton, waitForText } from '../page-actions';
import type { ScenarioContext } from '../scenario';

const ALARMS = [
  { code: 'E12', severity: 'critical' as const },
  { code: 'W32', severity: 'warning' as const },
];

export async function captureActiveAlarms({ backend, page, launchApp, captureState }: ScenarioContext) {
  const { technician, machine } = await backend.createTechnicianWithMachine();
  await backend.control.seedHistory(machine.serial, { dayCount: 14, cyclesPerDay: 2, pastAlarmCount: 8 });
  await backend.control.updateMachine(machine.serial, { alarms: ALARMS });
  await launchApp({ account: technician, path: `/machines/${machine.id}/alarms` });
  await waitForText(page, 'Boiler is not heating');
  await captureState('technician');
  await clickButton(page, 'Acknowledge W32');
  await clickButton(page, 'Acknowledge E12');
  await page.getByText('Acknowledged by you').nth(1).waitFor();
  await captureState('acknowledged');
  await backend.control.updateMachine(machine.serial, { alarms: [] });
  await waitForText(page, 'No active alarms');
  await page.getByText('No active alarms').evaluate((element) => element.scrollIntoView({ block: 'end' }));
  await captureState('none-active');
  await page
    .getByRole('button', { name: /Boiler is not heating/ })
    .first()
    .click();
  await captureState('details');
}

export async function captureLoading(context: ScenarioContext) {
  const { technician, machine } = await context.backend.createTechnicianWithMachine({
    state: { alarms: ALARMS },
  });
  await captureLoadFailures(context, {
    name: 'alarms',
    account: technician,
    path: `/machines/${machine.id}/alarms`,
    loadedText: 'Boiler is not heating',
  });
}

export async function captureManagerView({
  backend,
  page,
  launchApp,
  quitApp,
  captureState,
}: ScenarioContext) {
  const { manager, machine } = await backend.createManagerWithMachine();
  await launchApp({ account: manager, path: `/machines/${machine.id}/alarms` });
  await waitForText(page, 'No active alarms');
  await captureState('empty');
  await backend.control.updateMachine(machine.serial, {
    alarms: [...ALARMS, { code: 'X900', severity: 'info' }],
  });
  await waitForText(page, 'Boiler is not heating');
  await captureState('manager');
  await backend.control.silenceMachine(machine.serial, 600);
  await quitApp();
  await launchApp({ path: `/machines/${machine.id}/alarms` });
  await waitForText(page, 'Machine offline');
  await captureState('machine-offline');
}
