import { ApplicationError } from '@dishwasher/domain/errors/application-error';
import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { SignalListener } from '../database/signal-listener';
import type { ServerDependencies } from '../dependencies';
import { registerEventsRoute } from '../websocket/events-route';
import { handleError } from './handle-error';
import { createHealthRoutes } from './health-routes';
import { registerRoute } from './register-route';
import { ROUTES } from './routes';

const MAX_BODY_BYTES = 64 * 1024;
const REQUEST_TIMEOUT_MS = 30_000;
const IDLE_CHECK_INTERVAL_MS = 100;

/** Many clients send the JSON content type with every request. Fastify's parser refuses it without content. */
function allowEmptyJsonBody(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    if (body === '') done(null, undefined);
    else void parseJson(request, body, done);
  });
}

export async function buildHttpServer(
  dependencies: ServerDependencies,
  signalListener: SignalListener,
): Promise<FastifyInstance> {
  const { config } = dependencies;
  const loggerInstance: FastifyBaseLogger = dependencies.logger;
  const app = Fastify({
    loggerInstance,
    https: config.tls ?? null,
    trustProxy: config.trustedProxy,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    exposeHeadRoutes: false,
    frameworkErrors: handleError,
  });
  allowEmptyJsonBody(app);
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(({ method, url }) => {
    throw new ApplicationError('notFound', `no route matches ${method} ${url}`);
  });
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });

  app.addHook('preClose', (done) => {
    // Node closes only the connections that are idle now. One with a request in progress would stay open after it.
    const timer = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS).unref();
    app.server.once('close', () => clearInterval(timer));
    done();
  });

  await app.register(helmet);
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Dishwasher Remote Control',
        version: '1',
        description: 'GET /events is a WebSocket: send {"token"} first, then receive live events.',
      },
      components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  await registerEventsRoute(app, dependencies, signalListener);
  for (const route of [...ROUTES, ...createHealthRoutes(signalListener)])
    registerRoute(app, dependencies, route);
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
  return app;
}
