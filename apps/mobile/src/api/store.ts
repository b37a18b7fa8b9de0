import { useSyncExternalStore } from 'react';
import type { Unsubscribe } from '../device/device';

/** A value that code outside React writes and components subscribe to. */
export interface Store<State> {
  getState: () => State;
  setState: (state: State) => void;
  subscribe: (listener: () => void) => Unsubscribe;
}

export function createStore<State>(initialState: State): Store<State> {
  let currentState = initialState;
  const listeners = new Set<() => void>();
  return {
    getState: () => currentState,
    setState(state) {
      if (Object.is(state, currentState)) return;
      currentState = state;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function useStore<State>(store: Store<State>): State {
  return useSyncExternalStore(store.subscribe, store.getState);
}

/**
 * Runs a service while `getKey` returns a string, and restarts it when that string changes.
 * `getKey` is evaluated after every change of one of `stores`.
 */
export function runWhile(
  stores: Pick<Store<unknown>, 'subscribe'>[],
  getKey: () => string | null,
  startService: (key: string) => Unsubscribe,
): Unsubscribe {
  let currentKey: string | null = null;
  let stopService: Unsubscribe | null = null;

  function updateService(): void {
    const key = getKey();
    if (key === currentKey) return;
    currentKey = key;
    stopService?.();
    stopService = key === null ? null : startService(key);
  }

  const unsubscribeFunctions = stores.map((store) => store.subscribe(updateService));
  updateService();
  return () => {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    stopService?.();
  };
}
