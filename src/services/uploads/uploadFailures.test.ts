import { describe, expect, it } from 'vitest';

import { launchWithTrip, settleWork, switchNetwork } from '../../../dev/fakes/backupFixtures';
import { TEST_CREDENTIALS } from '../../../dev/fakes/createTestServices';
import { createProblem } from '../../../dev/fakes/FakeApiProblem';

const HOUR_MS = 3_600_000;

const launchOffline = (segmentCount) => launchWithTrip(segmentCount, { networkType: 'none' });
const getFirstItem = (app) => app.uploads.listQueuedItems(1)[0];

describe('a failing upload', () => {
  it('waits 30 s, 2 min, 10 min and then 30 min, for 10 attempts', async () => {
    const { app } = await launchOffline(1);
    const attemptTimesMs = [];
    app.api.addInterceptor(({ method }) => {
      if (method === 'createUpload') attemptTimesMs.push(app.platform.clock.getElapsedMs());
    });
    app.api.failEveryCall('createUpload');

    await switchNetwork(app, 'wifi');
    await app.platform.clock.advanceTime(24 * HOUR_MS);

    const waitsS = attemptTimesMs
      .slice(1)
      .map((timeMs, index) => (timeMs - attemptTimesMs[index]) / 1000);
    expect(waitsS).toEqual([30, 120, 600, 1800, 1800, 1800, 1800, 1800, 1800]);
    expect(getFirstItem(app)).toMatchObject({ state: 'failed', attempts: 10 });
  });

  it('shows its cause and the time of its retry', async () => {
    const { app } = await launchOffline(1);
    app.api.failOnCall('writeBlock', 2, createProblem(500, 'internal_error'));

    await switchNetwork(app, 'wifi');

    const nextRetryAtMs = app.platform.clock.getWallClockMs() + 30_000;
    expect(getFirstItem(app)).toMatchObject({ attempts: 1, lastError: 'server_unavailable' });
    expect(app.uploads.summary$.peek()).toMatchObject({ status: 'retrying', nextRetryAtMs });
  });

  it('does not hold up the other segments', async () => {
    const { app, getUploadStates } = await launchOffline(4);
    app.api.failOnCall('createUpload', 1);

    await switchNetwork(app, 'wifi');

    expect(getUploadStates()).toEqual(['queued', 'uploaded', 'uploaded', 'uploaded']);
  });

  it('leaves most of a backlog untried while the server is down', async () => {
    const { app } = await launchOffline(20);
    app.api.failEveryCall('createUpload');

    await switchNetwork(app, 'wifi');

    expect(app.api.listCalls('createUpload')).toHaveLength(4);
  });

  it('drains the backlog when the server is back', async () => {
    const { app } = await launchOffline(20);
    const stopFailing = app.api.failEveryCall('createUpload');
    await switchNetwork(app, 'wifi');

    stopFailing();
    await app.platform.clock.advanceTime(30_000);

    expect(app.uploads.summary$.peek().status).toBe('idle');
  });

  it('is retried at once when the network returns', async () => {
    const { app, getUploadStates } = await launchOffline(1);
    app.api.failOnCall('writeBlock', 1);
    await switchNetwork(app, 'wifi');

    await switchNetwork(app, 'none');
    await switchNetwork(app, 'wifi');

    expect(getUploadStates()).toEqual(['uploaded']);
  });

  it('is retried on time when the clock is set back', async () => {
    const { app, getUploadStates } = await launchOffline(1);
    app.api.failOnCall('writeBlock', 1);
    await switchNetwork(app, 'wifi');

    app.platform.clock.shiftWallClock(-20 * HOUR_MS);
    await app.platform.clock.advanceTime(30_000);

    expect(getUploadStates()).toEqual(['uploaded']);
  });

  it('starts again on Retry failed', async () => {
    const { app, getUploadStates } = await launchOffline(1);
    const stopFailing = app.api.failEveryCall('createUpload');
    await switchNetwork(app, 'wifi');
    await app.platform.clock.advanceTime(24 * HOUR_MS);
    stopFailing();

    await app.uploads.retryFailed();
    await settleWork(app);

    expect(getUploadStates()).toEqual(['uploaded']);
  });

  it('is sent again when its bytes changed in transit', async () => {
    const { app, getUploadStates } = await launchOffline(1);
    const stopCorrupting = app.api.addInterceptor(({ method, args }) => {
      if (method === 'writeBlock') args[2][0] ^= 1;
    });
    await switchNetwork(app, 'wifi');
    expect(getFirstItem(app)).toMatchObject({ lastError: 'transfer_corrupted', uploadedBytes: 0 });

    stopCorrupting();
    await app.platform.clock.advanceTime(30_000);

    expect(getUploadStates()).toEqual(['uploaded']);
  });

  it('is created again when the server has dropped it', async () => {
    const { app, userId, getUploadStates } = await launchOffline(1);
    app.api.failOnCall('writeBlock', 2);
    await switchNetwork(app, 'wifi');

    app.api.backup.deleteUserData(userId);
    await app.platform.clock.advanceTime(30_000);

    expect(getUploadStates()).toEqual(['uploaded']);
  });
});

