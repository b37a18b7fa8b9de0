import { z } from 'zod';
import { idSchema, timeSchema } from '../api/field-schemas';
import { commandSchema } from '../commands/command-schemas';
import { machineStateSchema } from '../machines/machine-schemas';

export const EVENTS_PATH = '/events';

/** The WebSocket close code for an invalid or ended session. After any other code the client reconnects. */
export const SESSION_INVALID_CLOSE_CODE = 4401;

export const HEARTBEAT_INTERVAL_MS = 25_000;

export const eventsAuthenticationSchema = z.object({ token: z.string() });

/** `machine` is the machine's own record, in the list and in the detail. `cycles` includes the counts. */
const machineResourceSchema = z.enum([
  'machine',
  'alarms',
  'parameters',
  'cycles',
  'statistics',
  'thresholds',
  'maintenance',
  'team',
  'documents',
]);
export type MachineResource = z.infer<typeof machineResourceSchema>;

const userResourceSchema = z.enum(['profile', 'machines', 'invitations', 'notifications']);
export type UserResource = z.infer<typeof userResourceSchema>;

export const liveEventSchema = z.discriminatedUnion('type', [
  // Events before `ready` may have been missed, so the client refetches after it.
  z.object({ type: z.literal('ready'), serverTime: timeSchema }),
  z.object({ type: z.literal('heartbeat'), serverTime: timeSchema }),
  z.object({ type: z.literal('telemetry'), machineId: idSchema, state: machineStateSchema }),
  z.object({ type: z.literal('command'), machineId: idSchema, command: commandSchema }),
  z.object({
    type: z.literal('machineChanged'),
    machineId: idSchema,
    resources: z.array(machineResourceSchema),
  }),
  z.object({ type: z.literal('userChanged'), resources: z.array(userResourceSchema) }),
  z.object({ type: z.literal('accessRevoked'), machineId: idSchema }),
]);
export type LiveEvent = z.infer<typeof liveEventSchema>;
