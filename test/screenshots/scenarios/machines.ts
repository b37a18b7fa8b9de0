import { clickButton, fillFields, waitForText } from '../page-actions';
import type { ScenarioContext } from '../scenario';

const LONG_NAME = 'Banqueting pass-through dishwasher on the lower ground floor';

export async function captureEmptyList({ backend, page, phone, launchApp, captureState }: ScenarioContext) {
  await phone.holdRequests('^GET /machines');
  await launchApp({ account: await backend.createManager() });
  await page.getByRole('progressbar').waitFor();
  await captureState('list-loading');
  await phone.setNetworkMode('serverUnreachable');
  await phone.resetRequests();
  await waitForText(page, 'Couldn’t load this');
  await captureState('list-error');
  await phone.setNetworkMode('airplane');
  await phone.setNetworkMode('online');
  await waitForText(page, 'No machines yet');
  await captureState('list-empty');
}

export async function captureEmptyTechnicianList({
  backend,
  page,
  launchApp,
  captureState,
}: ScenarioContext) {
  await launchApp({ account: await backend.createTechnician() });
  await waitForText(page, 'Waiting for an invitation');
  await captureState('list-empty-technician');
}

export async function captureList({ backend, page, phone, launchApp, captureState }: ScenarioContext) {
  const { manager, machine } = await backend.createManagerWithMachine({ state: { status: 'washing' } });
  await backend.control.publishCycles(
    machine.serial,
    Array.from({ length: 48 }, () => ({})),
  );
  await backend.control.fastForwardMachine(machine.serial, 40);
  await backend.createPairedMachine(manager, {
    nickname: 'Pastry corner',
    model: 'U-300',
    state: { faults: { criticalAlarm: true } },
  });
  await backend.createPairedMachine(manager, { nickname: 'Bar', model: 'G-200' });
  const canteen = await backend.createPairedMachine(manager, {
    nickname: 'Canteen',
    siteName: 'Mill Street',
    model: 'U-300',
  });
  await backend.control.silenceMachine(canteen.serial, 7200);
  await launchApp({ account: manager });
  await waitForText(page, 'Pastry corner');
  await captureState('list');
  await phone.setNetworkMode('serverUnreachable');
  await waitForText(page, 'Can’t reach the server');
  await captureState('list-unreachable');
  await phone.setNetworkMode('airplane');
  await clickButton(page, 'Add machine');
  await waitForText(page, 'Connect to add a machine');
  await captureState('list-offline');
}

export async function captureLongList({ backend, page, launchApp, captureState }: ScenarioContext) {
  const { manager } = await backend.createManagerWithMachine({ nickname: LONG_NAME, siteName: LONG_NAME });
  for (let index = 1; index < 50; index += 1) {
    await backend.createPairedMachine(manager, { nickname: `Kitchen ${index}`, connect: false });
  }
  await launchApp({ account: manager });
  await waitForText(page, LONG_NAME);
  await captureState('list-long');
  await fillFields(page, { 'Search by name or site': 'terrace' });
  await waitForText(page, 'No machine found');
  await captureState('list-no-match');
  await clickButton(page, 'Clear search');
  await clickButton(page, new RegExp(LONG_NAME));
  await waitForText(page, 'Detergent');
  await captureState('status-long-name');
}
