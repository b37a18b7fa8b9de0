import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = process.env.APPLICATION_ID ?? 'com.example.dishwasherremote';
const BRAND_COLOR = '#0A6A8C';

/** Every build and bundle evaluates this file. Only `npm run dev` sets ALLOW_HTTP_API_URL, for Metro. */
function assertApiUrl(): void {
  const { EXPO_PUBLIC_API_URL: apiUrl, EAS_BUILD_PROFILE: buildProfile, ALLOW_HTTP_API_URL } = process.env;
  if (apiUrl === undefined) {
    // A development build has no bundle; it gets the address from Metro.
    if (buildProfile === undefined || buildProfile === 'development') return;
    throw new Error(`EXPO_PUBLIC_API_URL must be set for the build profile ${buildProfile}`);
  }
  if (!apiUrl.startsWith('https://') && ALLOW_HTTP_API_URL !== '1') {
    throw new Error(`EXPO_PUBLIC_API_URL must start with https://, but is ${apiUrl}`);
  }
}

assertApiUrl();

const config: ExpoConfig = {
  name: 'Dishwasher Remote',
  slug: 'dishwasher-remote',
  scheme: 'dishwasher-remote',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon-foreground.png',
      monochromeImage: './assets/adaptive-icon-foreground.png',
      backgroundImage: './assets/adaptive-icon-background.png',
    },
    // The project template and the libraries' manifests declare these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-camera',
      {
        cameraPermission: 'The camera scans the QR code on your dishwasher’s label.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your location marks where a dishwasher is installed, so that a technician can find it.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: BRAND_COLOR, defaultChannel: 'default' },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 200,
        backgroundColor: BRAND_COLOR,
        dark: { image: './assets/splash-icon.png', backgroundColor: '#0A1218' },
      },
    ],
  ],
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
};

export default config;
