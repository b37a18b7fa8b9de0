import type { FastifyCorsOptions } from '@fastify/cors';

/** Lets the preview call the API from its own port. A phone needs no CORS, so the product has none. */
export const LOOPBACK_CORS_OPTIONS: FastifyCorsOptions = {
  origin: /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/,
  methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
  exposedHeaders: ['content-disposition', 'date', 'retry-after'],
};
