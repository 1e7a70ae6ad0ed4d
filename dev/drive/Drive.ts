import type { Clock, LocationFix } from '../../src/services/platform';
import type { ControlStore } from '../phone/controls';
import { generateTrack } from './generateTrack';
import type { Track } from './Track';

const WEAK_ACCURACY_M = 80;

/** The one drive that both the camera and the GPS observe. */
export class Drive {
  track: Track = generateTrack(0);
  private startElapsedMs = 0;

  constructor(
    private readonly clock: Clock,
    private readonly controls: ControlStore,
  ) {}

  /** Every recording starts at the beginning of the track, so that it is repeatable. */
  restart(): void {
    this.startElapsedMs = this.clock.getElapsedMs();
  }

  getTimeMs(): number {
    return this.clock.getElapsedMs() - this.startElapsedMs;
  }

  /** Null while there is no GPS signal. */
  getFix(): LocationFix | null {
    const { gpsQuality } = this.controls.getState();
    if (gpsQuality === 'none') return null;
    const { lat, lon, speedMps, accuracyM } = this.track.getPointAtTime(this.getTimeMs());
    return { lat, lon, speedMps, accuracyM: gpsQuality === 'weak' ? WEAK_ACCURACY_M : accuracyM };
  }
}
