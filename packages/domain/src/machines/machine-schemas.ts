import { z } from 'zod';
import { alarmSeveritySchema } from '../alarms/alarm-schemas';
import { createTextSchema, daySchema, idSchema, timeSchema } from '../api/field-schemas';
import { commandSchema } from '../commands/command-schemas';
import { cycleResultSchema } from '../haccp/cycle-schemas';
import { thresholdsSchema } from '../haccp/threshold-schemas';
import { maintenanceScheduleSchema } from '../maintenance/maintenance-schemas';
import { machineKindSchema } from '../models/model-schemas';
import { timeZoneSchema } from '../time/time-zone';

/** `unknown` stands for any status that the machine reports and this list lacks. */
export const machineStatusSchema = z.enum([
  'offline',
  'idle',
  'washing',
  'rinsing',
  'draining',
  'heating',
  'alarm',
  'standby',
  'unknown',
]);
export type MachineStatus = z.infer<typeof machineStatusSchema>;

export const programSchema = z.object({
  id: z.string(),
  name: z.string(),
  durationSec: z.number(),
  washTempC: z.number().nullable(),
  rinseTempC: z.number().nullable(),
  haccpExempt: z.boolean(),
});
export type Program = z.infer<typeof programSchema>;

/** The part of a machine that telemetry changes. */
export const machineStateSchema = z.object({
  status: machineStatusSchema,
  /** The last reported status. Unlike `status`, it does not become `offline` with time. */
  lastKnownStatus: machineStatusSchema.nullable(),
  lastSeenAt: timeSchema.nullable(),
  currentProgramId: z.string().nullable(),
  phaseEndsAt: timeSchema.nullable(),
  cycleEndsAt: timeSchema.nullable(),
  tankTempC: z.number().nullable(),
  rinseTempC: z.number().nullable(),
  detergentPct: z.number().nullable(),
  rinseAidPct: z.number().nullable(),
  doorClosed: z.boolean().nullable(),
  remoteStartEnabled: z.boolean().nullable(),
  activeAlarms: z.array(z.object({ code: z.string(), severity: alarmSeveritySchema })),
});
export type MachineState = z.infer<typeof machineStateSchema>;

export const machineSchema = machineStateSchema.extend({
  id: idSchema,
  serial: z.string(),
  model: z.string(),
  modelName: z.string(),
  kind: machineKindSchema,
  nickname: z.string(),
  siteName: z.string(),
  siteLat: z.number().nullable(),
  siteLng: z.number().nullable(),
  siteAddress: z.string().nullable(),
  timeZone: z.string(),
  /** The site's offset now. */
  utcOffsetMinutes: z.number(),
  ownerId: idSchema,
  technicianIds: z.array(idSchema),
  firmwareVersion: z.string().nullable(),
  programs: z.array(programSchema),
  /** The site's current day. `uncorrectedCount` counts failed cycles without a corrective action. */
  today: z.object({
    day: daySchema,
    cycleCount: z.number(),
    passedCount: z.number(),
    failedCount: z.number(),
    uncorrectedCount: z.number(),
  }),
  maintenance: maintenanceScheduleSchema,
});
export type Machine = z.infer<typeof machineSchema>;

export const machineDetailSchema = machineSchema.extend({
  openCommand: commandSchema.nullable(),
  lastCycleResult: cycleResultSchema.nullable(),
  thresholds: thresholdsSchema,
  parameterCount: z.number(),
  /** Values of the parameters that declare `haccpPhase`. A running program has set points of its own. */
  tankSetPointC: z.number().nullable(),
  rinseSetPointC: z.number().nullable(),
  detergentDaysLeft: z.number().nullable(),
  rinseAidDaysLeft: z.number().nullable(),
});
export type MachineDetail = z.infer<typeof machineDetailSchema>;

export const siteSettingsSchema = z
  .object({
    nickname: createTextSchema(60).min(1, 'Enter a name for the machine.').optional(),
    siteName: createTextSchema(60).optional(),
    siteLat: z.number().min(-90).max(90).nullish(),
    siteLng: z.number().min(-180).max(180).nullish(),
    siteAddress: createTextSchema(200).nullish(),
    timeZone: timeZoneSchema.optional(),
  })
  .refine(({ siteLat, siteLng }) => typeof siteLat === typeof siteLng, {
    path: ['siteLng'],
    error: 'Give siteLat and siteLng together.',
  });
export type SiteSettings = z.infer<typeof siteSettingsSchema>;
