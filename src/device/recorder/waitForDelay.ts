import type { Clock } from '../../services/platform';

export function waitForDelay(clock: Clock, delayMs: number): Promise<void> {
  return new Promise((resolve) => void clock.scheduleTimeout(resolve, delayMs));
}
