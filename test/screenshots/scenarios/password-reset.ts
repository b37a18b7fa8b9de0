import { clickButton, fillFields, waitForText } from '../page-actions';
import type { ScenarioContext } from '../scenario';

export async function capturePasswordReset({
  backend,
  page,
  phone,
  launchApp,
  captureState,
}: ScenarioContext) {
  const { email } = await backend.createManager();
  await launchApp();
  await waitForText(page, 'Forgot password?');
  await captureState('reset-link');
  await clickButton(page, 'Forgot password?');
  await clickButton(page, 'Send code');
  await waitForText(page, 'Enter a valid e-mail address.');
  await captureState('reset-email-invalid');
  await fillFields(page, { 'E-mail': email });
  await phone.setNetworkMode('airplane');
  await clickButton(page, 'Send code');
  await waitForText(page, 'You’re offline');
  await captureState('reset-offline');
  await phone.setNetworkMode('serverUnreachable');
  await clickButton(page, 'Send code');
  await waitForText(page, 'Can’t reach the server');
  await captureState('reset-unreachable');
  await phone.setNetworkMode('online');

  await clickButton(page, 'Send code');
  await waitForText(page, 'Check your e-mail');
  await captureState('reset-code');
  await clickButton(page, 'Save and sign in');
  await waitForText(page, 'Enter the 6 digits');
  await captureState('reset-code-invalid');
  const code = await backend.waitForEmailCode(email);
  const wrongCode = code === '111111' ? '222222' : '111111';
  await fillFields(page, { '6-digit code': wrongCode, 'New password': 'a brand new password' });
  await clickButton(page, 'Save and sign in');
  await waitForText(page, 'This code is wrong');
  await captureState('reset-code-wrong');
  await fillFields(page, { '6-digit code': code });
  await phone.holdRequests('^POST /auth/password-reset$');
  await clickButton(page, 'Save and sign in');
  await captureState('reset-submitting');
  await phone.resetRequests();
  await waitForText(page, 'No machines yet');
  await captureState('reset-done');
}
