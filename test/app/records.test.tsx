import { accountEndpoints } from '@dishwasher/domain/accounts/account-endpoints';
import { pairingEndpoints } from '@dishwasher/domain/pairing/pairing-endpoints';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { CycleOverrides } from '../../dev/control/control-schemas';
import { advanceTime, backend } from './support/backend';
import { renderApp } from './support/render-app';
import { fillFields, pressButton, pressTab } from './support/user-actions';

const SECONDS_PER_DAY = 86_400;

async function openTabWithCycles(tab: 'haccp' | 'statistics', cycles: CycleOverrides[]) {
  const { manager, machine } = await backend.createManagerWithMachine();
  await backend.control.backdateOwnership(machine.serial, 30 * SECONDS_PER_DAY);
  await backend.control.publishCycles(machine.serial, cycles);
  const path = `/machines/${machine.id}/${tab}`;
  return { ...(await renderApp({ account: manager, path })), manager, machine, path };
}

async function pressRadio(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('radio', { name }));
}

async function readSharedFile(phone: Awaited<ReturnType<typeof renderApp>>['phone']) {
  await waitFor(() => expect(phone.getActivity().sharedFileNames).toHaveLength(1));
  return phone.readFileText(phone.getActivity().sharedFileNames[0]!);
}

describe('HACCP', () => {
  test('acceptance check 8: marks a cycle with a rinse of 80 °C as failed, and exports its row', async () => {
    const { phone, machine } = await openTabWithCycles('haccp', [{ minRinseTempC: 80 }]);
    expect(await screen.findByRole('button', { name: /Standard.*80\.0°.*Fail/ })).toBeOnTheScreen();

    await pressButton('Export');
    await pressButton(/Spreadsheet/);

    expect(await readSharedFile(phone)).toMatch(
      new RegExp(`${machine.serial}.*Standard.*\\b80(\\.0)?\\b.*Fail`),
    );
  });

  test('shares the inspection report three taps after opening a machine', async () => {
    const { manager, machine } = await backend.createManagerWithMachine();
    await backend.control.publishCycles(machine.serial, [{}]);
    const { phone } = await renderApp({ account: manager, path: `/machines/${machine.id}` });

    await pressTab('HACCP');
    await pressButton('Export');
    await pressButton(/Inspection report/);

    expect(await readSharedFile(phone)).toMatch(/^%PDF/);
  });

  test('shares nothing after an export is cancelled', async () => {
    const { phone } = await openTabWithCycles('haccp', [{}]);
    phone.setDownloadMode('stalled');
    await pressButton('Export');
    await pressButton(/Spreadsheet/);
    await screen.findByText(/kB received/);

    await pressButton('Cancel export');

    expect(await screen.findByRole('button', { name: /Spreadsheet/ })).toBeOnTheScreen();
    expect(phone.getActivity().sharedFileNames).toEqual([]);
  });

  test('deletes an exported file after its machine is removed', async () => {
    const { phone, manager, machine } = await openTabWithCycles('haccp', [{}]);
    await pressButton('Export');
    await pressButton(/Spreadsheet/);
    await readSharedFile(phone);

    await manager.callApi(pairingEndpoints.releaseMachine, { params: { machineId: machine.id } });

    await waitFor(async () => expect(await phone.listFileNames()).toEqual([]));
  });

  test('reports an interrupted export', async () => {
    const { phone } = await openTabWithCycles('haccp', [{}]);
    phone.setDownloadMode('failing');
    await pressButton('Export');

    await pressButton(/Spreadsheet/);

    expect(await screen.findByText('The export didn’t finish. Try again.')).toBeOnTheScreen();
  });

  test('lists only the failed cycles under the filter', async () => {
    await openTabWithCycles('haccp', [{ programId: 'quick', minRinseTempC: 80 }, { programId: 'intensive' }]);
    await screen.findByText('Intensive');

    await pressRadio('Failed · 1');

    expect(await screen.findByText('Quick')).toBeOnTheScreen();
    expect(screen.queryByText('Intensive')).toBeNull();
  });

  test('opens the failed cycles from the notice on Status', async () => {
    await openTabWithCycles('haccp', [{ minRinseTempC: 80 }, {}]);
    await pressTab('Status');

    await pressButton(/^1 failed cycle today/);

    expect(await screen.findByRole('radio', { name: 'Failed · 1', checked: true })).toBeOnTheScreen();
  });

  test('lists an older cycle after a longer period is chosen', async () => {
    const startedAt = new Date(Date.now() - 10 * SECONDS_PER_DAY * 1000).toISOString();
    await openTabWithCycles('haccp', [{ programId: 'quick', startedAt }]);
    await screen.findByText('No cycles in this period');

    await pressButton(/^Period/);
    await pressRadio('Last 30 days');

    expect(await screen.findByText('Quick')).toBeOnTheScreen();
  });

  test('shows a gap when a record arrives after missing cycle numbers', async () => {
    const { machine } = await openTabWithCycles('haccp', [{}]);
    await screen.findByText('Standard');

    await backend.control.publishCycles(machine.serial, [{ missingCycleCount: 3 }]);

    // Once in the summary and once in the list.
    await waitFor(() => expect(screen.getAllByText('3 cycles missing')).toHaveLength(2));
  });

  test('describes the curves of a cycle in Fahrenheit', async () => {
    const { manager } = await openTabWithCycles('haccp', [{ minWashTempC: 60, minRinseTempC: 81.99 }]);
    await manager.callApi(accountEndpoints.updateProfile, { body: { temperatureUnit: 'fahrenheit' } });

    await pressButton(/Standard.*Fail/);

    const summary = /lowest wash 140\.0 °F, limit 131 °F; lowest rinse 179\.5 °F, limit 179\.6 °F/;
    expect(await screen.findByRole('img', { name: summary })).toBeOnTheScreen();
  });

  test('appends a corrective action with its author', async () => {
    await openTabWithCycles('haccp', [{ minRinseTempC: 80 }]);
    await pressButton(/Standard.*Fail/);
    await pressButton('Record what was done');
    await pressRadio('Called a technician');

    await pressButton('Add to the log');

    expect(await screen.findByText(/^Head Chef · /)).toBeOnTheScreen();
    expect(screen.getByText('Called a technician')).toBeOnTheScreen();
  });
});

