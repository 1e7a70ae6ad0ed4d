import { createServices, type Services } from '../../src/services/createServices';
import type { Settings } from '../../src/services/settings/types';
import { createTestPlatform, type TestPlatform } from './createTestPlatform';
import { FakeApi } from './FakeApi';
import { FakeProcess } from './FakeProcess';

export const TEST_CREDENTIALS = { email: 'driver@example.com', password: 'correct-horse-battery' };

export interface TestServices extends Services {
  platform: TestPlatform;
  api: FakeApi;
  process: FakeProcess;
}

interface TestServicesOptions {
  /** Pass the `platform` and `api` of disposed services to relaunch the app on the same phone. */
  platform?: TestPlatform;
  api?: FakeApi;
  /** By default a phone without a session signs up with `TEST_CREDENTIALS`. */
  isSignedIn?: boolean;
  /** Applied over `hasCompletedOnboarding: true`. */
  settings?: Partial<Settings>;
}

/** The real services on an in-memory phone and server, ready to use. `dispose` is a kill. */
export async function createTestServices(options: TestServicesOptions = {}): Promise<TestServices> {
  const platform = options.platform ?? (await createTestPlatform());
  const api = options.api ?? new FakeApi({ clock: platform.clock });
  const process = new FakeProcess(platform);
  const services = createServices({ platform: process.platform, api });
  process.onKill(services.dispose);
  await services.ready;
  const { status, message } = services.startup$.peek();
  if (status === 'failed') throw new Error(`the services did not start: ${message}`);

  if (options.isSignedIn !== false && !services.auth.user$.peek()) {
    await services.auth.signUp(TEST_CREDENTIALS);
  }
  await services.settings.updateSettings({ hasCompletedOnboarding: true, ...options.settings });
  await platform.clock.advanceTime(0);
  return { ...services, platform, api, process, dispose: () => process.kill() };
}
