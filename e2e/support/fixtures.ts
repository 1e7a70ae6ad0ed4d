import { test as baseTest } from '@playwright/test';

import { startTemporaryBackend, type Backend } from '../../dev/runner/backend';
import { getChromiumLaunchOptions } from '../../dev/runner/prerequisites';
import { Phone } from './Phone';

export { expect } from '@playwright/test';

function readBuildSetting(name: 'PREVIEW_URL' | 'VERIFIER_DIRECTORY'): string {
  const value = process.env[name];
  if (!value) throw new Error(`${name} is not set: globalSetup has not run`);
  return value;
}

export const test = baseTest.extend<{ phone: Phone }, { backend: Backend }>({
  launchOptions: [getChromiumLaunchOptions(), { scope: 'worker' }],

  baseURL: ({}, provide) => provide(readBuildSetting('PREVIEW_URL')),

  /** The real server, on a temporary database that the tests of one worker share. */
  backend: [
    async ({}, provide) => {
      const backend = await startTemporaryBackend({
        CORS_ORIGINS: new URL(readBuildSetting('PREVIEW_URL')).origin,
        VERIFIER_DIRECTORY: readBuildSetting('VERIFIER_DIRECTORY'),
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
