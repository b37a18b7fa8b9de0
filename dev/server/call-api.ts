import type { Endpoint, EndpointInput, EndpointResponse } from '@dishwasher/domain/api/endpoint';
import { buildRequest, type RequestInput } from '../../apps/mobile/src/api/http-request';

// Captured at import, before an app test replaces the global with the fake phone's.
const sendRequest = fetch;

export type CallApi = <E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
) => Promise<EndpointResponse<E>>;

/** The returned function throws on a non-2xx status. A fake phone's network mode does not affect it. */
export function createApiCaller(apiUrl: string, token: string | null = null): CallApi {
  return async <E extends Endpoint>(endpoint: E, input: EndpointInput<E>) => {
    const { body } = input as RequestInput;
    const { url, headers } = buildRequest({ apiUrl, token }, endpoint, input as RequestInput);
    const response = await sendRequest(url, {
      method: endpoint.method,
      headers: body === undefined ? headers : { ...headers, 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok)
      throw new Error(`${endpoint.method} ${url} failed with status ${response.status}: ${text}`);
    return (text === '' ? undefined : JSON.parse(text)) as EndpointResponse<E>;
  };
}
