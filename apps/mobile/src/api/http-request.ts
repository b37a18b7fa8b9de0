import type { Endpoint, EndpointResponse } from '@dishwasher/domain/api/endpoint';
import { errorResponseSchema } from '@dishwasher/domain/errors/error-codes';
import { ApiError } from './api-error';

const REQUEST_TIMEOUT_MS = 10_000;

type UrlValues = Record<string, string | number | boolean | undefined>;

export interface RequestInput {
  params?: UrlValues;
  query?: UrlValues;
  headers?: Record<string, string>;
  body?: unknown;
}

export interface RequestTarget {
  apiUrl: string;
  token: string | null;
}

export function buildRequest(
  { apiUrl, token }: RequestTarget,
  endpoint: Endpoint,
  { params = {}, query = {}, headers }: RequestInput,
): { url: string; headers: Record<string, string> } {
  const path = endpoint.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String(params[name])),
  );
  const queryEntries = Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]): [string, string] => [name, String(value)]);
  const search = new URLSearchParams(queryEntries).toString();
  return {
    url: `${apiUrl}${path}${search && `?${search}`}`,
    headers: { ...headers, ...(token !== null && { authorization: `Bearer ${token}` }) },
  };
}

/** Rejects with an `ApiError`, or with a `ZodError` if a successful response has another shape. */
export async function sendHttpRequest<E extends Endpoint>(
  target: RequestTarget,
  endpoint: E,
  input: RequestInput,
): Promise<EndpointResponse<E>> {
  const { url, headers } = buildRequest(target, endpoint, input);
  const { status, json } = await fetchJson(url, {
    method: endpoint.method,
    headers: input.body === undefined ? headers : { ...headers, 'content-type': 'application/json' },
    body: JSON.stringify(input.body),
  });
  if (status < 300) return endpoint.response?.parse(json) as EndpointResponse<E>;

  const error = errorResponseSchema.safeParse(json).data;
  if (error) throw new ApiError(error.code, error.message, error.details);
  throw new ApiError('serverUnreachable', `${endpoint.method} ${url} returned status ${status}`);
}

/** A body that is not JSON comes from a proxy or a captive portal, so it also counts as unreachable. */
async function fetchJson(url: string, init: RequestInit): Promise<{ status: number; json: unknown }> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(url, { ...init, signal: controller.signal });
    return { status: response.status, json: response.status === 204 ? undefined : await response.json() };
  } catch (error) {
    throw new ApiError('serverUnreachable', `${init.method} ${url} failed: ${String(error)}`);
  } finally {
    clearTimeout(timer);
  }
}
