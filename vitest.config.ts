import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // The default is one worker on two cores, although the tests mostly wait for PostgreSQL and child processes.
    maxWorkers: 3,
    projects: [
      {
        test: {
          name: 'server',
          include: ['{packages,apps/server,dev,test/server}/**/*.test.ts'],
          exclude: ['**/node_modules/**', 'dev/{preview,fake-device}/**'],
          globalSetup: 'test/support/global-setup.ts',
          testTimeout: 60_000,
          hookTimeout: 60_000,
          expect: { poll: { timeout: 20_000, interval: 20 } },
        },
      },
      {
        test: {
          name: 'browser',
          include: ['test/browser/*.test.ts'],
          globalSetup: 'test/browser/support/global-setup.ts',
          testTimeout: 240_000,
          hookTimeout: 120_000,
        },
      },
    ],
  },
});
