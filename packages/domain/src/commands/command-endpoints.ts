import { z } from 'zod';
import type { Endpoint } from '../api/endpoint';
import { idSchema } from '../api/field-schemas';
import { commandRequestSchema, commandSchema, idempotencyKeySchema } from './command-schemas';

export const commandEndpoints = {
  createCommand: {
    method: 'POST',
    path: '/commands',
    summary: 'Start or stop a program (owner), or set parameters (technician)',
    access: 'user',
    headers: z.object({ 'idempotency-key': idempotencyKeySchema.optional() }),
    body: commandRequestSchema,
    response: commandSchema,
  },
  getCommand: {
    method: 'GET',
    path: '/commands/:commandId',
    summary: 'Get a command of an accessible machine',
    access: 'user',
    params: z.object({ commandId: idSchema }),
    response: commandSchema,
  },
  findCommand: {
    method: 'GET',
    path: '/commands',
    summary: 'Get the caller’s command with this idempotency key; 404 if none arrived',
    access: 'user',
    query: z.object({ idempotencyKey: idempotencyKeySchema }),
    response: commandSchema,
  },
} as const satisfies Record<string, Endpoint>;
