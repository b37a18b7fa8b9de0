import type { CDPSession, Page } from 'playwright-core';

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

/** The insets last only as long as `session` is attached. */
export async function applyDisplay(
  page: Page,
  session: CDPSession,
  { viewport, insets, colorScheme }: Display,
) {
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
}
