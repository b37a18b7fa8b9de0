import type { CDPSession, Page } from 'playwright-core';

const LAYOUT_FRAME_COUNT = 6;

export interface Display {
  name: string;
  viewport: { width: number; height: number };
  insets: { top: number; bottom: number };
  colorScheme: 'light' | 'dark';
}

export const DEFAULT_DISPLAY: Display = {
  name: 'light',
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
  colorScheme: 'light',
};

export const DISPLAYS: Display[] = [
  DEFAULT_DISPLAY,
  { ...DEFAULT_DISPLAY, name: 'dark', colorScheme: 'dark' },
  {
    name: 'small',
    viewport: { width: 320, height: 568 },
    insets: { top: 20, bottom: 0 },
    colorScheme: 'light',
  },
];

/**
 * An init script. Chromium can omit a query's change event if `matches` is read before the next frame, which
 * react-native-web's useColorScheme does on every render. This repeats the event after `applyDisplay`.
 */
export function repeatMediaQueryEvents() {
  const createQuery = window.matchMedia.bind(window);
  window.matchMedia = (media) => {
    const query = createQuery(media);
    window.addEventListener('displaychange', () =>
      query.dispatchEvent(new MediaQueryListEvent('change', { media, matches: query.matches })),
    );
    return query;
  };
}

/** The insets last only as long as `session` is attached. */
export async function applyDisplay(
  page: Page,
  session: CDPSession,
  { viewport, insets, colorScheme }: Display,
) {
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  await page.evaluate(() => window.dispatchEvent(new Event('displaychange')));
  await waitForLayout(page);
}

/** Insets and `onLayout` reach React over several frames. */
async function waitForLayout(page: Page) {
  await page.evaluate(async (frameCount) => {
    await document.fonts.ready;
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex += 1)
      await new Promise(requestAnimationFrame);
  }, LAYOUT_FRAME_COUNT);
}
