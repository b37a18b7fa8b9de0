import { z } from 'zod';

export const pageQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,14}_\d{1,15}$/, 'Use the nextCursor of the previous page.')
    .optional(),
  limit: z.coerce.number<number>().int().min(1).max(200).default(50),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
