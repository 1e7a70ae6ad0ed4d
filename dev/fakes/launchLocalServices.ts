import { createLocalServices } from '../../src/services/createLocalServices';
import type { AccountBridge, LocalServices } from '../../src/services/types';
import { createTestPlatform, type TestPlatform } from './createTestPlatform';
import { FakeProcess } from './FakeProcess';

export const TEST_USER_ID = '00000000-0000-4000-8000-000000000001';

export interface LocalTestServices extends LocalServices, AccountBridge {
  platform: TestPlatform;
  process: FakeProcess;
}

/**
 * Starts the services that need no server, with a user signed in. Passing the `platform` of a
 * killed launch is a relaunch. It resolves early when `process` is killed during the start.
 */
export async function launchLocalServices(
  existingPlatform?: TestPlatform,
  existingProcess?: FakeProcess,
): Promise<LocalTestServices> {
  const platform = existingPlatform ?? (await createTestPlatform());
  const process = existingProcess ?? new FakeProcess(platform);
  await platform.clock.advanceTime(0);
  const runtime = createLocalServices(process.platform);
  process.onKill(runtime.dispose);

  await Promise.race([runtime.start(), new Promise<void>((resolve) => process.onKill(resolve))]);
  if (!process.isKilled) {
    runtime.bridge.userId$.set(TEST_USER_ID);
    runtime.enableAutoStart();
  }
  return { ...runtime.services, ...runtime.bridge, platform, process };
}
