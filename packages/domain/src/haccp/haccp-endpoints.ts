import type { Endpoint } from '../api/endpoint';
import { idSchema, machineParamsSchema } from '../api/field-schemas';
import { createPageSchema, pageQuerySchema } from '../api/pagination';
import {
  correctiveActionEntrySchema,
  cycleCountsSchema,
  cycleDetailSchema,
  cycleResultSchema,
  cycleSchema,
  dayRangeSchema,
} from './cycle-schemas';
import { thresholdChangeSchema, thresholdEditSchema, thresholdSettingsSchema } from './threshold-schemas';

const cycleParamsSchema = machineParamsSchema.extend({ cycleId: idSchema });

export const haccpEndpoints = {
  listCycles: {
    method: 'GET',
    path: '/machines/:machineId/cycles',
    summary: 'List cycle records, newest first',
    access: 'machineMember',
    params: machineParamsSchema,
    query: dayRangeSchema.safeExtend({ ...pageQuerySchema.shape, result: cycleResultSchema.optional() }),
    response: createPageSchema(cycleSchema),
  },
  countCycles: {
    method: 'GET',
    path: '/machines/:machineId/cycle-counts',
    summary: 'Count cycle records by result',
    access: 'machineMember',
    params: machineParamsSchema,
    query: dayRangeSchema,
    response: cycleCountsSchema,
  },
  getCycle: {
    method: 'GET',
    path: '/machines/:machineId/cycles/:cycleId',
    summary: 'Get a cycle record with its temperature samples',
    access: 'machineMember',
    params: cycleParamsSchema,
    response: cycleDetailSchema,
  },
  addCorrectiveAction: {
    method: 'POST',
    path: '/machines/:machineId/cycles/:cycleId/corrective-actions',
    summary: 'Append a corrective action to a failed cycle',
    access: 'machineMember',
    params: cycleParamsSchema,
    body: correctiveActionEntrySchema,
    response: cycleDetailSchema,
  },
  exportCyclesCsv: {
    method: 'GET',
    path: '/machines/:machineId/cycles.csv',
    summary: 'Export one row per cycle, in the caller’s temperature unit',
    access: 'machineMember',
    params: machineParamsSchema,
    query: dayRangeSchema,
    contentType: 'text/csv',
  },
  exportCyclesPdf: {
    method: 'GET',
    path: '/machines/:machineId/cycles.pdf',
    summary: 'Export the inspection report, in the caller’s temperature unit',
    access: 'machineMember',
    params: machineParamsSchema,
    query: dayRangeSchema,
    contentType: 'application/pdf',
  },
  getThresholdSettings: {
    method: 'GET',
    path: '/machines/:machineId/thresholds',
    summary: 'Get the thresholds in force and the machines that share them',
    access: 'machineMember',
    params: machineParamsSchema,
    response: thresholdSettingsSchema,
  },
  changeThresholds: {
    method: 'PUT',
    path: '/machines/:machineId/thresholds',
    summary: 'Change the thresholds of the owner’s machines of this model',
    access: 'machineTechnician',
    params: machineParamsSchema,
    body: thresholdEditSchema,
    response: thresholdSettingsSchema,
  },
  listThresholdChanges: {
    method: 'GET',
    path: '/machines/:machineId/threshold-changes',
    summary: 'List threshold changes, newest first',
    access: 'machineMember',
    params: machineParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(thresholdChangeSchema),
  },
} as const satisfies Record<string, Endpoint>;
