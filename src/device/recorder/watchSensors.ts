import type { RecorderEvent } from '../../services/platform';
import type { Unsubscribe } from '../../types/domain';
import type { IosRecorderDependencies } from './iosTypes';

const PEAK_WINDOW_MS = 100;

/** Emits location fixes, and the highest acceleration of each 100 ms window. */
export function watchSensors(
  { clock, location, subscribeToAccelerometer }: IosRecorderDependencies,
  isLocationEnabled: boolean,
  emitEvent: (event: RecorderEvent) => void,
): Unsubscribe {
  let peak: Extract<RecorderEvent, { type: 'acceleration' }> | null = null;
  const getWindowIndex = (elapsedMs: number) => Math.floor(elapsedMs / PEAK_WINDOW_MS);

  function flushPeak(): void {
    if (peak) emitEvent(peak);
    peak = null;
  }

  const unsubscribeAccelerometer = subscribeToAccelerometer(({ x, y, z }) => {
    const elapsedMs = clock.getElapsedMs();
    if (peak && getWindowIndex(peak.elapsedMs) !== getWindowIndex(elapsedMs)) flushPeak();
    const peakG = Math.hypot(x, y, z);
    if (!peak || peakG > peak.peakG) peak = { type: 'acceleration', elapsedMs, peakG };
  });
  const unsubscribeLocation = isLocationEnabled
    ? location.subscribe((fix) =>
        emitEvent({ type: 'location', elapsedMs: clock.getElapsedMs(), fix }),
      )
    : null;

  return () => {
    unsubscribeAccelerometer();
    unsubscribeLocation?.();
    flushPeak();
  };
}
