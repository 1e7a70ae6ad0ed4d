import type { AlertContent, Notifier } from '../../src/services/platform';
import type { Hardware } from './hardware';
import { createPersistentStore } from './Store';

export interface Alert extends AlertContent {
  id: string;
  dueWallClockMs: number;
}

/** Alerts belong to the operating system, so they outlive a kill and a reload. */
export class SimulatedNotifier implements Notifier {
  private readonly store = createPersistentStore<{ alerts: Alert[] }>('alerts', { alerts: [] });

  constructor(private readonly hardware: Hardware) {}

  listShownAlerts(): Alert[] {
    const { clock, controls } = this.hardware;
    if (controls.getState().permissions.notifications !== 'granted') return [];
    return this.store
      .getState()
      .alerts.filter((alert) => alert.dueWallClockMs <= clock.getWallClockMs());
  }

  showAlert(id: string, content: AlertContent): Promise<void> {
    return this.scheduleAlert(id, content, 0);
  }

  async scheduleAlert(id: string, content: AlertContent, delayMs: number): Promise<void> {
    const alert = {
      ...content,
      id,
      dueWallClockMs: this.hardware.clock.getWallClockMs() + delayMs,
    };
    this.store.update({ alerts: [alert, ...this.listOtherAlerts(id)] });
  }

  async cancelAlert(id: string): Promise<void> {
    this.store.update({ alerts: this.listOtherAlerts(id) });
  }

  clearAlerts(): void {
    this.store.update({ alerts: [] });
  }

  private listOtherAlerts(id: string): Alert[] {
    return this.store.getState().alerts.filter((alert) => alert.id !== id);
  }
}
