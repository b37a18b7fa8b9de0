import type { KeyValueStorage } from '../../apps/mobile/src/device/device';
import type { PhoneState } from './phone-state';
import type { Store } from './store';

export function createFakeStorage(
  state: Store<PhoneState>,
  name: 'storage' | 'secureStorage',
): KeyValueStorage {
  return {
    getItem: (key) => Promise.resolve(state.getState()[name][key] ?? null),
    setItem(key, value) {
      state.setState({ [name]: { ...state.getState()[name], [key]: value } });
      return Promise.resolve();
    },
    removeItem(key) {
      const { [key]: _removedValue, ...remainingItems } = state.getState()[name];
      state.setState({ [name]: remainingItems });
      return Promise.resolve();
    },
  };
}
