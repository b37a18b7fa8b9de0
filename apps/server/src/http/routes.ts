import { accountRoutes } from '../features/accounts/account-routes';
import { alarmRoutes } from '../features/alarms/alarm-routes';
import { commandRoutes } from '../features/commands/command-routes';
import { documentRoutes } from '../features/documents/document-routes';
import { haccpExportRoutes } from '../features/haccp/export/export-routes';
import { haccpRoutes } from '../features/haccp/haccp-routes';
import { machineRoutes } from '../features/machines/machine-routes';
import { maintenanceRoutes } from '../features/maintenance/maintenance-routes';
import { notificationRoutes } from '../features/notifications/notification-routes';
import { pairingRoutes } from '../features/pairing/pairing-routes';
import { parameterRoutes } from '../features/parameters/parameter-routes';
import { statisticsRoutes } from '../features/statistics/statistics-routes';
import { teamRoutes } from '../features/team/team-routes';
import type { Route } from './route';

export const ROUTES: Route[] = [
  ...accountRoutes,
  ...pairingRoutes,
  ...machineRoutes,
  ...commandRoutes,
  ...alarmRoutes,
  ...parameterRoutes,
  ...maintenanceRoutes,
  ...haccpRoutes,
  ...haccpExportRoutes,
  ...statisticsRoutes,
  ...documentRoutes,
  ...teamRoutes,
  ...notificationRoutes,
];
