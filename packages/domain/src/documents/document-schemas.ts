import { z } from 'zod';
import { idSchema, timeSchema } from '../api/field-schemas';
import { createPageSchema } from '../api/pagination';

export const documentKindSchema = z.enum(['manual', 'parameterList', 'firmware']);
export type DocumentKind = z.infer<typeof documentKindSchema>;

const documentSchema = z.object({
  id: idSchema,
  model: z.string(),
  title: z.string(),
  kind: documentKindSchema,
  version: z.string(),
  /** Relative to the server's base URL. It requires the session token. */
  fileUrl: z.string(),
  sizeBytes: z.number(),
  publishedAt: timeSchema,
  /** Older versions of this manual or parameter list, newest first. They are not listed themselves. */
  supersededVersions: z.array(z.object({ id: idSchema, version: z.string() })),
});
export type Document = z.infer<typeof documentSchema>;

export const documentListSchema = createPageSchema(documentSchema).extend({
  software: z.object({
    installedVersion: z.string().nullable(),
    latestVersion: z.string().nullable(),
    isUpdateAvailable: z.boolean(),
  }),
});
export type DocumentList = z.infer<typeof documentListSchema>;
