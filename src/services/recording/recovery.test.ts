import { describe, expect, it, vi } from 'vitest';

import { launchLocalServices } from '../../../dev/fakes/launchLocalServices';
import { recordTrip, startTrip } from '../../../dev/fakes/recordTrip';

async function recordUntil(durationMs) {
  const app = await launchLocalServices();
  const tripId = await startTrip(app);
  await app.platform.clock.advanceTime(durationMs);
  return { app, tripId };
}

function crashAndRelaunch(app, options) {
  app.process.kill(options);
  return launchLocalServices(app.platform);
}

describe('recovery at launch', () => {
  it('seals a file that died 17 s in, with its GPS samples', async () => {
    const { app, tripId } = await recordUntil(47_000);

    const relaunched = await crashAndRelaunch(app);

    const recovered = relaunched.segments.getTripDetail(tripId).segments[1];
    expect(recovered).toMatchObject({ state: 'sealed', durationMs: 17_000 });
    expect(recovered.gpsSamples).toHaveLength(18);
    expect(await relaunched.verification.verifyRecordings({ tripId })).toMatchObject({
      status: 'intact',
      warnings: [],
    });
  });

  it('closes the trip and tells the driver', async () => {
    const { app, tripId } = await recordUntil(47_000);

    const relaunched = await crashAndRelaunch(app);

    expect(relaunched.segments.getTrip(tripId).endedAt).toBe('2027-01-09T08:00:47.000Z');
    expect(relaunched.recording.recoveryReport$.peek()).toMatchObject({
      tripId,
      recoveredCount: 1,
      missingCount: 0,
    });
  });

  it('records the time of the late seal, not the time of the crash', async () => {
    const { app, tripId } = await recordUntil(47_000);
    app.process.kill();
    await app.platform.clock.advanceTime(3_600_000);

    const relaunched = await launchLocalServices(app.platform);

    expect(relaunched.segments.getSegments({ tripId })).toMatchObject([
      { recoveredAt: null },
      { recoveredAt: '2027-01-09T09:00:47.000Z' },
    ]);
  });

  it('links an unreadable file as missing and keeps the chain intact', async () => {
    const { app, tripId } = await recordUntil(47_000);

    const relaunched = await crashAndRelaunch(app, { isFileReadable: false });

    expect(await relaunched.verification.verifyRecordings({ tripId })).toMatchObject({
      status: 'missing',
      firstBadIndex: 1,
      firstBadSegment: { reason: 'interrupted' },
      isChainIntact: true,
    });
    expect(relaunched.recording.recoveryReport$.peek().missingCount).toBe(1);
  });

  it('protects the previous and the recovered segment after an impact', async () => {
    const { app, tripId } = await recordUntil(75_000);
    app.platform.recorder.simulateAcceleration(4);
    await app.platform.clock.advanceTime(2000);

    const relaunched = await crashAndRelaunch(app);

    const segments = relaunched.segments.getSegments({ tripId });
    expect(segments.map(({ protectReason }) => protectReason)).toEqual([null, 'impact', 'impact']);
  });

  it('seals the files that JavaScript never heard of', async () => {
    const { app, tripId } = await recordUntil(10_000);
    app.platform.appState.setValue('background');
    app.platform.recorder.isEventDeliveryBlocked = true;
    await app.platform.clock.advanceTime(60_000);

    const relaunched = await crashAndRelaunch(app);

    expect(relaunched.segments.getSegments({ tripId })).toMatchObject([
      { startedAt: '2027-01-09T08:00:00.000Z', durationMs: 30_000 },
      { startedAt: '2027-01-09T08:00:30.000Z', durationMs: 30_000 },
      { startedAt: '2027-01-09T08:01:00.000Z', durationMs: 10_000 },
    ]);
  });

  it('protects the next segment although its start was never reported', async () => {
    const { app, tripId } = await recordUntil(25_000);
    app.platform.recorder.simulateAcceleration(4);
    app.platform.recorder.isEventDeliveryBlocked = true;
    await app.platform.clock.advanceTime(10_000);

    const relaunched = await crashAndRelaunch(app);

    expect(relaunched.segments.getTrip(tripId).protectedCount).toBe(2);
  });

  it('records on a new chain while an earlier file cannot be recovered', async () => {
    const { app, tripId } = await recordUntil(47_000);
    const log = vi.spyOn(console, 'error').mockImplementation(() => {});
    const probe = vi.spyOn(app.platform.recorder, 'readSegmentDurationMs');
    probe.mockRejectedValue(new Error('EIO'));
    const second = await crashAndRelaunch(app);
    await recordTrip(second, 10_000);
    probe.mockRestore();
    log.mockRestore();

    const third = await crashAndRelaunch(second);

    expect(third.segments.getTrip(tripId).segmentCount).toBe(2);
    expect(await third.verification.verifyRecordings('all')).toMatchObject({
      status: 'intact',
      segmentCount: 3,
    });
  });

  it('creates the thumbnail that a kill interrupted', async () => {
    const app = await launchLocalServices();
    vi.spyOn(app.platform.thumbnailer, 'createThumbnail').mockReturnValueOnce(
      new Promise(() => {}),
    );
    const [{ id }] = (await recordTrip(app, 10_000)).segments;

    const relaunched = await crashAndRelaunch(app);
    await app.platform.clock.advanceTime(0);

    expect(relaunched.segments.getSegment(id).thumbnailPath).toMatch(/\.jpg$/);
  });

  it('keeps the report for a later launch until the driver has seen it', async () => {
    const { app, tripId } = await recordUntil(47_000);
    const backgroundLaunch = await crashAndRelaunch(app);

    const relaunched = await crashAndRelaunch(backgroundLaunch);

    expect(relaunched.recording.recoveryReport$.peek()).toMatchObject({ tripId });
  });

  it('does not repeat a dismissed report', async () => {
    const relaunched = await crashAndRelaunch((await recordUntil(47_000)).app);

    relaunched.recording.dismissRecoveryReport();
    await relaunched.platform.clock.advanceTime(0);

    expect((await crashAndRelaunch(relaunched)).recording.recoveryReport$.peek()).toBeNull();
  });

  it('withdraws the pause alert of a dead process with the report', async () => {
    const { app } = await recordUntil(47_000);
    app.platform.recorder.simulateStatus({ interruption: 'camera_unavailable' });
    await app.platform.clock.advanceTime(1000);
    const relaunched = await crashAndRelaunch(app);

    relaunched.recording.dismissRecoveryReport();
    await app.platform.clock.advanceTime(0);

    expect(app.platform.notifier.getShownAlerts()).toEqual([]);
  });

  it('reports nothing after a clean stop', async () => {
    const app = await launchLocalServices();
    await recordTrip(app, 10_000);

    const relaunched = await crashAndRelaunch(app);

    expect(relaunched.recording.recoveryReport$.peek()).toBeNull();
  });
});

