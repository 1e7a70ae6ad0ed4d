import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import pg from 'pg';

import { SetupError } from './prerequisites';

const LINUX_SOCKET_DIRECTORY = '/var/run/postgresql';

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

/**
 * `DATABASE_URL`, or the local server as the current user. Linux packages accept that user without
 * a password only on the Unix socket; Homebrew and Postgres.app accept it over TCP.
 */
export function getDatabaseUrl(): string {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  const url = new URL('postgres://127.0.0.1:5432/roadseal_dev');
  url.username = userInfo().username;
  if (existsSync(`${LINUX_SOCKET_DIRECTORY}/.s.PGSQL.5432`)) {
    url.search = `host=${LINUX_SOCKET_DIRECTORY}`;
  }
  return url.href;
}

/** Runs one statement on its own connection and resolves to the result rows. */
export async function queryDatabase<Row extends pg.QueryResultRow>(
  databaseUrl: string,
  statement: string,
  values: unknown[] = [],
): Promise<Row[]> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    throw new SetupError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} as "${client.user}": ` +
        `${cause.message || cause.code}.\nInstall and start PostgreSQL, then either create that ` +
        `role (sudo -u postgres createuser --createdb ${client.user}) or set DATABASE_URL.`,
      { cause },
    );
  });
  try {
    return (await client.query<Row>(statement, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates the database that `databaseUrl` names, unless it exists. */
export async function ensureDatabase(databaseUrl: string): Promise<void> {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  const maintenanceUrl = replaceDatabaseName(databaseUrl, 'postgres');
  const rows = await queryDatabase(maintenanceUrl, 'SELECT FROM pg_database WHERE datname = $1', [
    name,
  ]);
  if (rows.length > 0) return;
  await queryDatabase(maintenanceUrl, `CREATE DATABASE ${pg.escapeIdentifier(name)}`);
}

/** Creates an empty database with a random name on the server of `getDatabaseUrl`. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `roadseal_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(getDatabaseUrl(), name);
  await ensureDatabase(url);
  return {
    url,
    async drop() {
      const maintenanceUrl = replaceDatabaseName(url, 'postgres');
      await queryDatabase(maintenanceUrl, `DROP DATABASE ${name} WITH (FORCE)`);
    },
  };
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}
