import { describe, expect, it } from 'vitest';

import {
  launchWithTrip,
  relaunchApp,
  settleWork,
  switchNetwork,
} from '../../../dev/fakes/backupFixtures';
import { recordTrip } from '../../../dev/fakes/recordTrip';

const launchOffline = (segmentCount, options?) =>
  launchWithTrip(segmentCount, { networkType: 'none', ...options });
const listSentBlocks = (api) => api.listCalls('writeBlock').map(({ args }) => args[1]);
const listStartedIds = (api) => api.listCalls('createUpload').map(({ args }) => args[0].segmentId);

describe('the upload queue', () => {
  it("lists a segment with its trip's UTC offset", async () => {
    const { app } = await launchOffline(1);

    app.platform.clock.utcOffsetMinutes = 540;
    await recordTrip(app, 10_000);

    expect(app.uploads.listQueuedItems(2).map((item) => item.utcOffsetMinutes)).toEqual([0, 540]);
  });

  it('lists segments recorded offline as queued', async () => {
    const { app } = await launchOffline(2);

    expect(app.uploads.listQueuedItems(10).map(({ state }) => state)).toEqual(['queued', 'queued']);
    expect(app.uploads.summary$.peek()).toMatchObject({
      status: 'waiting_for_network',
      pendingCount: 2,
      remainingBytes: 6000,
    });
  });

  it('uploads segments recorded offline when the network returns', async () => {
    const { app, getUploadStates } = await launchOffline(2);

    await switchNetwork(app, 'wifi');

    expect(getUploadStates()).toEqual(['uploaded', 'uploaded']);
    expect(app.uploads.summary$.peek().status).toBe('idle');
  });

  it('lists uploaded segments newest first', async () => {
    const { app, segmentIds } = await launchWithTrip(4, { impactTimesMs: [1000] });

    const listedIds = app.uploads.listUploadedItems(3).map(({ segmentId }) => segmentId);

    expect(listedIds).toEqual([segmentIds[3], segmentIds[2], segmentIds[1]]);
  });

  it('resumes from the last stored block after the app is killed', async () => {
    const { app, segmentIds } = await launchOffline(1);
    app.api.holdCall('writeBlock', 3);
    await switchNetwork(app, 'wifi');

    const relaunched = await relaunchApp(app);

    expect(listSentBlocks(app.api)).toEqual([0, 1, 2, 2]);
    expect(relaunched.segments.getSegment(segmentIds[0]).uploadState).toBe('uploaded');
  });

  it('reports progress by stored blocks', async () => {
    const { app } = await launchOffline(1);
    app.api.holdCall('writeBlock', 3);

    await switchNetwork(app, 'wifi');

    expect(app.uploads.listQueuedItems(1)).toMatchObject([
      { state: 'uploading', uploadedBytes: 2000 },
    ]);
    expect(app.uploads.summary$.peek()).toMatchObject({ remainingBytes: 1000, progress: 2 / 3 });
  });

  it('uploads protected segments first, then the oldest', async () => {
    const { app, segmentIds } = await launchOffline(4);
    app.segments.protectSegments({ segmentId: segmentIds[2] });

    await switchNetwork(app, 'wifi');

    expect(listStartedIds(app.api)).toEqual([2, 0, 1, 3].map((index) => segmentIds[index]));
  });

  it('uploads two segments at a time', async () => {
    const { app, getUploadStates } = await launchOffline(3);
    app.api.holdCall('writeBlock', 1);
    app.api.holdCall('writeBlock', 2);

    await switchNetwork(app, 'wifi');

    expect(getUploadStates()).toEqual(['uploading', 'uploading', 'queued']);
  });

  it('stops the upload of a segment that is deleted', async () => {
    const { app, segmentIds, getUploadStates } = await launchOffline(1);
    const releaseCall = app.api.holdCall('writeBlock', 2);
    await switchNetwork(app, 'wifi');

    await app.segments.deleteSegments({ segmentId: segmentIds[0] }, { includesBackup: false });
    releaseCall();
    await settleWork(app);

    expect(getUploadStates()).toEqual(['none']);
    expect(app.api.listCalls('completeUpload')).toEqual([]);
  });

  it('keeps no task for an uploaded segment', async () => {
    const { app } = await launchWithTrip(2);

    const keys = await app.platform.keyValueStore.getAllKeys();

    expect(keys.filter((key) => key.includes('.upload.'))).toEqual([]);
  });

  it('finishes the queue in the background task', async () => {
    const { app, getUploadStates } = await launchOffline(3);
    app.platform.network.setValue('wifi');

    await app.platform.calls.backgroundTask(new AbortController().signal);

    expect(getUploadStates()).toEqual(['uploaded', 'uploaded', 'uploaded']);
  });

  it('ends the background task when the OS expires it', async () => {
    const { app, getUploadStates } = await launchOffline(1);
    app.api.holdCall('writeBlock', 1);
    await switchNetwork(app, 'wifi');
    const controller = new AbortController();
    const task = app.platform.calls.backgroundTask(controller.signal);
    await settleWork(app);

    controller.abort();
    await task;

    expect(getUploadStates()).toEqual(['uploading']);
  });
});

