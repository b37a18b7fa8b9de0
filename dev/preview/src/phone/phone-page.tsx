import './phone.css';
import { lazy, type ReactElement, Suspense } from 'react';
import { Image } from 'react-native';
import appIcon from '../../../../apps/mobile/assets/icon.png';
import { useStore } from '../use-store';
import type { BrowserPhone } from './browser-phone';
import { SystemDialog } from './system-dialog';

// expo-router reads the initial URL when its module loads, so the app is loaded at launch.
const App = lazy(async () => ({ default: (await import('../../../../apps/mobile/src/application')).App }));

export function PhonePage({ phone }: { phone: BrowserPhone }): ReactElement {
  const isAppRunning = useStore(phone.appProcess, ({ isRunning }) => isRunning);
  const isForeground = useStore(phone.state, (state) => state.isForeground);

  function openApp(): void {
    phone.controls.setForeground(true);
    if (!isAppRunning) phone.launchApp('/');
  }

  return (
    <>
      <Suspense>{isAppRunning && <App device={phone.device} />}</Suspense>
      {!(isAppRunning && isForeground) && (
        <div className="home-screen">
          <button onClick={openApp}>
            <Image source={appIcon} style={{ width: 64, height: 64, borderRadius: 15 }} />
            Dishwasher Remote
          </button>
        </div>
      )}
      <SystemDialog phone={phone} />
      <div className="system-bars" data-framed={window.self !== window.top} />
    </>
  );
}
