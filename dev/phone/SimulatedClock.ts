import PQueue from 'p-queue';

import type { Clock } from '../../src/services/platform';
import type { Unsubscribe } from '../../src/types/domain';

/**
 * A receipt is `valid` from 10 minutes after a segment's end back to 2 minutes before it. Starting
 * this far in the past leaves 8 minutes of fast-forward, or 4 of pause, inside that range.
 */
export const INITIAL_CLOCK_OFFSET_MS = -6 * 60_000;

const TICK_INTERVAL_MS = 10;
/** Bounds one fast step, so that a machine that cannot keep up falls behind instead of freezing. */
const MAX_FAST_TICK_MS = 100;

interface Timer {
  dueMs: number;
  run(): Promise<void> | void;
}

/** Time that moves only from timer to timer, so that nothing is skipped at any speed. */
export class SimulatedClock implements Clock {
  private elapsedMs = 0;
  private wallClockOriginMs: number;
  private readonly timers = new Set<Timer>();
  private readonly advances = new PQueue({ concurrency: 1 });

  constructor(offsetMs: number) {
    this.wallClockOriginMs = Date.now() + offsetMs;
  }

  getWallClockMs(): number {
    return this.wallClockOriginMs + this.elapsedMs;
  }

  /** Sets the phone's time of day. Elapsed time and timers are unaffected. */
  setWallClockMs(wallClockMs: number): void {
    this.wallClockOriginMs = wallClockMs - this.elapsedMs;
  }

  getElapsedMs(): number {
    return this.elapsedMs;
  }

  getUtcOffsetMinutes(): number {
    // Subtracting, unlike negating, never gives -0.
    return 0 - new Date(this.getWallClockMs()).getTimezoneOffset();
  }

  scheduleTimeout(callback: () => void, delayMs: number): Unsubscribe {
    return this.scheduleTask(() => void callback(), delayMs);
  }

  /** Time stands still until `task` settles, so `task` must not wait for a timer of this clock. */
  scheduleTask(task: Timer['run'], delayMs: number): Unsubscribe {
    const timer = { dueMs: this.elapsedMs + Math.max(0, Math.round(delayMs)), run: task };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  }

  scheduleInterval(callback: () => void, intervalMs: number): Unsubscribe {
    const runAndRepeat = () => {
      cancelTimeout = this.scheduleTimeout(runAndRepeat, intervalMs);
      callback();
    };
    let cancelTimeout = this.scheduleTimeout(runAndRepeat, intervalMs);
    return () => cancelTimeout();
  }

  /** Runs every timer that is due within `durationMs`, in order, as fast as possible. */
  advanceTime(durationMs: number): Promise<void> {
    return this.advances.add(async () => {
      const endMs = this.elapsedMs + durationMs;
      for (let timer = this.findDueTimer(endMs); timer; timer = this.findDueTimer(endMs)) {
        this.timers.delete(timer);
        this.elapsedMs = timer.dueMs;
        try {
          await timer.run();
        } catch (error) {
          // As with `setTimeout`, one failing callback does not stop the others.
          reportError(error);
        }
      }
      this.elapsedMs = endMs;
    });
  }

  /** Follows real time, multiplied by `getSpeed()`, for the life of the page. */
  async followRealTime(getSpeed: () => number): Promise<never> {
    let previousMs = Math.round(performance.now());
    let previousSpeed = getSpeed();
    for (;;) {
      await new Promise((resolve) => setTimeout(resolve, TICK_INTERVAL_MS));
      const nowMs = Math.round(performance.now());
      const speed = Math.min(previousSpeed, getSpeed());
      const stepMs = Math.min(nowMs - previousMs, speed > 1 ? MAX_FAST_TICK_MS : Infinity);
      previousMs = nowMs;
      previousSpeed = getSpeed();
      await this.advanceTime(stepMs * speed);
    }
  }

  private findDueTimer(endMs: number): Timer | undefined {
    let earliest: Timer | undefined;
    for (const timer of this.timers) {
      if (timer.dueMs <= endMs && (!earliest || timer.dueMs < earliest.dueMs)) earliest = timer;
    }
    return earliest;
  }
}
