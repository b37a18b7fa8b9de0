import type { Endpoint } from '../api/endpoint';
import { machineParamsSchema } from '../api/field-schemas';
import { createPageSchema, pageQuerySchema } from '../api/pagination';
import { parameterHistoryEntrySchema, parameterSchema } from './parameter-schemas';

export const parameterEndpoints = {
  listParameters: {
    method: 'GET',
    path: '/machines/:machineId/parameters',
    summary: 'List the parameters, as the machine last reported them',
    access: 'machineMember',
    params: machineParamsSchema,
    response: createPageSchema(parameterSchema),
  },
  listParameterHistory: {
    method: 'GET',
    path: '/machines/:machineId/parameter-changes',
    summary: 'List accepted parameter changes, newest first',
    access: 'machineMember',
    params: machineParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(parameterHistoryEntrySchema),
  },
} as const satisfies Record<string, Endpoint>;
