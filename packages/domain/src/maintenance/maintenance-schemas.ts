import { z } from 'zod';
import { createTextSchema, daySchema, idSchema } from '../api/field-schemas';

const maintenanceKindSchema = z.enum(['ordinary', 'extraordinary']);
export type MaintenanceKind = z.infer<typeof maintenanceKindSchema>;

export const maintenanceEntrySchema = z.object({
  kind: maintenanceKindSchema,
  notes: createTextSchema(2000).min(1, 'Describe what was done.'),
  alarmIds: z.array(idSchema).max(50).default([]),
  doneOn: daySchema,
});
export type MaintenanceEntry = z.infer<typeof maintenanceEntrySchema>;

export const maintenanceLogSchema = z.object({
  id: idSchema,
  machineId: idSchema,
  /** `technicianId` and `technicianName` are null after that account is deleted. */
  technicianId: idSchema.nullable(),
  technicianName: z.string().nullable(),
  kind: maintenanceKindSchema,
  notes: z.string(),
  alarmIds: z.array(idSchema),
  alarmCodes: z.array(z.string()),
  doneOn: daySchema,
});
export type MaintenanceLog = z.infer<typeof maintenanceLogSchema>;

/** The next ordinary maintenance. A remaining amount is null without that interval, and negative when overdue. */
export const maintenanceScheduleSchema = z.object({
  status: z.enum(['unscheduled', 'upcoming', 'due', 'overdue']),
  lastDoneOn: daySchema.nullable(),
  dueOn: daySchema.nullable(),
  remainingDays: z.number().nullable(),
  remainingCycles: z.number().nullable(),
});
export type MaintenanceSchedule = z.infer<typeof maintenanceScheduleSchema>;
