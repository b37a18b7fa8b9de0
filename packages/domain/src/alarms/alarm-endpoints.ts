import type { Endpoint } from '../api/endpoint';
import { idSchema, machineParamsSchema } from '../api/field-schemas';
import { createPageSchema, pageQuerySchema } from '../api/pagination';
import { alarmSchema } from './alarm-schemas';

export const alarmEndpoints = {
  listAlarms: {
    method: 'GET',
    path: '/machines/:machineId/alarms',
    summary: 'List cleared alarms, newest first; the first page starts with all active alarms',
    access: 'machineMember',
    params: machineParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(alarmSchema),
  },
  acknowledgeAlarm: {
    method: 'POST',
    path: '/machines/:machineId/alarms/:alarmId/acknowledge',
    summary: 'Acknowledge an alarm; it stays active',
    access: 'machineTechnician',
    params: machineParamsSchema.extend({ alarmId: idSchema }),
    response: alarmSchema,
  },
} as const satisfies Record<string, Endpoint>;
