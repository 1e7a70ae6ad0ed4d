import { describe, expect, it, vi } from 'vitest';

import { launchLocalServices } from '../../../dev/fakes/launchLocalServices';
import { startTrip, stopTrip } from '../../../dev/fakes/recordTrip';

async function launchAndRecord(durationMs, settings = {}) {
  const app = await launchLocalServices();
  await app.settings.updateSettings(settings);
  const tripId = await startTrip(app);
  await app.platform.clock.advanceTime(durationMs);
  return { app, tripId, ...app.platform };
}

async function interruptCamera({ platform: { recorder, clock } }, durationMs) {
  recorder.simulateStatus({ interruption: 'camera_unavailable' });
  await clock.advanceTime(durationMs);
  recorder.simulateStatus({ interruption: null });
  await clock.advanceTime(10_000);
}

describe('camera interruption', () => {
  it('seals the open segment and alerts the driver', async () => {
    const { app, recorder, clock, notifier } = await launchAndRecord(10_000);

    recorder.simulateStatus({ interruption: 'camera_unavailable' });
    await clock.advanceTime(120_000);

    expect(app.recording.state$.peek()).toMatchObject({ sealedCount: 1, isStalled: false });
    expect(notifier.getShownAlerts()).toMatchObject([{ title: 'Recording paused' }]);
  });

  it('resumes in the same trip after 40 s and shows the gap', async () => {
    const { app, tripId } = await launchAndRecord(10_000);

    await interruptCamera(app, 40_000);
    await stopTrip(app);

    expect(await app.verification.verifyRecordings({ tripId })).toMatchObject({
      status: 'intact',
      gaps: [{ beforeIndex: 1, durationMs: 40_000 }],
      warnings: [],
    });
  });

  it('resumes as a new trip of the same chain after more than 10 minutes', async () => {
    const { app } = await launchAndRecord(10_000);

    await interruptCamera(app, 601_000);
    await stopTrip(app);

    const [second, first] = app.segments.listTrips('all', { limit: 10 });
    expect(first.endedAt).toBe('2027-01-09T08:00:10.000Z');
    expect(second).toMatchObject({ startedAt: '2027-01-09T08:10:11.000Z', chainId: first.chainId });
    expect((await app.verification.verifyRecordings('all')).status).toBe('intact');
  });

  it('starts a new trip at the true time when the phone slept through the pause', async () => {
    const { app, recorder, clock } = await launchAndRecord(10_000);

    // Nothing is awaited here: the process is suspended before it can seal the first file.
    recorder.simulateStatus({ interruption: 'app_in_background' });
    clock.shiftWallClock(2 * 3_600_000);
    recorder.simulateStatus({ interruption: null });
    await clock.advanceTime(5000);
    await stopTrip(app);

    const [second, first] = app.segments.listTrips('all', { limit: 10 });
    expect(first.endedAt).toBe('2027-01-09T08:00:10.000Z');
    expect(second).toMatchObject({ startedAt: '2027-01-09T10:00:10.000Z', chainId: first.chainId });
    expect((await app.verification.verifyRecordings('all')).status).toBe('intact');
  });
});

describe('phone call', () => {
  it('clears hasAudio for the affected segments only', async () => {
    const { app, tripId, recorder, clock } = await launchAndRecord(40_000, {
      isAudioEnabled: true,
    });

    recorder.simulateStatus({ isMicrophoneSilenced: true });
    await clock.advanceTime(30_000);
    recorder.simulateStatus({ isMicrophoneSilenced: false });
    await clock.advanceTime(30_000);
    await stopTrip(app);

    const segments = app.segments.getSegments({ tripId });
    expect(segments.map(({ hasAudio }) => hasAudio)).toEqual([true, false, false, true]);
  });
});

