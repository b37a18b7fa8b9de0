import { z } from 'zod';
import { createTextSchema, createUniquenessCheck } from '../api/field-schemas';
import { thresholdsSchema } from '../haccp/threshold-schemas';

export const machineKindSchema = z.enum(['hood', 'undercounter', 'glasswasher']);
export type MachineKind = z.infer<typeof machineKindSchema>;

export const modelCodeSchema = createTextSchema(40).toUpperCase().min(1);

const alarmTextSchema = z.strictObject({
  code: createTextSchema(40).min(1),
  description: createTextSchema(200).min(1),
  steps: z
    .array(z.strictObject({ text: createTextSchema(300).min(1), technicianOnly: z.boolean().default(false) }))
    .max(10)
    .default([]),
});
export type AlarmText = z.infer<typeof alarmTextSchema>;

/** The file format of `import-model`. Objects are strict, so that a misspelled key is an error. */
export const modelCatalogSchema = z.strictObject({
  model: modelCodeSchema,
  name: createTextSchema(100).min(1),
  kind: machineKindSchema,
  maintenanceInterval: z
    .strictObject({
      days: z.int().min(1).max(3650).optional(),
      cycles: z.int().min(1).max(10_000_000).optional(),
    })
    .default({}),
  defaultThresholds: thresholdsSchema.optional(),
  alarms: z.array(alarmTextSchema).max(1000).check(createUniquenessCheck('code')).default([]),
});
export type ModelCatalog = z.infer<typeof modelCatalogSchema>;
