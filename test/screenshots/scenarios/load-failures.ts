import { haccpEndpoints } from '@dishwasher/domain/haccp/haccp-endpoints';
import { captureLoadFailures } from '../capture-load-failures';
import { waitForText } from '../page-actions';
import type { ScenarioContext } from '../scenario';

export async function captureParameterHistory(context: ScenarioContext) {
  const { manager, machine } = await context.backend.createManagerWithMachine();
  await captureLoadFailures(context, {
    name: 'parameter-history',
    account: manager,
    path: `/machines/${machine.id}/parameter-history`,
    requestPath: `/machines/${machine.id}/parameter-changes`,
    loadedText: 'No changes yet',
  });
}

export async function captureServerErrors({
  backend,
  page,
  phone,
  launchApp,
  quitApp,
  captureState,
}: ScenarioContext) {
  const { manager, machine } = await backend.createManagerWithMachine();
  await phone.stubResponses('^GET /machines', 500, { code: 'internalError', message: 'stubbed failure' });
  for (const [name, route] of Object.entries({ status: '', thresholds: '/thresholds' })) {
    await launchApp({ account: manager, path: `/machines/${machine.id}${route}` });
    await waitForText(page, 'Couldn’t load this');
    await captureState(`${name}-error`);
    await quitApp();
  }
}

export async function captureRefusals({ backend, page, launchApp, quitApp, captureState }: ScenarioContext) {
  const { manager, machine } = await backend.createManagerWithMachine();
  await backend.control.publishCycles(machine.serial, [{}]);
  const { items: cycles } = await manager.callApi(haccpEndpoints.listCycles, {
    params: { machineId: machine.id },
    query: {},
  });
  const otherManager = await backend.createManager();
  for (const [name, route] of Object.entries({
    statistics: 'statistics',
    thresholds: 'thresholds',
    cycle: `cycles/${cycles[0].id}`,
  })) {
    await launchApp({ account: otherManager, path: `/machines/${machine.id}/${route}` });
    await waitForText(page, 'No access');
    await captureState(`${name}-no-access`);
    await quitApp();
  }
}