describe('watchdog', () => {
  it('alerts 90 s after the last seal of a dead process', async () => {
    const { app } = await recordUntil(40_000);
    app.process.kill();

    await app.platform.clock.advanceTime(79_000);
    expect(app.platform.notifier.getShownAlerts()).toEqual([]);
    await app.platform.clock.advanceTime(1000);

    expect(app.platform.notifier.getShownAlerts()).toMatchObject([
      { title: 'Recording may have stopped' },
    ]);
  });

  it('still alerts when the OS launches the app in the background', async () => {
    const { app } = await recordUntil(40_000);
    app.platform.appState.setValue('background');

    await crashAndRelaunch(app);
    await app.platform.clock.advanceTime(90_000);

    expect(app.platform.notifier.getShownAlerts()).toHaveLength(1);
  });

  it('is withdrawn when the driver opens the app', async () => {
    const { app } = await recordUntil(40_000);
    app.platform.appState.setValue('background');
    await crashAndRelaunch(app);

    app.platform.appState.setValue('foreground');
    await app.platform.clock.advanceTime(90_000);

    expect(app.platform.notifier.getShownAlerts()).toEqual([]);
  });

  it('stays silent during a recording and after Stop', async () => {
    const app = await launchLocalServices();
    const showAlert = vi.spyOn(app.platform.notifier, 'showAlert');

    await recordTrip(app, 200_000);
    await app.platform.clock.advanceTime(200_000);

    expect(showAlert).not.toHaveBeenCalled();
  });
});
