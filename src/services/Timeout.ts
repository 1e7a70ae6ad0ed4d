import type { Unsubscribe } from '../types/domain';
import type { Clock } from './platform';

/** A timeout that can be postponed. */
export class Timeout {
  private cancelScheduled: Unsubscribe | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly delayMs: number,
    private readonly onExpire: () => void,
  ) {}

  restart(): void {
    this.cancel();
    this.cancelScheduled = this.clock.scheduleTimeout(this.onExpire, this.delayMs);
  }

  cancel(): void {
    this.cancelScheduled?.();
    this.cancelScheduled = null;
  }
}