describe('thresholds', () => {
  test('saves a technician’s preset, with its reason in the history', async () => {
    const { technician, machine } = await backend.createTechnicianWithMachine();
    await renderApp({ account: technician, path: `/machines/${machine.id}/thresholds` });
    await pressButton('Change limits');
    await pressButton(/^Preset/);
    await pressRadio(/Glasses/);
    await fillFields({ Reason: 'Washes only glasses' });

    await pressButton('Save limits');

    expect(await screen.findByText('Rinse from 82 °C to 63 °C')).toBeOnTheScreen();
    expect(screen.getByText('Washes only glasses')).toBeOnTheScreen();
  });

  test('shows a manager the limits without the editor', async () => {
    await openTabWithCycles('haccp', []);

    await pressButton(/^Limits/);

    expect(await screen.findByText(/Your technician can change them/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Change limits' })).toBeNull();
  });
});

describe('statistics', () => {
  test('shows an empty state without cycles', async () => {
    await openTabWithCycles('statistics', []);

    expect(await screen.findByText('No cycles in 7 days')).toBeOnTheScreen();
  });

  test('shows a chart for one cycle', async () => {
    await openTabWithCycles('statistics', [{}]);

    expect(await screen.findByRole('adjustable', { name: /1 cycle in 7 days/ })).toBeOnTheScreen();
  });

  test('estimates the savings for half-empty racks', async () => {
    await openTabWithCycles('statistics', Array(20).fill({ loadFillPct: 40 }));

    expect(await screen.findByText(/would save about 10 cycles, \d+ L and \d+ kWh a week/)).toBeOnTheScreen();
  });
});

// Last, because `advanceTime` applies to the rest of the file.
test('shows the viewed cycles offline on the next day', async () => {
  const { phone, quitApp, launchApp, path } = await openTabWithCycles('haccp', [{ programId: 'quick' }]);
  await screen.findByText('Quick');
  await quitApp();
  phone.setNetworkMode('airplane');
  await advanceTime(SECONDS_PER_DAY);

  await launchApp(path);

  expect(await screen.findByText('Quick')).toBeOnTheScreen();
  expect(screen.getByText('Yesterday')).toBeOnTheScreen();
});

test('moves "Today" to the new day while the app stays open', async () => {
  await openTabWithCycles('haccp', [{}]);
  await pressButton(/^Period/);
  await pressRadio('Today');
  await screen.findByRole('button', { name: /Standard/ });

  await advanceTime(SECONDS_PER_DAY);

  expect(await screen.findByText('No cycles in this period')).toBeOnTheScreen();
});
