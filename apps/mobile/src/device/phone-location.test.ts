import * as ExpoLocation from 'expo-location';
import { phoneLocation } from './phone-location';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  reverseGeocodeAsync: jest.fn(),
}));

const requestPermission = ExpoLocation.requestForegroundPermissionsAsync as jest.Mock;
const getPosition = ExpoLocation.getCurrentPositionAsync as jest.Mock;
const reverseGeocode = ExpoLocation.reverseGeocodeAsync as jest.Mock;

beforeEach(() => {
  jest.useFakeTimers();
  requestPermission.mockResolvedValue({ granted: true });
  getPosition.mockResolvedValue({ coords: { latitude: 44.4, longitude: 8.9 } });
});

test('returns the coordinates with an address line', async () => {
  reverseGeocode.mockResolvedValue([
    { name: 'Via Roma 1', postalCode: '16121', city: 'Genova', formattedAddress: null },
  ]);

  expect(await phoneLocation.getCurrentLocation()).toEqual({
    status: 'found',
    latitude: 44.4,
    longitude: 8.9,
    address: 'Via Roma 1, 16121 Genova',
  });
});

test('keeps the coordinates when geocoding fails', async () => {
  reverseGeocode.mockRejectedValue(new Error('no network'));

  expect(await phoneLocation.getCurrentLocation()).toEqual({
    status: 'found',
    latitude: 44.4,
    longitude: 8.9,
    address: null,
  });
});

test('reports a refused permission', async () => {
  requestPermission.mockResolvedValue({ granted: false });

  expect(await phoneLocation.getCurrentLocation()).toEqual({ status: 'denied' });
});

test('times out after 15 seconds without a position', async () => {
  getPosition.mockReturnValue(new Promise(() => {}));

  const result = phoneLocation.getCurrentLocation();
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await result).toEqual({ status: 'timeout' });
});

test('does not reject when location services are off', async () => {
  getPosition.mockRejectedValue(new Error('location services are disabled'));

  expect(await phoneLocation.getCurrentLocation()).toEqual({ status: 'timeout' });
});
