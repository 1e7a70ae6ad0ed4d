import { describe, expect, it, vi } from 'vitest';

import { createTestPlatform } from '../../../dev/fakes/createTestPlatform';
import { launchLocalServices } from '../../../dev/fakes/launchLocalServices';
import { recordTrip, startTrip } from '../../../dev/fakes/recordTrip';
import { chains } from '../../database/schema';

async function launchWithout(permissionName) {
  const platform = await createTestPlatform();
  platform.permissions.statuses[permissionName] = 'denied';
  return launchLocalServices(platform);
}

describe('starting and stopping', () => {
  it('does not start without the camera permission', async () => {
    const app = await launchWithout('camera');

    await app.recording.startRecording();

    expect(app.recording.stopReason$.peek()).toBe('camera_denied');
    expect(app.recording.state$.phase.peek()).toBe('idle');
  });

  it('records without GPS when location is denied', async () => {
    const app = await launchWithout('location');

    const { tripId } = await recordTrip(app, 10_000);

    expect(app.segments.getTripDetail(tripId).segments[0].gpsSamples).toEqual([]);
    expect(app.recording.gps$.status.peek()).toBe('off');
  });

  it('records without audio when the microphone is denied', async () => {
    const app = await launchWithout('microphone');
    await app.settings.updateSettings({ isAudioEnabled: true });

    const { segments } = await recordTrip(app, 10_000);

    expect(segments[0].hasAudio).toBe(false);
  });

  it('returns to idle with a reason when the recorder cannot start', async () => {
    const app = await launchLocalServices();
    vi.spyOn(console, 'error').mockImplementationOnce(() => {});
    app.platform.recorder.startError = new Error('camera in use');

    await app.recording.startRecording();

    expect(app.recording.stopReason$.peek()).toBe('start_failed');
    expect(app.recording.state$.phase.peek()).toBe('idle');
    expect(app.platform.recorder.listenerCount).toBe(0);
  });

  it('starts one recording for a double tap', async () => {
    const app = await launchLocalServices();
    const startRecorder = vi.spyOn(app.platform.recorder, 'startRecording');

    await Promise.all([app.recording.startRecording(), app.recording.startRecording()]);

    expect(startRecorder).toHaveBeenCalledOnce();
  });

  it('honours a stop that arrives during the start', async () => {
    const app = await launchLocalServices();

    void app.recording.startRecording();
    await app.recording.stopRecording();

    expect(app.recording.state$.phase.peek()).toBe('idle');
    expect(app.platform.recorder.options).toBeNull();
  });

  it('raises no alert for the Stop action of the notification', async () => {
    const app = await launchLocalServices();
    await startTrip(app);
    await app.platform.clock.advanceTime(5000);

    app.platform.recorder.simulateStop('requested');
    await app.platform.clock.advanceTime(0);

    expect(app.recording.state$.phase.peek()).toBe('idle');
    expect(app.platform.notifier.getShownAlerts()).toEqual([]);
  });

  it('stops on sign-out and keeps the footage for that user', async () => {
    const app = await launchLocalServices();
    const userId = app.userId$.peek();
    const tripId = await startTrip(app);
    await app.platform.clock.advanceTime(10_000);

    app.userId$.set(null);
    await app.platform.clock.advanceTime(0);
    app.userId$.set(userId);

    expect(app.recording.state$.phase.peek()).toBe('idle');
    expect(app.segments.getTrip(tripId).segmentCount).toBe(1);
  });

  it('translates the notification when the language changes', async () => {
    const app = await launchLocalServices();
    await startTrip(app);

    await app.settings.updateSettings({ locale: 'es' });

    expect(app.platform.recorder.options.notificationText.stopLabel).toBe('Detener');
  });

  it('starts a new chain after a fork', async () => {
    const app = await launchLocalServices();
    const [first] = (await recordTrip(app, 10_000)).segments;
    app.platform.database.update(chains).set({ isForked: true }).run();

    const [second] = (await recordTrip(app, 10_000)).segments;

    expect(second.chainId).not.toBe(first.chainId);
    expect(second.sequence).toBe(0);
  });
});

describe('automatic start', () => {
  async function relaunchWith(isAutoStartEnabled) {
    const app = await launchLocalServices();
    await app.settings.updateSettings({ isAutoStartEnabled, hasCompletedOnboarding: true });
    app.process.kill();
    const relaunched = await launchLocalServices(app.platform);
    await app.platform.clock.advanceTime(1000);
    return relaunched;
  }

  it.each([
    { isEnabled: true, phase: 'recording' },
    { isEnabled: false, phase: 'idle' },
  ])('is $phase after a launch when the setting is $isEnabled', async ({ isEnabled, phase }) => {
    const app = await relaunchWith(isEnabled);

    expect(app.recording.state$.phase.peek()).toBe(phase);
  });

  it('waits until the driver knows that the app must stay on screen', async () => {
    const app = await relaunchWith(true);
    app.process.kill();
    app.platform.recorder.canRecordInBackground = false;

    const relaunched = await launchLocalServices(app.platform);

    expect(relaunched.recording.state$.phase.peek()).toBe('idle');
  });

  it.each([
    { absenceMs: 60_000, phase: 'idle' },
    { absenceMs: 600_000, phase: 'recording' },
  ])('is $phase on returning after $absenceMs ms', async ({ absenceMs, phase }) => {
    const app = await relaunchWith(true);
    const { appState, clock } = app.platform;
    await app.recording.stopRecording();

    appState.setValue('background');
    await clock.advanceTime(absenceMs);
    appState.setValue('foreground');
    await clock.advanceTime(0);

    expect(app.recording.state$.phase.peek()).toBe(phase);
  });
});

describe('live location', () => {
  const fix = { lat: 37.5, lon: 127, speedMps: 0, accuracyM: 4 };

  it.each([
    { accuracyM: 50, status: 'good' },
    { accuracyM: 51, status: 'weak' },
    { accuracyM: null, status: 'weak' },
  ])('is $status at an accuracy of $accuracyM m', async ({ accuracyM, status }) => {
    const app = await launchLocalServices();
    app.recording.watchLocation();

    app.platform.location.emitEvent({ ...fix, accuracyM });

    expect(app.recording.gps$.status.peek()).toBe(status);
  });

  it('forgets a fix after 5 s', async () => {
    const app = await launchLocalServices();
    app.recording.watchLocation();
    app.platform.location.emitEvent(fix);

    await app.platform.clock.advanceTime(5000);

    expect(app.recording.gps$.peek()).toEqual({ status: 'searching', fix: null });
  });

  it('releases the idle watcher while recording', async () => {
    const app = await launchLocalServices();
    app.recording.watchLocation();

    await startTrip(app);

    expect(app.platform.location.listenerCount).toBe(0);
  });
});
