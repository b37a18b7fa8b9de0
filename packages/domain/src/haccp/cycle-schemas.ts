import { z } from 'zod';
import { createTextSchema, daySchema, idSchema, siteTimeSchema } from '../api/field-schemas';
import { thresholdsSchema } from './threshold-schemas';

/** Only `pass` and `fail` count toward the pass rate. */
export const cycleResultSchema = z.enum(['pass', 'fail', 'incomplete', 'exempt']);
export type CycleResult = z.infer<typeof cycleResultSchema>;

const failureReasonSchema = z.enum([
  'washTooCold',
  'washMissing',
  'washImplausible',
  'rinseTooCold',
  'rinseMissing',
  'rinseImplausible',
]);
export type FailureReason = z.infer<typeof failureReasonSchema>;

const correctiveActionKindSchema = z.enum([
  'rewashed',
  'sanitizedByHand',
  'machineTakenOutOfUse',
  'technicianCalled',
  'other',
]);
export type CorrectiveActionKind = z.infer<typeof correctiveActionKindSchema>;

export const correctiveActionEntrySchema = z
  .object({ action: correctiveActionKindSchema, note: createTextSchema(1000).default('') })
  .refine(({ action, note }) => action !== 'other' || note !== '', {
    path: ['note'],
    error: 'Describe what was done.',
  });
export type CorrectiveActionEntry = z.infer<typeof correctiveActionEntrySchema>;

const correctiveActionSchema = z.object({
  id: idSchema,
  action: correctiveActionKindSchema,
  note: z.string(),
  authorName: z.string().nullable(),
  createdAt: siteTimeSchema,
});
export type CorrectiveAction = z.infer<typeof correctiveActionSchema>;

export const cycleSchema = z.object({
  id: idSchema,
  machineId: idSchema,
  cycleNumber: z.number(),
  programId: z.string(),
  programName: z.string(),
  startedAt: siteTimeSchema,
  endedAt: siteTimeSchema,
  /** The machine's clock was wrong, so `startedAt` is the server's receipt time. */
  isTimeUncertain: z.boolean(),
  minWashTempC: z.number().nullable(),
  minRinseTempC: z.number().nullable(),
  loadFillPct: z.number().nullable(),
  /** The thresholds in force at `startedAt`. */
  thresholds: thresholdsSchema,
  result: cycleResultSchema,
  /** Null for an exempt program. */
  haccpPass: z.boolean().nullable(),
  failureReasons: z.array(failureReasonSchema),
  /** Cycle numbers between this record and the previous one that never arrived. */
  missingCountBefore: z.number(),
  correctiveActions: z.array(correctiveActionSchema),
});
export type Cycle = z.infer<typeof cycleSchema>;

const temperatureSampleSchema = z.object({
  t: z.number(),
  wash: z.number().nullable(),
  rinse: z.number().nullable(),
});
export type TemperatureSample = z.infer<typeof temperatureSampleSchema>;

export const cycleDetailSchema = cycleSchema.extend({
  tempSamples: z.array(temperatureSampleSchema),
  rinseStartSec: z.number().nullable(),
  waterL: z.number().nullable(),
  energyKWh: z.number().nullable(),
});
export type CycleDetail = z.infer<typeof cycleDetailSchema>;

/** Days at the site, both inclusive. An absent bound is open. */
export const dayRangeSchema = z
  .object({ from: daySchema.optional(), to: daySchema.optional() })
  .refine(({ from, to }) => from === undefined || to === undefined || from <= to, {
    path: ['to'],
    error: 'The last day must not be before the first day.',
  });
export type DayRange = z.infer<typeof dayRangeSchema>;

export const cycleCountsSchema = z.object({
  cycleCount: z.number(),
  passedCount: z.number(),
  failedCount: z.number(),
  incompleteCount: z.number(),
  exemptCount: z.number(),
  /** Failed cycles without a corrective action. */
  uncorrectedCount: z.number(),
  missingCount: z.number(),
});
export type CycleCounts = z.infer<typeof cycleCountsSchema>;
