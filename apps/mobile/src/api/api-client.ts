import type { Endpoint, EndpointInput, EndpointResponse } from '@dishwasher/domain/api/endpoint';
import { ApiError, getErrorCode } from './api-error';
import { buildRequest, sendHttpRequest, type RequestInput } from './http-request';
import { evictMachine } from './machine-cache';
import { getMachineId } from './query-keys';
import { getToken, type Runtime } from './runtime';
import { endSession } from './session';

/** Every request passes here, so this is the one guard against writes while the phone is offline. */
export async function callEndpoint<E extends Endpoint>(
  runtime: Runtime,
  endpoint: E,
  input: EndpointInput<E>,
): Promise<EndpointResponse<E>> {
  if (runtime.connection.getState() === 'phoneOffline') {
    throw new ApiError('phoneOffline', `${endpoint.method} ${endpoint.path} was not sent`);
  }
  const token = getToken(runtime);
  try {
    const target = { apiUrl: runtime.device.apiUrl, token };
    const response = await sendHttpRequest(target, endpoint, input as RequestInput);
    setServerReachable(runtime, true);
    return response;
  } catch (error) {
    // A late refusal of an earlier session must not affect the current one.
    if (token === getToken(runtime)) await handleError(runtime, error, getMachineId(input));
    throw error;
  }
}

/** Returns the `url` and `headers` for `Files.downloadFile`. */
export function buildDownloadRequest<E extends Endpoint>(
  runtime: Runtime,
  endpoint: E,
  input: EndpointInput<E>,
): { url: string; headers: Record<string, string> } {
  const target = { apiUrl: runtime.device.apiUrl, token: getToken(runtime) };
  return buildRequest(target, endpoint, input as RequestInput);
}

async function handleError(runtime: Runtime, error: unknown, machineId: string | null): Promise<void> {
  const code = getErrorCode(error);
  setServerReachable(runtime, code !== 'serverUnreachable' && code !== 'serviceUnavailable');
  if (code === 'machineAccessDenied' && machineId !== null) evictMachine(runtime, machineId);
  if (code === 'sessionInvalid') await endSession(runtime, { wasEndedByServer: true });
}

function setServerReachable({ connection }: Runtime, isReachable: boolean): void {
  if (connection.getState() === 'phoneOffline') return;
  connection.setState(isReachable ? 'online' : 'serverUnreachable');
}
