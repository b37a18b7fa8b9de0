import { ApplicationError } from '@dishwasher/domain/errors/application-error';
import { sql } from 'kysely';
import { z } from 'zod';
import type { SignalListener } from '../database/signal-listener';
import { defineRoute, type Route } from './route';

const PROBE = { method: 'GET', access: 'public', response: z.object({ status: z.literal('ok') }) } as const;

export function createHealthRoutes(signalListener: SignalListener): Route[] {
  return [
    defineRoute({ ...PROBE, path: '/health', summary: 'Liveness: the process answers' }, () => ({
      status: 'ok' as const,
    })),

    defineRoute(
      { ...PROBE, path: '/ready', summary: 'Readiness: 503 without PostgreSQL' },
      async ({ database }) => {
        const isDatabaseReachable = await sql`select 1`.execute(database).then(
          () => true,
          () => false,
        );
        if (isDatabaseReachable && signalListener.isListening) return { status: 'ok' as const };
        throw new ApplicationError('serviceUnavailable', 'PostgreSQL is unreachable');
      },
    ),
  ];
}
