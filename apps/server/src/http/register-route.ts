import type { Role } from '@dishwasher/domain/accounts/account-schemas';
import type { AccessLevel, Endpoint } from '@dishwasher/domain/api/endpoint';
import { machineParamsSchema } from '@dishwasher/domain/api/field-schemas';
import { ApplicationError } from '@dishwasher/domain/errors/application-error';
import { errorResponseSchema } from '@dishwasher/domain/errors/error-codes';
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify';
import { z } from 'zod';
import type { ServerDependencies } from '../dependencies';
import { assertRole, authenticateToken, type Caller } from '../features/accounts/sessions';
import { getAccessibleMachine, type OwnedMachine } from '../features/machines/machine-access';
import type { FileResponse, Route } from './route';

// Only a manager can own a machine and only a technician can be invited, so the role tells them apart.
const REQUIRED_ROLES: Partial<Record<AccessLevel, Role>> = {
  manager: 'manager',
  technician: 'service',
  machineOwner: 'manager',
  machineTechnician: 'service',
};

type Authorization = Partial<Caller & { machine: OwnedMachine }>;

const authorizations = new WeakMap<FastifyRequest, Authorization>();

async function authorizeRequest(
  dependencies: ServerDependencies,
  access: AccessLevel,
  request: FastifyRequest,
): Promise<Authorization> {
  if (access === 'public') return {};
  const token = request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
  const caller = await authenticateToken(dependencies, token);

  let machine: OwnedMachine | undefined;
  if (access.startsWith('machine')) {
    const { data: params } = machineParamsSchema.safeParse(request.params);
    if (params === undefined) throw new ApplicationError('invalidRequest', 'machineId: expected a UUID');
    machine = await getAccessibleMachine(dependencies.database, caller.user.id, params.machineId);
  }
  const requiredRole = REQUIRED_ROLES[access];
  if (requiredRole !== undefined) assertRole(caller.user, requiredRole);
  return { ...caller, machine };
}

function getSuccessSchema({ response, contentType }: Endpoint): Record<number, unknown> {
  if (response !== undefined) return { 200: response };
  if (contentType === undefined) return { 204: z.undefined() };
  return { 200: { content: { [contentType]: { schema: z.string() } } } };
}

function getRouteSchema(endpoint: Endpoint): FastifySchema {
  const { summary, access, params, query, headers, body } = endpoint;
  return {
    summary,
    description: `Access: ${access}`,
    security: access === 'public' ? [] : [{ bearerToken: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(headers && { headers }),
    ...(body && { body }),
    response: { ...getSuccessSchema(endpoint), '4xx': errorResponseSchema },
  };
}

function sendFile(
  reply: FastifyReply,
  contentType: string,
  { fileName, stream, sizeBytes }: FileResponse,
): FastifyReply {
  if (sizeBytes !== undefined) reply.header('content-length', sizeBytes);
  const safeFileName = fileName.replace(/[^\w.-]+/g, '_');
  return reply
    .type(contentType)
    .header('content-disposition', `attachment; filename="${safeFileName}"`)
    .send(stream);
}

export function registerRoute(
  app: FastifyInstance,
  dependencies: ServerDependencies,
  { endpoint, handleRequest }: Route,
): void {
  app.route({
    method: endpoint.method,
    url: endpoint.path,
    schema: getRouteSchema(endpoint),
    // This hook runs before the body is read, so a caller without access gets no validation details.
    onRequest: async (request) => {
      authorizations.set(request, await authorizeRequest(dependencies, endpoint.access, request));
    },
    handler: async (request, reply) => {
      const { params, query, headers, body, ip } = request;
      const routeRequest = { ...authorizations.get(request), params, query, headers, body, ipAddress: ip };
      // defineRoute checked the handler against the schemas that Fastify has just applied.
      const result = await handleRequest(dependencies, routeRequest as never);
      if (endpoint.contentType !== undefined)
        return sendFile(reply, endpoint.contentType, result as FileResponse);
      return endpoint.response === undefined ? reply.code(204).send() : result;
    },
  });
}
