import type { Monitor } from '../../src/services/platform';
import type { Unsubscribe } from '../../src/types/domain';

/**
 * Immutable state with listeners. The panel reads it from outside the app's iframe, where the
 * app's Legend State observables cannot be tracked.
 */
export class Store<State extends object> {
  private readonly listeners = new Set<(state: State, previous: State) => void>();

  constructor(private state: State) {}

  getState = (): State => this.state;

  subscribe = (listener: (state: State, previous: State) => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  update(patch: Partial<State>): void {
    const previous = this.state;
    this.state = { ...previous, ...patch };
    for (const listener of [...this.listeners]) listener(this.state, previous);
  }

  createMonitor<Key extends keyof State>(key: Key): Monitor<State[Key]> {
    return {
      getValue: () => this.state[key],
      subscribe: (listener) =>
        this.subscribe((state, previous) => {
          if (state[key] !== previous[key]) listener(state[key]);
        }),
    };
  }
}

/** A store that survives a reload, also one that follows a kill. */
export function createPersistentStore<State extends object>(key: string, defaults: State) {
  const saved = JSON.parse(localStorage.getItem(key) ?? '{}') as Partial<State>;
  const store = new Store<State>({ ...defaults, ...saved });
  store.subscribe((state) => localStorage.setItem(key, JSON.stringify(state)));
  return store;
}
