import { getCalendars } from 'expo-localization';
import {
  Accuracy,
  getCurrentPositionAsync,
  type LocationGeocodedAddress,
  requestForegroundPermissionsAsync,
  reverseGeocodeAsync,
} from 'expo-location';
import type { Location } from './device';

const POSITION_TIMEOUT_MS = 15_000;
const GEOCODING_TIMEOUT_MS = 5_000;

export const phoneLocation: Location = {
  async getCurrentLocation() {
    const permission = await requestForegroundPermissionsAsync().catch(() => null);
    if (!permission?.granted) return { status: 'denied' };

    const position = await getResultOrNull(
      getCurrentPositionAsync({ accuracy: Accuracy.Balanced }),
      POSITION_TIMEOUT_MS,
    );
    if (position === null) return { status: 'timeout' };

    const { latitude, longitude } = position.coords;
    const addresses = await getResultOrNull(
      reverseGeocodeAsync({ latitude, longitude }),
      GEOCODING_TIMEOUT_MS,
    );
    return { status: 'found', latitude, longitude, address: formatAddress(addresses?.[0]) };
  },

  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
};

/** Resolves with null if `promise` rejects or exceeds `timeoutMs`. expo-location has no timeout option. */
function getResultOrNull<Result>(promise: Promise<Result>, timeoutMs: number): Promise<Result | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), timeoutMs);
    void promise.then(resolve, () => resolve(null)).finally(() => clearTimeout(timer));
  });
}

function formatAddress(address: LocationGeocodedAddress | undefined): string | null {
  if (address === undefined) return null;
  // Only Android supplies formattedAddress. On iOS, name is the street and number in local order.
  if (address.formattedAddress) return address.formattedAddress;
  const locality = [address.postalCode, address.city].filter(Boolean).join(' ');
  return [address.name, locality].filter(Boolean).join(', ') || null;
}
