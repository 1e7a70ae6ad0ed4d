import PQueue from 'p-queue';

import type { Unsubscribe } from '../../types/domain';
import { reportFailure } from '../api/reportFailure';
import type { Platform } from '../platform';
import type { UserSession } from './UserSession';

/** The longest wait stays far below the 10 minutes after which a receipt counts as delayed. */
const MIN_RETRY_DELAY_MS = 5_000;
const MAX_RETRY_DELAY_MS = 120_000;

/**
 * Repeatable work that brings the server and the phone in step, for the life of one session. Runs
 * never overlap. A failed run is repeated after a wait, or at once when the network changes.
 */
export class SyncJob {
  private readonly queue = new PQueue({ concurrency: 1 });
  private waitingRun: Promise<void> | null = null;
  private isDue = false;
  private failureCount = 0;
  private cancelRetry: Unsubscribe | null = null;

  constructor(
    private readonly name: string,
    private readonly session: UserSession,
    private readonly platform: Pick<Platform, 'clock' | 'network'>,
    private readonly run: () => Promise<void>,
  ) {
    session.addCleanup(platform.network.subscribe(() => this.retryRun()));
    session.addCleanup(() => this.clearRetry());
  }

  /** Runs the job as soon as the network and a pending retry wait allow. */
  requestRun(): void {
    this.isDue = true;
    const isBlocked = this.platform.network.getValue() === 'none' || this.session.isExpired$.peek();
    if (isBlocked || this.cancelRetry || this.waitingRun) return;
    this.runNow().catch((error: unknown) => reportFailure(this.name, error));
  }

  /** Settles with a run that starts after this call, whatever the retry wait. */
  runNow(): Promise<void> {
    this.waitingRun ??= this.queue.add(async () => {
      // Starts after the caller's stack, which may be inside a change notification.
      await Promise.resolve();
      this.waitingRun = null;
      await this.runOnce();
    });
    return this.waitingRun;
  }

  private async runOnce(): Promise<void> {
    this.clearRetry();
    this.isDue = false;
    try {
      await this.session.runOperation(this.run);
      this.failureCount = 0;
    } catch (error) {
      this.scheduleRetry();
      throw error;
    }
  }

  private scheduleRetry(): void {
    if (this.session.isClosed) return;
    const delayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** this.failureCount, MAX_RETRY_DELAY_MS);
    this.isDue = true;
    this.failureCount += 1;
    this.cancelRetry = this.platform.clock.scheduleTimeout(() => this.retryRun(), delayMs);
  }

  private retryRun(): void {
    this.clearRetry();
    if (this.isDue) this.requestRun();
  }

  private clearRetry(): void {
    this.cancelRetry?.();
    this.cancelRetry = null;
  }
}
