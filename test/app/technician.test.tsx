import { accountEndpoints } from '@dishwasher/domain/accounts/account-endpoints';
import { maintenanceEndpoints } from '@dishwasher/domain/maintenance/maintenance-endpoints';
import { parameterEndpoints } from '@dishwasher/domain/parameters/parameter-endpoints';
import { teamEndpoints } from '@dishwasher/domain/team/team-endpoints';
import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, backend } from './support/backend';
import { renderApp } from './support/render-app';
import { fillFields, pressButton } from './support/user-actions';

const CRITICAL_ALARM = { state: { faults: { criticalAlarm: true } } };

async function openMachineScreen(role: 'manager' | 'technician', screenName: string, options = {}) {
  const fixture = await backend.createTechnicianWithMachine(options);
  const app = await renderApp({
    account: fixture[role],
    path: `/machines/${fixture.machine.id}/${screenName}`,
  });
  return { ...fixture, ...app };
}

async function pressCheckbox(name: RegExp) {
  await fireEvent.press(await screen.findByRole('checkbox', { name }));
}

describe('parameters', () => {
  async function typeValue(label: string, text: string) {
    await pressButton(new RegExp(`^Edit ${label}`));
    await fillFields({ 'New value': text });
  }

  async function draftValue(label: string, text: string) {
    await typeValue(label, text);
    await pressButton(/^Set to/);
  }

  async function saveChanges() {
    await pressButton(/^Save changes/);
    await pressButton('Send to the machine');
  }

  async function getMachineValue({ technician, machine }, code: string) {
    const { items } = await technician.callApi(parameterEndpoints.listParameters, {
      params: { machineId: machine.id },
    });
    return items.find((parameter) => parameter.code === code).value;
  }

  test('acceptance check 6: a value above the maximum shows an error and creates no command', async () => {
    const { phone } = await openMachineScreen('technician', 'parameters');

    await typeValue('Rinse temperature', '95');

    expect(await screen.findByText('Enter a value between 65 and 90 °C.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Set value/ })).toBeDisabled();
    expect(phone.getActivity().requestLines).not.toContain('POST /commands');
  });

  test('acceptance check 7: a save to a silent machine expires after 60 seconds with an error', async () => {
    await openMachineScreen('technician', 'parameters', { state: { faults: { ignoreCommands: true } } });
    await draftValue('Tank temperature', '62');
    await saveChanges();
    await screen.findByText('Waiting for the machine');

    await advanceTime(60);

    expect(await screen.findByText(/The request expired after 60 seconds/)).toBeOnTheScreen();
  });

  test('acceptance check 11: a manager sees the values and cannot edit them', async () => {
    await openMachineScreen('manager', '');

    await pressButton(/^Parameters/);

    expect(await screen.findByText('Rinse temperature')).toBeOnTheScreen();
    expect(screen.getByText('85 °C')).toBeOnTheScreen();
    expect(screen.queryAllByRole('button', { name: /^Edit/ })).toEqual([]);
  });

  test('saves a batch with a decimal comma and lists it in the history', async () => {
    await openMachineScreen('technician', 'parameters');
    await draftValue('Rinse temperature', '82,5');
    await draftValue('Rinse time', '14');

    await saveChanges();
    await pressButton('Change history');

    expect(await screen.findByLabelText('Rinse temperature, P02, from 85 °C to 82.5 °C.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Rinse time, P12, from 12 s to 14 s.')).toBeOnTheScreen();
  });

  test('sends a rinse temperature below 82 °C only after the HACCP confirmation', async () => {
    await openMachineScreen('technician', 'parameters');
    await draftValue('Rinse temperature', '80');
    await pressButton(/^Save changes/);
    expect(await screen.findByRole('button', { name: /^Send to the machine/ })).toBeDisabled();

    await pressCheckbox(/I confirm the HACCP risk/);
    await pressButton('Send to the machine');

    expect(await screen.findByText('Changes saved')).toBeOnTheScreen();
  });

  test('converts a value typed in Fahrenheit for the machine', async () => {
    const context = await openMachineScreen('technician', 'parameters');
    await context.technician.callApi(accountEndpoints.updateProfile, {
      body: { temperatureUnit: 'fahrenheit' },
    });
    await screen.findByText('185 °F');
    await draftValue('Rinse temperature', '194');

    await saveChanges();
    await screen.findByText('Changes saved');
    await screen.findByText('194 °F');

    expect(await getMachineValue(context, 'P02')).toBe(90);
  });

  test('asks which value to use when the machine’s value changes during editing', async () => {
    const { machine } = await openMachineScreen('technician', 'parameters');
    await draftValue('Tank temperature', '62');
    await backend.control.updateMachine(machine.serial, { parameterValues: { P01: 58 } });

    await pressButton(/^Save changes/);

    expect(await screen.findByText('Changed in the meantime')).toBeOnTheScreen();
    expect(screen.queryByText('Send to the machine')).not.toBeOnTheScreen();
  });

  test('keeps the drafts after the machine refuses them', async () => {
    await openMachineScreen('technician', 'parameters', { state: { faults: { rejectCommands: true } } });
    await draftValue('Tank temperature', '62');
    await saveChanges();
    await screen.findByText('Changes weren’t saved');

    await pressButton('Close');

    expect(await screen.findByText('was 60 °C')).toBeOnTheScreen();
  });

  test('asks before leaving with unsaved changes', async () => {
    const { answerDialog } = await openMachineScreen('technician', '');
    await pressButton(/^Parameters/);
    await draftValue('Tank temperature', '62');

    await pressButton('Back');
    await answerDialog('Keep editing');

    expect(screen.getByText('Save changes · 1')).toBeOnTheScreen();
  });
});

describe('alarms', () => {
  test('moves a cleared alarm to the history without a refresh', async () => {
    const { machine } = await openMachineScreen('manager', 'alarms', CRITICAL_ALARM);
    await screen.findByText('What to check');

    await backend.control.updateMachine(machine.serial, { faults: { criticalAlarm: false } });

    expect(await screen.findByText('No active alarms')).toBeOnTheScreen();
    expect(screen.getByText(/^E12 · .* lasted/)).toBeOnTheScreen();
  });

  test('shows a manager the steps and no technician’s action', async () => {
    await openMachineScreen('manager', 'alarms', CRITICAL_ALARM);

    expect(await screen.findByText('Switch off, wait a minute and switch on again.')).toBeOnTheScreen();
    expect(screen.queryAllByRole('button', { name: /Acknowledge|Log maintenance/ })).toEqual([]);
  });

  test('keeps an acknowledged alarm active', async () => {
    await openMachineScreen('technician', 'alarms', CRITICAL_ALARM);

    await pressButton('Acknowledge E12');

    expect(await screen.findByText(/^Acknowledged by you/)).toBeOnTheScreen();
    expect(screen.getByText('Programs can’t start until this is cleared.')).toBeOnTheScreen();
  });
});

describe('maintenance', () => {
  test('links a record to the alarm that opened the form', async () => {
    const { manager, machine } = await openMachineScreen('technician', 'alarms', CRITICAL_ALARM);
    await pressButton('Log maintenance for E12');
    await fillFields({ 'What was done': 'Replaced the heater' });

    await pressButton('Save to history');
    await screen.findByText('Maintenance logged.');

    const { items } = await manager.callApi(maintenanceEndpoints.listMaintenance, {
      params: { machineId: machine.id },
      query: {},
    });
    expect(items).toMatchObject([
      { kind: 'extraordinary', notes: 'Replaced the heater', alarmCodes: ['E12'] },
    ]);
  });

  test('restarts an overdue schedule with ordinary maintenance', async () => {
    const { technician, machine } = await backend.createTechnicianWithMachine();
    await backend.control.backdateOwnership(machine.serial, 200 * 24 * 60 * 60);
    await renderApp({ account: technician, path: `/machines/${machine.id}` });
    await pressButton(/Overdue by/);
    await pressButton('Log maintenance');
    await fillFields({ 'What was done': 'Descaled the boiler' });

    await pressButton('Save to history');

    expect(await screen.findByText('Next due in 180 days')).toBeOnTheScreen();
  });

  test('keeps the notes when saving fails offline', async () => {
    const { phone } = await openMachineScreen('technician', 'log-maintenance');
    await fillFields({ 'What was done': 'Descaled the boiler' });
    phone.setNetworkMode('airplane');

    await pressButton('Save to history');

    expect(await screen.findByText('You’re offline. Connect and try again.')).toBeOnTheScreen();
    expect(screen.getByLabelText('What was done')).toHaveDisplayValue('Descaled the boiler');
  });
});

describe('team', () => {
  test('invites one address to several machines', async () => {
    const { manager, machine } = await backend.createManagerWithMachine();
    await backend.createPairedMachine(manager, { nickname: 'Bar' });
    const technician = await backend.createTechnician();
    await renderApp({ account: manager, path: `/machines/${machine.id}/team` });
    await pressButton('Invite a technician');
    await fillFields({ 'Technician’s e-mail': ` ${technician.email.toUpperCase()} ` });
    await pressCheckbox(/^Bar/);

    await pressButton('Send invitation');

    expect(await screen.findByText('Waiting for an answer')).toBeOnTheScreen();
    expect((await technician.callApi(teamEndpoints.listReceivedInvitations, {})).items).toHaveLength(2);
  });

  test('revokes a technician’s access after a confirmation', async () => {
    const { answerDialog } = await openMachineScreen('manager', 'team');
    await pressButton('Revoke access for Field Technician');

    await answerDialog('Revoke');

    expect(await screen.findByText('No technician yet')).toBeOnTheScreen();
  });

  async function openInvitation() {
    const { manager, machine } = await backend.createManagerWithMachine();
    const technician = await backend.createTechnician();
    await backend.inviteTechnician(manager, machine, technician.email);
    return { technician, ...(await renderApp({ account: technician })) };
  }

  test('accepts a first invitation with the code from the e-mail', async () => {
    const { technician } = await openInvitation();
    await pressButton('Accept the invitation from Harbour Bistro');
    await fillFields({ '6-digit code': await backend.waitForEmailCode(technician.email) });

    await pressButton('Confirm and accept');

    expect(await screen.findByText('Main kitchen')).toBeOnTheScreen();
  });

  test('returns to the waiting state after declining', async () => {
    const { answerDialog } = await openInvitation();
    await pressButton('Decline the invitation from Harbour Bistro');

    await answerDialog('Decline');

    expect(await screen.findByText('Waiting for an invitation')).toBeOnTheScreen();
  });

  test('opens directions to the site for a technician', async () => {
    const { phone } = await openMachineScreen('technician', 'team', { siteAddress: 'Via del Porto 12' });

    await pressButton(/^Directions/);

    expect(phone.getActivity().destinations).toEqual([
      { latitude: null, longitude: null, address: 'Via del Porto 12' },
    ]);
  });
});
