import { EventEmitter } from 'eventemitter3';

import type { Monitor } from '../services/platform';
import type { Unsubscribe } from '../types/domain';

export interface EventSource<Event> {
  subscribe(listener: (event: Event) => void): Unsubscribe;
  emitEvent(event: Event): void;
}

export function createEventSource<Event>(): EventSource<Event> {
  const emitter = new EventEmitter();
  return {
    subscribe(listener) {
      emitter.on('event', listener);
      return () => void emitter.off('event', listener);
    },
    emitEvent: (event) => void emitter.emit('event', event),
  };
}

export interface WritableMonitor<Value> extends Monitor<Value> {
  setValue(value: Value): void;
}

export function createMonitor<Value>(initialValue: Value): WritableMonitor<Value> {
  const { subscribe, emitEvent } = createEventSource<Value>();
  let value = initialValue;
  return {
    subscribe,
    getValue: () => value,
    setValue(nextValue) {
      if (nextValue === value) return;
      value = nextValue;
      emitEvent(nextValue);
    },
  };
}
