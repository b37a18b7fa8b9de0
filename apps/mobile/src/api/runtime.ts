import type { Session } from '@dishwasher/domain/accounts/account-schemas';
import type { Command } from '@dishwasher/domain/commands/command-schemas';
import type { MachineState } from '@dishwasher/domain/machines/machine-schemas';
import { QueryClient } from '@tanstack/react-query';
import type { Href } from 'expo-router';
import type { Device } from '../device/device';
import { createStore, type Store } from './store';

type SessionState =
  | { status: 'restoring' }
  | { status: 'signedOut'; wasEndedByServer: boolean }
  | ({ status: 'signedIn' } & Session);

export type ConnectionStatus = 'online' | 'phoneOffline' | 'serverUnreachable';

interface TelemetryHistory {
  /** When the last state arrived, on the phone's clock. */
  receivedAt: number;
  /** Oldest first. */
  states: MachineState[];
}

/** The state that lives as long as the app runs. */
export interface Runtime {
  device: Device;
  queryClient: QueryClient;
  session: Store<SessionState>;
  connection: Store<ConnectionStatus>;
  /** True while live events arrive and the data missed before them has been fetched. */
  isLive: Store<boolean>;
  /** The server's clock minus the phone's. */
  clockOffsetMs: Store<number>;
  telemetryByMachineId: Store<Record<string, TelemetryHistory | undefined>>;
  lastCommandUpdate: Store<Command | null>;
  /** The target of a link that was opened without a session. Signing in continues there. */
  pendingTarget: Store<Href | null>;
}

export function createRuntime(device: Device): Runtime {
  return {
    device,
    // In the default network mode React Query would hold an offline write and send it later. The
    // client rejects it instead, and `startRuntime` decides when to refetch.
    queryClient: new QueryClient({
      defaultOptions: {
        queries: {
          networkMode: 'always',
          retry: false,
          gcTime: Infinity,
          refetchOnWindowFocus: false,
          refetchOnReconnect: false,
        },
        mutations: { networkMode: 'always', retry: false, gcTime: 0 },
      },
    }),
    session: createStore<SessionState>({ status: 'restoring' }),
    connection: createStore<ConnectionStatus>('online'),
    isLive: createStore(false),
    clockOffsetMs: createStore(0),
    telemetryByMachineId: createStore({}),
    lastCommandUpdate: createStore<Command | null>(null),
    pendingTarget: createStore<Href | null>(null),
  };
}

/** Returns the current time on the server's clock, in milliseconds. */
export function getServerTime({ clockOffsetMs }: Runtime): number {
  return Date.now() + clockOffsetMs.getState();
}

export function getToken({ session }: Runtime): string | null {
  const state = session.getState();
  return state.status === 'signedIn' ? state.token : null;
}
