import { afterEach, describe, expect, it, vi } from 'vitest';

import { FakeEventSource } from '../../../dev/fakes/FakeEventSource';
import { FakeMonitor } from '../../../dev/fakes/FakeMonitor';
import { ManualClock } from '../../../dev/fakes/ManualClock';
import { IosRecorder } from './IosRecorder';

/** The simulated camera takes this long to write its first frame. */
const STARTUP_MS = 200;

async function startRecorder(options = {}) {
  const clock = new ManualClock();
  const appState = new FakeMonitor('foreground');
  const isPlayerOpen = new FakeMonitor(false);
  const location = new FakeEventSource();
  const accelerometer = new FakeEventSource();
  const durations = new Map();
  const phone = { isInCall: false, isFrozen: false, freeBytes: 1e9, request: null };
  let movie = null;
  let capture = null;

  function finishMovie(error) {
    if (!movie || phone.isFrozen) return;
    const { resolve, reject, cancelTimeout, startMs } = movie;
    movie = null;
    cancelTimeout();
    capture.durationMs = clock.getElapsedMs() - startMs - STARTUP_MS;
    if (error) reject(error);
    else resolve({});
  }
  const view = {
    recordAsync: ({ maxDuration }) =>
      new Promise((resolve, reject) => {
        if (movie) return;
        if (phone.isInCall && !phone.request.isMuted) return reject(new Error('interrupted'));
        const cancelTimeout = clock.scheduleTimeout(finishMovie, maxDuration * 1000 + STARTUP_MS);
        movie = { resolve, reject, cancelTimeout, startMs: clock.getElapsedMs() };
      }),
    stopRecording: () => finishMovie(),
  };
  const camera = new FakeMonitor(view);
  const recorder = new IosRecorder({
    clock,
    appState,
    camera,
    isPlayerOpen,
    location,
    setCameraRequest: (request) => (phone.request = request),
    captures: {
      beginCapture: (path) => (capture = { path, durationMs: null }),
      getCapturedBytes: () => (phone.isFrozen ? 0 : clock.getElapsedMs()),
      keepCapture: () => durations.set(capture.path, capture.durationMs),
      discardCapture: () => (capture = null),
    },
    files: { getFreeBytes: async () => phone.freeBytes },
    subscribeToAccelerometer: (listener) => accelerometer.subscribe(listener),
    readVideoDurationMs: async (path) => durations.get(path) ?? null,
  });
  const events = [];
  recorder.subscribe((event) => events.push(event));
  await recorder.startRecording({
    outputDirectory: 'trip',
    camera: 'rear',
    isAudioEnabled: false,
    isLocationEnabled: true,
    segmentDurationMs: 30_000,
    bitrate: 6_000_000,
    minFreeBytes: 1000,
    ...options,
  });
  const getValues = (type, field) =>
    events.filter((event) => event.type === type).map((event) => event[field]);
  const sources = { appState, camera, isPlayerOpen, location, accelerometer };
  return { recorder, clock, phone, view, durations, events, getValues, finishMovie, ...sources };
}

function captureErrors() {
  return vi.spyOn(console, 'error').mockImplementation(() => {});
}

afterEach(() => vi.restoreAllMocks());

