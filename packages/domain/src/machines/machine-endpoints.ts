import type { Endpoint } from '../api/endpoint';
import { machineParamsSchema } from '../api/field-schemas';
import { createPageSchema } from '../api/pagination';
import { machineDetailSchema, machineSchema, programSchema, siteSettingsSchema } from './machine-schemas';

export const machineEndpoints = {
  listMachines: {
    method: 'GET',
    path: '/machines',
    summary: 'List all accessible machines, by site and nickname',
    access: 'user',
    response: createPageSchema(machineSchema),
  },
  getMachine: {
    method: 'GET',
    path: '/machines/:machineId',
    summary: 'Get a machine',
    access: 'machineMember',
    params: machineParamsSchema,
    response: machineDetailSchema,
  },
  updateMachine: {
    method: 'PATCH',
    path: '/machines/:machineId',
    summary: 'Change the nickname, site or time zone',
    access: 'machineOwner',
    params: machineParamsSchema,
    body: siteSettingsSchema,
    response: machineDetailSchema,
  },
  listPrograms: {
    method: 'GET',
    path: '/machines/:machineId/programs',
    summary: 'List the programs',
    access: 'machineMember',
    params: machineParamsSchema,
    response: createPageSchema(programSchema),
  },
} as const satisfies Record<string, Endpoint>;
