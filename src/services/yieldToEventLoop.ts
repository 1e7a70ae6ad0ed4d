import type { Clock } from './platform';

/** Lets the screen draw and take touches in the middle of a long operation. */
export function yieldToEventLoop(clock: Clock): Promise<void> {
  return new Promise((resolve) => clock.scheduleTimeout(resolve, 0));
}
