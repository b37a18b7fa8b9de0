import { z } from 'zod';
import { createTextSchema, idSchema, timeSchema } from '../api/field-schemas';
import { parameterBatchSchema } from '../parameters/parameter-schemas';

const commandActionSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('startProgram'),
    payload: z.object({ programId: createTextSchema(40).min(1) }),
  }),
  z.object({ type: z.literal('stopProgram'), payload: z.object({}).default({}) }),
  z.object({ type: z.literal('setParameters'), payload: parameterBatchSchema }),
]);
export type CommandAction = z.infer<typeof commandActionSchema>;
export type CommandType = CommandAction['type'];

export const commandRequestSchema = z.object({ machineId: idSchema }).and(commandActionSchema);
export type CommandRequest = z.infer<typeof commandRequestSchema>;

export const idempotencyKeySchema = z
  .string()
  .regex(/^[!-~]{1,200}$/, 'Use 1 to 200 printable ASCII characters.');

const commandStateSchema = z.enum(['pending', 'sent', 'accepted', 'rejected', 'expired']);
export type CommandState = z.infer<typeof commandStateSchema>;

export const commandResultSchema = commandStateSchema.extract(['accepted', 'rejected']);
export type CommandResult = z.infer<typeof commandResultSchema>;

export const commandSchema = z
  .object({
    id: idSchema,
    machineId: idSchema,
    userId: idSchema.nullable(),
    state: commandStateSchema,
    /** The machine's reason for a rejection, or `supersededByStop`. See `describeCommandReason`. */
    reason: z.string().nullable(),
    /** A result that arrived after expiry. `state` stays `expired`. */
    lateResult: commandResultSchema.nullable(),
    createdAt: timeSchema,
    sentAt: timeSchema.nullable(),
    updatedAt: timeSchema,
    expiresAt: timeSchema,
  })
  .and(commandActionSchema);
export type Command = z.infer<typeof commandSchema>;
