import type { Account } from '../fixtures/fixtures';
import { clickButton, waitForText } from './page-actions';
import type { ScenarioContext } from './scenario';

interface DataScreen {
  /** The prefix of the state names. */
  name: string;
  account: Account;
  path: string;
  /** The path of the screen's request. Defaults to the route in `path`. */
  requestPath?: string;
  loadedText: string;
}

/** Captures a machine's data screen while loading, failed, offline and refused. */
export async function captureLoadFailures(
  { page, phone, launchApp, quitApp, captureState }: ScenarioContext,
  { name, account, path, requestPath = path, loadedText }: DataScreen,
) {
  const pattern = `^GET ${requestPath}`;
  await phone.holdRequests(pattern);
  await launchApp({ account, path });
  await waitForText(page, 'Main kitchen');
  await captureState(`${name}-loading`);

  await quitApp();
  await phone.resetRequests();
  await phone.stubResponses(pattern, 500, { code: 'internalError', message: 'stubbed failure' });
  await launchApp({ path });
  await waitForText(page, 'Couldn’t load this');
  await captureState(`${name}-error`);

  await phone.resetRequests();
  await clickButton(page, 'Try again');
  await waitForText(page, loadedText);
  await phone.setNetworkMode('airplane');
  await waitForText(page, 'Offline – data from');
  await captureState(`${name}-offline`);

  await phone.stubResponses('^GET /machines/', 403, {
    code: 'machineAccessDenied',
    message: 'stubbed refusal',
  });
  await phone.setNetworkMode('online');
  await waitForText(page, 'No access');
  await captureState(`${name}-no-access`);
}
