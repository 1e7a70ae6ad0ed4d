import type { NetworkType, PermissionName, PermissionStatus } from '../../src/services/platform';
import type { Store } from './Store';

export type TimeOfDay = 'day' | 'dusk' | 'night';

/** The conditions that the panel and tests set. They survive a reload. */
export interface Controls {
  network: NetworkType;
  /** Added to every block upload, which would otherwise be too fast to watch or interrupt. */
  blockDelayMs: number;
  isInCall: boolean;
  isCameraTaken: boolean;
  /** The recorder stays open and writes nothing. */
  isStalled: boolean;
  heat: 'normal' | 'severe' | 'critical';
  /** `track` follows the track's own accuracy, which has weak stretches. */
  gpsQuality: 'track' | 'weak' | 'none';
  /** The free space while the app has no files. */
  capacityBytes: number;
  /** Zero bytes appended to each finished video, to give it the size of a phone's. */
  paddingBytes: number;
  frameRate: number;
  timeOfDay: TimeOfDay;
  /** Turns the phone frame and the recorded video. */
  orientation: 'portrait' | 'landscape';
  /** `ios` records only in the foreground, with gaps, into files that a kill leaves unreadable. */
  recorder: 'android' | 'ios';
  permissions: Record<PermissionName, PermissionStatus>;
  /** Simulated time per real time; 0 pauses the clock. */
  clockSpeed: number;
}

export type ControlStore = Store<Controls>;

export function createPermissions(status: PermissionStatus): Controls['permissions'] {
  return {
    camera: status,
    microphone: status,
    location: status,
    backgroundLocation: status,
    notifications: status,
  };
}

export const DEFAULT_CONTROLS: Controls = {
  network: 'wifi',
  blockDelayMs: 0,
  isInCall: false,
  isCameraTaken: false,
  isStalled: false,
  heat: 'normal',
  gpsQuality: 'track',
  capacityBytes: 38.2 * 1024 ** 3,
  paddingBytes: 0,
  frameRate: 24,
  timeOfDay: 'dusk',
  orientation: 'portrait',
  recorder: 'android',
  permissions: createPermissions('undetermined'),
  clockSpeed: 1,
};
