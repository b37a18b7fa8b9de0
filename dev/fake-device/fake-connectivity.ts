import type { Connectivity } from '../../apps/mobile/src/device/device';
import type { PhoneState } from './phone-state';
import type { Store } from './store';

function isOnline({ networkMode }: PhoneState): boolean {
  return networkMode !== 'airplane';
}

export function createFakeConnectivity(state: Store<PhoneState>): Connectivity {
  return {
    subscribeToNetwork(listener) {
      listener(isOnline(state.getState()));
      return state.subscribe((currentState, previousState) => {
        if (isOnline(currentState) !== isOnline(previousState)) listener(isOnline(currentState));
      });
    },
    subscribeToForeground: (listener) =>
      state.subscribe(({ isForeground }, previousState) => {
        if (isForeground !== previousState.isForeground) listener(isForeground);
      }),
  };
}
