import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import { integer, sqliteTable } from 'drizzle-orm/sqlite-core';
import initSqlJs from 'sql.js';
import { describe, expect, it } from 'vitest';

import { createFinalizingClient } from './finalizingClient';

const samples = sqliteTable('samples', { id: integer().primaryKey() });

/** Drizzle's real driver, on a connection with expo-sqlite's interface. */
async function openDatabase() {
  const engine = new (await initSqlJs()).Database();
  engine.run('CREATE TABLE samples (id INTEGER PRIMARY KEY)');
  const openStatements = new Set();

  function prepareSync(source) {
    const statement = engine.prepare(source);
    openStatements.add(statement);
    const execute = (readRow) => (params) => {
      statement.bind(params);
      function getAllSync() {
        const rows = [];
        while (statement.step()) rows.push(readRow());
        return rows;
      }
      return { getAllSync };
    };
    return {
      executeSync: execute(() => statement.getAsObject()),
      executeForRawResultSync: execute(() => statement.get()),
      finalizeSync() {
        openStatements.delete(statement);
        statement.free();
      },
    };
  }
  return { database: drizzle(createFinalizingClient({ prepareSync })), openStatements };
}

describe('createFinalizingClient', () => {
  it('returns the rows of built and raw queries', async () => {
    const { database } = await openDatabase();
    database
      .insert(samples)
      .values([{ id: 1 }, { id: 2 }])
      .run();

    expect(database.select().from(samples).all()).toEqual([{ id: 1 }, { id: 2 }]);
    expect(database.get(sql`SELECT max(id) AS lastId FROM samples`)).toEqual({ lastId: 2 });
  });

  it('leaves no statement open after a transaction', async () => {
    const { database, openStatements } = await openDatabase();
    database.transaction((transaction) => transaction.insert(samples).values({ id: 1 }).run());

    expect(openStatements.size).toBe(0);
  });

  it('leaves no statement open after a failed query', async () => {
    const { database, openStatements } = await openDatabase();
    const insertion = database.insert(samples).values([{ id: 1 }, { id: 1 }]);

    expect(() => insertion.run()).toThrow('UNIQUE constraint failed');
    expect(openStatements.size).toBe(0);
  });
});
