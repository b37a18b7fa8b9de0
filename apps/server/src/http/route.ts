import type { Readable } from 'node:stream';
import type { Endpoint, EndpointResponse, RequestPart } from '@dishwasher/domain/api/endpoint';
import type { z } from 'zod';
import type { ServerDependencies } from '../dependencies';
import type { Caller } from '../features/accounts/sessions';
import type { OwnedMachine } from '../features/machines/machine-access';

export interface FileResponse {
  fileName: string;
  stream: Readable;
  sizeBytes?: number;
}

/** The parsed request, with what the endpoint's access check established. */
type RouteRequest<E extends Endpoint> = { [Part in RequestPart & keyof E]: z.output<E[Part]> } & {
  ipAddress: string;
} & (E['access'] extends 'public' ? unknown : Caller) &
  (E['access'] extends `machine${string}` ? { machine: OwnedMachine } : unknown);

type RouteResponse<E extends Endpoint> = E extends { contentType: string }
  ? FileResponse
  : EndpointResponse<E>;

export interface Route {
  endpoint: Endpoint;
  handleRequest: (dependencies: ServerDependencies, request: never) => unknown;
}

export function defineRoute<E extends Endpoint>(
  endpoint: E,
  handleRequest: (
    dependencies: ServerDependencies,
    request: RouteRequest<E>,
  ) => RouteResponse<E> | Promise<RouteResponse<E>>,
): Route {
  return { endpoint, handleRequest };
}
