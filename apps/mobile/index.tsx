import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './src/application';
import './src/device/message-event-polyfill';
import { createPhoneDevice } from './src/device/phone-device';

const apiUrl: unknown = process.env.EXPO_PUBLIC_API_URL;
if (typeof apiUrl !== 'string') throw new Error('EXPO_PUBLIC_API_URL was not set when the app was bundled');

const device = createPhoneDevice(apiUrl.replace(/\/+$/, ''));

// App hides the splash screen once the fonts, the session and the cache are loaded.
void preventAutoHideAsync();
registerRootComponent(() => <App device={device} />);
