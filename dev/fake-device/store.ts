import type { Unsubscribe } from '../../apps/mobile/src/device/device';

export interface Store<State> {
  getState: () => State;
  setState: (changes: Partial<State>) => void;
  subscribe: (listener: (state: State, previousState: State) => void) => Unsubscribe;
  /** Resolves when `predicate` is true. Rejects with an `AbortError` when `signal` aborts first. */
  waitUntil: (predicate: (state: State) => boolean, signal?: AbortSignal | null) => Promise<void>;
}

export function createStore<State>(initialState: State): Store<State> {
  const listeners = new Set<(state: State, previousState: State) => void>();
  let state = initialState;

  function setState(changes: Partial<State>): void {
    const previousState = state;
    const nextState = { ...state, ...changes };
    state = nextState;
    for (const listener of [...listeners]) listener(nextState, previousState);
  }

  function subscribe(listener: (state: State, previousState: State) => void): Unsubscribe {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  function waitUntil(predicate: (state: State) => boolean, signal?: AbortSignal | null): Promise<void> {
    return new Promise((resolve, reject) => {
      function checkState(): void {
        if (!signal?.aborted && !predicate(state)) return;
        listeners.delete(checkState);
        if (signal?.aborted) reject(new DOMException('The operation was aborted', 'AbortError'));
        else resolve();
      }
      listeners.add(checkState);
      signal?.addEventListener('abort', checkState, { once: true });
      checkState();
    });
  }

  return { getState: () => state, setState, subscribe, waitUntil };
}
