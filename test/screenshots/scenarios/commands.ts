import type { MachineUpdate } from '../../../dev/control/control-schemas';
import { clickButton, waitForText } from '../page-actions';
import type { ScenarioContext } from '../scenario';

async function openStatus({ backend, launchApp }: ScenarioContext, state: MachineUpdate) {
  const { manager, machine } = await backend.createManagerWithMachine({ state });
  await launchApp({ account: manager, path: `/machines/${machine.id}` });
  return machine;
}

export async function captureAcceptedStart(context: ScenarioContext) {
  const { backend, page, phone, captureState } = context;
  const machine = await openStatus(context, { holdCommands: true });
  await clickButton(page, 'Start program');
  await waitForText(page, 'Start Standard');
  await captureState('start-confirm');
  await phone.holdRequests('^POST /commands');
  await clickButton(page, 'Start Standard');
  await captureState('start-submitting');
  await phone.resetRequests();
  await waitForText(page, 'Waiting for the machine');
  await captureState('start-sent');
  await backend.control.updateMachine(machine.serial, { holdCommands: false });
  await waitForText(page, 'Standard started');
  await captureState('start-accepted');
}

export async function captureRejectedStart(context: ScenarioContext) {
  const { page, phone, captureState } = context;
  await openStatus(context, { faults: { rejectCommands: true }, rejectReason: 'doorOpen' });
  await clickButton(page, 'Start program');
  await clickButton(page, 'Start Standard');
  await waitForText(page, 'Refused by the machine');
  await captureState('start-rejected');
  await clickButton(page, 'Close');
  await clickButton(page, 'Start program');
  await phone.dropRequests('/commands');
  await clickButton(page, 'Start Standard');
  await waitForText(page, 'Checking whether');
  await captureState('start-connection-lost');
  await phone.resetRequests();
  await waitForText(page, 'didn’t reach the server');
  await captureState('start-not-received');
}

async function confirmStop({ page, phone }: ScenarioContext) {
  await clickButton(page, 'Stop');
  await page.getByRole('alertdialog').waitFor();
  await phone.pressDialogButton('Stop program');
}

export async function captureStop(context: ScenarioContext) {
  const { backend, page, phone, captureState } = context;
  const machine = await openStatus(context, { status: 'washing', holdCommands: true });
  await clickButton(page, 'Stop');
  await page.getByRole('alertdialog').waitFor();
  await captureState('stop-confirm');
  await phone.pressDialogButton('Stop program');
  await waitForText(page, 'Waiting for the machine');
  await captureState('stop-sent');
  await backend.control.updateMachine(machine.serial, { holdCommands: false });
  await waitForText(page, 'Program stopped');
  await captureState('stop-accepted');
}

export async function captureRejectedStop(context: ScenarioContext) {
  await openStatus(context, { status: 'washing', faults: { rejectCommands: true } });
  await confirmStop(context);
  await waitForText(context.page, 'Refused by the machine');
  await context.captureState('stop-rejected');
}

export async function captureUnansweredStop(context: ScenarioContext) {
  const { backend, page, captureState } = context;
  const machine = await openStatus(context, { status: 'washing' });
  await backend.control.updateMachine(machine.serial, { faults: { disconnected: true } });
  await confirmStop(context);
  await waitForText(page, 'Reaching the machine');
  await captureState('stop-pending');
  await backend.control.advanceClock(60);
  await waitForText(page, 'expired after 60 seconds');
  await captureState('stop-expired');
}

export async function captureUnansweredStart(context: ScenarioContext) {
  const { backend, page, captureState } = context;
  const machine = await openStatus(context, {});
  await backend.control.updateMachine(machine.serial, { faults: { disconnected: true } });
  await clickButton(page, 'Start program');
  await clickButton(page, 'Start Standard');
  await waitForText(page, 'Reaching the machine');
  await captureState('start-pending');
  await clickButton(page, 'Close');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await captureState('start-in-background');
  await clickButton(page, 'Show progress');
  await backend.control.advanceClock(60);
  await waitForText(page, 'expired after 60 seconds');
  await captureState('start-expired');
}
