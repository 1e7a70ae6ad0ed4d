import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import type { Database } from '../../src/services/platform';
import type { PhoneStorage } from './PhoneStorage';

const STORAGE_KEY = 'database';

export async function openDatabase(storage: PhoneStorage): Promise<Database> {
  const sqlJs = await initSqlJs({ locateFile: () => wasmUrl });
  const client = new sqlJs.Database(storage.getSavedValue<Uint8Array>(STORAGE_KEY));

  const exportDatabase = () => {
    // `export` reopens the connection, which resets its pragmas.
    const hasForeignKeys = client.exec('PRAGMA foreign_keys')[0]?.values[0]?.[0] === 1;
    const bytes = client.export();
    if (hasForeignKeys) client.run('PRAGMA foreign_keys = ON');
    return bytes;
  };
  const logQuery = (query: string) => {
    if (!/^\s*select/i.test(query)) storage.scheduleWrite(STORAGE_KEY, exportDatabase);
  };
  return drizzle(client, { logger: { logQuery } });
}
