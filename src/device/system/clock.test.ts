import { describe, expect, it } from 'vitest';

import { FakeMonitor } from '../../../dev/fakes/FakeMonitor';
import { createClock } from './clock';

function createPhone() {
  const time = { wallClockMs: 1_800_000_000_000, uptimeMs: 5000 };
  const appState = new FakeMonitor('foreground');
  const clock = createClock({
    getWallClockMs: () => time.wallClockMs,
    getUptimeMs: () => time.uptimeMs,
    suspension: appState,
  });
  return { time, appState, clock };
}

describe('createClock', () => {
  it('counts the time that the phone slept in the background', () => {
    const { time, appState, clock } = createPhone();
    appState.setValue('background');
    time.wallClockMs += 300_000;
    time.uptimeMs += 10_000;
    appState.setValue('foreground');

    expect(clock.getElapsedMs()).toBe(305_000);
  });

  it('counts a sleep once when it is read before the foreground event', () => {
    const { time, appState, clock } = createPhone();
    appState.setValue('background');
    time.wallClockMs += 60_000;
    expect(clock.getElapsedMs()).toBe(65_000);

    appState.setValue('foreground');
    expect(clock.getElapsedMs()).toBe(65_000);
  });

  it('ignores a clock change in the foreground', () => {
    const { time, clock } = createPhone();
    time.wallClockMs += 3_600_000;

    expect(clock.getElapsedMs()).toBe(5000);
  });

  it('does not go back when the clock is set back in the background', () => {
    const { time, appState, clock } = createPhone();
    appState.setValue('background');
    time.wallClockMs -= 72_000_000;
    appState.setValue('foreground');

    expect(clock.getElapsedMs()).toBe(5000);
  });
});
