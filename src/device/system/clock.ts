import type { AppStateMonitor, Clock } from '../../services/platform';

/** A smaller difference between the two clocks is jitter or a network time correction. */
const MIN_SLEEP_MS = 1000;

interface ClockSources {
  getWallClockMs(): number;
  /** Monotonic, but stands still while the phone sleeps. */
  getUptimeMs(): number;
  /** Given where the OS suspends the app in the background. */
  suspension: AppStateMonitor | null;
}

/**
 * Adds the time that the phone slept to its uptime. Without it, a trip that resumes after the
 * screen was locked would date its later segments too early.
 */
export function createClock({ getWallClockMs, getUptimeMs, suspension }: ClockSources): Clock {
  let sleptMs = 0;
  /** Wall clock minus uptime at the last reading, while the app is in the background. */
  let backgroundOffsetMs: number | null = null;

  function addSleepTime(): void {
    const offsetMs = getWallClockMs() - getUptimeMs();
    const increaseMs = offsetMs - (backgroundOffsetMs ?? offsetMs);
    if (increaseMs >= MIN_SLEEP_MS) sleptMs += increaseMs;
    backgroundOffsetMs = suspension?.getValue() === 'background' ? offsetMs : null;
  }

  suspension?.subscribe(addSleepTime);
  return {
    getWallClockMs,
    getElapsedMs() {
      if (backgroundOffsetMs !== null) addSleepTime();
      return Math.round(getUptimeMs() + sleptMs);
    },
    getUtcOffsetMinutes: () => 0 - new Date().getTimezoneOffset(),
    scheduleTimeout(callback, delayMs) {
      const timeout = setTimeout(callback, delayMs);
      return () => clearTimeout(timeout);
    },
  };
}
