import { expect, test } from 'vitest';

import { SimulatedClock } from './SimulatedClock';

test('runs timers in order, each at its own time', async () => {
  const clock = new SimulatedClock(0);
  const times = [];
  for (const delayMs of [3000, 1000, 5001]) {
    clock.scheduleTimeout(() => times.push(clock.getElapsedMs()), delayMs);
  }

  await clock.advanceTime(5000);

  expect(times).toEqual([1000, 3000]);
});

test('stands still until a task has settled', async () => {
  const clock = new SimulatedClock(0);
  let elapsedAfterWorkMs;
  clock.scheduleTask(async () => {
    await new Promise(setImmediate);
    elapsedAfterWorkMs = clock.getElapsedMs();
  }, 100);

  await clock.advanceTime(5000);

  expect(elapsedAfterWorkMs).toBe(100);
});

test('stops an interval that its own callback cancels', async () => {
  const clock = new SimulatedClock(0);
  let callCount = 0;
  const cancelInterval = clock.scheduleInterval(() => ++callCount === 2 && cancelInterval(), 1000);

  await clock.advanceTime(10_000);

  expect(callCount).toBe(2);
});
