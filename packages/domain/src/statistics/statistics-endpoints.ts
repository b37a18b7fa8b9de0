import type { Endpoint } from '../api/endpoint';
import { machineParamsSchema } from '../api/field-schemas';
import { statisticsQuerySchema, statisticsSchema } from './statistics-schemas';

export const statisticsEndpoints = {
  getStatistics: {
    method: 'GET',
    path: '/machines/:machineId/statistics',
    summary: 'Get the totalizers and the statistics of the last 7, 30 or 90 days',
    access: 'machineMember',
    params: machineParamsSchema,
    query: statisticsQuerySchema,
    response: statisticsSchema,
  },
} as const satisfies Record<string, Endpoint>;
