import { setImmediate } from 'node:timers/promises';

import type { Clock } from '../../src/services/platform';
import type { Unsubscribe } from '../../src/types/domain';

interface Timer {
  dueMs: number;
  callback: () => void;
}

/** A clock that moves only when a test advances it. A timeout of 0 ms fires by itself. */
export class ManualClock implements Clock {
  utcOffsetMinutes = 0;
  private elapsedMs = 0;
  private wallClockOriginMs: number;
  private readonly timers = new Set<Timer>();

  constructor(startTime = '2027-01-09T08:00:00.000Z') {
    this.wallClockOriginMs = Date.parse(startTime);
  }

  get timerCount(): number {
    return this.timers.size;
  }

  getWallClockMs(): number {
    return this.wallClockOriginMs + this.elapsedMs;
  }

  getElapsedMs(): number {
    return this.elapsedMs;
  }

  getUtcOffsetMinutes(): number {
    return this.utcOffsetMinutes;
  }

  scheduleTimeout(callback: () => void, delayMs: number): Unsubscribe {
    const timer = { dueMs: this.elapsedMs + Math.max(0, delayMs), callback };
    this.timers.add(timer);
    if (delayMs <= 0) void setImmediate().then(() => this.fireTimer(timer));
    return () => void this.timers.delete(timer);
  }

  /** Moves the wall clock alone, as the user or the network time service can. */
  shiftWallClock(deltaMs: number): void {
    this.wallClockOriginMs += deltaMs;
  }

  /** Fires due timers in order, letting promises settle after each. 0 only settles promises. */
  async advanceTime(durationMs: number): Promise<void> {
    const endMs = this.elapsedMs + durationMs;
    await setImmediate();
    for (let timer = this.findDueTimer(endMs); timer; timer = this.findDueTimer(endMs)) {
      this.elapsedMs = timer.dueMs;
      this.fireTimer(timer);
      await setImmediate();
    }
    this.elapsedMs = endMs;
  }

  private findDueTimer(endMs: number): Timer | undefined {
    const dueTimers = [...this.timers].filter((timer) => timer.dueMs <= endMs);
    return dueTimers.sort((left, right) => left.dueMs - right.dueMs)[0];
  }

  private fireTimer(timer: Timer): void {
    if (this.timers.delete(timer)) timer.callback();
  }
}
