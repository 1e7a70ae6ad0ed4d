import { getErrorCode } from '../../src/services/api/errors';
import type { Api } from '../../src/services/api/types';
import { TEST_LOGIN } from '../testLogin';
import type { RunningApp } from './recordTrip';
import { recordSampleTrips } from './sampleTrips';

const CHECKED_KEY = 'preview.hasCheckedTestLogin';

/**
 * On a new phone, records the sample trips for the test login and signs out again. When its backup
 * already has trips, the phone stays empty and restores them at sign-in, like any second phone.
 */
export async function seedTestLogin(app: RunningApp, api: Api): Promise<void> {
  const { hardware, platform, services } = app;
  if (services.auth.user$.get() || (await platform.keyValueStore.getItem(CHECKED_KEY))) return;

  if (await isTestLoginEmpty(api)) {
    hardware.status.update({ busyText: 'Recording the test login’s sample trips…' });
    await services.auth.signIn(TEST_LOGIN);
    await recordSampleTrips(app);
    await services.uploads.waitUntilIdle(AbortSignal.timeout(30_000));
    await services.auth.signOut();
  }
  await platform.keyValueStore.setItem(CHECKED_KEY, 'true');
}

async function isTestLoginEmpty(api: Api): Promise<boolean> {
  try {
    const session = api.withToken((await api.signIn(TEST_LOGIN)).token);
    const { segments } = await session.listSegments({ limit: 1 });
    await session.signOut();
    return segments.length === 0;
  } catch (error) {
    // The developer has deleted the account or changed its password.
    if (getErrorCode(error) === 'invalid_credentials') return false;
    throw error;
  }
}
