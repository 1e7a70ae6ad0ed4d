import { describe, expect, it } from 'vitest';

import {
  launchWithGoogleAccount,
  launchWithTrip,
  OTHER_CREDENTIALS,
  relaunchApp,
  settleWork,
} from '../../../dev/fakes/backupFixtures';
import { TEST_CREDENTIALS } from '../../../dev/fakes/createTestServices';
import { chains, gpsTracks, segments, trips } from '../../database/schema';

const PASSWORD_PROOF = { provider: 'email', password: TEST_CREDENTIALS.password };

const listTrips = (app) => app.segments.listTrips('all', { limit: 10 });

describe('deleting the account', () => {
  it('removes the backup and makes the old credentials fail', async () => {
    const { app, userId } = await launchWithTrip(2);

    await app.auth.deleteAccount(PASSWORD_PROOF);

    expect(app.api.backup.getUsedBytes(userId)).toBe(0);
    await expect(app.auth.signIn(TEST_CREDENTIALS)).rejects.toMatchObject({
      code: 'invalid_credentials',
    });
  });

  it("removes the user's files, rows, stored values and session from the phone", async () => {
    const { app, userId, range } = await launchWithTrip(2);
    const { files, database, keyValueStore, secureStore } = app.platform;
    await app.exports.exportBundle(range);

    await app.auth.deleteAccount(PASSWORD_PROOF);
    await settleWork(app);

    expect([...files.listFiles('recordings'), ...files.listFiles('tmp')]).toEqual([]);
    expect(
      [chains, trips, segments, gpsTracks].flatMap((table) => database.select().from(table).all()),
    ).toEqual([]);
    expect((await keyValueStore.getAllKeys()).filter((key) => key.includes(userId))).toEqual([]);
    expect(await secureStore.getAllKeys()).toEqual([]);
  });

  it("keeps another user's recordings", async () => {
    const { app } = await launchWithTrip(1);
    await app.auth.signUp(OTHER_CREDENTIALS);

    await app.auth.deleteAccount({ provider: 'email', password: OTHER_CREDENTIALS.password });
    await app.auth.signIn(TEST_CREDENTIALS);

    expect((await app.verification.verifyRecordings('all')).status).toBe('intact');
  });

  it('keeps everything after a wrong password', async () => {
    const { app } = await launchWithTrip(1);

    const attempt = app.auth.deleteAccount({ provider: 'email', password: 'wrong' });

    await expect(attempt).rejects.toMatchObject({ code: 'invalid_credentials' });
    expect(app.auth.isSessionExpired$.peek()).toBe(false);
    expect(listTrips(app)).toHaveLength(1);
  });

  it('keeps everything when the server cannot be reached', async () => {
    const { app } = await launchWithTrip(1);
    app.api.failEveryCall('deleteAccount');

    await expect(app.auth.deleteAccount(PASSWORD_PROOF)).rejects.toMatchObject({
      code: 'network_unavailable',
    });
    expect(listTrips(app)).toHaveLength(1);
  });

  it('finishes on the next try when the reply to the deletion was lost', async () => {
    const { app } = await launchWithTrip(1);
    app.api.failOnCall('deleteAccount', 1);
    await expect(app.auth.deleteAccount(PASSWORD_PROOF)).rejects.toThrow();
    const { token } = await app.api.signIn(TEST_CREDENTIALS);
    await app.api.withToken(token).deleteAccount(TEST_CREDENTIALS);

    await app.auth.deleteAccount(PASSWORD_PROOF);

    expect(app.platform.files.listFiles('recordings')).toEqual([]);
  });

  it('finishes on a try after a relaunch when the reply was lost', async () => {
    const { app } = await launchWithTrip(1);
    app.api.failOnCall('deleteAccount', 1);
    await expect(app.auth.deleteAccount(PASSWORD_PROOF)).rejects.toThrow();
    const { token } = await app.api.signIn(TEST_CREDENTIALS);
    await app.api.withToken(token).deleteAccount(TEST_CREDENTIALS);

    await (await relaunchApp(app)).auth.deleteAccount(PASSWORD_PROOF);

    expect(app.platform.files.listFiles('recordings')).toEqual([]);
  });

  it('keeps everything when the account was seen to outlive a failed try', async () => {
    const { app } = await launchWithTrip(1);
    app.api.failOnCall('deleteAccount', 1);
    await expect(app.auth.deleteAccount(PASSWORD_PROOF)).rejects.toThrow();
    await app.platform.clock.advanceTime(120_000);
    app.api.accounts.revokeSessions();

    const attempt = app.auth.deleteAccount({ provider: 'email', password: 'wrong' });

    await expect(attempt).rejects.toMatchObject({ code: 'session_expired' });
    expect(listTrips(app)).toHaveLength(1);
  });

  it('does not take a revoked session for a deleted account', async () => {
    const { app } = await launchWithTrip(1);
    app.api.failOnCall('deleteAccount', 1);
    await expect(app.auth.deleteAccount(PASSWORD_PROOF)).rejects.toThrow();
    app.api.accounts.revokeSessions();

    const attempt = app.auth.deleteAccount(PASSWORD_PROOF);

    await expect(attempt).rejects.toMatchObject({ code: 'session_expired' });
    expect(listTrips(app)).toHaveLength(1);
  });

  it('asks Google again for a Google account', async () => {
    const app = await launchWithGoogleAccount();

    await app.auth.deleteAccount({ provider: 'google' });

    expect(app.auth.user$.peek()).toBeNull();
  });

  it('finishes at the next launch when the app is killed while erasing', async () => {
    const { app } = await launchWithTrip(2);
    app.process.killAfterSteps(4);
    void app.auth.deleteAccount(PASSWORD_PROOF);
    await settleWork(app);

    const relaunched = await relaunchApp(app);

    expect(relaunched.auth.user$.peek()).toBeNull();
    expect(app.platform.files.listFiles('recordings')).toEqual([]);
  });
});
