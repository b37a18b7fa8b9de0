import type { Endpoint } from '../api/endpoint';
import { machineParamsSchema } from '../api/field-schemas';
import { createPageSchema, pageQuerySchema } from '../api/pagination';
import { maintenanceEntrySchema, maintenanceLogSchema } from './maintenance-schemas';

export const maintenanceEndpoints = {
  listMaintenance: {
    method: 'GET',
    path: '/machines/:machineId/maintenance',
    summary: 'List the maintenance history, newest first',
    access: 'machineMember',
    params: machineParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(maintenanceLogSchema),
  },
  logMaintenance: {
    method: 'POST',
    path: '/machines/:machineId/maintenance',
    summary: 'Add a maintenance record',
    access: 'machineTechnician',
    params: machineParamsSchema,
    body: maintenanceEntrySchema,
    response: maintenanceLogSchema,
  },
} as const satisfies Record<string, Endpoint>;
