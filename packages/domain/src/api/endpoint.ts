import type { z } from 'zod';

/**
 * Who may call an endpoint. A `machine…` level also requires access to the machine that the path
 * parameter `machineId` names.
 */
export type AccessLevel =
  'public' | 'user' | 'manager' | 'technician' | 'machineMember' | 'machineOwner' | 'machineTechnician';

/** One HTTP route. The server registers it and the app's client calls it from this one definition. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: AccessLevel;
  params?: z.ZodType;
  query?: z.ZodType;
  headers?: z.ZodType;
  body?: z.ZodType;
  /** The JSON response. An endpoint with neither `response` nor `contentType` answers 204. */
  response?: z.ZodType;
  /** The media type of a file response. */
  contentType?: string;
}

export type RequestPart = 'params' | 'query' | 'headers' | 'body';

/** What a caller supplies: the parts that the endpoint declares, before parsing. */
export type EndpointInput<E extends Endpoint> = { [Part in RequestPart & keyof E]: z.input<E[Part]> };

export type EndpointResponse<E extends Endpoint> = E extends { response: z.ZodType }
  ? z.output<E['response']>
  : void;