describe('Wi-Fi only', () => {
  it('keeps segments queued on cellular', async () => {
    const { app, getUploadStates } = await launchWithTrip(2, { networkType: 'cellular' });

    expect(getUploadStates()).toEqual(['queued', 'queued']);
    expect(app.uploads.summary$.peek().status).toBe('waiting_for_wifi');
  });

  it('starts uploading on Wi-Fi', async () => {
    const { app, getUploadStates } = await launchWithTrip(2, { networkType: 'cellular' });

    await switchNetwork(app, 'wifi');

    expect(getUploadStates()).toEqual(['uploaded', 'uploaded']);
  });

  it('uploads on cellular once it is turned off', async () => {
    const { app, getUploadStates } = await launchWithTrip(1, { networkType: 'cellular' });

    await app.settings.updateSettings({ isWifiOnly: false });
    await settleWork(app);

    expect(getUploadStates()).toEqual(['uploaded']);
  });

  it('uploads only protected segments on cellular when that is allowed', async () => {
    const { app, segmentIds, getUploadStates } = await launchWithTrip(4, {
      networkType: 'cellular',
    });
    app.segments.protectSegments({ segmentId: segmentIds[3] });

    await app.settings.updateSettings({ isCellularAllowedForProtected: true });
    await settleWork(app);

    expect(getUploadStates()).toEqual(['queued', 'queued', 'queued', 'uploaded']);
  });

  it('sends nothing on cellular when Wi-Fi drops during a block, and counts no attempt', async () => {
    const { app } = await launchOffline(1);
    app.api.holdCall('writeBlock', 2);
    await switchNetwork(app, 'wifi');

    await switchNetwork(app, 'cellular');
    await app.platform.clock.advanceTime(3_600_000);

    expect(listSentBlocks(app.api)).toEqual([0, 1]);
    expect(app.uploads.listQueuedItems(1)).toMatchObject([{ state: 'queued', attempts: 0 }]);
  });

  it('is overridden by Upload now for the chosen segments alone', async () => {
    const { app, segmentIds, getUploadStates } = await launchWithTrip(4, {
      networkType: 'cellular',
    });

    await app.uploads.uploadNow([segmentIds[3]]);
    await settleWork(app);

    expect(getUploadStates()).toEqual(['queued', 'queued', 'queued', 'uploaded']);
  });

  it('tells the size that Upload now would send', async () => {
    const { app, segmentIds } = await launchWithTrip(3, { networkType: 'cellular' });

    expect(app.uploads.getRemainingBytes(segmentIds.slice(1))).toBe(6000);
  });
});

describe('the queue controls', () => {
  it('stays paused across a relaunch', async () => {
    const { app } = await launchOffline(1);
    await app.uploads.pauseAll();

    const relaunched = await relaunchApp(app);
    await switchNetwork(relaunched, 'wifi');

    expect(relaunched.uploads.summary$.peek()).toMatchObject({ status: 'paused', pendingCount: 1 });
  });

  it('stops a running upload on Pause all and continues it on Resume', async () => {
    const { app, getUploadStates } = await launchOffline(1);
    app.api.holdCall('writeBlock', 2);
    await switchNetwork(app, 'wifi');

    await app.uploads.pauseAll();
    await settleWork(app);
    expect(getUploadStates()).toEqual(['queued']);
    await app.uploads.resumeAll();
    await settleWork(app);

    expect(listSentBlocks(app.api)).toEqual([0, 1, 1, 2]);
  });

  it('withdraws Upload now on Pause all', async () => {
    const { app, segmentIds, getUploadStates } = await launchOffline(1);
    await app.uploads.uploadNow(segmentIds);

    await app.uploads.pauseAll();
    await switchNetwork(app, 'wifi');

    expect(getUploadStates()).toEqual(['queued']);
  });

  it('keeps the screen awake from Back up now until the queue is empty', async () => {
    const { app } = await launchOffline(1);

    await app.uploads.startBackUpNow();
    expect(app.platform.calls.wakeLockCount).toBe(1);
    await switchNetwork(app, 'wifi');

    expect(app.platform.calls.wakeLockCount).toBe(0);
    expect(app.uploads.summary$.peek().isBackingUpNow).toBe(false);
  });

  it('refuses Upload now for a segment that was removed from the backup', async () => {
    const { app, segmentIds } = await launchWithTrip(1);
    await app.backup.deleteUnprotected(0);

    await expect(app.uploads.uploadNow(segmentIds)).rejects.toMatchObject({
      code: 'removed_from_backup',
    });
  });
});
