import type { Unsubscribe } from '../../types/domain';
import type { IosRecorderDependencies, MovieCamera } from './iosTypes';

/** A camera that cannot record refuses sooner than this, and must leave no empty segment. */
const CONFIRMATION_DELAY_MS = 300;
const PROGRESS_INTERVAL_MS = 1000;
/** `recordAsync` can stay pending for ever, so this is how long its end is waited for. */
const FINISH_TIMEOUT_MS = 5000;

interface CaptureOptions {
  durationMs: number;
  /** Ends the capture early. */
  signal: AbortSignal;
  onConfirmed(): void;
  /** Called once a second while the file grows. */
  onProgress(): void;
}

/** Records one file. Resolves to the failure, or to null when the camera finished the file. */
export async function captureMovie(
  { clock, captures }: Pick<IosRecorderDependencies, 'clock' | 'captures'>,
  camera: MovieCamera,
  { durationMs, signal, onConfirmed, onProgress }: CaptureOptions,
): Promise<Error | null> {
  const cancellations: Unsubscribe[] = [];
  const scheduleTimeout = (callback: () => void, delayMs: number) =>
    cancellations.push(clock.scheduleTimeout(callback, delayMs));

  try {
    await new Promise((resolve, reject) => {
      function checkProgress(previousBytes: number): void {
        try {
          const capturedBytes = captures.getCapturedBytes();
          if (capturedBytes > previousBytes) onProgress();
          scheduleTimeout(() => checkProgress(capturedBytes), PROGRESS_INTERVAL_MS);
        } catch (error) {
          reject(error);
        }
      }
      function stopCamera(): void {
        camera.stopRecording();
        const error = new Error(`recordAsync did not settle within ${FINISH_TIMEOUT_MS} ms`);
        scheduleTimeout(() => reject(error), FINISH_TIMEOUT_MS);
      }

      signal.addEventListener('abort', stopCamera);
      cancellations.push(() => signal.removeEventListener('abort', stopCamera));
      scheduleTimeout(onConfirmed, CONFIRMATION_DELAY_MS);
      scheduleTimeout(() => checkProgress(0), PROGRESS_INTERVAL_MS);
      scheduleTimeout(stopCamera, durationMs + FINISH_TIMEOUT_MS);
      // H.264, because a reviewer's browser may not play the default HEVC.
      camera.recordAsync({ maxDuration: durationMs / 1000, codec: 'avc1' }).then(resolve, reject);
    });
    return null;
  } catch (error) {
    camera.stopRecording();
    return error instanceof Error ? error : new Error(String(error));
  } finally {
    for (const cancel of cancellations) cancel();
  }
}