describe('a damaged local file', () => {
  it('fails as modified, with nothing sent and no retry', async () => {
    const { app, segments } = await launchOffline(1);
    app.platform.files.corruptFile(segments[0].filePath);

    await switchNetwork(app, 'wifi');
    await app.platform.clock.advanceTime(HOUR_MS);

    expect(getFirstItem(app)).toMatchObject({
      state: 'failed',
      lastError: 'file_modified',
      attempts: 1,
    });
    expect(app.api.listCalls('createUpload')).toEqual([]);
  });

  it('fails as modified when it changes after its upload has begun', async () => {
    const { app, segments } = await launchOffline(1);
    app.api.failOnCall('writeBlock', 1);
    await switchNetwork(app, 'wifi');

    app.platform.files.corruptFile(segments[0].filePath);
    await app.platform.clock.advanceTime(30_000);

    expect(getFirstItem(app)).toMatchObject({ state: 'failed', lastError: 'file_modified' });
  });

  it('fails as missing when it is gone', async () => {
    const { app, segments } = await launchOffline(1);
    await app.platform.files.deletePath(segments[0].filePath);

    await switchNetwork(app, 'wifi');

    expect(getFirstItem(app)).toMatchObject({ state: 'failed', lastError: 'file_missing' });
  });
});

describe('an expired session', () => {
  it('pauses the queue without an attempt', async () => {
    const { app } = await launchOffline(1);
    app.api.accounts.revokeSessions();

    await switchNetwork(app, 'wifi');

    expect(app.uploads.summary$.peek().status).toBe('sign_in_needed');
    expect(getFirstItem(app)).toMatchObject({ state: 'queued', attempts: 0 });
  });

  it('lets the queue continue after sign-in', async () => {
    const { app, getUploadStates } = await launchOffline(1);
    app.api.accounts.revokeSessions();
    await switchNetwork(app, 'wifi');

    await app.auth.signIn(TEST_CREDENTIALS);
    await settleWork(app);

    expect(getUploadStates()).toEqual(['uploaded']);
  });
});

describe('a full backup', () => {
  async function launchWithFullBackup() {
    const fixture = await launchOffline(4);
    fixture.app.api.backup.options.quotaBytes = 9000;
    await switchNetwork(fixture.app, 'wifi');
    return fixture;
  }

  it('holds the queue without an attempt', async () => {
    const { app, getUploadStates } = await launchWithFullBackup();

    await app.platform.clock.advanceTime(24 * HOUR_MS);

    expect(getUploadStates()).toEqual(['uploaded', 'uploaded', 'queued', 'queued']);
    expect(app.uploads.summary$.peek().status).toBe('backup_full');
    expect(getFirstItem(app).attempts).toBe(0);
  });

  it('still takes a protected segment into its last tenth', async () => {
    const { app, segmentIds, getUploadStates } = await launchWithFullBackup();

    app.segments.protectSegments({ segmentId: segmentIds[3] });
    await settleWork(app);

    expect(getUploadStates()).toEqual(['uploaded', 'uploaded', 'queued', 'uploaded']);
  });

  it('lets the queue continue once space is freed', async () => {
    const { app, getUploadStates } = await launchWithFullBackup();

    await app.backup.deleteUnprotected(0);
    await settleWork(app);

    expect(getUploadStates()).toEqual(['none', 'none', 'uploaded', 'uploaded']);
  });
});
