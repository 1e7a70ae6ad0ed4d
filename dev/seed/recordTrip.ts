import type { Services } from '../../src/services/types';
import type { Controls } from '../phone/controls';
import type { BrowserPlatform } from '../phone/createBrowserPlatform';
import type { Hardware } from '../phone/hardware';

export interface RunningApp {
  hardware: Hardware;
  platform: BrowserPlatform;
  services: Services;
  setControls(patch: Partial<Controls>): void;
}

export interface TripPlan {
  seconds: number;
  /** In ascending order. */
  impacts?: { atSeconds: number; peakG: number }[];
}

/** Records one trip through the real services, as fast as the machine can encode it. */
export async function recordTrip(
  { hardware: { clock, controls }, platform, services: { recording } }: RunningApp,
  { seconds, impacts = [] }: TripPlan,
): Promise<void> {
  const { phase } = recording.state$.get();
  if (phase !== 'idle') throw new Error(`recordTrip: expected phase idle, found ${phase}`);
  const { clockSpeed } = controls.getState();
  controls.update({ clockSpeed: 0 });
  try {
    await recording.startRecording();
    const { tripStartElapsedMs } = recording.state$.get();
    if (tripStartElapsedMs === null) {
      throw new Error(`recording did not start: stopReason=${recording.stopReason$.get()}`);
    }
    const advanceTo = (tripSeconds: number) =>
      clock.advanceTime(tripStartElapsedMs + tripSeconds * 1000 - clock.getElapsedMs());
    for (const { atSeconds, peakG } of impacts) {
      await advanceTo(atSeconds);
      platform.recorder.simulateImpact(peakG);
    }
    // One millisecond short, so that a multiple of 30 s does not open another segment.
    await advanceTo(seconds - 0.001);
    await recording.stopRecording();
  } finally {
    controls.update({ clockSpeed });
  }
}
