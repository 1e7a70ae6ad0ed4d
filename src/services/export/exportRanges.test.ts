import { describe, expect, it } from 'vitest';

import { launchWithTrip, OTHER_CREDENTIALS, relaunchApp } from '../../../dev/fakes/backupFixtures';
import { createTestServices } from '../../../dev/fakes/createTestServices';
import { startTrip } from '../../../dev/fakes/recordTrip';

/** The process dies at an impact, half a second after the last frame that reached the file. */
async function relaunchAfterFatalImpact() {
  const app = await createTestServices();
  const tripId = await startTrip(app);
  await app.platform.clock.advanceTime(47_500);
  app.platform.recorder.simulateAcceleration(6);
  return { app: await relaunchApp(app), tripId };
}

describe('export ranges', () => {
  it("defaults to two minutes around a trip's impact", async () => {
    const { app, tripId, segmentIds } = await launchWithTrip(12, { impactTimesMs: [160_000] });

    expect(app.exports.getChoices({ tripId })).toEqual({
      anchorSegmentId: segmentIds[5],
      defaultScope: 'incident',
      ranges: {
        segment: { tripId, firstIndex: 5, lastIndex: 5 },
        incident: { tripId, firstIndex: 1, lastIndex: 9 },
        trip: { tripId, firstIndex: 0, lastIndex: 11 },
      },
    });
  });

  it('includes an impact that ended the video', async () => {
    const { app, tripId } = await relaunchAfterFatalImpact();

    const { impacts } = app.exports.getSummary({ tripId, firstIndex: 0, lastIndex: 1 });

    expect(impacts).toMatchObject([{ peakG: 6 }]);
  });

  it('anchors an impact that ended the video at the last segment', async () => {
    const { app, tripId } = await relaunchAfterFatalImpact();

    expect(app.exports.getChoices({ tripId }).ranges.segment.firstIndex).toBe(1);
  });

  it('ends at the last sealed segment of a trip in progress', async () => {
    const app = await createTestServices();
    const tripId = await startTrip(app);
    await app.platform.clock.advanceTime(75_000);

    const { incident } = app.exports.getChoices({ tripId }).ranges;

    expect(incident).toEqual({ tripId, firstIndex: 0, lastIndex: 1 });
  });

  it('defaults to the whole of an uneventful trip', async () => {
    const { app, tripId } = await launchWithTrip(2);

    expect(app.exports.getChoices({ tripId }).defaultScope).toBe('trip');
  });

  it("offers nothing of another user's trip", async () => {
    const { app, tripId } = await launchWithTrip(1);

    await app.auth.signUp(OTHER_CREDENTIALS);

    expect(app.exports.getChoices({ tripId })).toBeNull();
  });

  it('summarizes where the videos of a range are', async () => {
    const { app, range, segmentIds } = await launchWithTrip(3);
    await app.segments.deleteSegments({ segmentId: segmentIds[0] }, { includesBackup: false });
    await app.segments.deleteSegments({ segmentId: segmentIds[1] }, { includesBackup: true });

    expect(app.exports.getSummary(range)).toMatchObject({
      segmentCount: 3,
      videoCount: 2,
      sizeBytes: 6000,
      backupOnlyCount: 1,
      backupOnlyBytes: 3000,
      notBackedUpSegmentIds: [],
    });
  });

  it('previews the verdict for a backup-only video without downloading it', async () => {
    const { app, range, tripId } = await launchWithTrip(1);
    await app.segments.deleteSegments({ tripId }, { includesBackup: false });

    expect((await app.exports.verifyRange(range)).verdict).toBe('pass');
    expect(app.api.listCalls('readSegmentContent')).toEqual([]);
  });
});
