import { observable, type Observable } from '@legendapp/state';

import type { Unsubscribe } from '../../types/domain';
import type { LocationFix, PermissionStatus, Platform } from '../platform';
import { Timeout } from '../Timeout';
import type { GpsState } from './types';

const FIX_TIMEOUT_MS = 5000;
const MAX_GOOD_ACCURACY_M = 50;

/** Publishes the live fix: from the recorder while it runs, else from the idle watcher. */
export class GpsTracker {
  readonly gps$ = observable<GpsState>({ status: 'off', fix: null });
  private readonly fixTimeout: Timeout;
  private readonly watchers = new Set<symbol>();
  private readonly subscriptions: Unsubscribe[];
  private unsubscribeFromLocation: Unsubscribe | null = null;

  constructor(
    private readonly platform: Platform,
    private readonly permission$: Observable<PermissionStatus>,
    private readonly isRecording: () => boolean,
  ) {
    this.fixTimeout = new Timeout(platform.clock, FIX_TIMEOUT_MS, () => this.clearFix());
    this.subscriptions = [
      platform.appState.subscribe(() => this.updateWatch()),
      permission$.onChange(() => {
        this.clearFix();
        this.updateWatch();
      }),
    ];
  }

  publishFix(fix: LocationFix): void {
    const isGood = fix.accuracyM !== null && fix.accuracyM <= MAX_GOOD_ACCURACY_M;
    this.gps$.set({ status: isGood ? 'good' : 'weak', fix });
    this.fixTimeout.restart();
  }

  watchLocation(): Unsubscribe {
    const watcher = Symbol('watcher');
    this.watchers.add(watcher);
    this.updateWatch();
    return () => {
      this.watchers.delete(watcher);
      this.updateWatch();
    };
  }

  /** Runs the idle watcher only while it is needed, since it costs battery. */
  updateWatch(): void {
    const isNeeded =
      this.watchers.size > 0 &&
      !this.isRecording() &&
      this.permission$.peek() === 'granted' &&
      this.platform.appState.getValue() === 'foreground';
    if (isNeeded) {
      this.unsubscribeFromLocation ??= this.platform.location.subscribe((fix) =>
        this.publishFix(fix),
      );
    } else {
      this.unsubscribeFromLocation?.();
      this.unsubscribeFromLocation = null;
    }
  }

  dispose(): void {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.watchers.clear();
    this.updateWatch();
    this.fixTimeout.cancel();
  }

  private clearFix(): void {
    const status = this.permission$.peek() === 'granted' ? 'searching' : 'off';
    this.gps$.set({ status, fix: null });
  }
}
