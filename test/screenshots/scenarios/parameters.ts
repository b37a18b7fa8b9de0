import { accountEndpoints } from '@dishwasher/domain/accounts/account-endpoints';
import type { Page } from 'playwright-core';
import type { MachineUpdate } from '../../../dev/control/control-schemas';
import { captureLoadFailures } from '../capture-load-failures';
import { clickButton, fillFields, waitForText } from '../page-actions';
import type { ScenarioContext } from '../scenario';

async function openParameters({ backend, launchApp }: ScenarioContext, state: MachineUpdate = {}) {
  const { technician, machine } = await backend.createTechnicianWithMachine({ state });
  await launchApp({ account: technician, path: `/machines/${machine.id}/parameters` });
  return { technician, machine };
}

async function draftValue(page: Page, label: string, text: string) {
  await clickButton(page, new RegExp(`^Edit ${label}`));
  await fillFields(page, { 'New value': text });
  await clickButton(page, /^Set to/);
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

async function sendChanges(page: Page) {
  await clickButton(page, /^Save changes/);
  await clickButton(page, 'Send to the machine');
}

export async function captureBatch(context: ScenarioContext) {
  const { backend, page, captureState } = context;
  const { machine } = await openParameters(context, { holdCommands: true });
  await draftValue(page, 'Tank temperature', '62');
  await draftValue(page, 'Rinse time', '14');
  await captureState('unsaved-changes');
  await clickButton(page, /^Edit Rinse temperature/);
  await fillFields(page, { 'New value': '95' });
  await captureState('editor-out-of-range');
  await fillFields(page, { 'New value': '80' });
  await captureState('editor-below-haccp');
  await clickButton(page, /^Set to/);
  await clickButton(page, /^Save changes/);
  await captureState('haccp-confirmation');
  await page.getByRole('checkbox').click();
  await clickButton(page, 'Send to the machine');
  await waitForText(page, 'Waiting for the machine');
  await captureState('save-sent');
  await backend.control.updateMachine(machine.serial, { holdCommands: false });
  await waitForText(page, 'Changes saved');
  await captureState('save-accepted');
  await clickButton(page, 'Change history');
  await waitForText(page, 'Field Technician');
  await captureState('history');
}

export async function captureConflict(context: ScenarioContext) {
  const { backend, page, phone, captureState } = context;
  const { machine } = await openParameters(context, {
    faults: { rejectCommands: true },
    rejectReason: 'machineBusy',
  });
  await draftValue(page, 'Tank temperature', '62');
  await backend.control.updateMachine(machine.serial, { parameterValues: { P01: 58 } });
  await waitForText(page, 'now 58');
  await captureState('conflict-row');
  await clickButton(page, /^Save changes/);
  await captureState('conflict');
  await clickButton(page, 'Use my value');
  await captureState('save-confirm');
  await clickButton(page, 'Send to the machine');
  await waitForText(page, 'Refused by the machine');
  await captureState('save-rejected');
  await clickButton(page, 'Close');
  await clickButton(page, 'Discard');
  await page.getByRole('alertdialog').waitFor();
  await captureState('discard-confirm');
  await phone.pressDialogButton('Keep editing');
  await backend.control.silenceMachine(machine.serial, 600);
  await phone.setNetworkMode('airplane');
  await waitForText(page, 'Offline – data from');
  await phone.setNetworkMode('online');
  await waitForText(page, 'The machine is offline');
  await captureState('machine-offline');
}

export async function captureFahrenheit(context: ScenarioContext) {
  const { page, captureState } = context;
  const { technician } = await openParameters(context);
  await waitForText(page, 'Tank temperature');
  await technician.callApi(accountEndpoints.updateProfile, { body: { temperatureUnit: 'fahrenheit' } });
  await waitForText(page, '°F');
  await clickButton(page, /^Edit Rinse temperature/);
  await clickButton(page, 'Increase');
  await captureState('editor-fahrenheit');
}

export async function captureLoading(context: ScenarioContext) {
  const { technician, machine } = await context.backend.createTechnicianWithMachine();
  await captureLoadFailures(context, {
    name: 'parameters',
    account: technician,
    path: `/machines/${machine.id}/parameters`,
    loadedText: 'Tank temperature',
  });
}

export async function captureNeverConnected({ backend, page, launchApp, captureState }: ScenarioContext) {
  const { manager, machine } = await backend.createManagerWithMachine({ connect: false });
  await launchApp({ account: manager, path: `/machines/${machine.id}/parameters` });
  await waitForText(page, 'No settings yet');
  await captureState('empty');
  await clickButton(page, 'Change history');
  await waitForText(page, 'No changes yet');
  await captureState('history-empty');
}

export async function captureReadOnly({ backend, page, launchApp, captureState }: ScenarioContext) {
  const { manager, machine } = await backend.createManagerWithMachine({
    nickname: 'Pass-through dishwasher beside the second-floor banquet room',
  });
  await launchApp({ account: manager, path: `/machines/${machine.id}/parameters` });
  await waitForText(page, 'Tank temperature');
  await captureState('read-only');
  await fillFields(page, { 'Search by name or code': 'steam' });
  await captureState('search-empty');
}

export async function captureUnansweredSave(context: ScenarioContext) {
  const { backend, page, captureState } = context;
  const { machine } = await openParameters(context);
  await backend.control.updateMachine(machine.serial, { faults: { disconnected: true } });
  await draftValue(page, 'Tank temperature', '62');
  await sendChanges(page);
  await waitForText(page, 'Reaching the machine');
  await captureState('save-pending');
  await backend.control.advanceClock(60);
  await waitForText(page, 'expired after 60 seconds');
  await captureState('save-expired');
}
