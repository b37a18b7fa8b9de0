import type { Location } from '../../apps/mobile/src/device/device';
import { requestPermission } from './fake-permissions';
import type { PhoneState } from './phone-state';
import type { Store } from './store';

const COORDINATES = { latitude: 44.4095, longitude: 8.9272 };
const ADDRESS = 'Via del Porto 12, 16128 Genova';

export function createFakeLocation(state: Store<PhoneState>): Location {
  return {
    async getCurrentLocation() {
      if ((await requestPermission(state, 'location')) !== 'granted') return { status: 'denied' };
      await state.waitUntil(({ locationMode }) => locationMode !== 'pending');
      const { locationMode } = state.getState();
      if (locationMode === 'timeout') return { status: 'timeout' };
      return { status: 'found', ...COORDINATES, address: locationMode === 'found' ? ADDRESS : null };
    },
    getTimeZone: () => state.getState().timeZone,
  };
}
