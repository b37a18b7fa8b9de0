import {
  EVENTS_PATH,
  HEARTBEAT_INTERVAL_MS,
  liveEventSchema,
  SESSION_INVALID_CLOSE_CODE,
  type LiveEvent,
} from '@dishwasher/domain/events/event-schemas';
import ReconnectingWebSocket from 'partysocket/ws';
import type { Unsubscribe } from '../device/device';
import { applyLiveEvent } from './apply-live-event';
import { MACHINE_LIST_KEY } from './machine-cache';
import type { Runtime } from './runtime';
import { endSession } from './session';

/** A connection that loses its network stays open and silent, so two missed heartbeats replace it. */
const SILENCE_TIMEOUT_MS = 2 * HEARTBEAT_INTERVAL_MS + 5000;

export function openLiveConnection(runtime: Runtime, token: string): Unsubscribe {
  const url = `${runtime.device.apiUrl.replace(/^http/, 'ws')}${EVENTS_PATH}`;
  const socket = new ReconnectingWebSocket(url, [], {
    // The random part spreads the reconnections of all phones after a server restart.
    minReconnectionDelay: 1000 + Math.random() * 1000,
    maxReconnectionDelay: 10_000,
    connectionTimeout: 10_000,
  });
  let silenceTimer: ReturnType<typeof setTimeout> | undefined;

  function restartSilenceTimer(): void {
    clearTimeout(silenceTimer);
    silenceTimer = setTimeout(() => socket.reconnect(), SILENCE_TIMEOUT_MS);
  }

  function markDisconnected(): void {
    clearTimeout(silenceTimer);
    runtime.isLive.setState(false);
  }

  async function handleEvent(event: LiveEvent): Promise<void> {
    await applyLiveEvent(runtime, event);
    if (event.type === 'ready') runtime.isLive.setState(socket.readyState === socket.OPEN);
  }

  socket.onopen = () => {
    restartSilenceTimer();
    socket.send(JSON.stringify({ token }));
  };
  socket.onmessage = ({ data }) => {
    restartSilenceTimer();
    // A newer server may send event types that this version does not know.
    const event = liveEventSchema.safeParse(JSON.parse(String(data))).data;
    if (event) void handleEvent(event);
  };
  socket.onclose = ({ code }) => {
    markDisconnected();
    if (code === SESSION_INVALID_CLOSE_CODE) return void endSession(runtime, { wasEndedByServer: true });
    // The result of this request tells a lost server from a lost socket.
    void runtime.queryClient.invalidateQueries({ queryKey: MACHINE_LIST_KEY }, { cancelRefetch: false });
  };

  return () => {
    socket.onclose = null;
    socket.close();
    markDisconnected();
  };
}
