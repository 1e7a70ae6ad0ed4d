import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

import migrations from './migrations/migrations';

/** Expo's migrator reads bundled SQL instead of files, and works with any synchronous driver. */
export function migrateDatabase(database: BaseSQLiteDatabase<'sync', unknown>): Promise<void> {
  return migrate(database as ExpoSQLiteDatabase, migrations);
}
