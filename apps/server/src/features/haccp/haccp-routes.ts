import { haccpEndpoints } from '@dishwasher/domain/haccp/haccp-endpoints';
import { defineRoute, type Route } from '../../http/route';
import { addCorrectiveAction } from './add-corrective-action';
import { countCycles, getCycle, listCycles } from './cycle-queries';
import { changeThresholds, getThresholdSettings, listThresholdChanges } from './threshold-settings';

export const haccpRoutes: Route[] = [
  defineRoute(haccpEndpoints.listCycles, ({ database }, { machine, query }) =>
    listCycles(database, machine, query),
  ),
  defineRoute(haccpEndpoints.countCycles, ({ database }, { machine, query }) =>
    countCycles(database, machine.id, query),
  ),
  defineRoute(haccpEndpoints.getCycle, ({ database }, { machine, params }) =>
    getCycle(database, machine, params.cycleId),
  ),
  defineRoute(haccpEndpoints.addCorrectiveAction, (dependencies, { user, params, body }) =>
    addCorrectiveAction(dependencies, user.id, params, body),
  ),
  defineRoute(haccpEndpoints.getThresholdSettings, ({ database }, { user, machine }) =>
    getThresholdSettings(database, user.id, machine),
  ),
  defineRoute(haccpEndpoints.changeThresholds, (dependencies, { user, machine, body }) =>
    changeThresholds(dependencies, user.id, machine, body),
  ),
  defineRoute(haccpEndpoints.listThresholdChanges, ({ database }, { machine, query }) =>
    listThresholdChanges(database, machine, query),
  ),
];
