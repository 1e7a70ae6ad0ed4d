import { drizzle } from 'drizzle-orm/expo-sqlite';
import { openDatabaseSync } from 'expo-sqlite';

import type { Database } from '../../services/platform';
import { createFinalizingClient } from './finalizingClient';

export function openDatabase(): Database {
  const connection = openDatabaseSync('roadseal.db');
  // A seal must survive the loss of power that a crash can cause, so every commit is synced.
  connection.execSync('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL;');
  return drizzle(createFinalizingClient(connection));
}
