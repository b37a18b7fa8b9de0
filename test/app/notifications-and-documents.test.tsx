import { pairingEndpoints } from '@dishwasher/domain/pairing/pairing-endpoints';
import { screen, waitFor } from '@testing-library/react-native';
import type { Account, PairedMachine } from '../fixtures/fixtures';
import { backend } from './support/backend';
import { renderApp } from './support/render-app';
import { pressButton, pressTab, signIn } from './support/user-actions';

const ALARM_TITLE = 'Boiler is not heating';

function raiseAlarm(machine: PairedMachine) {
  return backend.control.updateMachine(machine.serial, { faults: { criticalAlarm: true } });
}

function findSelectedTab(name: string | RegExp) {
  return screen.findByRole('tab', { name, selected: true });
}

describe('push', () => {
  /** `waitForRegistration` resolves once the server has stored the phone's current token for the session. */
  async function renderPushApp(account: Account) {
    let fetchSpy: jest.SpyInstance;
    const app = await renderApp({
      account,
      preparePhone: () => (fetchSpy = jest.spyOn(globalThis, 'fetch')),
    });

    async function waitForRegistration() {
      await waitFor(async () => {
        const { pushToken, secureStorage } = app.phone.getState();
        const callIndex = fetchSpy.mock.calls.findLastIndex(
          ([, init]) =>
            init?.body?.includes(pushToken) &&
            init.headers.authorization === `Bearer ${secureStorage['session-token']}`,
        );
        expect(await fetchSpy.mock.results[callIndex]?.value).toHaveProperty('status', 204);
      });
    }

    async function signOut() {
      await pressTab('Profile');
      await pressButton('Sign out');
      await app.answerDialog('Sign out');
      await screen.findByText('Forgot password?');
    }

    await waitForRegistration();
    return { ...app, waitForRegistration, signOut };
  }

  async function receiveAlarmPush() {
    const { manager, machine } = await backend.createManagerWithMachine();
    const app = await renderPushApp(manager);
    await raiseAlarm(machine);
    return { ...app, manager, machine, push: await backend.waitForPush({ machineId: machine.id }) };
  }

  test('acceptance check 9: a critical alarm reaches the owner’s phone, and a tap opens Alarms', async () => {
    const { phone, push } = await receiveAlarmPush();

    phone.tapPush(push.data);

    expect(push.token).toBe(phone.getState().pushToken);
    expect(await findSelectedTab(/^Alarms/)).toBeOnTheScreen();
    expect(await screen.findByText(ALARM_TITLE)).toBeOnTheScreen();
  });

  test('a tap while the app is terminated opens Alarms once, above the machine list', async () => {
    const { phone, push, quitApp, launchApp } = await receiveAlarmPush();
    await quitApp();
    phone.tapPush(push.data);

    await launchApp();

    await findSelectedTab(/^Alarms/);
    await pressButton('Back');
    expect(await findSelectedTab('Machines')).toBeOnTheScreen();
  });

  test('a tap while another machine is open shows the machine of the push', async () => {
    const { manager, phone, push } = await receiveAlarmPush();
    await backend.createPairedMachine(manager, { nickname: 'Bar' });
    await pressButton(/^Bar/);
    await findSelectedTab('Status');

    phone.tapPush(push.data);

    await findSelectedTab(/^Alarms/);
    expect(await screen.findByText(ALARM_TITLE)).toBeOnTheScreen();
    await pressButton('Back');
    expect(await screen.findByRole('heading', { name: 'Bar' })).toBeOnTheScreen();
  });

  test('a tap dismisses the sheet of the previous screen', async () => {
    const { manager, phone, push } = await receiveAlarmPush();
    await backend.createPairedMachine(manager, { nickname: 'Bar' });
    await pressButton(/^Bar/);
    await pressButton('Start program');
    await screen.findByText('Start Standard');

    phone.tapPush(push.data);

    await findSelectedTab(/^Alarms/);
    await waitFor(() =>
      expect(screen.queryByText('Start Standard', { includeHiddenElements: true })).toBeNull(),
    );
  });

  test('a tap without a session opens Alarms after the sign-in', async () => {
    const { manager, phone, push, signOut } = await receiveAlarmPush();
    await signOut();
    phone.tapPush(push.data);

    await signIn(manager);

    expect(await findSelectedTab(/^Alarms/)).toBeOnTheScreen();
  });

  test('a tap on a push of another account opens nothing', async () => {
    const { phone, push, signOut } = await receiveAlarmPush();
    await signOut();
    phone.tapPush(push.data);

    await signIn(await backend.createManager());

    expect(await screen.findByText('No machines yet')).toBeOnTheScreen();
    expect(phone.getActivity().requestLines).not.toContain('POST /notifications/read');
  });

  test('after an offline sign-out, the next account gets none of the first account’s pushes', async () => {
    const first = await backend.createManagerWithMachine();
    const second = await backend.createManagerWithMachine();
    const { phone, signOut, waitForRegistration } = await renderPushApp(first.manager);
    phone.setNetworkMode('airplane');
    await signOut();
    phone.setNetworkMode('online');
    await signIn(second.manager);
    await waitForRegistration();

    await raiseAlarm(first.machine);
    await raiseAlarm(second.machine);

    await backend.waitForPush({ machineId: second.machine.id });
    const pushes = (await backend.control.listPushes()).filter(
      ({ token }) => token === phone.getState().pushToken,
    );
    expect(pushes.map(({ data }) => data.userId)).toEqual([second.manager.user.id]);
  });

  test('registers a token that the system has replaced', async () => {
    const { manager, machine } = await backend.createManagerWithMachine();
    const { phone, waitForRegistration } = await renderPushApp(manager);

    phone.rotatePushToken();

    await waitForRegistration();
    await raiseAlarm(machine);
    expect((await backend.waitForPush({ machineId: machine.id })).token).toBe(phone.getState().pushToken);
  });

  test('asks for the permission only once the user has a machine', async () => {
    const manager = await backend.createManager();
    const { phone } = await renderApp({ account: manager });
    await screen.findByText('No machines yet');
    expect(phone.getState().permissions.push).toBe('undetermined');

    await backend.createPairedMachine(manager);

    await waitFor(() => expect(phone.getState().permissions.push).toBe('granted'));
  });
});

