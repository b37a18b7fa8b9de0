import { accountEndpoints } from '@dishwasher/domain/accounts/account-endpoints';
import { teamEndpoints } from '@dishwasher/domain/team/team-endpoints';
import { screen, waitFor } from '@testing-library/react-native';
import { advanceTime, backend } from './support/backend';
import { renderApp } from './support/render-app';
import { fillFields, pressButton, pressTab, signIn } from './support/user-actions';

async function openStatus(options = {}) {
  const { manager, machine } = await backend.createManagerWithMachine(options);
  const app = await renderApp({ account: manager, path: `/machines/${machine.id}` });
  await screen.findByText('Detergent');
  return { manager, machine, ...app };
}

async function openList() {
  const { manager, machine } = await backend.createManagerWithMachine();
  const app = await renderApp({ account: manager });
  await screen.findByText('Main kitchen');
  return { manager, machine, ...app };
}

async function startStandard() {
  await pressButton('Start program');
  await pressButton('Start Standard');
}

function countCommandRequests(phone) {
  return phone.getActivity().requestLines.filter((line) => line === 'POST /commands').length;
}

describe('commands', () => {
  test('acceptance check 4: Standard goes from pending to accepted and the machine washes', async () => {
    const { machine } = await openStatus({ state: { holdCommands: true } });
    await startStandard();
    await screen.findByText('Waiting for the machine');

    await backend.control.updateMachine(machine.serial, { holdCommands: false });

    expect(await screen.findByText('Accepted by the machine')).toBeOnTheScreen();
    expect(await screen.findByText('Washing')).toBeOnTheScreen();
  });

  test.each([
    [
      'acceptance check 5: a critical alarm',
      { faults: { criticalAlarm: true } },
      'A critical alarm is active',
    ],
    ['an open door', { faults: { doorOpen: true } }, 'The door is open'],
    ['disabled remote start', { remoteStartEnabled: false }, 'Remote start is off at the machine'],
    ['a running cycle', { status: 'washing' }, 'A cycle is running'],
  ])('%s disables the start with its reason', async (_name, state, expectedReason) => {
    await openStatus({ state });

    expect(await screen.findByRole('button', { name: `Start program. ${expectedReason}` })).toBeDisabled();
  });

  test('shows the reason of a rejection', async () => {
    await openStatus({ state: { faults: { rejectCommands: true }, rejectReason: 'doorOpen' } });

    await startStandard();

    expect(await screen.findByText('The door is open.')).toBeOnTheScreen();
  });

  test('says to check the machine after an expiry', async () => {
    await openStatus({ state: { faults: { ignoreCommands: true } } });
    await startStandard();
    await screen.findByText('Waiting for the machine');

    await advanceTime(60);

    expect(await screen.findByText(/expired after 60 seconds. Check the machine/)).toBeOnTheScreen();
  });

  test('stops a running program after a confirmation', async () => {
    const { answerDialog } = await openStatus({ state: { status: 'washing' } });
    await pressButton('Stop');

    await answerDialog('Stop program');

    expect(await screen.findByText('Program stopped')).toBeOnTheScreen();
  });

  test('reports a request that the network dropped and does not send it on reconnection', async () => {
    const { phone } = await openStatus();
    phone.dropRequests('^POST /commands');
    await startStandard();
    await screen.findByText('Checking whether the request arrived');

    phone.resetRequests();

    expect(await screen.findByText(/didn’t reach the server/)).toBeOnTheScreen();
    expect(countCommandRequests(phone)).toBe(1);
  });

  test('finds the command whose response was lost', async () => {
    const { phone } = await openStatus();
    phone.dropResponses('^POST /commands');

    await startStandard();

    expect(await screen.findByText('Standard started')).toBeOnTheScreen();
    expect(countCommandRequests(phone)).toBe(1);
  });

  test('offers no start to a technician', async () => {
    const { technician, machine } = await backend.createTechnicianWithMachine();

    await renderApp({ account: technician, path: `/machines/${machine.id}` });

    await screen.findByText('Detergent');
    expect(screen.queryByText('Start program')).toBeNull();
  });
});

describe('machine tabs', () => {
  test('requests the data of the same machine in another tab', async () => {
    const { phone, machine } = await openStatus();

    await pressTab('Documents');

    await screen.findByRole('tab', { name: 'Documents', selected: true });
    await waitFor(() =>
      expect(phone.getActivity().requestLines).toContain(`GET /machines/${machine.id}/documents`),
    );
  });

  test('shows the machine again after a refusal of access ends', async () => {
    const { phone } = await openStatus();
    phone.stubResponses('^GET /machines/', 403, { code: 'machineAccessDenied', message: 'access denied' });
    await pressTab('Team');
    await screen.findByText('No access');
    phone.resetRequests();

    phone.setForeground(false);
    phone.setForeground(true);

    expect(await screen.findByText('Detergent')).toBeOnTheScreen();
  });

  test('goes back from any tab to the machine list', async () => {
    await openStatus();
    await pressTab('Documents');
    await screen.findByRole('tab', { name: 'Documents', selected: true });

    await pressButton('Back');

    expect(await screen.findByText('Cycles today')).toBeOnTheScreen();
  });
});

