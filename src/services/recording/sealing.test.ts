import { describe, expect, it, vi } from 'vitest';

import { launchLocalServices } from '../../../dev/fakes/launchLocalServices';
import { recordTrip, startTrip, stopTrip } from '../../../dev/fakes/recordTrip';

const FIX = { lat: 37.5, lon: 127, speedMps: 20, accuracyM: 4 };

function getSampleCounts(app, tripId) {
  return app.segments.getTripDetail(tripId).segments.map(({ gpsSamples }) => gpsSamples.length);
}

describe('sealing', () => {
  it('seals 75 s as intact segments of 30, 30 and 15 s', async () => {
    const app = await launchLocalServices();

    const { tripId, segments } = await recordTrip(app, 75_000);

    expect(segments.map(({ durationMs }) => durationMs)).toEqual([30_000, 30_000, 15_000]);
    expect(await app.verification.verifyRecordings({ tripId })).toMatchObject({
      status: 'intact',
      isChainIntact: true,
      warnings: [],
    });
  });

  it('queues each segment for upload and gives it a thumbnail', async () => {
    const app = await launchLocalServices();

    const [segment] = (await recordTrip(app, 10_000)).segments;

    expect(segment.uploadState).toBe('queued');
    expect(app.platform.files.readText(segment.thumbnailPath)).toBe('thumbnail');
  });

  it('seals 20 minutes as 40 segments without a gap', async () => {
    const app = await launchLocalServices();

    const { tripId } = await recordTrip(app, 20 * 60_000);

    expect(await app.verification.verifyRecordings({ tripId })).toMatchObject({
      status: 'intact',
      segmentCount: 40,
      gaps: [],
    });
    expect(app.segments.getTrip(tripId)).toMatchObject({
      startedAt: '2027-01-09T08:00:00.000Z',
      endedAt: '2027-01-09T08:20:00.000Z',
      durationMs: 1_200_000,
    });
  });

  it('continues without a gap while the app is in the background', async () => {
    const app = await launchLocalServices();
    const tripId = await startTrip(app);

    app.platform.appState.setValue('background');
    await app.platform.clock.advanceTime(65_000);
    app.platform.appState.setValue('foreground');
    await stopTrip(app);

    const report = await app.verification.verifyRecordings({ tripId });
    expect(report).toMatchObject({ segmentCount: 3, gaps: [] });
  });

  it('continues the chain across trips', async () => {
    const app = await launchLocalServices();
    const [first] = (await recordTrip(app, 10_000)).segments;

    const [second] = (await recordTrip(app, 10_000)).segments;

    expect(first).toMatchObject({ sequence: 0, prevLinkHash: '0'.repeat(64) });
    expect(second).toMatchObject({ sequence: 1, index: 0, prevLinkHash: first.linkHash });
  });

  it('keeps times and order when the clock is set back 20 hours during a trip', async () => {
    const app = await launchLocalServices();
    const tripId = await startTrip(app);

    await app.platform.clock.advanceTime(40_000);
    app.platform.clock.shiftWallClock(-20 * 3_600_000);
    app.platform.clock.utcOffsetMinutes = -60;
    await app.platform.clock.advanceTime(35_000);
    await stopTrip(app);

    expect(app.segments.getSegments({ tripId }).map(({ startedAt }) => startedAt)).toEqual([
      '2027-01-09T08:00:00.000Z',
      '2027-01-09T08:00:30.000Z',
      '2027-01-09T08:01:00.000Z',
    ]);
    expect(app.segments.getTrip(tripId).utcOffsetMinutes).toBe(0);
  });

  it('seals in file order when the first hash is slow', async () => {
    const app = await launchLocalServices();
    const { clock, files } = app.platform;
    const hashFile = files.hashFile.bind(files);
    vi.spyOn(files, 'hashFile').mockImplementationOnce(async (path) => {
      await new Promise((resolve) => clock.scheduleTimeout(resolve, 40_000));
      return hashFile(path);
    });

    const { segments } = await recordTrip(app, 75_000);

    expect(segments.map(({ sequence }) => sequence)).toEqual([0, 1, 2]);
  });

  it('retries a failed seal at the next rollover', async () => {
    const app = await launchLocalServices();
    vi.spyOn(console, 'error').mockImplementationOnce(() => {});
    vi.spyOn(app.platform.files, 'hashFile').mockRejectedValueOnce(new Error('EIO'));
    await startTrip(app);

    await app.platform.clock.advanceTime(61_000);

    expect(app.recording.state$.peek()).toMatchObject({ phase: 'recording', sealedCount: 2 });
  });

  it('leaves no trip when it stops before the first frame', async () => {
    const app = await launchLocalServices();

    await recordTrip(app, 0);

    expect(app.segments.listTrips('all', { limit: 10 })).toEqual([]);
    expect(app.platform.files.listFiles('recordings')).toEqual([]);
  });

  it('gives each segment the samples of its own time', async () => {
    const app = await launchLocalServices();

    const { tripId } = await recordTrip(app, 75_000);

    expect(getSampleCounts(app, tripId)).toEqual([30, 30, 15]);
  });

  it('never adds a late sample to a sealed segment', async () => {
    const app = await launchLocalServices();
    app.platform.recorder.getFix = () => null;
    const tripId = await startTrip(app);
    await app.platform.clock.advanceTime(31_000);

    app.platform.recorder.emitEvent({ type: 'location', elapsedMs: 29_500, fix: FIX });
    await stopTrip(app);

    expect(getSampleCounts(app, tripId)).toEqual([0, 0]);
  });

  it('thins a 10 Hz receiver to one sample a second', async () => {
    const app = await launchLocalServices();
    app.platform.recorder.getFix = () => null;
    const tripId = await startTrip(app);
    await app.platform.clock.advanceTime(10_000);

    for (let elapsedMs = 0; elapsedMs < 9500; elapsedMs += 100) {
      app.platform.recorder.emitEvent({ type: 'location', elapsedMs, fix: FIX });
    }
    await stopTrip(app);

    expect(getSampleCounts(app, tripId)).toEqual([10]);
  });

  it('stores a speed that is not a number as unknown', async () => {
    const app = await launchLocalServices();
    app.platform.recorder.getFix = () => ({ ...FIX, speedMps: NaN });

    const { tripId } = await recordTrip(app, 1000);

    expect(app.segments.getTripDetail(tripId).segments[0].gpsSamples).toEqual([
      { t: '2027-01-09T08:00:00.000Z', lat: 37.5, lon: 127, speedMps: null, accuracyM: 4 },
    ]);
  });

  it('stores the distance and a bounded sketch of the route', async () => {
    const app = await launchLocalServices();

    const { tripId } = await recordTrip(app, 10 * 60_000);

    const trip = app.segments.getTrip(tripId);
    expect(trip.distanceM).toBeCloseTo(12_000, -2);
    expect(trip.routeSketch).toHaveLength(48);
  });
});
