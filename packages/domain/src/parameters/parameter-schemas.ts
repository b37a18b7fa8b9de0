import { z } from 'zod';
import { createTextSchema, createUniquenessCheck, idSchema, siteTimeSchema } from '../api/field-schemas';

export const parameterSchema = z.object({
  code: createTextSchema(40).min(1),
  label: createTextSchema(100).min(1),
  group: createTextSchema(60),
  value: z.number(),
  unit: createTextSchema(20),
  min: z.number(),
  max: z.number(),
  editableBy: z.enum(['service', 'none']),
  step: z.number().positive().nullish(),
  haccpPhase: z.enum(['wash', 'rinse']).nullish(),
});
export type Parameter = z.infer<typeof parameterSchema>;

const parameterChangeSchema = z.object({
  code: parameterSchema.shape.code,
  value: z.number(),
  expectedValue: z.number(),
});
export type ParameterChange = z.infer<typeof parameterChangeSchema>;

export const parameterBatchSchema = z.object({
  changes: z.array(parameterChangeSchema).min(1).max(100).check(createUniquenessCheck('code')),
  haccpConfirmed: z.boolean().optional(),
});
export type ParameterBatch = z.infer<typeof parameterBatchSchema>;

/** One batch that the machine accepted. */
export const parameterHistoryEntrySchema = z.object({
  id: idSchema,
  authorName: z.string().nullable(),
  changedAt: siteTimeSchema,
  changes: z.array(
    z.object({
      code: z.string(),
      label: z.string(),
      unit: z.string(),
      fromValue: z.number(),
      toValue: z.number(),
    }),
  ),
});
export type ParameterHistoryEntry = z.infer<typeof parameterHistoryEntrySchema>;
