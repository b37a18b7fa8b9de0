import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Device } from './device';
import { phoneConnectivity } from './phone-connectivity';
import { phoneFiles } from './phone-files';
import { phoneHaptics } from './phone-haptics';
import { phoneLocation } from './phone-location';
import { createPhonePush } from './phone-push';
import { phoneScanner } from './phone-scanner';
import { phoneSecureStorage } from './phone-secure-storage';
import { phoneSystem } from './phone-system';

export function createPhoneDevice(apiUrl: string): Device {
  return {
    apiUrl,
    secureStorage: phoneSecureStorage,
    storage: AsyncStorage,
    scanner: phoneScanner,
    location: phoneLocation,
    files: phoneFiles,
    push: createPhonePush(),
    connectivity: phoneConnectivity,
    haptics: phoneHaptics,
    system: phoneSystem,
  };
}
