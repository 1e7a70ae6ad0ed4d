import { describe, expect, it } from 'vitest';

import {
  launchWithTrip,
  relaunchApp,
  settleWork,
  switchNetwork,
} from '../../../dev/fakes/backupFixtures';
import { recordTrip } from '../../../dev/fakes/recordTrip';

const DAY_MS = 86_400_000;

const getStored = ({ app, userId, segmentIds }, index) =>
  app.api.backup.getSegment(userId, segmentIds[index]);

describe('metadata sync', () => {
  it('backs up the GPS samples and the impact of an uploaded segment', async () => {
    const fixture = await launchWithTrip(3, { impactTimesMs: [40_000] });

    const { metadata } = getStored(fixture, 0);

    expect(metadata.gpsSamples).toHaveLength(30);
    expect(metadata).toMatchObject({
      protectReason: 'impact',
      impactEvents: [{ t: '2027-01-09T08:00:40.000Z', peakG: 3 }],
    });
  });

  it('sends the protection of a waiting segment, and its GPS samples only with the video', async () => {
    const fixture = await launchWithTrip(1, { networkType: 'cellular', impactTimesMs: [10_000] });
    expect(getStored(fixture, 0).metadata).toMatchObject({
      protectReason: 'impact',
      gpsSamples: null,
    });

    await switchNetwork(fixture.app, 'wifi');

    expect(getStored(fixture, 0).metadata.gpsSamples).toHaveLength(30);
  });

  it('sends the release of a waiting segment', async () => {
    const fixture = await launchWithTrip(1, { networkType: 'cellular', impactTimesMs: [10_000] });

    fixture.app.segments.releaseSegments({ tripId: fixture.tripId });
    await settleWork(fixture.app);

    expect(getStored(fixture, 0).metadata.protectReason).toBeNull();
  });

  it('sends a change that is made while an earlier one is in flight', async () => {
    const fixture = await launchWithTrip(1);
    const { app, tripId } = fixture;
    const releaseCall = app.api.holdCall('putSegmentMetadata', 1);
    app.segments.protectSegments({ tripId });
    await settleWork(app);

    app.segments.releaseSegments({ tripId });
    releaseCall();
    await settleWork(app);

    expect(getStored(fixture, 0).metadata.protectReason).toBeNull();
  });

  it('sends no route for a segment that was deleted before its upload', async () => {
    const fixture = await launchWithTrip(1, { networkType: 'cellular' });

    await fixture.app.segments.deleteSegments(
      { tripId: fixture.tripId },
      { includesBackup: false },
    );
    await settleWork(fixture.app);

    expect(getStored(fixture, 0).metadata).toMatchObject({ state: 'deleted', gpsSamples: null });
  });

  it('learns that another phone has deleted the backup', async () => {
    const { app, userId, tripId, segmentIds, getUploadStates } = await launchWithTrip(1);
    app.api.backup.deleteContent(userId, segmentIds[0]);

    app.segments.protectSegments({ tripId });
    await settleWork(app);

    expect(getUploadStates()).toEqual(['none']);
  });
});

