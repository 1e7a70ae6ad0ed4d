import type { z } from 'zod';

import { throwIfCancelled } from '../api/errors';
import type { KeyValueStore } from '../platform';
import { readJson } from '../readJson';

/** One user's JSON values in the key-value store. */
export class UserStorage {
  private readonly keyPrefix: string;

  /** Writes are refused once `signal` aborts, so none outlives the deletion of an account. */
  constructor(
    private readonly store: KeyValueStore,
    userId: string,
    private readonly signal?: AbortSignal,
  ) {
    this.keyPrefix = `user.${userId}.`;
  }

  readValue<Value>(name: string, schema: z.ZodType<Value>): Promise<Value | null> {
    return readJson(this.store, this.keyPrefix + name, schema);
  }

  async writeValue(name: string, value: unknown): Promise<void> {
    throwIfCancelled(this.signal);
    await this.store.setItem(this.keyPrefix + name, JSON.stringify(value));
  }

  async removeValue(name: string): Promise<void> {
    throwIfCancelled(this.signal);
    await this.store.removeItem(this.keyPrefix + name);
  }

  async listNames(): Promise<string[]> {
    const keys = await this.store.getAllKeys();
    return keys
      .filter((key) => key.startsWith(this.keyPrefix))
      .map((key) => key.slice(this.keyPrefix.length));
  }

  async removeAllValues(): Promise<void> {
    for (const name of await this.listNames()) await this.removeValue(name);
  }
}
