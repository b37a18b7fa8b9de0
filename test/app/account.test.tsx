import { accountEndpoints } from '@dishwasher/domain/accounts/account-endpoints';
import { pairingEndpoints } from '@dishwasher/domain/pairing/pairing-endpoints';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { backend } from './support/backend';
import { renderApp } from './support/render-app';
import { fillFields, pressButton, pressTab, signIn } from './support/user-actions';

const NEW_PASSWORD = 'a brand new password';

function signInByApi(email: string, password: string) {
  return backend.callApi(accountEndpoints.signIn, { body: { email, password } });
}

async function openProfile() {
  const { manager, machine } = await backend.createManagerWithMachine();
  return { manager, machine, ...(await renderApp({ account: manager, path: '/profile' })) };
}

describe('profile', () => {
  test('shows temperatures in Fahrenheit after the unit is changed', async () => {
    await openProfile();

    await fireEvent.press(await screen.findByRole('radio', { name: '°F' }));

    await pressTab('Machines');
    await pressButton(/^Main kitchen/);
    expect(await screen.findByText(/Set to 185\s°F/)).toBeOnTheScreen();
  });

  test('turns off the pushes of one kind', async () => {
    const { manager } = await openProfile();
    await pressButton(/^Notifications/);

    await fireEvent(await screen.findByRole('switch', { name: /^Results/ }), 'valueChange', false);

    await waitFor(async () => {
      const user = await manager.callApi(accountEndpoints.getProfile, {});
      expect(user.disabledPushTemplates).toEqual(['commandResult']);
    });
  });

  test('toggles a notification switch by a press on its row', async () => {
    const { manager } = await openProfile();
    await pressButton(/^Notifications/);

    await fireEvent.press(await screen.findByText('Results'));

    await waitFor(async () => {
      const user = await manager.callApi(accountEndpoints.getProfile, {});
      expect(user.disabledPushTemplates).toEqual(['commandResult']);
    });
  });

  test('shows the offline banner on the password form', async () => {
    const { phone } = await openProfile();
    await pressButton('Change password');
    await waitFor(() => expect(phone.getState().storage['query-cache']).toContain('"profile"'));

    phone.setNetworkMode('airplane');

    expect(await screen.findByText(/Offline – data from/)).toBeOnTheScreen();
  });

  test('changes the password', async () => {
    const { manager } = await openProfile();
    await pressButton('Change password');
    await fillFields({ 'Current password': manager.password, 'New password': NEW_PASSWORD });

    await pressButton('Save new password');

    await screen.findByText('Your password is changed.');
    expect((await signInByApi(manager.email, NEW_PASSWORD)).user.id).toBe(manager.user.id);
  });
});

describe('password reset', () => {
  test('signs in with the code from the e-mail and a new password', async () => {
    const manager = await backend.createManager();
    await renderApp();
    await fillFields({ 'E-mail': manager.email });
    await pressButton('Forgot password?');
    await pressButton('Send code');
    await fillFields({
      '6-digit code': await backend.waitForEmailCode(manager.email),
      'New password': NEW_PASSWORD,
    });

    await pressButton('Save and sign in');

    expect(await screen.findByText('No machines yet')).toBeOnTheScreen();
  });
});

describe('machine settings', () => {
  test('shows the new nickname after a save', async () => {
    const { manager, machine } = await backend.createManagerWithMachine();
    await renderApp({ account: manager, path: `/machines/${machine.id}` });
    await pressButton('Machine settings');
    await pressButton('Edit name and site');
    await fillFields({ 'Machine name': 'Terrace' });

    await pressButton('Save');

    expect(await screen.findByText('Terrace')).toBeOnTheScreen();
  });

  test('returns to the list after the owner removes the machine', async () => {
    const { manager, machine } = await backend.createManagerWithMachine();
    const { answerDialog } = await renderApp({ account: manager, path: `/machines/${machine.id}/settings` });
    await pressButton('Remove this machine');
    await pressButton('Remove machine');

    await answerDialog('Remove');

    expect(await screen.findByText('No machines yet')).toBeOnTheScreen();
  });
});

describe('account deletion', () => {
  test('offers the records of each machine first', async () => {
    const { machine, phone } = await openProfile();
    await pressButton('Delete account');
    await pressButton(/^Main kitchen/);

    await pressButton(/^Spreadsheet/);

    await waitFor(() => expect(phone.getActivity().sharedFileNames).toEqual([`HACCP_${machine.serial}.csv`]));
  });

  test('acceptance check 12: sign-in fails after the deletion, and the machine can be claimed', async () => {
    const { manager, machine, answerDialog } = await openProfile();
    await pressButton('Delete account');
    await pressButton('Continue');
    await fillFields({ 'Your password': manager.password });
    await pressButton('Delete my account');

    await answerDialog('Delete');

    await screen.findByText('Your account is deleted.');
    await signIn(manager);
    expect(await screen.findByText('The e-mail or password isn’t right.')).toBeOnTheScreen();
    const newOwner = await backend.createManager();
    const body = { serial: machine.serial, code: machine.pairingCode };
    expect(await newOwner.callApi(pairingEndpoints.pairMachine, { body })).toHaveProperty(
      'ownerId',
      newOwner.user.id,
    );
  });
});