describe('deleting from the backup', () => {
  it('keeps the backup of a segment that is deleted from the phone alone', async () => {
    const { app, userId, tripId } = await launchWithTrip(1);

    await app.segments.deleteSegments({ tripId }, { includesBackup: false });
    await settleWork(app);

    expect(app.api.backup.getUsedBytes(userId)).toBe(3000);
  });

  it('sends a deletion made offline after a relaunch', async () => {
    const { app, userId, tripId } = await launchWithTrip(2);
    await switchNetwork(app, 'none');
    await app.segments.deleteSegments({ tripId }, { includesBackup: true });

    await switchNetwork(await relaunchApp(app), 'cellular');

    expect(app.api.backup.getUsedBytes(userId)).toBe(0);
  });

  it('deletes only unprotected segments that are old enough, and keeps their files', async () => {
    const { app, segmentIds, getUploadStates } = await launchWithTrip(2);
    app.segments.protectSegments({ segmentId: segmentIds[1] });
    await app.platform.clock.advanceTime(8 * DAY_MS);
    await recordTrip(app, 10_000);

    const result = await app.backup.deleteUnprotected(7);

    expect(result).toEqual({ segmentCount: 1, freedBytes: 3000 });
    expect(getUploadStates()).toEqual(['none', 'uploaded']);
    expect((await app.verification.verifyRecordings('all')).status).toBe('intact');
  });

  it('deletes nothing while the server cannot be told of a protection', async () => {
    const { app, userId, tripId } = await launchWithTrip(1);
    app.api.failEveryCall('putSegmentMetadata');
    app.segments.protectSegments({ tripId });

    await expect(app.backup.deleteUnprotected(0)).rejects.toMatchObject({
      code: 'network_unavailable',
    });
    expect(app.api.backup.getUsedBytes(userId)).toBe(3000);
  });

  it('learns of a clean-up whose reply was lost', async () => {
    const { app, userId, segmentIds, getUploadStates } = await launchWithTrip(1);
    app.api.failOnCall('deleteUnprotectedSegments', 1);
    app.api.backup.deleteContent(userId, segmentIds[0]);

    await expect(app.backup.deleteUnprotected(7)).rejects.toThrow();
    await settleWork(app);

    expect(getUploadStates()).toEqual(['none']);
  });

  it('learns of a clean-up during which the app was killed', async () => {
    const { app, userId, segmentIds, getUploadStates } = await launchWithTrip(1);
    app.api.holdCall('deleteUnprotectedSegments', 1);
    app.backup.deleteUnprotected(7).catch(() => {});
    await settleWork(app);
    app.api.backup.deleteContent(userId, segmentIds[0]);

    await relaunchApp(app);

    expect(getUploadStates()).toEqual(['none']);
  });

  it('learns on a refresh that another phone has deleted the backup', async () => {
    const { app, userId, segmentIds, getUploadStates } = await launchWithTrip(2);
    app.api.backup.deleteContent(userId, segmentIds[0]);

    await app.backup.importTrips();

    expect(getUploadStates()).toEqual(['none', 'uploaded']);
  });

  it('does not count a removed backup as pruned before its upload', async () => {
    const { app } = await launchWithTrip(2);
    await app.platform.clock.advanceTime(8 * DAY_MS);
    await app.backup.deleteUnprotected(7);
    app.platform.files.setFreeBytes(300 * 2 ** 20);

    await recordTrip(app, 10_000);

    expect(app.uploads.summary$.peek().prunedBeforeBackupCount).toBe(0);
  });

  it('applies the standing rule once a segment is old enough', async () => {
    const { app, getUploadStates } = await launchWithTrip(1);
    await app.settings.updateSettings({ backupRetentionDays: 7 });

    await app.platform.clock.advanceTime(6 * DAY_MS);
    expect(getUploadStates()).toEqual(['uploaded']);
    await app.platform.clock.advanceTime(2 * DAY_MS);

    expect(getUploadStates()).toEqual(['none']);
  });
});

describe('backup usage', () => {
  it('follows uploads and is kept for an offline launch', async () => {
    const { app } = await launchWithTrip(2);
    await switchNetwork(app, 'none');

    expect((await relaunchApp(app)).backup.usage$.peek().usedBytes).toBe(6000);
  });

  it.each([
    [7501, false],
    [7500, true],
  ])('of 6000 in %i bytes is nearly full: %s', async (quotaBytes, isNearlyFull) => {
    const { app } = await launchWithTrip(2);
    app.api.backup.options.quotaBytes = quotaBytes;

    await app.backup.refreshUsage();

    expect(app.backup.usage$.peek()).toEqual({ usedBytes: 6000, quotaBytes, isNearlyFull });
  });
});
