import type { Browser, Page } from 'playwright-core';
import type { BackendAddresses } from '../../../dev/control/control-responses';
import type { PhoneControls } from '../../../dev/fake-device/phone-controls';
import type { Account } from '../../fixtures/fixtures';
import { createSignedInState } from '../../fixtures/signed-in-state';
import { applyDisplay, DEFAULT_DISPLAY, type Display, repeatMediaQueryEvents } from './display';

const ACTION_TIMEOUT_MS = 15_000;

/** Chromium logs every 4xx and 5xx response and every aborted connection, also those that the app handles. */
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

type RemotePhoneControls = {
  [Name in keyof PhoneControls]: (
    ...parameters: Parameters<PhoneControls[Name]>
  ) => Promise<Awaited<ReturnType<PhoneControls[Name]>>>;
};

export interface PreviewPhone {
  page: Page;
  phone: RemotePhoneControls;
  consoleErrors: string[];
  /** Starts the app at `path`, signed in as `account` if one is given. */
  launchApp: (options?: { account?: Account; path?: string }) => Promise<void>;
  /** Terminates the app and keeps its storage, files and the phone's settings. */
  quitApp: () => Promise<void>;
  setDisplay: (display: Display) => Promise<void>;
  close: () => Promise<void>;
}

/** Opens a new phone at its home screen, so that it can be configured before `launchApp`. */
export async function openPhone(
  browser: Browser,
  previewUrl: string,
  addresses: BackendAddresses,
): Promise<PreviewPhone> {
  const context = await browser.newContext({
    viewport: DEFAULT_DISPLAY.viewport,
    deviceScaleFactor: 2,
    locale: 'en-GB',
    timezoneId: 'Europe/Rome',
    reducedMotion: 'reduce',
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  await context.addInitScript((backendAddresses) => {
    window.backendAddresses = backendAddresses;
    sessionStorage.setItem('isAppStopped', 'true');
  }, addresses);
  await context.addInitScript(repeatMediaQueryEvents);

  const page = await context.newPage();
  const session = await context.newCDPSession(page);
  const consoleErrors = collectConsoleErrors(page);
  await applyDisplay(page, session, DEFAULT_DISPLAY);
  await page.goto(previewUrl);

  return {
    page,
    phone: createRemoteControls(page),
    consoleErrors,
    async launchApp({ account, path = '/' } = {}) {
      const state = account === undefined ? {} : await createSignedInState(account);
      await page.evaluate((changes) => window.browserPhone!.state.setState(changes), state);
      await page.evaluate((initialPath) => window.browserPhone!.launchApp(initialPath), path);
      await page.waitForFunction(() => !window.browserPhone!.activity.getState().isSplashScreenVisible);
    },
    async quitApp() {
      await page.evaluate(() => window.browserPhone!.controls.suspendApp());
      await page.goto(previewUrl);
    },
    setDisplay: (display) => applyDisplay(page, session, display),
    close: () => context.close(),
  };
}

function collectConsoleErrors(page: Page): string[] {
  const consoleErrors: string[] = [];
  page.on('pageerror', (error) => consoleErrors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text()))
      consoleErrors.push(message.text());
  });
  return consoleErrors;
}

function createRemoteControls(page: Page): RemotePhoneControls {
  function callControl(name: keyof PhoneControls, parameters: unknown[]) {
    return page.evaluate(
      (call) => Reflect.apply(window.browserPhone!.controls[call.name], undefined, call.parameters),
      {
        name,
        parameters,
      },
    );
  }

  return new Proxy({} as RemotePhoneControls, {
    get:
      (_target, name: keyof PhoneControls) =>
      (...parameters: unknown[]) =>
        callControl(name, parameters),
  });
}
