import type { Database } from './platform';

/**
 * Defines a prepared statement that is built once for each database. On an interpreter such as
 * Hermes, building a query takes longer than running it, so frequent queries are defined this way.
 */
export function defineStatement<Statement>(
  prepare: (database: Database) => Statement,
): (database: Database) => Statement {
  const statements = new WeakMap<Database, Statement>();
  return (database) => {
    const statement = statements.get(database) ?? prepare(database);
    statements.set(database, statement);
    return statement;
  };
}
