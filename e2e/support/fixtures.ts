import { test as baseTest } from '@playwright/test';

import { startTemporaryBackend, type Backend } from '../../dev/runner/backend';
import { getChromiumLaunchOptions } from '../../dev/runner/prerequisites';
import { Phone } from './Phone';

export { expect } from '@playwright/test';

// Set by globalSetup before any worker starts.
const PREVIEW_URL = process.env.PREVIEW_URL ?? '';
const VERIFIER_DIRECTORY = process.env.VERIFIER_DIRECTORY ?? '';

export const test = baseTest.extend<{ phone: Phone }, { backend: Backend }>({
  launchOptions: [getChromiumLaunchOptions(), { scope: 'worker' }],

  baseURL: PREVIEW_URL,

  /** The real server, on a temporary database that the tests of one worker share. */
  backend: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provide) => {
      const backend = await startTemporaryBackend({
        CORS_ORIGINS: new URL(PREVIEW_URL).origin,
        VERIFIER_DIRECTORY,
      });
      await provide(backend);
      await backend.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  /** A new phone in `page`, showing the Sign-in screen. */
  phone: async ({ page, backend }, provide) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await provide(await Phone.open(page, backend));
    baseTest.expect(pageErrors, 'uncaught errors in the page').toEqual([]);
  },
});
