import type { NetworkType } from '../../src/services/platform';
import { createTestPlatform } from './createTestPlatform';
import { createTestServices, TEST_CREDENTIALS, type TestServices } from './createTestServices';
import { createFakeGoogleIdToken } from './FakeApiAccounts';
import { recordTrip } from './recordTrip';

export const OTHER_CREDENTIALS = { email: 'other@example.com', password: 'another-password' };

/** Lets all work settle that waits for no timer. */
export function settleWork(app: TestServices): Promise<void> {
  return app.platform.clock.advanceTime(0);
}

export function switchNetwork(app: TestServices, networkType: NetworkType): Promise<void> {
  app.platform.network.setValue(networkType);
  return settleWork(app);
}

/** An app that has recorded `segmentCount` segments of 3,000 bytes, in blocks of 1,000 bytes. */
export async function launchWithTrip(
  segmentCount: number,
  { networkType = 'wifi' as NetworkType, impactTimesMs = [] as number[] } = {},
) {
  const app = await createTestServices();
  app.api.backup.options.blockSize = 1000;
  await switchNetwork(app, networkType);
  // The recorder opens no new file for a trip that ends just before a boundary.
  const trip = await recordTrip(app, segmentCount * 30_000 - 1, { impactTimesMs });
  const { tripId, segments } = trip;
  return {
    app,
    tripId,
    segments,
    segmentIds: segments.map(({ id }) => id),
    range: { tripId, firstIndex: 0, lastIndex: segmentCount - 1 },
    userId: app.auth.user$.peek()?.id,
    getUploadStates: () => app.segments.getSegments({ tripId }).map((row) => row.uploadState),
  };
}

export async function launchWithGoogleAccount() {
  const platform = await createTestPlatform();
  platform.googleSignIn = { requestIdToken: async () => createFakeGoogleIdToken('g@example.com') };
  const app = await createTestServices({ platform, isSignedIn: false });
  await app.auth.signInWithGoogle();
  return app;
}

/** Kills the app and starts it again on the same phone. */
export function relaunchApp(app: TestServices): Promise<TestServices> {
  app.dispose();
  return createTestServices({ platform: app.platform, api: app.api, isSignedIn: false });
}

/** Signs in to the account of `app` on a phone that has never run the app. */
export async function signInOnNewPhone(app: TestServices): Promise<TestServices> {
  const newApp = await createTestServices({ api: app.api, isSignedIn: false });
  await newApp.auth.signIn(TEST_CREDENTIALS);
  await settleWork(newApp);
  return newApp;
}
