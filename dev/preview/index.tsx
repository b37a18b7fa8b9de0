import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { PanelPage } from './src/panel/panel-page';
import { createBrowserPhone } from './src/phone/browser-phone';
import { PhonePage } from './src/phone/phone-page';

const MIN_PANEL_PAGE_WIDTH = 860;

// PanelPage loads this entry point again in a phone-size iframe, which confines the app's sheets and dialogs.
if (window.innerWidth >= MIN_PANEL_PAGE_WIDTH) {
  registerRootComponent(PanelPage);
} else {
  const phone = createBrowserPhone();
  Object.assign(window, phone.transport, { browserPhone: phone });
  registerRootComponent(() => <PhonePage phone={phone} />);
}
