import type { Monitor } from '../../src/services/platform';
import { FakeEventSource } from './FakeEventSource';

export class FakeMonitor<Value> extends FakeEventSource<Value> implements Monitor<Value> {
  constructor(private value: Value) {
    super();
  }

  getValue(): Value {
    return this.value;
  }

  setValue(value: Value): void {
    if (value === this.value) return;
    this.value = value;
    this.emitEvent(value);
  }
}
