import { router, type Href } from 'expo-router';

import type { Services } from '../src/services/types';
import { openVideoFile } from './camera/VideoFileSource';
import { generateTrack } from './drive/generateTrack';
import { parseGpx } from './drive/parseGpx';
import { createPermissions, type Controls } from './phone/controls';
import type { BrowserPlatform } from './phone/createBrowserPlatform';
import type { Hardware } from './phone/hardware';
import { recordTrip, type RunningApp, type TripPlan } from './seed/recordTrip';
import { recordSampleTrips } from './seed/sampleTrips';

declare global {
  interface Window {
    /** Set on the app's page once the app has started. */
    simulator: Simulator;
  }
}

/** Everything that the control panel and the browser tests can do to the simulated phone. */
export class Simulator implements RunningApp {
  constructor(
    readonly hardware: Hardware,
    readonly platform: BrowserPlatform,
    readonly services: Services,
  ) {}

  setControls(patch: Partial<Controls>): void {
    this.hardware.controls.update(patch);
    // The user changes permissions in the system settings, so the app is left and entered again.
    if (patch.permissions && this.hardware.status.getState().appState === 'foreground') {
      this.setAppState('background');
      this.setAppState('foreground');
    }
  }

  setAppState(appState: 'foreground' | 'background'): void {
    this.hardware.status.update({ appState });
  }

  setFreeBytes(freeBytes: number): Promise<void> {
    this.setControls({ capacityBytes: freeBytes + this.hardware.files.computeUsedBytes() });
    return this.services.segments.refreshUsage();
  }

  navigate(path: string): void {
    router.navigate(path as Href);
  }

  recordTrip(plan: TripPlan): Promise<void> {
    return recordTrip(this, plan);
  }

  recordSampleTrips(): Promise<void> {
    return recordSampleTrips(this);
  }

  /** The segments of the signed-in user's newest trip, in ascending index. */
  listLatestSegments() {
    const [trip] = this.services.segments.listTrips('all', { limit: 1 });
    return trip ? this.services.segments.getSegments({ tripId: trip.id }) : [];
  }

  /** Changes one byte in the video of the segment with `index` in the newest trip. */
  async corruptSegment(index: number): Promise<void> {
    const filePath = this.listLatestSegments()[index]?.filePath;
    if (!filePath) throw new Error(`the newest trip has no video at index ${index}`);
    await this.hardware.files.corruptByte(filePath);
  }

  /** Null returns to the drawn road. A running recording keeps its source. */
  async setVideoFile(file: File | null): Promise<void> {
    // The panel's `File` belongs to another realm, where `instanceof Blob` would fail.
    this.hardware.camera.videoFile = file && (await openVideoFile(new Blob([file])));
    this.hardware.status.update({ videoFileName: file?.name ?? null });
  }

  /** Null returns to the generated route. */
  async setTrackFile(file: File | null): Promise<void> {
    this.hardware.drive.track = file ? parseGpx(await file.text()) : generateTrack(0);
    this.hardware.drive.restart();
    this.hardware.status.update({ trackFileName: file?.name ?? null });
  }

  /** Ends the app's process without warning. Reloading the page launches it again. */
  async killApp(): Promise<void> {
    const closed = this.hardware.storage.close();
    this.platform.recorder.kill();
    this.services.dispose();
    this.hardware.status.update({ isKilled: true, dialog: null, wakeLockCount: 0 });
    await closed;
  }

  launchApp(): void {
    location.assign('/');
  }

  /** Kills the app and removes its data and permissions. The server keeps the backup. */
  async erasePhone(): Promise<void> {
    await this.killApp();
    await this.hardware.storage.erase();
    this.platform.notifier.clearAlerts();
    this.hardware.controls.update({ permissions: createPermissions('undetermined') });
  }
}
