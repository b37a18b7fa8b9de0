import { z } from 'zod';
import { idSchema, siteTimeSchema } from '../api/field-schemas';

/** In ascending order of severity. */
export const alarmSeveritySchema = z.enum(['info', 'warning', 'critical']);
export type AlarmSeverity = z.infer<typeof alarmSeveritySchema>;

export const alarmSchema = z.object({
  id: idSchema,
  machineId: idSchema,
  code: z.string(),
  description: z.string(),
  /** "What to check", without the technician's steps for a manager. */
  steps: z.array(z.string()),
  severity: alarmSeveritySchema,
  raisedAt: siteTimeSchema,
  clearedAt: siteTimeSchema.nullable(),
  ackAt: siteTimeSchema.nullable(),
  /** `ackBy` and `ackByName` are also null after that technician's account is deleted. */
  ackBy: idSchema.nullable(),
  ackByName: z.string().nullable(),
});
export type Alarm = z.infer<typeof alarmSchema>;