describe('IosRecorder', () => {
  it('records 75 s as three numbered files', async () => {
    const { recorder, clock, durations } = await startRecorder();
    await clock.advanceTime(76_000);
    await recorder.stopRecording();

    expect([...durations]).toEqual([
      ['trip/segment-000000.mov', 30_000],
      ['trip/segment-000001.mov', 30_000],
      ['trip/segment-000002.mov', 14_400],
    ]);
  });

  it('reports the time lost between two files instead of hiding it', async () => {
    const { clock, getValues } = await startRecorder();
    await clock.advanceTime(40_000);

    expect(getValues('segmentStarted', 'elapsedMs')).toEqual([1000, 31_200]);
    expect(getValues('segmentClosed', 'durationMs')).toEqual([30_000]);
  });

  it('emits stopped after the last segmentClosed', async () => {
    const { recorder, clock, events } = await startRecorder();
    await clock.advanceTime(5000);
    await recorder.stopRecording();

    expect(events.slice(-2)).toEqual([
      { type: 'segmentClosed', fileIndex: 0, durationMs: 3800, hasAudio: false },
      { type: 'stopped', reason: 'requested' },
    ]);
  });

  it('releases the camera, the sensors and its timers when stopped', async () => {
    const { recorder, clock, phone, accelerometer, location, appState } = await startRecorder();
    await clock.advanceTime(5000);
    await recorder.stopRecording();

    expect(phone.request).toBeNull();
    expect([accelerometer, location, appState].map((source) => source.listenerCount)).toEqual([
      0, 0, 0,
    ]);
    expect(clock.timerCount).toBe(0);
  });

  it('refuses a second recording', async () => {
    const { recorder } = await startRecorder();

    await expect(recorder.startRecording({})).rejects.toThrow('a recording is in progress');
  });

  it('closes the file and reports the interruption on leaving the foreground', async () => {
    const { clock, appState, getValues } = await startRecorder();
    await clock.advanceTime(11_000);
    appState.setValue('background');
    await clock.advanceTime(0);

    expect(getValues('segmentClosed', 'durationMs')).toEqual([9800]);
    expect(getValues('status', 'status')).toMatchObject([{ interruption: 'app_in_background' }]);
  });

  it('resumes with the next file on returning to the foreground', async () => {
    const { clock, appState, getValues } = await startRecorder();
    await clock.advanceTime(11_000);
    appState.setValue('background');
    await clock.advanceTime(60_100);
    appState.setValue('foreground');
    await clock.advanceTime(5000);

    expect(getValues('segmentStarted', 'elapsedMs')).toEqual([1000, 72_250]);
    expect(getValues('status', 'status').at(-1).interruption).toBeNull();
  });

  it('continues muted during a call and takes the microphone back after it', async () => {
    const { clock, phone, finishMovie, getValues } = await startRecorder({ isAudioEnabled: true });
    await clock.advanceTime(11_000);
    phone.isInCall = true;
    finishMovie();
    await clock.advanceTime(60_000);
    phone.isInCall = false;
    await clock.advanceTime(100_000);

    expect(getValues('segmentClosed', 'hasAudio')).toEqual([
      true,
      false,
      false,
      false,
      false,
      true,
    ]);
  });

  it('records muted while a player is open and takes the microphone back after it', async () => {
    const { clock, isPlayerOpen, getValues } = await startRecorder({ isAudioEnabled: true });
    await clock.advanceTime(11_000);
    isPlayerOpen.setValue(true);
    await clock.advanceTime(40_000);
    isPlayerOpen.setValue(false);
    await clock.advanceTime(60_000);

    expect(getValues('segmentClosed', 'hasAudio')).toEqual([true, false, false, true]);
    expect(getValues('segmentStarted', 'elapsedMs')[1]).toBe(12_000);
  });

  it('does not interrupt a recording without audio for a player', async () => {
    const { clock, isPlayerOpen, getValues } = await startRecorder();
    await clock.advanceTime(11_000);
    isPlayerOpen.setValue(true);
    await clock.advanceTime(5000);

    expect(getValues('segmentStarted', 'elapsedMs')).toEqual([1000]);
  });

  it('leaves no segment for a recording that the camera refuses', async () => {
    captureErrors();
    const { clock, phone, getValues } = await startRecorder({ isAudioEnabled: true });
    phone.isInCall = true;
    await clock.advanceTime(10_000);

    expect(getValues('segmentStarted', 'fileIndex')).toEqual([0]);
    expect(getValues('status', 'status')).toMatchObject([{ isMicrophoneSilenced: true }]);
  });

  it('keeps the footage of a file that the camera fails to finish', async () => {
    captureErrors();
    const { clock, finishMovie, getValues } = await startRecorder();
    await clock.advanceTime(21_000);
    finishMovie(new Error('media services were reset'));
    await clock.advanceTime(1000);

    expect(getValues('segmentClosed', 'durationMs')).toEqual([19_800]);
  });

  it('carries on with another camera view when its own is unmounted', async () => {
    const { clock, camera, view, getValues } = await startRecorder();
    await clock.advanceTime(11_000);
    camera.setValue(null);
    await clock.advanceTime(500);
    camera.setValue({ ...view });
    await clock.advanceTime(2000);

    expect(getValues('segmentStarted', 'elapsedMs')).toEqual([1000, 12_000]);
  });

  it('emits heartbeats only while the file grows', async () => {
    const { clock, phone, getValues } = await startRecorder();
    await clock.advanceTime(3500);
    phone.isFrozen = true;
    await clock.advanceTime(10_000);

    expect(getValues('heartbeat', 'elapsedMs')).toEqual([2000, 3000]);
  });

  it('stops although recordAsync never settles', async () => {
    const errors = captureErrors();
    const { recorder, clock, phone, getValues } = await startRecorder();
    await clock.advanceTime(5000);
    phone.isFrozen = true;
    await Promise.all([recorder.stopRecording(), clock.advanceTime(6000)]);

    expect(getValues('stopped', 'reason')).toEqual(['requested']);
    expect(errors.mock.calls[0][1].message).toBe('recordAsync did not settle within 5000 ms');
  });

  it('stops at the next boundary when space is below the minimum', async () => {
    const { clock, phone, getValues } = await startRecorder();
    await clock.advanceTime(5000);
    phone.freeBytes = 999;
    await clock.advanceTime(30_000);

    expect(getValues('segmentClosed', 'fileIndex')).toEqual([0]);
    expect(getValues('stopped', 'reason')).toEqual(['storage_full']);
  });

  it('emits the highest acceleration of each 100 ms', async () => {
    const { clock, accelerometer, events } = await startRecorder();
    for (const y of [1, 3, 1, 1]) {
      accelerometer.emitEvent({ x: 0, y, z: 0 });
      await clock.advanceTime(40);
    }

    expect(events).toEqual([{ type: 'acceleration', elapsedMs: 40, peakG: 3 }]);
  });

  it('does not watch the location when it is disabled', async () => {
    const { location } = await startRecorder({ isLocationEnabled: false });

    expect(location.listenerCount).toBe(0);
  });
});
