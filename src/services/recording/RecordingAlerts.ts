import type { i18n } from 'i18next';
import PQueue from 'p-queue';

import type { AlertContent, Notifier, RecorderStatus } from '../platform';
import { reportError } from '../reportError';
import type { StopReason } from './types';

const PROBLEM_ALERT_ID = 'recording-problem';
const WATCHDOG_ALERT_ID = 'recording-watchdog';
const WATCHDOG_DELAY_MS = 90_000;

type Problem = StopReason | NonNullable<RecorderStatus['interruption']> | 'stalled';

/** The notifications that tell a driver who is not looking that nothing is being recorded. */
export class RecordingAlerts {
  /** Keeps calls in order, so that a cancellation never overtakes the alert that it cancels. */
  private readonly queue = new PQueue({ concurrency: 1 });

  constructor(
    private readonly notifier: Notifier,
    private readonly i18n: i18n,
  ) {}

  showProblem(problem: Problem): void {
    this.enqueueCall(() => this.notifier.showAlert(PROBLEM_ALERT_ID, this.getContent(problem)));
  }

  clearProblem(): void {
    this.enqueueCall(() => this.notifier.cancelAlert(PROBLEM_ALERT_ID));
  }

  /** A dead process cannot raise an alert, so the OS holds one that a live process postpones. */
  postponeWatchdog(): void {
    const content = this.getContent('watchdog');
    this.enqueueCall(() =>
      this.notifier.scheduleAlert(WATCHDOG_ALERT_ID, content, WATCHDOG_DELAY_MS),
    );
  }

  cancelWatchdog(): void {
    this.enqueueCall(() => this.notifier.cancelAlert(WATCHDOG_ALERT_ID));
  }

  waitUntilDelivered(): Promise<void> {
    return this.queue.onIdle();
  }

  private getContent(kind: Problem | 'watchdog'): AlertContent {
    return {
      channelName: this.i18n.t('notifications.alertChannelName'),
      title: this.i18n.t(`notifications.alerts.${kind}.title`),
      body: this.i18n.t(`notifications.alerts.${kind}.body`),
    };
  }

  private enqueueCall(call: () => Promise<void>): void {
    this.queue.add(call).catch((error: unknown) => reportError('updating an alert', error));
  }
}
