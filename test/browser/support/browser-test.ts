import type { Browser } from 'playwright-core';
import { test as baseTest, expect, inject } from 'vitest';
import { startBackendProcess } from '../../fixtures/backend-process';
import { createFixtures, type Fixtures } from '../../fixtures/fixtures';
import { launchBrowser } from './launch-browser';
import { openPhone, type PreviewPhone } from './open-phone';

interface BrowserFixtures {
  browser: Browser;
  backend: Fixtures;
  app: PreviewPhone;
}

/** Vitest's `test` with a browser and a backend per file, and a new phone per test. A console error fails the test. */
export const test = baseTest.extend<BrowserFixtures>({
  browser: [
    // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const browser = await launchBrowser();
      await provide(browser);
      await browser.close();
    },
    { scope: 'file' },
  ],
  backend: [
    // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const backendProcess = await startBackendProcess();
      await provide(createFixtures(backendProcess.addresses));
      await backendProcess.stop();
    },
    { scope: 'file' },
  ],
  async app({ browser, backend }, provide) {
    const app = await openPhone(browser, inject('previewUrl'), backend.addresses);
    await provide(app);
    await app.close();
    expect(app.consoleErrors).toEqual([]);
  },
});
