import cors from '@fastify/cors';
import fastify, { type FastifyInstance } from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { publishDemoDocument } from '../demo/publish-demo-document';
import type { BackendContext } from '../server/backend-context';
import { LOOPBACK_CORS_OPTIONS } from '../server/loopback-cors';
import { documentSchema, durationSchema, outagesSchema } from './control-schemas';
import { registerMachineRoutes } from './machine-routes';

/** The control API has no authentication and returns secrets, so it must listen on loopback only. */
export async function buildControlServer(context: BackendContext): Promise<FastifyInstance> {
  const { clock, fleet, mailer, notifier } = context;
  const server = fastify({ forceCloseConnections: true }).withTypeProvider<ZodTypeProvider>();
  server.setValidatorCompiler(validatorCompiler);
  await server.register(cors, LOOPBACK_CORS_OPTIONS);

  registerMachineRoutes(server, context);
  server.get('/emails', () => mailer.emails);
  server.get('/pushes', () => notifier.pushes);

  server.post('/documents', { schema: { body: documentSchema } }, async ({ body }, reply) => {
    await publishDemoDocument(context, body);
    return reply.code(204).send();
  });

  server.post('/outages', { schema: { body: outagesSchema } }, ({ body }, reply) => {
    mailer.isFailing = body.mailer ?? mailer.isFailing;
    notifier.isFailing = body.notifier ?? notifier.isFailing;
    return reply.code(204).send();
  });

  server.post('/clock/advance', { schema: { body: durationSchema } }, async ({ body }, reply) => {
    clock.advanceSeconds(body.seconds);
    await fleet.tickMachines();
    return reply.code(204).send();
  });

  return server;
}