describe('inbox', () => {
  test('receives an alarm while push is denied', async () => {
    const { manager, machine } = await backend.createManagerWithMachine();
    await renderApp({
      account: manager,
      path: '/inbox',
      preparePhone: (phone) => phone.setPromptAnswer('push', 'denied'),
    });
    await screen.findByText('Notifications are off');

    await raiseAlarm(machine);

    expect(await screen.findByText(ALARM_TITLE)).toBeOnTheScreen();
    expect(await screen.findByRole('tab', { name: 'Inbox, 1 unread' })).toBeOnTheScreen();
  });

  test('marks an opened message as read', async () => {
    const { manager, machine } = await backend.createManagerWithMachine();
    await raiseAlarm(machine);
    await renderApp({ account: manager, path: '/inbox' });

    await pressButton(/^Unread: Boiler is not heating/);

    await findSelectedTab(/^Alarms/);
    await pressButton('Back');
    expect(await screen.findByRole('button', { name: /^Boiler is not heating/ })).toBeOnTheScreen();
  });

  test('marking all as read removes the badge', async () => {
    const { manager, machine } = await backend.createManagerWithMachine();
    const alarms = ['W21', 'W32'].map((code) => ({ code, severity: 'warning' as const }));
    await backend.control.updateMachine(machine.serial, { alarms });
    await renderApp({ account: manager });
    await pressTab('Inbox, 2 unread');

    await pressButton('Mark all read');

    expect(await findSelectedTab(/^Inbox$/)).toBeOnTheScreen();
  });
});

describe('documents', () => {
  /** Documents belong to a model, so each test uses a title of its own. */
  async function openDocuments(title: string) {
    const { manager, machine } = await backend.createManagerWithMachine();
    await backend.control.publishDocument({ kind: 'manual', title, version: '1.0' });
    const path = `/machines/${machine.id}/documents`;
    return { manager, machine, path, ...(await renderApp({ account: manager, path })) };
  }

  async function downloadDocument(title: string) {
    const app = await openDocuments(title);
    await pressButton(new RegExp(`^Download ${title}`));
    await screen.findByText('Version 1.0 · on this phone');
    return app;
  }

  test('offers an update from version 1.9 to version 1.10', async () => {
    const state = { firmwareVersion: '1.9' };
    const { manager, machine } = await backend.createManagerWithMachine({ model: 'G-200', state });
    await renderApp({ account: manager, path: `/machines/${machine.id}/documents` });
    await screen.findByText('No documents yet');

    await backend.control.publishDocument({ model: 'G-200', kind: 'firmware', version: '1.10' });

    expect(await screen.findByText('Update available')).toBeOnTheScreen();
  });

  test('opens a downloaded document after a restart in airplane mode', async () => {
    const { phone, path, restartApp } = await downloadDocument('Cleaning guide');
    phone.setNetworkMode('airplane');
    await restartApp(path);

    await pressButton(/^Open Cleaning guide/);

    await waitFor(() => expect(phone.getActivity().openedFileNames).toHaveLength(1));
    expect(await phone.readFileText(phone.getActivity().openedFileNames[0]!)).toMatch(/^%PDF-/);
  });

  test('deletes a downloaded document after the last machine of its model is removed', async () => {
    const { phone, manager, machine } = await downloadDocument('Descaling guide');

    await manager.callApi(pairingEndpoints.releaseMachine, { params: { machineId: machine.id } });

    await waitFor(async () => expect(await phone.listFileNames()).toEqual([]));
  });

  test('offers a retry after an interrupted download', async () => {
    const { phone } = await openDocuments('Wiring diagram');
    phone.setDownloadMode('failing');
    await pressButton(/^Download Wiring diagram/);
    await screen.findByText('Download failed');
    phone.setDownloadMode('normal');

    await pressButton(/^Download Wiring diagram/);

    expect(await screen.findByText('Version 1.0 · on this phone')).toBeOnTheScreen();
  });

  test('opens the downloaded version while a newer one is flagged', async () => {
    const { phone } = await downloadDocument('Service manual');
    await backend.control.publishDocument({ kind: 'manual', title: 'Service manual', version: '2.0' });

    await pressButton(/^Open Service manual, Version 2.0 available/);

    await waitFor(() =>
      expect(phone.getActivity().openedFileNames).toEqual([
        expect.stringMatching(/^H-500_Service-manual-1\.0-/),
      ]),
    );
  });
});
