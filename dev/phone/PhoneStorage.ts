import { openDB, type IDBPDatabase } from 'idb';

const STORE_NAME = 'entries';
const FLUSH_DELAY_MS = 200;

/** The entries of one namespace, with the prefix removed from their keys. */
export interface Partition<Value> {
  readonly entries: ReadonlyMap<string, Value>;
  setEntry(key: string, value: Value): void;
  deleteEntry(key: string): void;
}

/**
 * The phone's flash memory: read from RAM and written behind to IndexedDB. Each flush is one
 * transaction over all changes, so a reload finds files, database and keys as of one instant.
 */
export class PhoneStorage {
  private readonly changes = new Map<string, (() => unknown) | null>();
  private flushTimer: ReturnType<typeof setTimeout> | undefined;
  private isClosed = false;

  private constructor(
    private readonly database: IDBPDatabase,
    private readonly savedEntries: ReadonlyMap<string, unknown>,
  ) {}

  static async open(): Promise<PhoneStorage> {
    const database = await openDB('roadseal-phone', 1, {
      upgrade: (created) => void created.createObjectStore(STORE_NAME),
    });
    const keys = await database.getAllKeys(STORE_NAME);
    const values: unknown[] = await database.getAll(STORE_NAME);
    return new PhoneStorage(
      database,
      new Map(keys.map((key, index) => [String(key), values[index]])),
    );
  }

  /** The value of `key` when the page loaded. */
  getSavedValue<Value>(key: string): Value | undefined {
    return this.savedEntries.get(key) as Value | undefined;
  }

  /** `getValue` is called at the next flush. Null deletes the entry. */
  scheduleWrite(key: string, getValue: (() => unknown) | null): void {
    this.changes.set(key, getValue);
    this.flushTimer ??= setTimeout(() => this.flush().catch(reportError), FLUSH_DELAY_MS);
  }

  openPartition<Value>(namespace: string): Partition<Value> {
    const prefix = `${namespace}:`;
    const entries = new Map<string, Value>();
    for (const [key, value] of this.savedEntries) {
      if (key.startsWith(prefix)) entries.set(key.slice(prefix.length), value as Value);
    }
    return {
      entries,
      setEntry: (key, value) => {
        entries.set(key, value);
        this.scheduleWrite(prefix + key, () => value);
      },
      deleteEntry: (key) => {
        entries.delete(key);
        this.scheduleWrite(prefix + key, null);
      },
    };
  }

  async flush(): Promise<void> {
    clearTimeout(this.flushTimer);
    this.flushTimer = undefined;
    if (this.isClosed) return;
    const { store, done } = this.database.transaction(STORE_NAME, 'readwrite');
    const requests = [...this.changes].map(([key, getValue]) =>
      getValue ? store.put(getValue(), key) : store.delete(key),
    );
    this.changes.clear();
    await Promise.all([...requests, done]);
  }

  /** Saves the state at the instant of the call and discards every later write. */
  close(): Promise<void> {
    const flushed = this.flush();
    this.isClosed = true;
    return flushed;
  }

  async erase(): Promise<void> {
    this.isClosed = true;
    await this.database.clear(STORE_NAME);
  }
}
