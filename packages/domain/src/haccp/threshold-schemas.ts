import { z } from 'zod';
import { createTextSchema, idSchema, siteTimeSchema } from '../api/field-schemas';

export const THRESHOLD_RANGE_C = { min: 40, max: 95 };

const thresholdSchema = z.number().min(THRESHOLD_RANGE_C.min).max(THRESHOLD_RANGE_C.max);

export const thresholdsSchema = z.object({ minWashTempC: thresholdSchema, minRinseTempC: thresholdSchema });
export type Thresholds = z.infer<typeof thresholdsSchema>;

export const DEFAULT_THRESHOLDS: Thresholds = { minWashTempC: 55, minRinseTempC: 82 };

export const thresholdEditSchema = thresholdsSchema.extend({
  reason: createTextSchema(500).min(1, 'Say why the limits change.'),
});
export type ThresholdEdit = z.infer<typeof thresholdEditSchema>;

export const thresholdSettingsSchema = z.object({
  thresholds: thresholdsSchema,
  modelDefaults: thresholdsSchema,
  /** All of the owner's machines of this model. */
  affectedMachineCount: z.number(),
  /** The affected machines that the caller can access. */
  affectedMachines: z.array(z.object({ id: idSchema, nickname: z.string(), siteName: z.string() })),
});
export type ThresholdSettings = z.infer<typeof thresholdSettingsSchema>;

export const thresholdChangeSchema = z.object({
  id: idSchema,
  previousThresholds: thresholdsSchema,
  thresholds: thresholdsSchema,
  reason: z.string(),
  authorName: z.string().nullable(),
  changedAt: siteTimeSchema,
});
export type ThresholdChange = z.infer<typeof thresholdChangeSchema>;
