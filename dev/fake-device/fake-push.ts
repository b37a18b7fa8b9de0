import type { Push, PushToken } from '../../apps/mobile/src/device/device';
import { requestPermission } from './fake-permissions';
import type { PhoneState } from './phone-state';
import type { Store } from './store';

export function createPushToken(): string {
  return crypto.randomUUID().replaceAll('-', '');
}

export function createFakePush(state: Store<PhoneState>): Push {
  function getToken(): Promise<PushToken> {
    const { platform, pushToken } = state.getState();
    const token = pushToken ?? createPushToken();
    state.setState({ pushToken: token });
    return Promise.resolve({ platform, token });
  }

  return {
    getPermission: () => Promise.resolve(state.getState().permissions.push),
    requestPermission: () => requestPermission(state, 'push'),
    getToken,
    subscribeToTokenChanges: (listener) =>
      state.subscribe(({ platform, pushToken }, previousState) => {
        if (pushToken === null || previousState.pushToken === null) return;
        if (pushToken !== previousState.pushToken) listener({ platform, token: pushToken });
      }),
    unregister: () => Promise.resolve(state.setState({ pushToken: null })),
    subscribeToTaps(listener) {
      function deliverPendingTaps(): void {
        const { pendingTaps } = state.getState();
        if (pendingTaps.length === 0) return;
        state.setState({ pendingTaps: [] });
        for (const data of pendingTaps) listener(data);
      }
      deliverPendingTaps();
      return state.subscribe(deliverPendingTaps);
    },
  };
}