describe('stall', () => {
  it('alerts the driver within 10 s', async () => {
    const { app, recorder, clock, notifier } = await launchAndRecord(5000);

    recorder.isStalled = true;
    await clock.advanceTime(10_000);

    expect(app.recording.state$.isStalled.peek()).toBe(true);
    expect(notifier.getShownAlerts()).toMatchObject([{ title: 'Not recording' }]);
  });

  it('withdraws the alert when video returns', async () => {
    const { app, recorder, clock, notifier } = await launchAndRecord(5000);
    recorder.isStalled = true;
    await clock.advanceTime(10_000);

    recorder.isStalled = false;
    await clock.advanceTime(1000);

    expect(app.recording.state$.isStalled.peek()).toBe(false);
    expect(notifier.getShownAlerts()).toEqual([]);
  });

  it('seals the trip and restarts the recorder after 20 s', async () => {
    const { app, tripId, recorder, clock } = await launchAndRecord(5000);

    recorder.isStalled = true;
    await clock.advanceTime(20_000);

    expect(app.segments.getSegments({ tripId })).toMatchObject([{ state: 'sealed' }]);
    expect(app.recording.state$.peek()).toMatchObject({ phase: 'recording', isStalled: false });
  });

  it('only alerts when the restarted recorder stalls again at once', async () => {
    const { recorder, clock, notifier } = await launchAndRecord(5000);
    const startRecording = vi.spyOn(recorder, 'startRecording');

    recorder.isStalled = true;
    await clock.advanceTime(80_000);

    expect(startRecording).toHaveBeenCalledTimes(1);
    expect(notifier.getShownAlerts()).toMatchObject([{ title: 'Not recording' }]);
  });

  it('restarts again once the restarted recorder has completed a segment', async () => {
    const { recorder, clock } = await launchAndRecord(5000);
    const startRecording = vi.spyOn(recorder, 'startRecording');

    for (const isStalled of [true, false, false, true]) {
      recorder.isStalled = isStalled;
      await clock.advanceTime(20_000);
    }

    expect(startRecording).toHaveBeenCalledTimes(2);
  });

  it('restarts only once the app is on screen', async () => {
    const { recorder, clock, appState } = await launchAndRecord(5000);
    const startRecording = vi.spyOn(recorder, 'startRecording');
    appState.setValue('background');
    recorder.isStalled = true;
    await clock.advanceTime(60_000);
    expect(startRecording).not.toHaveBeenCalled();

    appState.setValue('foreground');
    await clock.advanceTime(20_000);

    expect(startRecording).toHaveBeenCalledTimes(1);
  });

  it('stays stopped when the driver stops during the restart', async () => {
    const { app, recorder, clock } = await launchAndRecord(5000);
    app.recording.state$.phase.onChange(({ value }) => {
      if (value === 'stopping') void app.recording.stopRecording();
    });

    recorder.isStalled = true;
    await clock.advanceTime(21_000);

    expect(app.recording.state$.phase.peek()).toBe('idle');
  });
});

describe('heat', () => {
  it('publishes the reduced bitrate and keeps recording', async () => {
    const { app, recorder } = await launchAndRecord(5000);

    recorder.simulateStatus({ isThermalThrottled: true });

    expect(app.recording.state$.peek()).toMatchObject({
      phase: 'recording',
      isThermalThrottled: true,
    });
  });

  it('seals the last segment and gives the reason at the critical level', async () => {
    const { app, tripId, recorder, clock, notifier } = await launchAndRecord(40_000);

    recorder.simulateStop('overheated');
    await clock.advanceTime(0);

    expect(app.segments.getTrip(tripId).segmentCount).toBe(2);
    expect(app.recording.stopReason$.peek()).toBe('overheated');
    expect(notifier.getShownAlerts()).toMatchObject([{ title: 'Recording stopped' }]);
    expect(recorder.isProcessHeld).toBe(false);
  });

  it('gives the reason in the language of the driver', async () => {
    const { recorder, clock, notifier } = await launchAndRecord(5000, { locale: 'ja' });

    recorder.simulateStop('overheated');
    await clock.advanceTime(0);

    expect(notifier.getShownAlerts()).toMatchObject([{ title: '録画を停止しました' }]);
  });
});

describe('recorder failure', () => {
  it('seals a readable file that the recorder never closed', async () => {
    const { app, tripId, recorder, clock } = await launchAndRecord(12_000);
    vi.spyOn(console, 'error').mockImplementationOnce(() => {});

    recorder.simulateCrash();
    recorder.emitEvent({ type: 'stopped', reason: 'error', message: 'encoder failed' });
    await clock.advanceTime(0);

    expect(app.segments.getSegments({ tripId })).toMatchObject([{ durationMs: 12_000 }]);
    expect(app.recording.stopReason$.peek()).toBe('error');
  });
});
