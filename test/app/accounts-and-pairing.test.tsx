import { accountEndpoints } from '@dishwasher/domain/accounts/account-endpoints';
import { machineEndpoints } from '@dishwasher/domain/machines/machine-endpoints';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { backend } from './support/backend';
import { renderApp } from './support/render-app';
import { fillFields, pressButton, signIn } from './support/user-actions';

const PROFILE_FIELDS = { Name: 'Head Chef', Company: 'Harbour Bistro', Password: 'correct horse' };

async function openScanner(options = {}) {
  const manager = await backend.createManager();
  const app = await renderApp({ account: manager, ...options });
  await pressButton('Add machine');
  return { manager, ...app };
}

async function typeLabel(serial, code) {
  await pressButton('Type the code instead');
  await fillFields({ 'Serial number': serial, 'Pairing code': code });
  await pressButton('Continue');
}

async function submitDetails() {
  await fillFields({ 'Machine name': 'Pastry corner', Site: 'Mill Street' });
  await pressButton('Add machine');
}

describe('registration', () => {
  test('acceptance check 1: a new manager sees the empty machine list', async () => {
    await renderApp();
    await pressButton('Create an account');
    await fillFields({ ...PROFILE_FIELDS, 'E-mail': ' New.Manager@Example.com ' });

    await pressButton('Create account');

    expect(await screen.findByText('No machines yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add machine' })).toBeOnTheScreen();
  });

  test('a new technician waits for an invitation', async () => {
    await renderApp({ path: '/register' });
    await fireEvent.press(await screen.findByRole('radio', { name: /Service User/ }));
    await fillFields({
      ...PROFILE_FIELDS,
      'E-mail': 'new.technician@example.com',
      'Certification number': 'CT-1',
    });

    await pressButton('Create account');

    expect(await screen.findByText('Waiting for an invitation')).toBeOnTheScreen();
  });

  test('refuses a password of 7 characters', async () => {
    await renderApp({ path: '/register' });
    await fillFields({ ...PROFILE_FIELDS, 'E-mail': 'short@example.com', Password: '1234567' });

    await pressButton('Create account');

    expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
  });

  test('keeps the typed values when the address is taken', async () => {
    const { email } = await backend.createManager();
    await renderApp({ path: '/register' });
    await fillFields({ ...PROFILE_FIELDS, 'E-mail': email });

    await pressButton('Create account');

    expect(await screen.findByText(/already has an account/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Company')).toHaveDisplayValue('Harbour Bistro');
  });
});

describe('session', () => {
  test('refuses a wrong password', async () => {
    const { email } = await backend.createManager();
    await renderApp();

    await signIn({ email, password: 'wrong password' });

    expect(await screen.findByText('The e-mail or password isn’t right.')).toBeOnTheScreen();
  });

  test('reports an unreachable server at sign-in', async () => {
    await renderApp({ preparePhone: (phone) => phone.setNetworkMode('serverUnreachable') });

    await signIn({ email: 'chef@example.com', password: 'correct horse' });

    expect(await screen.findByText('Can’t sign in, try again')).toBeOnTheScreen();
  });

  test('continues at the target of a link after sign-in', async () => {
    const { manager, machine } = await backend.createManagerWithMachine();
    await renderApp({ path: `/machines/${machine.id}` });

    await signIn(manager);

    expect(await screen.findByRole('button', { name: 'Start program' })).toBeOnTheScreen();
  });

  test('goes back from the target of a link to the machine list', async () => {
    const { manager, machine } = await backend.createManagerWithMachine();
    await renderApp({ path: `/machines/${machine.id}` });
    await signIn(manager);
    await screen.findByText('Detergent');

    await pressButton('Back');

    expect(await screen.findByText('Cycles today')).toBeOnTheScreen();
    expect(router.canGoBack()).toBe(false);
  });

  test('returns to sign-in when the server ends the session', async () => {
    const { manager } = await backend.createManagerWithMachine();
    await renderApp({ account: manager });
    await screen.findByText('Main kitchen');

    await manager.callApi(accountEndpoints.signOut, {});

    expect(await screen.findByText('You were signed out. Sign in again to continue.')).toBeOnTheScreen();
  });

  test('ignores a keychain token that survived a reinstallation', async () => {
    const { phone, quitApp, launchApp } = await renderApp({ account: await backend.createManager() });
    await quitApp();
    await phone.uninstallApp();

    await launchApp();

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  test('explains an unknown link', async () => {
    await renderApp({ account: await backend.createManager(), path: '/no-such-screen' });

    expect(await screen.findByText('This link doesn’t work')).toBeOnTheScreen();
  });
});

describe('pairing', () => {
  test('acceptance check 2: a scanned machine appears as idle', async () => {
    const machine = await backend.control.createMachine({ serial: 'S1' });
    const { scanCode } = await openScanner();
    await scanCode(machine.qrText);

    await submitDetails();

    expect(await screen.findByText('Idle')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Pastry corner' })).toBeOnTheScreen();
  });

  test('acceptance check 2: a typed code works in lower case with spaces', async () => {
    const machine = await backend.control.createMachine();
    await openScanner();
    await typeLabel(
      ` ${machine.serial.toLowerCase()} `,
      machine.pairingCode.toLowerCase().replaceAll('-', ' '),
    );

    await submitDetails();

    expect(await screen.findByText('Idle')).toBeOnTheScreen();
  });

  test('acceptance check 3: a second manager sees that the machine is already claimed', async () => {
    const { machine } = await backend.createManagerWithMachine();
    await openScanner();
    await typeLabel(machine.serial, machine.pairingCode);

    await submitDetails();

    expect(await screen.findByText(/already claimed/)).toBeOnTheScreen();
  });

  test('returns to the code after a wrong one and keeps the details', async () => {
    const machine = await backend.control.createMachine();
    await openScanner();
    await typeLabel(machine.serial, 'AAAA-AAAA-AAAA');
    await submitDetails();
    await screen.findByText(/don’t match/);

    await fillFields({ 'Pairing code': machine.pairingCode });
    await pressButton('Continue');

    expect(await screen.findByLabelText('Machine name')).toHaveDisplayValue('Pastry corner');
  });

  test('returns to the previous step with Android’s back button', async () => {
    const { phone } = await openScanner();
    await typeLabel('S1', 'AAAA-AAAA-AAAA');
    await screen.findByLabelText('Machine name');

    await waitFor(() => phone.pressBackButton());

    expect(await screen.findByLabelText('Serial number')).toHaveDisplayValue('S1');
  });

  test('sends one request when a scan fires 30 callbacks', async () => {
    const machine = await backend.control.createMachine();
    const { phone, scanCode } = await openScanner();
    await scanCode('https://example.com');
    await act(async () => Array.from({ length: 30 }, () => phone.scanCode(machine.qrText)));

    await submitDetails();

    await screen.findByText('Idle');
    expect(phone.getActivity().requestLines.filter((line) => line === 'POST /pair')).toHaveLength(1);
  });

  test('explains a foreign QR code', async () => {
    const { scanCode } = await openScanner();

    await scanCode('https://example.com/menu');

    expect(await screen.findByText('That isn’t a dishwasher’s code')).toBeOnTheScreen();
  });

  test('offers the typed code when the camera is denied', async () => {
    await openScanner({ preparePhone: (phone) => phone.setPermission('camera', 'denied') });

    expect(await screen.findByText('The camera is turned off')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Type the code instead' })).toBeOnTheScreen();
  });

  test('asks for the address when the location is denied', async () => {
    await openScanner({ preparePhone: (phone) => phone.setPermission('location', 'denied') });
    await typeLabel('S9', 'AAAA-AAAA-AAAA');

    await pressButton('Use my location');

    expect(await screen.findByText(/Type the address instead/)).toBeOnTheScreen();
  });

  test('stores the chosen time zone', async () => {
    const machine = await backend.control.createMachine();
    const { manager, scanCode } = await openScanner();
    await scanCode(machine.qrText);
    await pressButton(/^Time zone/);
    await fillFields({ 'Search by city or country': 'tokyo' });
    await fireEvent.press(await screen.findByRole('radio', { name: /Tokyo/ }));

    await submitDetails();

    await screen.findByText('Idle');
    const { items } = await manager.callApi(machineEndpoints.listMachines, {});
    expect(items[0].timeZone).toBe('Asia/Tokyo');
  });

  test('a label link opened while signed out pairs the machine after sign-in', async () => {
    const machine = await backend.control.createMachine();
    await renderApp({ path: `pair?serial=${machine.serial}&code=${machine.pairingCode}` });
    await signIn(await backend.createManager());

    await submitDetails();

    expect(await screen.findByText('Idle')).toBeOnTheScreen();
  });
});
