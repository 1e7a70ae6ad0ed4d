import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import type { PreviewConfig } from '../../dev/config';
import { createPermissions, type Controls } from '../../dev/phone/controls';
import type { Backend } from '../../dev/runner/backend';
import type { TripPlan } from '../../dev/seed/recordTrip';
import type {} from '../../dev/Simulator';
import type { Segment } from '../../src/services/segments/types';
import type { Settings } from '../../src/services/settings/types';
import { pressButton } from './pageActions';

/** Few frames keep encoding fast; landscape gives videos the shape of a mounted phone's. */
const TEST_CONTROLS: Partial<Controls> = { frameRate: 2, orientation: 'landscape' };

export interface Credentials {
  email: string;
  password: string;
}

export function createCredentials(): Credentials {
  return {
    email: `driver-${randomUUID().slice(0, 8)}@example.com`,
    password: 'a long test password',
  };
}

/**
 * The simulated phone in a page. Its methods set up state through the app's services and drive the
 * simulation; a test taps and reads the screens through `page`.
 */
export class Phone {
  private constructor(readonly page: Page) {}

  static async open(page: Page, backend: Backend, { hasTestLogin = false } = {}): Promise<Phone> {
    const config: PreviewConfig = {
      serverUrl: backend.url,
      issuerUrl: backend.issuerUrl,
      hasTestLogin,
      initialControls: TEST_CONTROLS,
    };
    await page.addInitScript((value) => (window.previewConfig = value), config);
    // With a running preview, a file saved meanwhile would otherwise reload the page mid-test.
    await page.routeWebSocket(/\/(hot|message)\b/, () => {});
    const phone = new Phone(page);
    await phone.launchApp();
    return phone;
  }

  async launchApp(): Promise<void> {
    await this.page.goto('/');
    await this.page.waitForFunction(
      () => window.simulator && document.querySelector('#root [role="button"]'),
      null,
      { timeout: 120_000 },
    );
  }

  /** Creates an account, grants every permission and skips the first-run flow. Ends on Record. */
  async signUp(credentials = createCredentials()): Promise<Credentials> {
    await this.completeOnboarding();
    await this.page.evaluate((input) => window.simulator.services.auth.signUp(input), credentials);
    await expect(this.page.getByRole('tab').first()).toBeVisible();
    return credentials;
  }

  async completeOnboarding(): Promise<void> {
    await this.setControls({ permissions: createPermissions('granted') });
    await this.updateSettings({ hasCompletedOnboarding: true });
  }

  setControls(patch: Partial<Controls>): Promise<void> {
    return this.page.evaluate((value) => window.simulator.setControls(value), patch);
  }

  updateSettings(patch: Partial<Settings>): Promise<void> {
    return this.page.evaluate(
      (value) => window.simulator.services.settings.updateSettings(value),
      patch,
    );
  }

  navigate(path: string): Promise<void> {
    return this.page.evaluate((value) => window.simulator.navigate(value), path);
  }

  openTab(name: 'Record' | 'Clips' | 'Uploads' | 'Settings'): Promise<void> {
    return this.page.getByRole('tab', { name }).click();
  }

  advanceTime(seconds: number): Promise<void> {
    return this.page.evaluate(
      (ms) => window.simulator.hardware.clock.advanceTime(ms),
      seconds * 1000,
    );
  }

  simulateImpact(peakG: number): Promise<void> {
    return this.page.evaluate((g) => window.simulator.platform.recorder.simulateImpact(g), peakG);
  }

  setAppState(appState: 'foreground' | 'background'): Promise<void> {
    return this.page.evaluate((value) => window.simulator.setAppState(value), appState);
  }

  setFreeBytes(freeBytes: number): Promise<void> {
    return this.page.evaluate((value) => window.simulator.setFreeBytes(value), freeBytes);
  }

  /** Presses Start with the clock paused, so that only `advanceTime` lengthens the trip. */
  async startRecording(): Promise<void> {
    await this.setControls({ clockSpeed: 0 });
    await pressButton(this.page, 'Start recording');
    await expect(this.page.getByRole('timer')).toHaveText('REC 0:00');
  }

  /** Presses Stop, lets the clock run again, and resolves to the trip's segments. */
  async stopRecording(): Promise<Segment[]> {
    await pressButton(this.page, 'Stop recording');
    await expect(this.page.getByRole('timer')).toHaveText('Ready');
    await this.setControls({ clockSpeed: 1 });
    return this.listLatestSegments();
  }

  /** Records a whole trip without the Record screen, and resolves to its segments. */
  async recordDrive(plan: TripPlan): Promise<Segment[]> {
    await this.page.evaluate((value) => window.simulator.recordTrip(value), plan);
    return this.listLatestSegments();
  }

  /** Records the test login's three trips and resolves to the segments of the last one. */
  async recordSampleTrips(): Promise<Segment[]> {
    await this.page.evaluate(() => window.simulator.recordSampleTrips());
    return this.listLatestSegments();
  }

  listLatestSegments(): Promise<Segment[]> {
    return this.page.evaluate(() => window.simulator.listLatestSegments());
  }

  corruptSegment(index: number): Promise<void> {
    return this.page.evaluate((value) => window.simulator.corruptSegment(value), index);
  }

  /** Waits until the server has the video, receipt and metadata of the whole newest trip. */
  async waitUntilBackedUp(): Promise<void> {
    const listPendingIndexes = async () =>
      (await this.listLatestSegments())
        .filter(
          ({ uploadState, receipt, pendingMetadataChanges }) =>
            uploadState !== 'uploaded' || !receipt || pendingMetadataChanges > 0,
        )
        .map(({ index }) => index);
    await expect.poll(listPendingIndexes, { intervals: [100] }).toEqual([]);
  }

  async killAndRelaunchApp(): Promise<void> {
    await this.page.evaluate(() => window.simulator.killApp());
    await this.launchApp();
  }

  /** Leaves the phone as new, on the Sign-in screen. */
  async erasePhone(): Promise<void> {
    await this.page.evaluate(() => window.simulator.erasePhone());
    await this.launchApp();
  }
}
