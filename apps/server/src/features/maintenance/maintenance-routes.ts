import { maintenanceEndpoints } from '@dishwasher/domain/maintenance/maintenance-endpoints';
import { defineRoute, type Route } from '../../http/route';
import { listMaintenance, logMaintenance } from './maintenance-logs';

export const maintenanceRoutes: Route[] = [
  defineRoute(maintenanceEndpoints.listMaintenance, ({ database }, { machine, query }) =>
    listMaintenance(database, machine, query),
  ),
  defineRoute(maintenanceEndpoints.logMaintenance, (dependencies, { user, machine, body }) =>
    logMaintenance(dependencies, user.id, machine.id, body),
  ),
];
