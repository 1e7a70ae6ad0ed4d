import type { Unsubscribe } from '../../src/types/domain';

export class FakeEventSource<Event> {
  private readonly listeners = new Set<(event: Event) => void>();

  get listenerCount(): number {
    return this.listeners.size;
  }

  subscribe(listener: (event: Event) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  emitEvent(event: Event): void {
    for (const listener of [...this.listeners]) listener(event);
  }
}
