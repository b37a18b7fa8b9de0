import type { MachineUpdate } from '../../../dev/control/control-schemas';
import { waitForText } from '../page-actions';
import type { ScenarioContext } from '../scenario';

const STATES: [stateName: string, update: MachineUpdate, expectedText: string][] = [
  ['heating', { status: 'heating' }, 'Warming up'],
  ['standby', { status: 'standby' }, 'Standby'],
  ['draining', { status: 'draining' }, 'Draining'],
  ['rinsing', { status: 'rinsing' }, 'Rinsing'],
  ['idle', { status: 'idle' }, 'Idle'],
  ['door-open', { faults: { doorOpen: true } }, 'The door is open'],
  ['remote-start-off', { faults: { doorOpen: false }, remoteStartEnabled: false }, 'Remote start is off'],
  ['low-chemicals', { remoteStartEnabled: true, detergentPct: 0, rinseAidPct: 14 }, 'Empty'],
  ['alarm', { faults: { criticalAlarm: true } }, 'A critical alarm is active'],
];

export async function captureCycle({ backend, page, phone, launchApp, captureState }: ScenarioContext) {
  const { manager, machine } = await backend.createManagerWithMachine({ state: { rinseAidPct: 14 } });
  await backend.control.seedHistory(machine.serial, { dayCount: 7 });
  await launchApp({ account: manager, path: `/machines/${machine.id}` });
  await waitForText(page, 'Idle');
  await backend.control.startCycleAtPanel(machine.serial);
  for (let index = 0; index < 8; index += 1) await backend.control.fastForwardMachine(machine.serial, 5);
  await waitForText(page, 'Washing');
  await captureState('washing');
  await phone.setNetworkMode('airplane');
  await waitForText(page, 'Was washing');
  await captureState('phone-offline');
}

export async function captureStatuses({ backend, page, launchApp, captureState }: ScenarioContext) {
  const { manager, machine } = await backend.createManagerWithMachine({
    model: 'U-300',
    state: { isPaused: true },
  });
  await launchApp({ account: manager, path: `/machines/${machine.id}` });
  for (const [stateName, update, expectedText] of STATES) {
    await backend.control.updateMachine(machine.serial, update);
    await waitForText(page, expectedText);
    await captureState(stateName);
  }
}

export async function captureOfflineMachine({ backend, page, launchApp, captureState }: ScenarioContext) {
  const { manager, machine } = await backend.createManagerWithMachine();
  await backend.control.silenceMachine(machine.serial, 7200);
  await launchApp({ account: manager, path: `/machines/${machine.id}` });
  await waitForText(page, 'No signal');
  await captureState('machine-offline');
}

export async function captureNeverConnected({
  backend,
  page,
  phone,
  launchApp,
  captureState,
}: ScenarioContext) {
  const { manager, machine } = await backend.createManagerWithMachine({ model: 'G-200', connect: false });
  await phone.holdRequests('^GET /machines');
  await launchApp({ account: manager, path: `/machines/${machine.id}` });
  await captureState('loading');
  await phone.resetRequests();
  await waitForText(page, 'No data yet');
  await captureState('never-connected');
}

export async function captureTechnicianView({ backend, page, launchApp, captureState }: ScenarioContext) {
  const { technician, machine } = await backend.createTechnicianWithMachine();
  await launchApp({ account: technician, path: `/machines/${machine.id}` });
  await waitForText(page, 'Detergent');
  await captureState('technician');
}

export async function captureRefusedAccess({ backend, page, launchApp, captureState }: ScenarioContext) {
  const { machine } = await backend.createManagerWithMachine();
  await launchApp({ account: await backend.createManager(), path: `/machines/${machine.id}` });
  await waitForText(page, 'No access');
  await captureState('no-access');
}
