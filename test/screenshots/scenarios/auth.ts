import { accountEndpoints } from '@dishwasher/domain/accounts/account-endpoints';
import { clickButton, fillFields, waitForText } from '../page-actions';
import type { ScenarioContext } from '../scenario';

export async function captureSignIn({ page, phone, launchApp, captureState }: ScenarioContext) {
  await launchApp();
  await waitForText(page, 'New here?');
  await captureState('sign-in');
  await clickButton(page, 'Sign in');
  await waitForText(page, 'Enter your password.');
  await captureState('sign-in-field-errors');
  await fillFields(page, { 'E-mail': 'manager@example.com', Password: 'wrong password' });
  await phone.holdRequests('^POST /auth');
  await clickButton(page, 'Sign in');
  await captureState('sign-in-submitting');
  await phone.resetRequests();
  await waitForText(page, 'isn’t right');
  await captureState('sign-in-refused');
  await phone.setNetworkMode('serverUnreachable');
  await clickButton(page, 'Sign in');
  await waitForText(page, 'Can’t sign in, try again');
  await captureState('sign-in-unreachable');
}

export async function captureRegister({ backend, page, phone, launchApp, captureState }: ScenarioContext) {
  const { email } = await backend.createManager();
  await launchApp({ path: '/register' });
  await waitForText(page, 'Your role');
  await captureState('register-manager');
  await page.getByRole('radio', { name: 'Service User' }).click();
  await clickButton(page, 'Create account');
  await waitForText(page, 'Enter your name.');
  await captureState('register-technician-field-errors');
  await fillFields(page, {
    Name: 'Field Technician',
    Company: 'Harbour Service',
    'Certification number': 'CT-20418',
    'E-mail': email,
    Password: 'correct horse',
  });
  await phone.holdRequests('^POST /auth');
  await clickButton(page, 'Create account');
  await captureState('register-submitting');
  await phone.resetRequests();
  await waitForText(page, 'already has an account');
  await captureState('register-refused');
  await phone.setNetworkMode('airplane');
  await clickButton(page, 'Create account');
  await waitForText(page, 'You’re offline');
  await captureState('register-offline');
}

export async function captureSessionEnded({ backend, page, launchApp, captureState }: ScenarioContext) {
  const manager = await backend.createManager();
  await manager.callApi(accountEndpoints.signOut, {});
  await launchApp({ account: manager });
  await waitForText(page, 'You were signed out');
  await captureState('session-ended');
}

export async function captureUnknownRoute({ page, launchApp, captureState }: ScenarioContext) {
  await launchApp({ path: '/no-such-screen' });
  await waitForText(page, 'This link doesn’t work');
  await captureState('unknown-route');
}

export async function captureCrash({
  backend,
  page,
  launchApp,
  captureState,
  consoleErrors,
}: ScenarioContext) {
  const { manager, machine } = await backend.createManagerWithMachine();
  await launchApp({ account: manager });
  await waitForText(page, 'Main kitchen');
  // The list formats its counts with toLocaleString, so this makes its next render throw.
  await page.evaluate('Number.prototype.toLocaleString = null');
  await backend.control.updateMachine(machine.serial, { faults: { criticalAlarm: true } });
  await waitForText(page, 'Something went wrong');
  await captureState('crash');
  consoleErrors.length = 0;
}
