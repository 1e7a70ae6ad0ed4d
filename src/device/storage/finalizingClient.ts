import type {
  SQLiteBindParams,
  SQLiteDatabase,
  SQLiteExecuteSyncResult,
  SQLiteStatement,
} from 'expo-sqlite';

/**
 * A client for Drizzle's expo-sqlite driver that finalizes each statement once it has run. The
 * driver prepares a statement for every query and finalizes none, and garbage collection does not
 * free them, so each GPS sample of a drive would leak native memory.
 */
export function createFinalizingClient(
  connection: Pick<SQLiteDatabase, 'prepareSync'>,
): SQLiteDatabase {
  function runQuery<Row>(
    source: string,
    execute: (statement: SQLiteStatement) => SQLiteExecuteSyncResult<Row>,
  ) {
    const statement = connection.prepareSync(source);
    try {
      const result = execute(statement);
      const rows = result.getAllSync();
      return {
        changes: result.changes,
        lastInsertRowId: result.lastInsertRowId,
        getAllSync: () => rows,
        getFirstSync: () => rows[0] ?? null,
      };
    } finally {
      statement.finalizeSync();
    }
  }

  const client = {
    prepareSync: (source: string) => ({
      executeSync: (params: SQLiteBindParams) =>
        runQuery(source, (statement) => statement.executeSync(params)),
      executeForRawResultSync: (params: SQLiteBindParams) =>
        runQuery(source, (statement) => statement.executeForRawResultSync(params)),
    }),
  };
  // The driver's parameter type is the whole class, but it calls only these methods.
  return client as unknown as SQLiteDatabase;
}
