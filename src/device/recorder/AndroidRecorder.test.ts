import { describe, expect, it, vi } from 'vitest';

import { ManualClock } from '../../../dev/fakes/ManualClock';
import { AndroidRecorder } from './AndroidRecorder';

const STOPPED = { type: 'stopped', reason: 'requested' };

function createRecorder() {
  const clock = new ManualClock();
  const native = {
    startRecording: vi.fn(async () => ({ wallClockMs: 1000, elapsedMs: 5 })),
    requestStop: vi.fn(async () => {}),
    stopService: vi.fn(async () => {}),
    addListener: (_name, listener) => (native.emitEvent = listener),
  };
  const files = { getUri: async (path) => `file:///data/${path}` };
  const recorder = new AndroidRecorder(native, files, clock);
  async function startRecording() {
    const start = recorder.startRecording({ outputDirectory: 'trips/1' });
    return (await Promise.all([start, clock.advanceTime(300)]))[0];
  }
  return { recorder, native, clock, startRecording };
}

describe('AndroidRecorder', () => {
  it('gives the service the output directory as a URI and returns its anchor', async () => {
    const { native, startRecording } = createRecorder();

    expect(await startRecording()).toEqual({ wallClockMs: 1000, elapsedMs: 5 });
    expect(native.startRecording).toHaveBeenCalledWith({ outputDirectory: 'file:///data/trips/1' });
  });

  it('takes the camera from the idle preview before it starts the service', async () => {
    const { recorder, native, clock } = createRecorder();
    void recorder.startRecording({ outputDirectory: 'trips/1' });
    await clock.advanceTime(299);

    expect(recorder.isCameraInUse$.get()).toBe(true);
    expect(native.startRecording).not.toHaveBeenCalled();
  });

  it('resolves stopRecording only after the stopped event', async () => {
    const { recorder, native, clock, startRecording } = createRecorder();
    const order = [];
    recorder.subscribe((event) => order.push(event.type));
    await startRecording();

    const stop = recorder.stopRecording().then(() => order.push('resolved'));
    await clock.advanceTime(0);
    native.emitEvent(STOPPED);
    await stop;

    expect(order).toEqual(['stopped', 'resolved']);
  });

  it('holds a stop back until the service has started', async () => {
    const { recorder, native, clock } = createRecorder();
    void recorder.startRecording({ outputDirectory: 'trips/1' });
    void recorder.stopRecording();
    await clock.advanceTime(299);
    expect(native.requestStop).not.toHaveBeenCalled();

    await clock.advanceTime(1);
    expect(native.requestStop).toHaveBeenCalledOnce();
  });

  it('keeps the headless task pending until the process is released', async () => {
    const { recorder, native, clock, startRecording } = createRecorder();
    await startRecording();
    const onFinished = vi.fn();
    void recorder.waitForRelease().then(onFinished);

    native.emitEvent(STOPPED);
    await clock.advanceTime(0);
    expect(onFinished).not.toHaveBeenCalled();

    recorder.releaseProcess();
    await clock.advanceTime(0);
    expect(onFinished).toHaveBeenCalledOnce();
    expect(native.stopService).toHaveBeenCalledOnce();
  });

  it('ignores a late release once the next recording has started', async () => {
    const { recorder, native, startRecording } = createRecorder();
    await startRecording();
    native.emitEvent(STOPPED);
    await startRecording();
    recorder.releaseProcess();

    expect(native.stopService).not.toHaveBeenCalled();
  });

  it('frees the camera and the process when the service cannot start', async () => {
    const { recorder, native, startRecording } = createRecorder();
    native.startRecording.mockRejectedValue(new Error('the CAMERA permission is not granted'));

    await expect(startRecording()).rejects.toThrow('the CAMERA permission is not granted');
    expect(recorder.isCameraInUse$.get()).toBe(false);
    expect(native.stopService).toHaveBeenCalledOnce();
  });
});
