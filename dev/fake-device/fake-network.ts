import type { PhoneActivity, PhoneState, RequestRule } from './phone-state';
import type { Store } from './store';

export interface Transport {
  fetch: typeof fetch;
  WebSocket: typeof WebSocket;
}

interface NetworkDependencies {
  apiUrl: string;
  transport: Transport;
  state: Store<PhoneState>;
  activity: Store<PhoneActivity>;
}

/** Applies `networkMode` and `requestRules` to the traffic to `apiUrl`. Other hosts are not affected. */
export function createFakeTransport(dependencies: NetworkDependencies): Transport {
  return { fetch: createFakeFetch(dependencies), WebSocket: createFakeWebSocket(dependencies) };
}

function createFakeFetch({ apiUrl, transport, state, activity }: NetworkDependencies): typeof fetch {
  const { fetch: sendRequest } = transport;

  function assertReachable(): void {
    const { networkMode } = state.getState();
    if (networkMode === 'airplane' || networkMode === 'serverUnreachable') throw createNetworkError();
  }

  function findRule(requestLine: string): RequestRule | undefined {
    return state.getState().requestRules.find(({ pattern }) => new RegExp(pattern).test(requestLine));
  }

  return async (input, init) => {
    const url = input instanceof Request ? input.url : input.toString();
    if (!url.startsWith(`${apiUrl}/`)) return sendRequest(input, init);

    const requestLine = `${init?.method ?? 'GET'} ${url.slice(apiUrl.length)}`;
    activity.setState({ requestLines: [...activity.getState().requestLines, requestLine] });
    assertReachable();
    await state.waitUntil(() => findRule(requestLine)?.action !== 'hold', init?.signal);
    assertReachable();

    if (state.getState().networkMode === 'serverUnavailable') {
      return new Response('Service Unavailable', { status: 503 });
    }
    const rule = findRule(requestLine);
    if (rule?.action === 'respond') return Response.json(rule.body, { status: rule.status });
    if (rule?.action === 'dropRequest') throw createNetworkError();

    const response = await sendRequest(input, init);
    if (rule?.action === 'dropResponse') throw createNetworkError();
    assertReachable();
    return response;
  };
}

function createFakeWebSocket({ apiUrl, transport, state }: NetworkDependencies): typeof WebSocket {
  return class FakeWebSocket extends transport.WebSocket {
    constructor(url: string | URL, protocols?: string | string[]) {
      super(url, protocols);
      if (new URL(url).host !== new URL(apiUrl).host) return;

      // The operating system suspends the sockets of an app in the background.
      const closeIfDisconnected = ({ networkMode, isForeground }: PhoneState): void => {
        if (networkMode !== 'online' || !isForeground) this.close();
      };
      this.addEventListener('close', state.subscribe(closeIfDisconnected));
      closeIfDisconnected(state.getState());
    }
  };
}

function createNetworkError(): TypeError {
  return new TypeError('Network request failed');
}
