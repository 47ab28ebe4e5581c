import { Client, DatabaseError, escapeIdentifier } from 'pg';

import { SetupError } from './SetupError';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/nabura_dev';
const CONNECTION_TIMEOUT_MS = 10_000;
const INVALID_AUTHORIZATION_CLASS = '28';
const INSUFFICIENT_PRIVILEGE = '42501';

export function readDatabaseUrl(): string {
  const databaseUrl = process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
  if (!URL.canParse(databaseUrl) || getDatabaseName(databaseUrl) === '') {
    throw new SetupError(
      'DATABASE_URL is not a URL with a database name.',
      `Use the form ${DEFAULT_DATABASE_URL}.`,
    );
  }
  return databaseUrl;
}

export function getDatabaseName(databaseUrl: string): string {
  return new URL(databaseUrl).pathname.slice(1);
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  return Object.assign(new URL(databaseUrl), { pathname: name }).href;
}

function explainError(error: unknown, databaseUrl: string): unknown {
  const { host, username } = new URL(databaseUrl);

  if (!(error instanceof DatabaseError)) {
    return new SetupError(
      `No connection to PostgreSQL at ${host}.`,
      'Start PostgreSQL, or set DATABASE_URL to a running server with its user and password.',
    );
  }
  if (error.code?.startsWith(INVALID_AUTHORIZATION_CLASS)) {
    return new SetupError(
      `PostgreSQL at ${host} refused the login of role "${username}".`,
      'Set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/nabura_dev with a valid login.',
    );
  }
  if (error.code === INSUFFICIENT_PRIVILEGE) {
    return new SetupError(
      `Role "${username}" lacks a privilege: ${error.message}.`,
      'Set DATABASE_URL to a role that may create databases and extensions.',
    );
  }
  return error;
}

/** Runs one statement on its own connection. */
export async function runQuery(databaseUrl: string, sql: string, values: unknown[] = []) {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return (await client.query<Record<string, unknown>>(sql, values)).rows;
  } catch (error) {
    throw explainError(error, databaseUrl);
  } finally {
    await client.end();
  }
}

function runServerQuery(databaseUrl: string, sql: string, values?: unknown[]) {
  return runQuery(replaceDatabaseName(databaseUrl, 'postgres'), sql, values);
}

export async function createDatabaseIfAbsent(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);

  const extensions = await runServerQuery(
    databaseUrl,
    "SELECT FROM pg_available_extensions WHERE name = 'postgis'",
  );
  if (extensions.length === 0) {
    throw new SetupError(
      `PostgreSQL at ${new URL(databaseUrl).host} has no PostGIS extension.`,
      'Install it: `apt install postgresql-postgis` on Debian, `brew install postgis` on macOS.',
    );
  }

  const databases = await runServerQuery(
    databaseUrl,
    'SELECT FROM pg_database WHERE datname = $1',
    [name],
  );
  if (databases.length === 0) {
    await runServerQuery(databaseUrl, `CREATE DATABASE ${escapeIdentifier(name)}`);
  }
  await runQuery(databaseUrl, 'CREATE EXTENSION IF NOT EXISTS postgis');
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  await runServerQuery(databaseUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
}
