import { describe, expect, it } from 'vitest';

import {
  launchWithGoogleAccount,
  launchWithTrip,
  OTHER_CREDENTIALS,
  relaunchApp,
  settleWork,
  switchNetwork,
} from '../../../dev/fakes/backupFixtures';
import { createTestServices, TEST_CREDENTIALS } from '../../../dev/fakes/createTestServices';
import { FAKE_RESET_CODE } from '../../../dev/fakes/FakeApiAccounts';
import { recordTrip, startTrip } from '../../../dev/fakes/recordTrip';

const listTrips = (app) => app.segments.listTrips('all', { limit: 10 });

describe('signing in', () => {
  it('keeps the user signed in across an offline relaunch', async () => {
    const app = await createTestServices();
    await switchNetwork(app, 'none');

    const relaunched = await relaunchApp(app);

    expect(relaunched.auth.user$.peek().email).toBe('driver@example.com');
  });

  it('keeps the token out of unprotected storage', async () => {
    const { app } = await launchWithTrip(1);
    const { keyValueStore, secureStore } = app.platform;
    const { token } = JSON.parse(await secureStore.getItem('session'));

    const keys = await keyValueStore.getAllKeys();
    const values = await Promise.all(keys.map((key) => keyValueStore.getItem(key)));

    expect(values.join()).not.toContain(token);
  });

  it('rejects a wrong password', async () => {
    const app = await createTestServices();
    await app.auth.signOut();

    const attempt = app.auth.signIn({ ...TEST_CREDENTIALS, password: 'wrong' });

    await expect(attempt).rejects.toMatchObject({ code: 'invalid_credentials' });
    expect(app.auth.user$.peek()).toBeNull();
  });

  it('signs in with Google', async () => {
    const app = await launchWithGoogleAccount();

    expect(app.auth.user$.peek()).toMatchObject({ email: 'g@example.com', provider: 'google' });
  });

  it('reports a closed Google prompt as cancelled', async () => {
    const app = await createTestServices({ isSignedIn: false });

    await expect(app.auth.signInWithGoogle()).rejects.toMatchObject({ code: 'google_cancelled' });
  });

  it('signs in with a reset code', async () => {
    const app = await createTestServices();
    const { email } = TEST_CREDENTIALS;
    await app.auth.signOut();
    await app.auth.requestPasswordReset({ email });

    await app.auth.confirmPasswordReset({ email, code: FAKE_RESET_CODE, password: 'new-password' });

    expect(app.auth.user$.peek().email).toBe(email);
  });

  it('keeps the user and keeps recording when the session expires', async () => {
    const app = await createTestServices();
    app.api.accounts.revokeSessions();

    const trip = await recordTrip(app, 75_000);

    expect(app.auth.isSessionExpired$.peek()).toBe(true);
    expect(trip.segments).toHaveLength(3);
  });

  it('sends a locale chosen offline to the account when the network returns', async () => {
    const app = await createTestServices();
    await switchNetwork(app, 'none');
    await app.settings.updateSettings({ locale: 'ja' });

    await switchNetwork(app, 'cellular');

    expect((await app.api.signIn(TEST_CREDENTIALS)).user.locale).toBe('ja');
  });
});

describe('signing out', () => {
  it('revokes the token', async () => {
    const app = await createTestServices();
    const { token } = JSON.parse(await app.platform.secureStore.getItem('session'));

    await app.auth.signOut();
    await settleWork(app);

    expect(app.api.accounts.findByToken(token)).toBeUndefined();
  });

  it('works when the server cannot be reached', async () => {
    const app = await createTestServices();
    app.api.failEveryCall('signOut');

    await app.auth.signOut();

    expect((await relaunchApp(app)).auth.user$.peek()).toBeNull();
  });

  it('stops the recording and keeps its segments for the next sign-in', async () => {
    const app = await createTestServices();
    await startTrip(app);
    await app.platform.clock.advanceTime(40_000);

    await app.auth.signOut();
    await app.auth.signIn(TEST_CREDENTIALS);

    expect(listTrips(app)).toMatchObject([{ segmentCount: 2, durationMs: 40_000 }]);
  });

  it('cancels every retry', async () => {
    const { app } = await launchWithTrip(1, { networkType: 'none' });
    await app.platform.clock.advanceTime(60_000);
    app.api.failEveryCall('createUpload');
    app.api.failEveryCall('appendLinks');
    await switchNetwork(app, 'wifi');

    await app.auth.signOut();

    expect(app.platform.clock.timerCount).toBe(0);
  });
});

describe('switching accounts', () => {
  it.each(['appendLinks', 'createUpload', 'writeBlock', 'putSegmentMetadata', 'completeUpload'])(
    "sends nothing of the first user under the second user's token during %s",
    async (method) => {
      const { app } = await launchWithTrip(3, { networkType: 'none' });
      const releaseCall = app.api.holdCall(method, 1);
      await switchNetwork(app, 'wifi');

      await app.auth.signUp(OTHER_CREDENTIALS);
      releaseCall();
      await app.platform.clock.advanceTime(3_600_000);

      const otherCalls = app.api.calls.filter(({ userId }) => userId === app.auth.user$.peek().id);
      expect(new Set(otherCalls.map((call) => call.method))).toEqual(
        new Set(['getAccount', 'listSegments', 'listReceiptKeys', 'listAnnouncements']),
      );
    },
  );

  it("shows the second user none of the first user's queue", async () => {
    const { app } = await launchWithTrip(2, { networkType: 'cellular' });

    await app.auth.signUp(OTHER_CREDENTIALS);

    expect(app.uploads.listQueuedItems(10)).toEqual([]);
    expect(app.uploads.summary$.peek().pendingCount).toBe(0);
  });

  it("does not apply the first user's retention rule to the second", async () => {
    const app = await createTestServices({ settings: { backupRetentionDays: 7 } });

    await app.auth.signUp(OTHER_CREDENTIALS);
    await app.platform.clock.advanceTime(48 * 3_600_000);

    const callers = app.api.listCalls('deleteUnprotectedSegments').map(({ userId }) => userId);
    expect(callers).not.toContain(app.auth.user$.peek().id);
  });
});
