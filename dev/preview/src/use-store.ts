import { useSyncExternalStore } from 'react';
import type { Store } from '../../fake-device/store';

export function useStore<State, Value>(store: Store<State>, selectValue: (state: State) => Value): Value {
  return useSyncExternalStore(store.subscribe, () => selectValue(store.getState()));
}
