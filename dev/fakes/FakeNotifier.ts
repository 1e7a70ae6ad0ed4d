import type { AlertContent, Clock, Notifier } from '../../src/services/platform';
import type { Unsubscribe } from '../../src/types/domain';

export class FakeNotifier implements Notifier {
  private readonly shownAlerts = new Map<string, AlertContent>();
  private readonly scheduledAlerts = new Map<string, Unsubscribe>();

  constructor(private readonly clock: Clock) {}

  getShownAlerts(): AlertContent[] {
    return [...this.shownAlerts.values()];
  }

  async showAlert(id: string, content: AlertContent): Promise<void> {
    this.removeAlert(id);
    this.shownAlerts.set(id, content);
  }

  async scheduleAlert(id: string, content: AlertContent, delayMs: number): Promise<void> {
    this.removeAlert(id);
    const cancelTimeout = this.clock.scheduleTimeout(() => this.showAlert(id, content), delayMs);
    this.scheduledAlerts.set(id, cancelTimeout);
  }

  async cancelAlert(id: string): Promise<void> {
    this.removeAlert(id);
  }

  private removeAlert(id: string): void {
    this.scheduledAlerts.get(id)?.();
    this.scheduledAlerts.delete(id);
    this.shownAlerts.delete(id);
  }
}