describe('live state', () => {
  test('an open screen shows offline after 301 seconds of silence', async () => {
    const { machine } = await openStatus();
    await backend.control.updateMachine(machine.serial, { faults: { disconnected: true } });

    await advanceTime(301);

    expect(
      await screen.findByRole('button', { name: 'Start program. The machine is offline' }),
    ).toBeDisabled();
  });

  test('a machine that never reported shows dashes as readings', async () => {
    await openStatus({ connect: false });

    expect(screen.getByText('No data yet')).toBeOnTheScreen();
    expect(screen.getAllByText('–')).toHaveLength(4);
  });

  test('shows temperatures in the user’s unit', async () => {
    const { manager } = await openStatus();

    await manager.callApi(accountEndpoints.updateProfile, { body: { temperatureUnit: 'fahrenheit' } });

    expect(await screen.findByText(/^Set to 140\s°F$/)).toBeOnTheScreen();
  });

  test('a critical alarm moves the machine under "Needs attention"', async () => {
    const { machine } = await openList();

    await backend.control.updateMachine(machine.serial, { faults: { criticalAlarm: true } });

    expect(await screen.findByRole('heading', { name: 'Needs attention' })).toBeOnTheScreen();
  });

  test('an alarm raised in the background appears in the foreground', async () => {
    const { phone, machine } = await openList();
    phone.setForeground(false);
    await backend.control.updateMachine(machine.serial, { faults: { criticalAlarm: true } });

    phone.setForeground(true);

    expect(await screen.findByText('1 alarm')).toBeOnTheScreen();
  });

  test('a revocation replaces an open machine with the permission error', async () => {
    const { manager, machine, technician, invitation } = await backend.createTechnicianWithMachine();
    await renderApp({ account: technician, path: `/machines/${machine.id}` });
    await screen.findByText('Detergent');

    await manager.callApi(teamEndpoints.revokeInvitation, {
      params: { machineId: machine.id, invitationId: invitation.id },
    });

    expect(await screen.findByText('No access')).toBeOnTheScreen();
    expect(screen.queryByText('Main kitchen')).toBeNull();
  });

  test('searches a list of 8 machines without regard to accents', async () => {
    const manager = await backend.createManager();
    for (const nickname of ['A', 'B', 'C', 'D', 'E', 'F', 'Bar', 'Caffè']) {
      await backend.createPairedMachine(manager, { nickname, connect: false });
    }
    await renderApp({ account: manager });

    await fillFields({ 'Search by name or site': 'caffe' });

    expect(await screen.findByText('Caffè')).toBeOnTheScreen();
    expect(screen.queryByText('Bar')).toBeNull();
  });
});

describe('offline', () => {
  test('acceptance check 10: airplane mode shows cached machines and blocks the start', async () => {
    const { phone, restartApp } = await openList();
    phone.setNetworkMode('airplane');
    await restartApp();
    await screen.findByText(/^Offline – data from \d\d:\d\d$/);

    await pressButton(/Main kitchen/);

    expect(await screen.findByRole('button', { name: 'Start program. You’re offline' })).toBeDisabled();
  });

  test('explains why a machine cannot be added', async () => {
    const { phone } = await openList();
    phone.setNetworkMode('airplane');
    await screen.findByText('Was idle');

    await pressButton('Add machine');

    expect(await screen.findByText('You’re offline. Connect to add a machine.')).toBeOnTheScreen();
  });

  test('catches up after a reconnection', async () => {
    const { phone, machine } = await openList();
    phone.setNetworkMode('airplane');
    await backend.control.startCycleAtPanel(machine.serial);

    phone.setNetworkMode('online');

    expect(await screen.findByText('Washing')).toBeOnTheScreen();
  });

  test('keeps the cards after a 503 and a restart offline', async () => {
    const { phone, restartApp } = await openList();
    phone.setNetworkMode('serverUnavailable');
    await screen.findByText(/^Can’t reach the server – data from/);
    phone.setNetworkMode('airplane');

    await restartApp();

    expect(await screen.findByText('Main kitchen')).toBeOnTheScreen();
  });

  test('starts from the cache without waiting for a request', async () => {
    const { phone, restartApp } = await openList();
    phone.holdRequests('.');

    await restartApp();

    expect(await screen.findByText('Main kitchen')).toBeOnTheScreen();
  });

  test('keeps nothing of an account that signed out', async () => {
    const { manager, phone, answerDialog, restartApp } = await openList();
    await pressTab('Profile');
    await pressButton(/Sign out/);
    await answerDialog('Sign out');
    await signIn(await backend.createManager({ company: 'Mill Street' }));
    await screen.findByText('No machines yet');
    phone.setNetworkMode('airplane');

    await restartApp();

    expect(await screen.findByText('No machines yet')).toBeOnTheScreen();
    expect(JSON.stringify(phone.getState())).not.toMatch(new RegExp(`Main kitchen|${manager.email}`));
  });
});
